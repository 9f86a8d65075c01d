import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@chageun/domain/contracts/common';
import { Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Settings } from '../../backend/src/common/settings.ts';
import { createServer, type Ports, type Server } from '../../backend/src/create-server.ts';
import { Jobs } from '../../backend/src/jobs/jobs.service.ts';
import { ApiClient } from '../../dev/api-client.ts';
import { localSettings } from '../../dev/local-settings.ts';
import { type Person, type PersonDetails, signInDirectly } from '../../dev/people.ts';
import { createScratchDatabase } from '../../dev/postgres.ts';
import { CapturedDeliveries } from '../../dev/stand-ins/captured-deliveries.ts';
import { MovableClock } from '../../dev/stand-ins/movable-clock.ts';

export type { Person } from '../../dev/people.ts';

export interface TestServerOptions {
  settings?: Partial<Settings>;
  ports?: Partial<Ports>;
  port?: number;
}

interface Surroundings {
  settings: Settings;
  ports: Ports;
  clock: MovableClock;
  sent: CapturedDeliveries;
  storageDirectory: string;
}

/** The real server on loopback. Its own `call` and `attempt` are those of someone who is not signed in. */
export class TestServer extends ApiClient {
  readonly settings: Settings;
  readonly clock: MovableClock;
  readonly sent: CapturedDeliveries;
  readonly storageDirectory: string;
  readonly database: DataSource;
  private readonly siblings: TestServer[] = [];

  constructor(
    url: string,
    readonly app: Server,
    private readonly surroundings: Surroundings,
    private readonly cleanUp?: () => Promise<void>,
  ) {
    super(url);
    this.settings = surroundings.settings;
    this.clock = surroundings.clock;
    this.sent = surroundings.sent;
    this.storageDirectory = surroundings.storageDirectory;
    this.database = app.get(DataSource);
  }

  /** A new account, unless `identifier` names one. Its session lasts however far the clock is moved. */
  async signIn(role: Role = 'owner', details?: PersonDetails): Promise<Person> {
    const person = await signInDirectly(this.app, role, details);
    await this.database.query(`UPDATE sessions SET last_used_at = '2999-01-01' WHERE user_id = $1`, [
      person.id,
    ]);
    return person;
  }

  /** Does now what the background worker would: queued tasks, every sweep, and the tasks that those queue. */
  async runJobs(): Promise<void> {
    await this.runQueued();
    await this.app.get(Jobs).runSweeps();
    await this.runQueued();
  }

  runQueued(): Promise<void> {
    return this.app.get(Jobs).runQueued();
  }

  /** Rate limits follow real time, so moving the clock does not lift them. */
  async liftRateLimits(): Promise<void> {
    await this.database.query('DELETE FROM rate_limits');
  }

  /** Another server on the same database, storage and clock. It closes with this one. */
  async startSecond(): Promise<TestServer> {
    const second = await listen(this.surroundings, 0);
    this.siblings.push(second);
    return second;
  }

  async close(): Promise<void> {
    for (const sibling of this.siblings) await sibling.close();
    await this.app.close();
    await this.cleanUp?.();
  }
}

async function listen(
  surroundings: Surroundings,
  port: number,
  cleanUp?: () => Promise<void>,
): Promise<TestServer> {
  const app = await createServer(surroundings.settings, surroundings.ports);
  await app.listen(port, '127.0.0.1');
  return new TestServer(await app.getUrl(), app, surroundings, cleanUp);
}

/** Starts a server with a database and a photo folder of its own, which `close` removes. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  Logger.overrideLogger(['fatal', 'error', 'warn']);
  const scratch = await createScratchDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'chageun-photos-'));
  const cleanUp = async (): Promise<void> => {
    await Promise.all([scratch.drop(), rm(storageDirectory, { recursive: true, force: true })]);
  };
  const clock = new MovableClock();
  const sent = new CapturedDeliveries();
  const settings = { ...localSettings(scratch.url, storageDirectory), ...options.settings };
  const ports = { clock, ...sent.ports, ...options.ports };
  try {
    return await listen({ settings, ports, clock, sent, storageDirectory }, options.port ?? 0, cleanUp);
  } catch (error) {
    await cleanUp();
    throw error;
  }
}

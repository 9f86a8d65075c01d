import { resolve } from 'node:path';
import { Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { createServer } from '../backend/src/create-server.ts';
import { Jobs } from '../backend/src/jobs/jobs.service.ts';
import { localSettings } from './local-settings.ts';
import { servePanel } from './panel.ts';
import type { Panel } from './panel.types.ts';
import { devDatabaseUrl } from './postgres.ts';
import { loadSamples } from './samples/index.ts';
import { loadOnce } from './samples/load-once.ts';
import { CapturedDeliveries } from './stand-ins/captured-deliveries.ts';
import { MovableClock } from './stand-ins/movable-clock.ts';

const PHOTOS_DIRECTORY = resolve(import.meta.dirname, '../.cache/dev-photos');

export interface DevServer extends Pick<Panel, 'logins' | 'plates'> {
  close(): Promise<void>;
}

/** The real server, with stand-ins for mail, SMS and push, and sample data in a database that was empty. */
export async function startDevServer({
  host,
  port = 3000,
}: {
  host: string;
  port?: number;
}): Promise<DevServer> {
  Logger.overrideLogger(['fatal', 'error', 'warn']);
  const clock = new MovableClock();
  const sent = new CapturedDeliveries(({ kind, to, text }) => console.log(`[${kind} to ${to}] ${text}`));
  const app = await createServer(localSettings(await devDatabaseUrl(), PHOTOS_DIRECTORY), {
    clock,
    ...sent.ports,
  });
  try {
    const { logins, plates } = await servePanel(app, sent);
    await app.listen(port, host);
    await loadOnce(app.get(DataSource), () => loadSamples(app, clock));
    await app.get(Jobs).start();
    return { logins, plates, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}

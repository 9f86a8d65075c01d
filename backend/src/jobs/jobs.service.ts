import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import { type JobHelpers, parseCronItems, run, type Runner, runOnce, type TaskList } from 'graphile-worker';
import type { EntityManager } from 'typeorm';
import { Settings } from '../common/settings.ts';
import { workerOptions } from './worker-options.ts';

interface Sweep {
  name: string;
  crontab: string;
  work: () => Promise<unknown>;
}

const CONCURRENCY = 4;
const TASK_ATTEMPTS = 10;
const RESTART_AFTER_MS = 2_000;

/**
 * Background work, shared between servers through PostgreSQL. Features register plain service methods while
 * they are constructed. A killed server holds its task for hours, so whatever must happen is also swept.
 */
@Injectable()
export class Jobs implements BeforeApplicationShutdown {
  private readonly log = new Logger(Jobs.name);
  private readonly taskList: TaskList = {};
  private readonly sweeps: Sweep[] = [];
  private runner: Runner | undefined;
  private isClosing = false;

  constructor(private readonly settings: Settings) {}

  /** Names work that `enqueue` can ask for. It is retried with back-off when it throws. */
  task(name: string, work: (payload: never) => Promise<unknown>): void {
    this.taskList[name] = (payload) => this.reportingFailure(work(payload as never));
  }

  /** Queues a task inside the caller's transaction: it runs only if that commits. */
  async enqueue(manager: EntityManager, name: string, payload: object = {}): Promise<void> {
    await manager.query('SELECT 1 FROM graphile_worker.add_job($1, $2::json, max_attempts => $3::integer)', [
      name,
      JSON.stringify(payload),
      TASK_ATTEMPTS,
    ]);
  }

  everyMinute(name: string, work: Sweep['work']): void {
    this.addSweep({ name, crontab: '* * * * *', work });
  }

  everyHour(name: string, work: Sweep['work']): void {
    this.addSweep({ name, crontab: '0 * * * *', work });
  }

  /** Works in the background until the server closes. */
  async start(): Promise<void> {
    this.runner = await run({
      ...workerOptions(this.settings.databaseUrl),
      concurrency: CONCURRENCY,
      // One connection listens for new jobs and one fetches them, while each sweep holds its lock on another.
      maxPoolSize: CONCURRENCY + 2,
      // Without batching, a failure to record a job's end is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList: this.taskList,
      parsedCronItems: parseCronItems(
        this.sweeps.map(({ name, crontab }) => ({
          task: name,
          match: crontab,
          options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name },
        })),
      ),
    });
    this.runner.events.once('stop', () => this.restartLater());
  }

  /** Runs the tasks that are waiting and returns, with no background worker. */
  async runQueued(): Promise<void> {
    await runOnce({ ...workerOptions(this.settings.databaseUrl), taskList: this.taskList });
  }

  /** Runs every sweep now, whatever its schedule. */
  async runSweeps(): Promise<void> {
    for (const { work } of this.sweeps) await work();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isClosing = true;
    await this.runner?.stop();
  }

  /** The library stops when the database is away as a job ends. */
  private restartLater(): void {
    this.runner = undefined;
    setTimeout(() => {
      if (!this.isClosing) this.start().catch(() => this.restartLater());
    }, RESTART_AFTER_MS).unref();
  }

  private addSweep(sweep: Sweep): void {
    this.sweeps.push(sweep);
    this.taskList[sweep.name] = (_, helpers) => this.reportingFailure(runUnlessRunning(sweep, helpers));
  }

  private async reportingFailure(work: Promise<unknown>): Promise<void> {
    try {
      await work;
    } catch (error) {
      this.log.error(error);
      throw error;
    }
  }
}

/** An advisory lock dies with its connection, which a queue's lock does not. */
function runUnlessRunning({ name, work }: Sweep, helpers: JobHelpers): Promise<void> {
  return helpers.withPgClient(async (client) => {
    const lock = await client.query('SELECT 1 WHERE pg_try_advisory_lock(hashtext($1))', [`sweep:${name}`]);
    if (!lock.rowCount) return;
    try {
      await work();
    } finally {
      await client.query('SELECT pg_advisory_unlock_all()');
    }
  });
}

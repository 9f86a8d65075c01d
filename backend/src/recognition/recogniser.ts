import { availableParallelism } from 'node:os';
import { extname, join } from 'node:path';
import type { QuoteReading, ReceiptReading } from '@chageun/domain/contracts/recognition';
import { ProcessPool } from './pool/process-pool.ts';
import { clamp } from './statistics.ts';
import type { Answer, Task } from './worker.ts';

const WORKERS = clamp(Math.floor(availableParallelism() / 2), 1, 4);
const THREADS_PER_WORKER = clamp(availableParallelism(), 1, 4);
const WAITING_PER_WORKER = 8;
const TIME_LIMIT_MS = 45_000;

/** The engine behind a bounded pool of workers. A photo that cannot be decoded gives undefined. */
export class Recogniser {
  private readonly pool = new ProcessPool<Task, Answer>({
    script: join(import.meta.dirname, `worker${extname(import.meta.filename)}`),
    args: [String(THREADS_PER_WORKER)],
    size: WORKERS,
    queueLimit: WORKERS * WAITING_PER_WORKER,
    timeLimitMs: TIME_LIMIT_MS,
  });

  /** Loads the models ahead of the first photo. */
  async warmUp(): Promise<void> {
    await this.pool.run({ kind: 'warmUp' });
  }

  async readReceipt(
    photo: Uint8Array,
    today: string,
    signal?: AbortSignal,
  ): Promise<ReceiptReading | undefined> {
    return (await this.pool.run({ kind: 'receipt', photo, today }, signal)).receipt;
  }

  async readQuote(photo: Uint8Array, signal?: AbortSignal): Promise<QuoteReading | undefined> {
    return (await this.pool.run({ kind: 'quote', photo }, signal)).quote;
  }

  close(): Promise<void> {
    return this.pool.close();
  }
}

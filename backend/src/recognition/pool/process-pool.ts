import { WorkerProcess } from './worker-process.ts';

export interface PoolOptions {
  script: string;
  args: string[];
  size: number;
  /** How many tasks may wait for a worker before more are refused. */
  queueLimit: number;
  /** A worker that takes longer over one task is killed. */
  timeLimitMs: number;
}

export class PoolBusyError extends Error {}

/**
 * Runs tasks in a few child processes, which start when first needed. Threads would not do: native
 * inference cannot be interrupted, and a fault in it would take the server down.
 */
export class ProcessPool<Task extends object, Result> {
  private readonly workers: WorkerProcess<Task, Result>[];
  private readonly idle: WorkerProcess<Task, Result>[];
  private readonly waiting = new Set<(worker: WorkerProcess<Task, Result>) => void>();
  private closed = false;

  constructor(private readonly options: PoolOptions) {
    this.workers = Array.from(
      { length: options.size },
      () => new WorkerProcess(options.script, options.args),
    );
    this.idle = [...this.workers];
  }

  /** An abort frees a place in the queue. A task already begun runs on, as a restart costs more. */
  async run(task: Task, signal?: AbortSignal): Promise<Result> {
    signal?.throwIfAborted();
    const worker = this.idle.pop() ?? (await this.waitForWorker(signal));
    try {
      if (this.closed) throw new PoolBusyError('The pool is closed');
      const result = await worker.run(task, this.options.timeLimitMs);
      signal?.throwIfAborted();
      return result;
    } finally {
      const [next] = this.waiting;
      if (next) next(worker);
      else this.idle.push(worker);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all(this.workers.map((worker) => worker.stop()));
  }

  private waitForWorker(signal?: AbortSignal): Promise<WorkerProcess<Task, Result>> {
    if (this.waiting.size >= this.options.queueLimit) throw new PoolBusyError('Every worker is busy');
    return new Promise((resolve, reject) => {
      const leave = (): void => {
        this.waiting.delete(take);
        reject(signal?.reason as Error);
      };
      const take = (worker: WorkerProcess<Task, Result>): void => {
        this.waiting.delete(take);
        signal?.removeEventListener('abort', leave);
        resolve(worker);
      };
      this.waiting.add(take);
      signal?.addEventListener('abort', leave, { once: true });
    });
  }
}

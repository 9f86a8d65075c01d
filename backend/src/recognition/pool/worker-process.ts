import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';

export class WorkerLostError extends Error {}

/** One child process that answers one task at a time, and is started afresh after any fault. */
export class WorkerProcess<Task extends object, Result> {
  private child: ChildProcess | undefined;

  constructor(
    private readonly script: string,
    private readonly args: string[],
  ) {}

  async run(task: Task, timeLimitMs: number): Promise<Result> {
    const child = (this.child ??= this.start());
    const finished = new AbortController();
    const { signal } = finished;
    const timer = setTimeout(() => child.kill('SIGKILL'), timeLimitMs);
    try {
      const answer = once(child, 'message', { signal }) as Promise<[Result]>;
      const death = once(child, 'exit', { signal }).then(([code, killedBy]) => {
        throw new Error(`It ended with ${String(killedBy ?? code)}`);
      });
      child.send(task);
      const [result] = await Promise.race([answer, death]);
      return result;
    } catch (cause) {
      this.child = undefined;
      child.kill('SIGKILL');
      throw new WorkerLostError('A worker crashed or ran out of time', { cause });
    } finally {
      clearTimeout(timer);
      finished.abort();
    }
  }

  async stop(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }

  private start(): ChildProcess {
    const child = fork(this.script, this.args, {
      serialization: 'advanced',
      // Left to itself, glibc keeps the memory of every large image that it has freed.
      env: {
        ...process.env,
        ORT_DISABLE_TELEMETRY: '1',
        MALLOC_ARENA_MAX: '2',
        MALLOC_MMAP_THRESHOLD_: String(2 ** 20),
      },
    });
    const forget = (): void => {
      if (this.child === child) this.child = undefined;
    };
    return child.on('exit', forget).on('error', forget);
  }
}

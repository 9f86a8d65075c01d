import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PoolBusyError, ProcessPool } from './process-pool.ts';
import { WorkerLostError } from './worker-process.ts';

const TIME_LIMIT_MS = 50_000;
const willing = { mood: 'willing' };
let pool: ProcessPool<{ mood: string }, number>;

beforeEach(() => {
  pool = new ProcessPool({
    script: 'test/support/moody-worker.ts',
    args: [],
    size: 1,
    queueLimit: 1,
    timeLimitMs: TIME_LIMIT_MS,
  });
});

afterEach(async () => {
  vi.useRealTimers();
  await pool.close();
});

test('a burst beyond the queue is refused, and the rest share one worker', async () => {
  const accepted = [pool.run(willing), pool.run(willing)];
  await expect(pool.run(willing)).rejects.toThrow(PoolBusyError);
  expect(new Set(await Promise.all(accepted)).size).toBe(1);
});

test('a crashed worker is replaced, and the waiting task is not lost', async () => {
  const first = await pool.run(willing);
  const [crash, next] = [pool.run({ mood: 'crash' }), pool.run(willing)];
  await expect(crash).rejects.toThrow(WorkerLostError);
  expect(await next).not.toBe(first);
});

test('a stuck worker is killed and replaced', async () => {
  const first = await pool.run(willing);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const stuck = pool.run({ mood: 'hang' });
  vi.advanceTimersByTime(TIME_LIMIT_MS);
  await expect(stuck).rejects.toThrow(WorkerLostError);
  expect(await pool.run(willing)).not.toBe(first);
});

test('a cancelled task gives up its place in the queue', async () => {
  const caller = new AbortController();
  const [running, cancelled] = [pool.run(willing), pool.run({ mood: 'crash' }, caller.signal)];
  caller.abort();
  await expect(cancelled).rejects.toMatchObject({ name: 'AbortError' });
  expect(await pool.run(willing)).toBe(await running);
});

test('a closed pool starts no worker', async () => {
  await pool.close();
  await expect(pool.run(willing)).rejects.toThrow(PoolBusyError);
});

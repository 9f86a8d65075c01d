import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { Jobs } from '../../backend/src/jobs/jobs.service.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Work that goes on until it is told to finish. */
function heldWork() {
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  return { work: vi.fn(() => finished), finish };
}

test('a task runs only if its transaction commits', async () => {
  const jobs = new Jobs(server.settings);
  const work = vi.fn(async () => undefined);
  jobs.task('greet', work);
  await server.database.transaction((manager) => jobs.enqueue(manager, 'greet', { kept: true }));
  const undone = server.database.transaction(async (manager) => {
    await jobs.enqueue(manager, 'greet', { kept: false });
    throw new Error('Undo');
  });
  await expect(undone).rejects.toThrow('Undo');
  await jobs.runQueued();
  expect(work.mock.calls).toEqual([[{ kept: true }]]);
});

test('a sweep does not overlap itself across servers, and stopping waits for it', async () => {
  const [first, second] = [new Jobs(server.settings), new Jobs(server.settings)];
  const { work, finish } = heldWork();
  for (const jobs of [first, second]) jobs.everyHour('tidy', work);
  await first.start();
  await first.enqueue(server.database.manager, 'tidy');
  await vi.waitFor(() => expect(work).toHaveBeenCalled(), 20_000);

  const stopped = vi.fn();
  const stopping = first.beforeApplicationShutdown().then(stopped);
  await second.enqueue(server.database.manager, 'tidy');
  await second.runQueued();
  expect(work).toHaveBeenCalledTimes(1);
  expect(stopped).not.toHaveBeenCalled();
  finish();
  await stopping;
});

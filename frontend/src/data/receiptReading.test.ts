import { onlineManager } from '@tanstack/react-query';
import { type Device, handInDevice } from '../device';
import { RequestFailure } from './failure';
import { findReceipt, openReceiptQueue, queueReceipt, removeReceipt, useReceiptQueue } from './receiptQueue';
import { keepReadingReceipts } from './receiptReading';
import { readReceiptPhoto } from './receipts';

jest.mock('./receipts', () => ({ readReceiptPhoto: jest.fn() }));
jest.useFakeTimers();

const server = readReceiptPhoto as jest.Mock;
const READING = { outcome: 'read', amountKrw: 71_000 };
const disk = new Map<string, string>();
let running = new AbortController();

async function startApp(userId = 'owner') {
  running.abort();
  running = new AbortController();
  keepReadingReceipts(running.signal);
  await openReceiptQueue(userId, running.signal);
  await wait(0);
}

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function photograph(uri = 'receipt.jpg') {
  const id = await queueReceipt('car', { photo: { uri, width: 600, height: 900 } });
  await wait(0);
  return id;
}

beforeEach(async () => {
  disk.clear();
  server.mockReset().mockResolvedValue(READING);
  onlineManager.setOnline(true);
  const storage: Device['storage'] = {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
    keys: async () => [...disk.keys()],
  };
  const keptPhotos: Partial<Device['keptPhotos']> = {
    keep: (userId, id, uri) => storage.setItem(userId + id, uri).then(() => uri),
    find: (userId, id) => storage.getItem(userId + id),
    remove: (userId, id) => storage.removeItem(userId + id),
  };
  handInDevice({ storage, keptPhotos } as Device);
  await startApp();
});
afterEach(() => running.abort());

test("a photo taken offline survives a restart, and only its owner's session sends it", async () => {
  onlineManager.setOnline(false);
  const id = await photograph();
  await startApp('someone else');
  onlineManager.setOnline(true);
  await wait(60_000);
  expect(useReceiptQueue.getState().receipts).toEqual([]);
  expect(server).not.toHaveBeenCalled();

  await startApp();
  expect(findReceipt(id)?.reading).toEqual(READING);
});

test('a busy server is left alone for as long as it asks, by every queued photo', async () => {
  server.mockRejectedValueOnce(new RequestFailure('unavailable', 503, {}, 30));
  const ids = [await photograph(), await photograph()];
  await wait(29_000);
  expect(server).toHaveBeenCalledTimes(1);
  expect(ids.map((id) => findReceipt(id)?.failure?.temporary)).toEqual([true, true]);
  await wait(1_000);
  expect(ids.map((id) => findReceipt(id)?.reading)).toEqual([READING, READING]);
});

test('a photo that the server breaks on does not hold up the next', async () => {
  server.mockImplementation((uri) =>
    uri === 'odd.jpg' ? Promise.reject(new RequestFailure('internal', 500)) : READING,
  );
  await photograph('odd.jpg');
  expect(findReceipt(await photograph())?.reading).toEqual(READING);
});

test('a refused photo is not sent again, but one that met a 401 is', async () => {
  server
    .mockRejectedValueOnce(new RequestFailure('photo_unreadable', 400))
    .mockRejectedValueOnce(new RequestFailure('unauthenticated', 401));
  const ids = [await photograph(), await photograph()];
  await startApp();
  expect(ids.map((id) => findReceipt(id)?.reading)).toEqual([null, READING]);
});

test('cancelling stops the upload and leaves nothing on disk', async () => {
  server.mockImplementation(
    (_, { signal }) =>
      new Promise((_, fail) => signal.addEventListener('abort', () => fail(new RequestFailure('cancelled')))),
  );
  await removeReceipt(await photograph());
  await wait(0);
  expect(server.mock.calls[0][1].signal.aborted).toBe(true);
  expect(disk.size).toBe(0);
});

test('a receipt left unsaved for days is sent again, because the server sweeps its photo', async () => {
  await photograph();
  await startApp();
  expect(server).toHaveBeenCalledTimes(1);
  await wait(4 * 86_400_000);
  await startApp();
  expect(server).toHaveBeenCalledTimes(2);
});

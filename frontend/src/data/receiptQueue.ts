import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { device } from '../device';
import type { LocalPhoto } from '../device/camera.types';
import { accountStorage } from './accountStorage';
import type { FailureCode } from './failure';

/** A receipt between the camera and the log. It is on disk from the start, so nothing can lose it. */
export interface QueuedReceipt {
  /** Also the id of its expense, so that a receipt and the entry typed meanwhile are one. */
  id: string;
  userId: string;
  vehicleId: string;
  addedAt: number;
  /** Null for a pasted card message. */
  photo: LocalPhoto | null;
  reading: ScannedReceipt | null;
  readAt: number | null;
  /** Why the last try at reading it failed, and whether another may succeed. */
  failure: { code: FailureCode; temporary: boolean } | null;
  /** `typed`: its entry was saved before it was read. `differs`: the reading then said something else. */
  stage: 'new' | 'typed' | 'differs';
}

interface Queue {
  /** Whose queue is open. Null until it has been loaded. */
  userId: string | null;
  receipts: QueuedReceipt[];
}

const KEY_PREFIX = 'receipt/';
const CLOSED: Queue = { userId: null, receipts: [] };
// The server sweeps a photo that no entry holds after a week, so an older one is sent again.
const READING_LIFE_MS = 3 * 86_400_000;

export const useReceiptQueue = create<Queue>(() => CLOSED);

export function findReceipt(id: string): QueuedReceipt | undefined {
  return useReceiptQueue.getState().receipts.find((receipt) => receipt.id === id);
}

function write(receipt: QueuedReceipt): Promise<void> {
  return accountStorage(receipt.userId).setItem(KEY_PREFIX + receipt.id, JSON.stringify(receipt));
}

async function revive(saved: QueuedReceipt): Promise<QueuedReceipt> {
  if (!saved.photo) return saved;
  const uri = await device().keptPhotos.find(saved.userId, saved.id);
  if (!uri) return { ...saved, photo: null, failure: { code: 'photo_unreadable', temporary: false } };
  const isStale = saved.stage !== 'differs' && Date.now() - (saved.readAt ?? 0) > READING_LIFE_MS;
  return { ...saved, photo: { ...saved.photo, uri }, ...(isStale && { reading: null }) };
}

/** Loads an account's receipts, and puts them away again when `closing` is aborted. */
export async function openReceiptQueue(userId: string, closing: AbortSignal): Promise<void> {
  const storage = accountStorage(userId);
  const keys = (await storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
  const saved = await Promise.all(keys.map((key) => storage.getItem(key)));
  const receipts = await Promise.all(
    saved.flatMap((json) => (json ? revive(JSON.parse(json) as QueuedReceipt) : [])),
  );
  if (closing.aborted) return;
  closing.addEventListener('abort', () => useReceiptQueue.setState(CLOSED));
  useReceiptQueue.setState({ userId, receipts: receipts.sort((a, b) => a.addedAt - b.addedAt) });
}

export async function queueReceipt(
  vehicleId: string,
  { id = randomUUID(), photo = null, reading = null, stage = 'new' }: Partial<QueuedReceipt>,
): Promise<string> {
  const { userId } = useReceiptQueue.getState();
  if (!userId) throw new Error('The receipt queue is not open.');
  const receipt: QueuedReceipt = {
    id,
    userId,
    vehicleId,
    reading,
    addedAt: Date.now(),
    photo: photo && { ...photo, uri: await device().keptPhotos.keep(userId, id, photo.uri) },
    readAt: null,
    failure: null,
    stage,
  };
  await write(receipt);
  useReceiptQueue.setState((queue) =>
    queue.userId === userId ? { receipts: [...queue.receipts, receipt] } : queue,
  );
  return id;
}

export async function changeReceipt(id: string, change: Partial<QueuedReceipt>): Promise<void> {
  const before = findReceipt(id);
  if (!before) return;
  const after = { ...before, ...change };
  const writing = write(after);
  useReceiptQueue.setState(({ receipts }) => ({
    receipts: receipts.map((receipt) => (receipt === before ? after : receipt)),
  }));
  await writing;
}

export async function removeReceipt(id: string): Promise<void> {
  const removed = findReceipt(id);
  if (!removed) return;
  useReceiptQueue.setState(({ receipts }) => ({
    receipts: receipts.filter((receipt) => receipt !== removed),
  }));
  await accountStorage(removed.userId).removeItem(KEY_PREFIX + id);
  await device().keptPhotos.remove(removed.userId, id);
}

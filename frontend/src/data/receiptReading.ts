import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { RequestFailure } from './failure';
import { changeReceipt, findReceipt, type QueuedReceipt, useReceiptQueue } from './receiptQueue';
import { readReceiptPhoto } from './receipts';

const FIRST_PAUSE_MS = 4_000;
const LONGEST_PAUSE_MS = 300_000;

/** The receipt on its way to the server, and how much of it has been sent. */
export const useReceiptUpload = create<{ id: string | null; sent: number }>(() => ({ id: null, sent: 0 }));

export function awaitsReading({ reading, failure }: QueuedReceipt): boolean {
  return reading === null && failure?.temporary !== false;
}

/** Sends queued photos one at a time, and tries again after failures that may pass, until `closing` is aborted. */
export function keepReadingReceipts(closing: AbortSignal): void {
  const failedThisRound = new Set<string>();
  let sending: { id: string; request: AbortController } | null = null;
  let nextRound: ReturnType<typeof setTimeout> | undefined;
  let pauseMs = FIRST_PAUSE_MS;
  // A failure that would meet every photo, so the rest of the round is not sent.
  let outage: RequestFailure | null = null;

  function startRound(): void {
    clearTimeout(nextRound);
    nextRound = undefined;
    outage = null;
    failedThisRound.clear();
    sendNext();
  }

  function tryLater(id: string, failure: RequestFailure): void {
    failedThisRound.add(id);
    if (failure.code === 'cancelled') return;
    if (failure.code !== 'internal') outage = failure;
    if (nextRound || closing.aborted) return;
    nextRound = setTimeout(startRound, Math.max(pauseMs, (failure.retryAfterSeconds ?? 0) * 1000));
    pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS);
  }

  async function read(id: string, uri: string, signal: AbortSignal): Promise<Partial<QueuedReceipt>> {
    try {
      if (outage) throw outage;
      if (!onlineManager.isOnline()) throw new RequestFailure('network');
      const reading = await readReceiptPhoto(uri, {
        signal,
        onProgress: (sent) => useReceiptUpload.setState({ id, sent }),
      });
      pauseMs = FIRST_PAUSE_MS;
      return { reading, readAt: Date.now(), failure: null };
    } catch (error) {
      const failure = error instanceof RequestFailure ? error : new RequestFailure('internal');
      // After a 401 the receipt waits for its owner's next sign-in.
      const temporary = failure.temporary || failure.status === 401;
      if (temporary) tryLater(id, failure);
      return { failure: { code: failure.code, temporary } };
    }
  }

  function sendNext(): void {
    if (sending && !findReceipt(sending.id)) sending.request.abort();
    if (sending || closing.aborted) return;
    const next = useReceiptQueue
      .getState()
      .receipts.find((receipt) => awaitsReading(receipt) && !failedThisRound.has(receipt.id));
    if (!next?.photo) return;
    sending = { id: next.id, request: new AbortController() };
    void read(next.id, next.photo.uri, sending.request.signal)
      .then((outcome) => changeReceipt(next.id, outcome))
      .finally(() => {
        sending = null;
        sendNext();
      });
  }

  const stops = [useReceiptQueue.subscribe(sendNext), onlineManager.subscribe(startRound)];
  closing.addEventListener('abort', () => {
    for (const stop of stops) stop();
    clearTimeout(nextRound);
    sending?.request.abort();
  });
  sendNext();
}

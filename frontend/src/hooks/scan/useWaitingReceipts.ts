import { router } from 'expo-router';
import { type QueuedReceipt, useReceiptQueue } from '../../data/receiptQueue';

interface WaitingReceipts {
  unsavedCount: number;
  review: () => void;
  /** Opens an entry whose receipt was read after it was typed, and says something else. */
  compare: (() => void) | undefined;
}

export function openComparison({ id, vehicleId }: Pick<QueuedReceipt, 'id' | 'vehicleId'>): void {
  router.navigate({ pathname: '/expense', params: { vehicleId, id } });
}

export function useWaitingReceipts(vehicleId: string): WaitingReceipts {
  const receipts = useReceiptQueue((queue) => queue.receipts).filter(
    (receipt) => receipt.vehicleId === vehicleId,
  );
  const differing = receipts.find(({ stage }) => stage === 'differs');
  return {
    unsavedCount: receipts.filter(({ stage }) => stage === 'new').length,
    review: () => router.push({ pathname: '/scan', params: { vehicleId, review: 'waiting' } }),
    compare: differing && (() => openComparison(differing)),
  };
}

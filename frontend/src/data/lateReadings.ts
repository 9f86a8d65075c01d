import { isExpense } from '@chageun/domain/contracts/log';
import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import { differingFields, overallConfidence } from '@chageun/domain/rules/receipt-review';
import { logBook, syncLog, useLogSnapshot } from './log/accountLog';
import {
  changeReceipt,
  findReceipt,
  type QueuedReceipt,
  removeReceipt,
  useReceiptQueue,
} from './receiptQueue';

/** The photo joins the entry. Nothing that the owner typed changes. Returns whether there is anything to suggest. */
async function attachToEntry(id: string, reading: ScannedReceipt): Promise<boolean> {
  // This write would otherwise undo an edit or delete made meanwhile on another device.
  await syncLog();
  const entry = await logBook().find(id);
  if (!entry || !isExpense(entry) || !findReceipt(id)) return false;
  await logBook().saveExpense({
    ...entry,
    receiptImageUrl: reading.receiptImageUrl,
    ocrConfidence: overallConfidence(reading),
  });
  void syncLog();
  return differingFields(reading, entry).length > 0;
}

/** Completes each entry that was typed before its receipt could be read, until `closing` is aborted. */
export function keepCompletingEntries(
  closing: AbortSignal,
  onDiffers: (receipt: QueuedReceipt) => void,
): void {
  const inHand = new Set<string>();

  async function complete(receipt: QueuedReceipt): Promise<void> {
    const { id, stage, reading, failure } = receipt;
    if (stage === 'differs') {
      if (!(await logBook().find(id))) await removeReceipt(id);
    } else if (reading && (await attachToEntry(id, reading))) {
      await changeReceipt(id, { stage: 'differs' });
      onDiffers(receipt);
    } else if (reading ?? failure?.temporary === false) {
      await removeReceipt(id);
    }
  }

  function look(): void {
    for (const receipt of useReceiptQueue.getState().receipts) {
      if (receipt.stage === 'new' || inHand.has(receipt.id)) continue;
      inHand.add(receipt.id);
      // One that fails stays on disk, and is tried again when the app next starts.
      complete(receipt).then(
        () => inHand.delete(receipt.id),
        () => undefined,
      );
    }
  }

  for (const stop of [useReceiptQueue.subscribe(look), useLogSnapshot.subscribe(look)])
    closing.addEventListener('abort', stop);
  look();
}

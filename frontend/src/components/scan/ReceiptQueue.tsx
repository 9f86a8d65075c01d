import { useReceiptQueueWork } from '../../hooks/scan/useReceiptQueueWork';

/** Reads an owner's queued receipts in the background, whatever screen is open. */
export function ReceiptQueue(): null {
  useReceiptQueueWork();
  return null;
}

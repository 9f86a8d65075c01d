import type { Expense } from '@chageun/domain/contracts/log';
import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import { overallConfidence } from '@chageun/domain/rules/receipt-review';
import { useState } from 'react';
import {
  changeReceipt,
  type QueuedReceipt,
  queueReceipt,
  removeReceipt,
  useReceiptQueue,
} from '../../data/receiptQueue';
import { awaitsReading } from '../../data/receiptReading';
import type { PhotoSource } from '../../device/camera.types';
import { i18n } from '../../i18n';
import { toast } from '../../stores/feedback';
import { choosePhotos, offerCameraSettings, preparePhoto } from '../photos/choosePhotos';

export interface EntryReceipt {
  queued: QueuedReceipt | undefined;
  /** Null unless fields were read from it. */
  reading: ScannedReceipt | null;
  /** Why there is no reading yet. */
  delay: 'queued' | 'stillReading' | null;
  photoUrl: string | null;
  /** What the entry records of its receipt. */
  recorded: Pick<Expense, 'receiptImageUrl' | 'ocrConfidence'>;
  attach: (source: PhotoSource) => void;
  detach: () => void;
  /** Stops offering a comparison for an entry that already holds its photo. */
  endComparison: () => void;
  /** After a save. A photo that the entry does not hold yet stays queued, and joins it later. */
  settle: (savedToVehicleId: string) => Promise<void>;
}

/** The receipt of one entry, whether it is still on this device or already on the server. */
export function useEntryReceipt(id: string, vehicleId: string, expense: Expense | undefined): EntryReceipt {
  const queued = useReceiptQueue(({ receipts }) => receipts.find((receipt) => receipt.id === id));
  const [detachedUrl, setDetachedUrl] = useState<string | null>();
  const saved = expense?.receiptImageUrl === detachedUrl ? undefined : expense;
  const isAwaited = queued !== undefined && awaitsReading(queued);

  async function attach(source: PhotoSource): Promise<void> {
    const uris = await choosePhotos(source, 1);
    if (uris === 'refused') return offerCameraSettings();
    const photo = uris[0] && (await preparePhoto(uris[0]));
    if (photo) await queueReceipt(vehicleId, { id, photo, stage: expense ? 'typed' : 'new' });
  }

  return {
    queued,
    reading: queued?.reading?.outcome === 'read' ? queued.reading : null,
    delay: isAwaited ? (queued.failure ? 'queued' : 'stillReading') : null,
    photoUrl: queued?.photo?.uri ?? saved?.receiptImageUrl ?? null,
    recorded: queued?.reading
      ? { receiptImageUrl: queued.reading.receiptImageUrl, ocrConfidence: overallConfidence(queued.reading) }
      : { receiptImageUrl: saved?.receiptImageUrl ?? null, ocrConfidence: saved?.ocrConfidence ?? null },
    attach: (source) => void attach(source).catch(() => toast.error(i18n.t('expense.saveFailed'))),
    detach: () => {
      setDetachedUrl(expense?.receiptImageUrl);
      void removeReceipt(id);
    },
    endComparison: () => {
      if (queued?.stage === 'differs') void removeReceipt(id);
    },
    // The reading may have arrived while a dialog held the save, so this goes by what was saved.
    settle: (savedTo) =>
      isAwaited ? changeReceipt(id, { stage: 'typed', vehicleId: savedTo }) : removeReceipt(id),
  };
}

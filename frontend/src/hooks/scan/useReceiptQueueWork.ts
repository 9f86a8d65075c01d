import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { keepCompletingEntries } from '../../data/lateReadings';
import {
  openReceiptQueue,
  type QueuedReceipt,
  removeReceipt,
  useReceiptQueue,
} from '../../data/receiptQueue';
import { keepReadingReceipts } from '../../data/receiptReading';
import { toast } from '../../stores/feedback';
import { useUser } from '../common/useUser';
import { useVehicles } from '../garage/useVehicles';
import { openComparison } from './useWaitingReceipts';

const FORM_PATHS = ['/expense', '/scan'];

export function useReceiptQueueWork(): void {
  const { t } = useTranslation();
  const userId = useUser().id;
  const isTyping = FORM_PATHS.includes(usePathname());
  const announce = useEffectEvent((receipt: QueuedReceipt) => {
    if (!isTyping)
      toast.info(t('scan.waiting.differs'), {
        label: t('scan.waiting.compare'),
        onPress: () => openComparison(receipt),
      });
  });
  useEffect(() => {
    const closing = new AbortController();
    keepReadingReceipts(closing.signal);
    keepCompletingEntries(closing.signal, (receipt) => announce(receipt));
    void openReceiptQueue(userId, closing.signal);
    return () => closing.abort();
  }, [userId]);

  // A saved garage may lack a car that was added since, so only a fresh one can say that a car is gone.
  const { data: cars, isFetchedAfterMount, isSuccess } = useVehicles();
  useEffect(() => {
    if (!isSuccess || !isFetchedAfterMount) return;
    for (const { id, vehicleId } of useReceiptQueue.getState().receipts) {
      if (!cars.some((car) => car.id === vehicleId)) void removeReceipt(id);
    }
  }, [cars, isFetchedAfterMount, isSuccess]);
}

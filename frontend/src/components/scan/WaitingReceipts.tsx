import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaitingReceipts } from '../../hooks/scan/useWaitingReceipts';
import { Notice } from '../kit';

/** Leads back to a car's receipts that still need their owner. Draws nothing when there are none. */
export function WaitingReceipts({ vehicle }: { vehicle: { id: string } }): ReactElement {
  const { t } = useTranslation();
  const { unsavedCount, review, compare } = useWaitingReceipts(vehicle.id);
  return (
    <>
      {unsavedCount > 0 && (
        <Notice
          tone="chosen"
          icon="receipt-text-outline"
          message={t('scan.waiting.toReview', { count: unsavedCount })}
          onPress={review}
        />
      )}
      {compare && (
        <Notice
          tone="chosen"
          icon="receipt-text-check-outline"
          message={t('scan.waiting.differs')}
          onPress={compare}
        />
      )}
    </>
  );
}

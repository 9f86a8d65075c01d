import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmDiscardingReceipt } from '../../hooks/expense/confirmations';
import { useReceiptStep } from '../../hooks/scan/useReceiptStep';
import { type Scan, useScan } from '../../hooks/scan/useScan';
import { ExpenseForm } from '../expense/ExpenseForm';
import { Button, IconButton, Notice, Screen } from '../kit';
import { PhotoStage, ReadingProgress } from './PhotoStage';
import { ScanStart } from './ScanStart';

export function ScanFlow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const scan = useScan(vehicle);
  if (scan.current)
    return <ReceiptReview key={scan.current.receipt.id} vehicle={vehicle} scan={scan} {...scan.current} />;
  if (!scan.preparingUri && !scan.finished) return <ScanStart scan={scan} />;
  return (
    <Screen title={t('scan.title')}>
      {!scan.finished && <ReadingProgress url={scan.preparingUri} label={t('scan.progress.preparing')} />}
    </Screen>
  );
}

function ReceiptReview({
  vehicle,
  scan,
  receipt,
  number,
  total,
}: { vehicle: Vehicle; scan: Scan } & NonNullable<Scan['current']>): ReactElement {
  const { t } = useTranslation();
  const { step, enterByHand } = useReceiptStep(receipt);
  const place = total > 1 ? t('scan.place', { number, total }) : undefined;
  const retake = (): void => scan.retake(receipt.id);
  const discard = (): void => scan.discard(receipt.id);

  if (step.name === 'form') {
    const review = {
      isLast: number === total,
      retake,
      discard: () => void confirmDiscardingReceipt().then((agreed) => agreed && discard()),
    };
    return (
      <ExpenseForm
        title={place ?? t('scan.review')}
        vehicle={vehicle}
        receiptId={receipt.id}
        review={review}
        onDone={scan.noteSaved}
      />
    );
  }
  return (
    <Screen
      title={place ?? t('scan.title')}
      actions={
        step.name === 'problem' && (
          <IconButton icon="trash-can-outline" label={t('scan.discard.action')} onPress={discard} />
        )
      }
      footer={
        <View className="flex-row gap-2">
          <Button fill kind="tonal" label={t('scan.manual')} onPress={enterByHand} />
          {step.name === 'problem' ? (
            <Button fill icon="camera-outline" label={t('scan.retake')} onPress={retake} />
          ) : (
            <Button fill kind="outline" label={t('common.cancel')} onPress={discard} />
          )}
        </View>
      }
    >
      {step.name === 'progress' ? (
        <ReadingProgress url={receipt.photo?.uri} label={step.label} />
      ) : (
        <>
          <Notice tone="warning" title={step.title} message={step.message} />
          <PhotoStage url={receipt.photo?.uri} />
        </>
      )}
    </Screen>
  );
}

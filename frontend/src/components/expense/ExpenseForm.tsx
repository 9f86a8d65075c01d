import { carName } from '@chageun/domain/rules/car-names';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CarChoice } from '../../hooks/expense/useCarChoice';
import { logOf } from '../../hooks/expense/useEntryScreen';
import { type ExpenseFormOptions, useExpenseForm } from '../../hooks/expense/useExpenseForm';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { useLocale } from '../../i18n';
import { Button, Icon, IconButton, Notice, Screen, Text, Touchable } from '../kit';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { ReceiptPreview } from '../scan/ReceiptPreview';
import { CarChoiceSheet } from './CarChoiceSheet';
import { ExpenseInputs } from './ExpenseInputs';
import { ReadingSuggestions } from './ReadingSuggestions';

interface ExpenseFormProps extends ExpenseFormOptions {
  title: string;
  /** Given while the form reviews a scan. */
  review?: { isLast: boolean; retake: () => void; discard: () => void };
}

export function ExpenseForm({ title, review, ...options }: ExpenseFormProps): ReactElement {
  const { t } = useTranslation();
  const model = useExpenseForm(options);
  const [attaching, setAttaching] = useState(false);
  const { expense } = options;
  const { receipt, check, carChoice } = model;
  const photo = receipt.queued?.photo;
  return (
    <Screen
      title={title}
      back={logOf(options.vehicle.id)}
      actions={
        <>
          {!expense && carChoice.cars.length > 1 && <CarSwitch choice={carChoice} />}
          {!receipt.queued && !receipt.photoUrl && (
            <IconButton
              icon="camera-plus-outline"
              label={t('expense.attachPhoto')}
              onPress={() => setAttaching(true)}
            />
          )}
          {expense && (
            <IconButton
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={() => model.remove(expense)}
            />
          )}
          {review && (
            <IconButton icon="trash-can-outline" label={t('scan.discard.action')} onPress={review.discard} />
          )}
        </>
      }
      pinned={
        receipt.photoUrl !== null && (
          <ReceiptPreview
            url={receipt.photoUrl}
            closeUp={
              photo ? { photo, turnDegrees: receipt.reading?.turnDegrees ?? 0, ...check.source } : null
            }
            onRemove={review ? undefined : receipt.detach}
          />
        )
      }
      footer={
        <View className="flex-row gap-2">
          {review && photo && (
            <Button
              kind="tonal"
              label={t('scan.retake')}
              onPress={() => model.givingUpReceipt(review.retake)}
            />
          )}
          <Button
            fill
            label={review?.isLast === false ? t('scan.saveAndNext') : t('common.save')}
            busy={model.saving}
            onPress={model.save}
          />
        </View>
      }
    >
      {receipt.delay && <Notice icon="cloud-clock-outline" message={t(`scan.${receipt.delay}`)} />}
      <ReadingSuggestions check={check} />
      <ExpenseInputs model={model} autoFocus={!expense && !review} />
      <CarChoiceSheet choice={carChoice} />
      <PhotoSourceSheet open={attaching} onClose={() => setAttaching(false)} onChoose={receipt.attach} />
    </Screen>
  );
}

function CarSwitch({ choice }: { choice: CarChoice }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const car = carName(choice.vehicle, locale);
  return (
    <Touchable aria-label={t('expense.changeCar', { car })} onPress={choice.open} style={styles.carSwitch}>
      <Text variant="smallStrong" colour="muted" numberOfLines={1} style={styles.carName}>
        {car}
      </Text>
      <Icon name="chevron-down" size={18} colour="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  carSwitch: {
    maxWidth: '30%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    borderRadius: RADIUS.control,
  },
  carName: { flexShrink: 1 },
});

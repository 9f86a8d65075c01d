import { carName } from '@chageun/domain/rules/car-names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logOf } from '../../hooks/expense/useEntryScreen';
import { type OdometerFormOptions, useOdometerForm } from '../../hooks/expense/useOdometerForm';
import { useLocale } from '../../i18n';
import { formatDate, today } from '../../utils/dates';
import { formatKm } from '../../utils/format';
import { Button, Card, CarDrawing, DateField, IconButton, Notice, Screen, Text } from '../kit';
import { WholeNumberField } from './WholeNumberField';

export function OdometerForm({ title, ...options }: OdometerFormOptions & { title: string }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { vehicle, entry } = options;
  const { control, date, setDate, previous, driven, saving, save, remove } = useOdometerForm(options);
  return (
    <Screen
      title={title}
      back={logOf(vehicle.id)}
      actions={
        entry && (
          <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={() => remove(entry)} />
        )
      }
      footer={<Button label={t('common.save')} busy={saving} onPress={save} />}
    >
      <Card size="summary" style={{ flexDirection: 'row', alignItems: 'center' }}>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {carName(vehicle, locale)}
          </Text>
          {previous && (
            <View className="pt-2">
              <Text variant="caption" colour="muted">
                {t('expense.reading.previous', { date: formatDate(previous.date, 'numeric') })}
              </Text>
              <Text variant="title">{formatKm(previous.km)}</Text>
            </View>
          )}
        </View>
        <CarDrawing bodyType={vehicle.bodyType} width={116} />
      </Card>
      <WholeNumberField
        large
        autoFocus
        control={control}
        name="km"
        label={t('expense.field.odometerKm')}
        suffix="km"
        hint={driven}
        onSubmitEditing={save}
      />
      <DateField label={t('expense.field.date')} value={date} onChange={setDate} latest={today()} />
      <Notice tone="neutral" icon="speedometer" message={t('expense.reading.why')} />
    </Screen>
  );
}

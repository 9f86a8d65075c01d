import { groupDigits } from '@chageun/domain/rules/typed-number';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StartValues } from '../../forms/car';
import { today } from '../../utils/dates';
import { DateField, FieldNote, FormField, SectionTitle } from '../kit';

export function StartFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<StartValues>();
  const { field: date } = useController({ control, name: 'startOdometerDate' });
  return (
    <>
      <SectionTitle title={t('garage.form.start')} />
      <View className="gap-1.5">
        <View className="flex-row gap-2.5">
          <FormField
            fill
            control={control}
            name="startOdometerKm"
            label={t('garage.field.odometer')}
            inputMode="numeric"
            suffix="km"
            tidy={groupDigits}
          />
          <DateField
            fill
            label={t('garage.field.readOn')}
            value={date.value}
            onChange={date.onChange}
            latest={today()}
          />
        </View>
        <FieldNote text={t('garage.form.startHint')} />
      </View>
    </>
  );
}

import { type FuelType, fuelTypeSchema } from '@chageun/domain/contracts/common';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasDriveBattery, hasEngine, type SpecValues } from '../../forms/car';
import { fieldErrorText } from '../../i18n/validationText';
import type { IconName } from '../../theme/icons';
import { FieldNote, FormField, SectionTitle, TileGrid } from '../kit';
import { ModelField } from './ModelField';

const FUEL_ICON: Record<FuelType, IconName> = {
  gasoline: 'gas-station-outline',
  diesel: 'fuel',
  lpg: 'propane-tank-outline',
  hybrid: 'leaf',
  electric: 'lightning-bolt-outline',
};

/** Maker, model, year and fuel: what every car needs. */
export function SpecFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SpecValues>();
  const { field, fieldState } = useController({ control, name: 'fuelType' });
  const fuelError = fieldErrorText(fieldState.error?.message);
  const chooseFuel = (fuelType: FuelType): void => {
    field.onChange(fuelType);
    if (!hasEngine(fuelType)) setValue('displacementCc', '');
    if (!hasDriveBattery(fuelType)) setValue('batteryKwh', '');
  };
  return (
    <>
      <ModelField />
      <FormField
        control={control}
        name="year"
        label={t('garage.field.year')}
        inputMode="numeric"
        maxLength={4}
      />
      <View className="gap-1">
        <TileGrid
          label={t('garage.field.fuelType')}
          columns={5}
          tiles={fuelTypeSchema.options.map((value) => ({
            value,
            label: t(`common.fuelType.${value}`),
            icon: FUEL_ICON[value],
          }))}
          chosen={field.value}
          onChoose={chooseFuel}
        />
        {fuelError && <FieldNote tone="error" text={fuelError} />}
      </View>
    </>
  );
}

export function OptionalSpecFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<SpecValues>();
  const fuelType = useWatch({ control, name: 'fuelType' });
  return (
    <>
      <SectionTitle title={t('garage.form.more')} />
      <FormField control={control} name="trim" label={t('garage.field.trim')} />
      <View className="flex-row gap-2.5">
        {hasEngine(fuelType) && (
          <FormField
            fill
            control={control}
            name="displacementCc"
            label={t('garage.field.displacementCc')}
            inputMode="numeric"
            suffix="cc"
          />
        )}
        {hasDriveBattery(fuelType) && (
          <FormField
            fill
            control={control}
            name="batteryKwh"
            label={t('garage.field.batteryKwh')}
            inputMode="decimal"
            suffix="kWh"
          />
        )}
      </View>
      <View className="flex-row gap-2.5">
        <FormField fill control={control} name="transmission" label={t('garage.field.transmission')} />
        <FormField fill control={control} name="seats" label={t('garage.field.seats')} inputMode="numeric" />
      </View>
    </>
  );
}

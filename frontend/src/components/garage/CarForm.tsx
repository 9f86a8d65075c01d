import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCarForm } from '../../hooks/garage/useCarForm';
import { Button, Screen } from '../kit';
import { PlateField } from './PlateField';
import { OptionalSpecFields, SpecFields } from './SpecFields';
import { StartFields } from './StartFields';

/** Edits a car that has an id, and adds one that has none. */
export function CarForm({ car }: { car: Partial<Vehicle> }): ReactElement {
  const { t } = useTranslation();
  const { form, save, isSaving } = useCarForm(car);
  return (
    <Screen
      title={t(car.id ? 'garage.edit.title' : 'garage.add.manualTitle')}
      footer={<Button label={t(car.id ? 'common.save' : 'garage.add.save')} busy={isSaving} onPress={save} />}
    >
      <FormProvider {...form}>
        <PlateField />
        <SpecFields />
        <StartFields />
        <OptionalSpecFields />
      </FormProvider>
    </Screen>
  );
}

import type { SpecRecord } from '@chageun/domain/contracts/catalogue';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AddCarModel } from '../../hooks/garage/useAddCar';
import { Button, Card, Screen } from '../kit';
import { CarHeading } from './CarHeading';
import { SpecRows } from './SpecRows';
import { StartFields } from './StartFields';

export function ConfirmStep({ adding, found }: { adding: AddCarModel; found: SpecRecord }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('garage.add.confirm')}
      back={adding.changePlate}
      footer={
        <>
          <Button kind="text" label={t('garage.add.notMine')} onPress={adding.report} />
          <Button label={t('garage.add.save')} busy={adding.isSaving} onPress={adding.save} />
        </>
      }
    >
      <Card size="summary">
        <CarHeading car={found} />
        <SpecRows spec={found} />
      </Card>
      <FormProvider {...adding.startForm}>
        <StartFields />
      </FormProvider>
    </Screen>
  );
}

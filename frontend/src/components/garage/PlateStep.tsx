import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AddCarModel } from '../../hooks/garage/useAddCar';
import { failureText } from '../../i18n/failureText';
import { Button, CarDrawing, Notice, Screen, Text } from '../kit';
import { PlateField } from './PlateField';

export function PlateStep({ adding }: { adding: AddCarModel }): ReactElement {
  const { t } = useTranslation();
  const byHand = { label: t('garage.add.byHand'), onPress: adding.enterByHand };
  const footer = adding.isNotFound ? (
    <>
      <Button kind="text" label={t('garage.add.notFound.report')} onPress={adding.report} />
      <Button {...byHand} />
    </>
  ) : (
    <>
      <Button kind="text" {...byHand} />
      <Button label={t('garage.add.lookUp')} busy={adding.isLookingUp} onPress={adding.lookUp} />
    </>
  );
  return (
    <Screen title={t('garage.addCar')} footer={footer}>
      <View className="items-center gap-1 px-2 pb-2 pt-4">
        <View className="pb-3">
          <CarDrawing />
        </View>
        <Text variant="title" align="center">
          {t('garage.add.question')}
        </Text>
        <Text colour="muted" align="center">
          {t('garage.add.promise')}
        </Text>
      </View>
      <FormProvider {...adding.plateForm}>
        <PlateField onSubmit={adding.lookUp} />
      </FormProvider>
      <View aria-live="polite">
        {adding.isNotFound && (
          <Notice
            tone="warning"
            icon="car-search-outline"
            title={t('garage.add.notFound.title')}
            message={t('garage.add.notFound.message')}
          />
        )}
        {adding.failure && <Notice tone="error" message={failureText(adding.failure)} />}
      </View>
    </Screen>
  );
}

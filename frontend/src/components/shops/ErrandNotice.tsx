import { carName } from '@chageun/domain/rules/car-names';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../hooks/garage/useVehicles';
import { useErrand } from '../../hooks/shops/useErrand';
import { useLocale } from '../../i18n';
import { Notice } from '../kit';

export function ErrandNotice(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: vehicle } = useVehicle(useErrand().vehicleId);
  if (!vehicle) return null;
  return (
    <Notice
      tone="chosen"
      icon="car-wrench"
      message={t('shops.forCar', { car: carName(vehicle, locale) })}
      action={{
        label: t('shops.dropCar'),
        onPress: () => router.setParams({ vehicleId: undefined, services: undefined }),
      }}
    />
  );
}

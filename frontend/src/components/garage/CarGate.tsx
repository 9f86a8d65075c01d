import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicle } from '../../hooks/garage/useVehicles';
import { EmptyState, Loaded, Screen, Skeleton } from '../kit';

/** Gives a screen under `cars/[id]` its car, or stands in for it while the car is loading or gone. */
export function CarGate({ children }: { children: (vehicle: Vehicle) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const vehicle = useVehicle(useLocalSearchParams<{ id: string }>().id);
  if (vehicle.data) return children(vehicle.data);
  const toGarage = { label: t('garage.missing.action'), onPress: () => router.dismissTo('/garage') };
  return (
    <Screen title={t('garage.missing.title')}>
      <Loaded query={vehicle}>
        {() =>
          vehicle.isFetching ? (
            <Skeleton />
          ) : (
            <EmptyState icon="car-off" message={t('garage.missing.message')} action={toGarage} />
          )
        }
      </Loaded>
    </Screen>
  );
}

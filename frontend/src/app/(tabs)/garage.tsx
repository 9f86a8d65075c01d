import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GarageCars } from '../../components/garage/GarageCars';
import { IconButton, Loaded, Screen, StaleNotice } from '../../components/kit';
import { RefusedNotice } from '../../components/log/SyncNotices';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useGarage } from '../../hooks/garage/useGarage';

export default function GarageScreen(): ReactElement {
  const { t } = useTranslation();
  const { cars, refresh } = useGarage();
  const hasCars = Boolean(cars.data?.length);
  return (
    <Screen
      title={t('garage.title')}
      onRefresh={refresh}
      actions={
        <>
          {hasCars && (
            <IconButton icon="plus" label={t('garage.addCar')} onPress={() => router.push('/cars/add')} />
          )}
          <NotificationBell />
        </>
      }
    >
      <Loaded query={cars} skeleton={[280, 230]}>
        {(loaded) => (
          <>
            <StaleNotice failed={cars.isError} onRetry={() => void refresh()} />
            <RefusedNotice />
            <GarageCars cars={loaded} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

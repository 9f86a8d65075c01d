import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingForm } from '../../components/bookings/BookingForm';
import { EmptyState, Loaded, Screen } from '../../components/kit';
import { useVehicles } from '../../hooks/garage/useVehicles';
import { useShop } from '../../hooks/shops/useShop';

export default function NewBookingScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop(useLocalSearchParams<{ shopId: string }>().shopId);
  const vehicles = useVehicles();
  const [car, ...otherCars] = vehicles.data?.filter(({ status }) => status === 'active') ?? [];
  if (shop.data?.certified && car) return <BookingForm shop={shop.data} cars={[car, ...otherCars]} />;

  return (
    <Screen title={t('bookings.form.title')} back="/shops">
      <Loaded<unknown> query={shop.data ? vehicles : shop} skeleton={[68, 44, 180]}>
        {() =>
          shop.data?.certified ? (
            <EmptyState
              icon="car-outline"
              message={t('bookings.form.noCar')}
              action={{ label: t('bookings.form.addCar'), onPress: () => router.push('/cars/add') }}
            />
          ) : (
            <EmptyState
              icon="store-off-outline"
              message={t('shops.notCertified')}
              action={{ label: t('bookings.findShop'), onPress: () => router.dismissTo('/shops') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

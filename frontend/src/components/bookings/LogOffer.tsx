import type { Booking } from '@chageun/domain/contracts/bookings';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVehicle } from '../../hooks/garage/useVehicles';
import { useCarLog } from '../../hooks/log/useCarLog';
import { Button, Card, Notice, Text } from '../kit';

/** Turns a completed visit into a log entry, which resets the service items that it covered. */
export function LogOffer({ booking }: { booking: Booking }): ReactElement | null {
  const { data: vehicle } = useVehicle(booking.vehicleId ?? undefined);
  return vehicle ? <OfferFor booking={booking} vehicle={vehicle} /> : null;
}

function OfferFor({ booking, vehicle }: { booking: Booking; vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const date = seoulDate(booking.slotStart);
  const merchant = booking.shop.name;
  const itemIds = booking.serviceItems.map(({ id }) => id);
  const isLogged = useCarLog(vehicle).expenses.some(
    (expense) =>
      expense.date === date &&
      (expense.merchant === merchant || expense.serviceItemIds.some((id) => itemIds.includes(id))),
  );
  if (isLogged) return <Notice tone="success" message={t('bookings.log.done')} />;

  const params = {
    vehicleId: vehicle.id,
    category: 'maintenance',
    serviceItemIds: itemIds.join(),
    merchant,
    date,
  };
  return (
    <Card ground="secondaryContainer">
      <View>
        <Text variant="subtitle">{t('bookings.log.title')}</Text>
        <Text variant="small" colour="onSecondaryContainer">
          {t('bookings.log.message')}
        </Text>
      </View>
      <Button
        icon="notebook-plus-outline"
        label={t('bookings.log.add')}
        onPress={() => router.push({ pathname: '/expense', params })}
      />
    </Card>
  );
}

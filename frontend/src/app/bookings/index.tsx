import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '../../components/bookings/BookingCard';
import { EmptyState, PagedRows, Screen, Segmented } from '../../components/kit';
import { useBookings } from '../../hooks/bookings/useBookings';

const VIEWS = ['upcoming', 'past'] as const;

export default function BookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming');
  const bookings = useBookings(view);
  return (
    <Screen title={t('bookings.title')} back="/shops" onRefresh={bookings.refetch}>
      <Segmented
        options={VIEWS.map((value) => ({ value, label: t(`bookings.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <PagedRows
        query={bookings}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            message={t(`bookings.empty.${view}`)}
            action={{ label: t('bookings.findShop'), onPress: () => router.dismissTo('/shops') }}
          />
        }
      >
        {(booking) => (
          <BookingCard
            key={booking.id}
            booking={booking}
            onPress={() => router.push(`/bookings/${booking.id}`)}
          />
        )}
      </PagedRows>
    </Screen>
  );
}

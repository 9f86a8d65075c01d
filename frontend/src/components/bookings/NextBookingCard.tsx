import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../hooks/bookings/useBookings';
import { SectionTitle } from '../kit';
import { BookingCard } from './BookingCard';

export function NextBookingCard(): ReactElement | null {
  const { t } = useTranslation();
  const next = useBookings('upcoming').data?.items[0];
  if (!next) return null;
  return (
    <>
      <SectionTitle title={t('bookings.next')} />
      <BookingCard booking={next} onPress={() => router.push(`/bookings/${next.id}`)} />
    </>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingPane } from '../../components/bookings/BookingPane';
import { useUser } from '../../hooks/common/useUser';

export default function BookingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BookingPane id={id} back={useUser().role === 'owner' ? '/bookings' : '/'} />;
}

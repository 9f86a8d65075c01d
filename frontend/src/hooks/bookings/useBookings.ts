import type { BookableDay, Booking, BookingView } from '@chageun/domain/contracts/bookings';
import type { Page } from '@chageun/domain/contracts/common';
import type { Shop } from '@chageun/domain/contracts/shops';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { bookingKeys, fetchBookableDays, fetchBookings } from '../../data/bookings';
import { joinPages, PAGED } from '../../data/paging';

const POLL_MS = 10_000;

export function useBookings(view: BookingView): UseInfiniteQueryResult<Page<Booking>> {
  return useInfiniteQuery({
    queryKey: bookingKeys.list(view),
    queryFn: ({ pageParam }) => fetchBookings(view, pageParam),
    ...PAGED,
    select: joinPages<Page<Booking>>,
    refetchInterval: view !== 'past' && POLL_MS,
    subscribed: useIsFocused(),
  });
}

export function useBookableDays(shop: Shop): UseQueryResult<BookableDay[]> {
  return useQuery({
    queryKey: bookingKeys.days(shop.id),
    queryFn: () => fetchBookableDays(shop.id),
    enabled: shop.certified,
  });
}

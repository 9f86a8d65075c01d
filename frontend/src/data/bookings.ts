import {
  type BookableDay,
  type Booking,
  type BookingRequest,
  bookingRoutes,
  type BookingView,
  type Slot,
} from '@chageun/domain/contracts/bookings';
import type { Page } from '@chageun/domain/contracts/common';
import type { BookingStep } from '@chageun/domain/rules/booking-windows';
import { call } from './client';
import { queryClient } from './queryCache';

export const bookingKeys = {
  all: ['bookings'] as const,
  list: (view: BookingView) => ['bookings', 'list', view] as const,
  one: (id: string) => ['bookings', 'one', id] as const,
  days: (shopId: string) => ['bookings', 'days', shopId] as const,
  slots: (shopId: string, date: string) => ['bookings', 'slots', shopId, date] as const,
};

export function fetchBookings(view: BookingView, cursor?: string): Promise<Page<Booking>> {
  return call(bookingRoutes.list, { query: { view, cursor } });
}

export function fetchBooking(id: string): Promise<Booking> {
  return call(bookingRoutes.get, { params: { id } });
}

export async function fetchBookableDays(id: string): Promise<BookableDay[]> {
  return (await call(bookingRoutes.days, { params: { id } })).items;
}

export async function fetchSlots(id: string, date: string): Promise<Slot[]> {
  return (await call(bookingRoutes.slots, { params: { id }, query: { date } })).items;
}

export function requestBooking(body: BookingRequest): Promise<Booking> {
  return showOutcome(call(bookingRoutes.create, { body }));
}

export function takeBookingStep(id: string, step: BookingStep, reason?: string): Promise<Booking> {
  const params = { id };
  if (step === 'cancel') return showOutcome(call(bookingRoutes.cancel, { params, body: { reason } }));
  if (step === 'decline')
    return showOutcome(call(bookingRoutes.decline, { params, body: { reason: reason ?? '' } }));
  return showOutcome(call(bookingRoutes[step], { params }));
}

/** Refreshes after a refusal too, which means that someone else acted first. */
async function showOutcome(change: Promise<Booking>): Promise<Booking> {
  try {
    const booking = await change;
    queryClient.setQueryData(bookingKeys.one(booking.id), booking);
    return booking;
  } finally {
    void queryClient.invalidateQueries({ queryKey: bookingKeys.all });
  }
}

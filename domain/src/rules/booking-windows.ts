import type { Booking, BookingStatus } from '../contracts/bookings.ts';
import { type OpeningTimes, spansOn } from './opening-hours.ts';
import { addDays, DAY_MS, HOUR_MS, type Instant, seoulDate, seoulInstant } from './seoul-time.ts';

const SLOT_MINUTES = 60;
const NOTICE_MS = 2 * HOUR_MS;
const DAYS_AHEAD = 60;
const ANSWER_MS = 24 * HOUR_MS;

export type BookingStep = 'confirm' | 'decline' | 'cancel' | 'complete';
type Timed = Pick<Booking, 'status' | 'slotStart' | 'answerBy'>;

const timeOf = (instant: Instant): number => new Date(instant).getTime();

/** Whole hours counted from each opening time. The last one ends by closing time. */
export function slotsOn(shop: OpeningTimes, date: string): Date[] {
  return spansOn(shop, date).flatMap(({ opens, closes }) =>
    Array.from({ length: Math.floor((closes - opens) / SLOT_MINUTES) }, (_, slot) =>
      seoulInstant(date, opens + slot * SLOT_MINUTES),
    ),
  );
}

export function isSlotOf(shop: OpeningTimes, slotStart: Instant): boolean {
  return slotsOn(shop, seoulDate(slotStart)).some((slot) => slot.getTime() === timeOf(slotStart));
}

export function isInBookingWindow(slotStart: Instant, now: Date): boolean {
  const ahead = timeOf(slotStart) - now.getTime();
  return ahead >= NOTICE_MS && ahead <= DAYS_AHEAD * DAY_MS;
}

export function bookableDates(now: Date): string[] {
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => addDays(seoulDate(now), days));
}

export function answerDeadline(requestedAt: Instant, slotStart: Instant): Date {
  return new Date(Math.min(timeOf(requestedAt) + ANSWER_MS, timeOf(slotStart)));
}

export function cancelDeadline(slotStart: Instant): Date {
  return new Date(timeOf(slotStart) - NOTICE_MS);
}

export function holdsSlot(status: BookingStatus): boolean {
  return status === 'requested' || status === 'confirmed';
}

/** Also once a confirmed slot has passed, since a shop may never mark it complete. */
export function isVisitOver(
  { status, slotStart }: Pick<Booking, 'status' | 'slotStart'>,
  now: Date,
): boolean {
  return status === 'completed' || (status === 'confirmed' && now.getTime() >= timeOf(slotStart) + HOUR_MS);
}

/** What one side may do to a booking at this moment. */
export function stepsOpenTo(side: 'owner' | 'shop', booking: Timed, now: Date): BookingStep[] {
  const { status, slotStart, answerBy } = booking;
  const hasExpired = status === 'requested' && now.getTime() >= timeOf(answerBy);
  if (!holdsSlot(status) || hasExpired) return [];
  if (side === 'owner') return now <= cancelDeadline(slotStart) ? ['cancel'] : [];
  if (status === 'requested') return ['confirm', 'decline'];
  return now.getTime() >= timeOf(slotStart) ? ['complete', 'cancel'] : ['cancel'];
}

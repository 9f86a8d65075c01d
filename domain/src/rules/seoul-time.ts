export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Korea keeps no daylight saving time, so a fixed offset is exact and needs no zone data on the phone.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

/** A moment: a Date, or its ISO text. */
export type Instant = Date | string;

function onSeoulClock(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS);
}

/** The calendar date in Seoul: `2027-01-07`. */
export function seoulDate(instant: Instant): string {
  return onSeoulClock(instant).toISOString().slice(0, 10);
}

export function seoulHour(instant: Instant): number {
  return onSeoulClock(instant).getUTCHours();
}

export function seoulMinuteOfDay(instant: Instant): number {
  return seoulHour(instant) * 60 + onSeoulClock(instant).getUTCMinutes();
}

/** The moment at which Seoul's clocks show that date and minute. */
export function seoulInstant(date: string, minuteOfDay: number = 0): Date {
  return new Date(Date.parse(date) + minuteOfDay * MINUTE_MS - SEOUL_OFFSET_MS);
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

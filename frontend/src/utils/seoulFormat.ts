import { type Instant, seoulDate, seoulMinuteOfDay } from '@chageun/domain/rules/seoul-time';
import { formatDate } from './dates';

/** `09:00` */
export function clockTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

// A visit happens on the shop's clock, wherever the phone is.
function onShopClock(instant: Instant): string {
  return `${seoulDate(instant)}T${clockTime(seoulMinuteOfDay(instant))}`;
}

export function slotTime(instant: Instant): string {
  return formatDate(onShopClock(instant), 'time');
}

export function slotDay(instant: Instant): string {
  return formatDate(seoulDate(instant), 'dayWithWeekday');
}

export function slotDayAndTime(instant: Instant): string {
  return formatDate(onShopClock(instant), 'dayAndTime');
}

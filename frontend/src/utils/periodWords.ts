import type { Interval, Period } from '@chageun/domain/rules/periods';
import type { Breakdown } from '@chageun/domain/rules/spending';
import dayjs from 'dayjs';
import { currentLocale, i18n } from '../i18n';
import { formatDate, today } from './dates';
import { formatWon } from './format';

function withYear(words: string, date: string): string {
  if (date.slice(0, 4) === today().slice(0, 4)) return words;
  return i18n.t('spending.dates.inYear', { days: words, year: formatDate(date, 'year') });
}

export function dayTitle(date: string): string {
  return withYear(formatDate(date, 'dayWithWeekday'), date);
}

/** `2026년 12월`, `28 Dec – 3 Jan`. Days of another year say which. */
export function intervalTitle({ unit, start, end }: Interval): string {
  if (unit === 'year') return formatDate(start, 'year');
  if (unit === 'month') return formatDate(start, 'monthOfYear');
  if (start === end) return dayTitle(start);
  const days = i18n.t(
    dayjs(start).isSame(end, 'month') ? 'spending.dates.daysOfMonth' : 'spending.dates.days',
    {
      from: formatDate(start, 'day'),
      to: formatDate(end, 'day'),
      fromDay: dayjs(start).date(),
      toDay: dayjs(end).date(),
    },
  );
  if (end.slice(0, 4) === today().slice(0, 4)) return days;
  // Korean puts the year before the first day, and English after the last.
  return withYear(days, currentLocale() === 'ko' ? start : end);
}

/** Short enough to stand under one of twelve bars. */
export function intervalTick({ unit, start, end }: Interval): string {
  if (unit === 'day') return formatDate(start, 'weekday');
  if (unit === 'month') return formatDate(start, 'month');
  if (unit === 'year') return start.slice(0, 4);
  return [...new Set([start, end])].map((date) => dayjs(date).date()).join('–');
}

/** A trend's weeks run across months, so each goes by its first day. */
export function trendTick(interval: Interval): string {
  const monday = dayjs(interval.start);
  return interval.unit === 'week'
    ? i18n.t('spending.dates.short', { day: monday.date(), month: monday.month() + 1 })
    : intervalTick(interval);
}

export interface ChangeWords {
  direction: 'more' | 'less' | 'same';
  sentence: string;
}

/** `11월보다 52,000원 더 썼어요`. */
export function changeWords({ unit }: Period, { totalKrw, before }: Breakdown): ChangeWords {
  if (totalKrw === 0 && before.totalKrw === 0)
    return { direction: 'same', sentence: i18n.t('spending.nothingSpent') };
  const difference = totalKrw - before.totalKrw;
  const direction = difference === 0 ? 'same' : difference > 0 ? 'more' : 'less';
  const names = {
    month: dayjs(before.start).locale(currentLocale()).format('MMMM'),
    year: formatDate(before.start, 'year'),
  };
  const sentence = i18n.t(`spending.change.${direction}`, {
    amount: formatWon(Math.abs(difference)),
    before: before.whole ? i18n.t(`spending.before.${unit}`, names) : i18n.t(`spending.soFar.${unit}`),
  });
  return { direction, sentence };
}

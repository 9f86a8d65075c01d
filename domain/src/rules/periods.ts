import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import type { DateSpan } from './dated.ts';

dayjs.extend(isoWeek);

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** An ISO week, a calendar month or a calendar year. */
export interface Period extends DateSpan {
  unit: PeriodUnit;
}

/** One bar of a period's chart. A month's first and last weeks are cut to the month. */
export interface Interval extends DateSpan {
  unit: 'day' | PeriodUnit;
}

const INTERVAL_UNIT = { week: 'day', month: 'week', year: 'month' } as const;

function calendarDate(day: Dayjs): string {
  return day.format('YYYY-MM-DD');
}

function spanAround(unit: Interval['unit'], date: string): DateSpan {
  const day = dayjs(date);
  return unit === 'week'
    ? { start: calendarDate(day.startOf('isoWeek')), end: calendarDate(day.endOf('isoWeek')) }
    : { start: calendarDate(day.startOf(unit)), end: calendarDate(day.endOf(unit)) };
}

function moved(date: string, steps: number, unit: Interval['unit']): string {
  return calendarDate(dayjs(date).add(steps, unit));
}

export function periodOf(unit: PeriodUnit, date: string): Period {
  return { unit, ...spanAround(unit, date) };
}

export function stepPeriod({ unit, start }: Period, steps: number): Period {
  return periodOf(unit, moved(start, steps, unit));
}

export function holdsDate({ start, end }: DateSpan, date: string): boolean {
  return start <= date && date <= end;
}

/** A week's days, a month's weeks or a year's months. */
export function intervalsOf(period: Period): Interval[] {
  const unit = INTERVAL_UNIT[period.unit];
  const intervals: Interval[] = [];
  for (let start = period.start; start <= period.end;) {
    const { end } = spanAround(unit, start);
    intervals.push({ unit, start, end: end < period.end ? end : period.end });
    start = moved(end, 1, 'day');
  }
  return intervals;
}

/** `count` periods in a row, the last of them `last`. */
export function periodsUpTo(last: Period, count: number): Period[] {
  return Array.from({ length: count }, (_, index) => stepPeriod(last, index + 1 - count));
}

export interface Comparison extends DateSpan {
  /** False when only the first part of the earlier period counts. */
  whole: boolean;
}

/** The period before, or as much of it as has passed of a period that is still running. */
export function comparisonFor(period: Period, today: string): Comparison {
  const { start, end } = stepPeriod(period, -1);
  const running = period.start <= today && today < period.end;
  const sameDay = running ? moved(today, -1, period.unit) : end;
  return { start, end: sameDay, whole: sameDay === end };
}

import type { Shop } from '../contracts/shops.ts';
import { addDays, seoulDate, seoulInstant, weekdayOf } from './seoul-time.ts';

export type OpeningTimes = Pick<Shop, 'hours' | 'closedDates'>;

/** Minutes since midnight in Seoul. */
export interface Span {
  opens: number;
  closes: number;
}

export type OpenState = { open: true } | { open: false; opensAt: Date | null };

const DAY_NAMES = [
  /^(mon(day)?|월)$/,
  /^(tue(s|sday)?|화)$/,
  /^(wed(nesday)?|수)$/,
  /^(thu(rs?|rsday)?|목)$/,
  /^(fri(day)?|금)$/,
  /^(sat(urday)?|토)$/,
  /^(sun(day)?|일)$/,
];
const SPAN = /^(\d{1,2}):([0-5]\d)-(\d{1,2}):([0-5]\d)$/;
const DAY_OFF = /(closed|휴무)$/;
const DAYS_SEARCHED = 31;

function readDays(words: string): number[] | null {
  const days: number[] = [];
  const ranges = words
    .replace(/daily|매일/, 'mon-sun')
    .replace(/weekdays|평일/, 'mon-fri')
    .replace(/weekends?|주말/, 'sat-sun');
  for (const range of ranges.replaceAll('요일', '').split(',')) {
    const [first = -1, last = first, ...rest] = range
      .split('-')
      .map((name) => DAY_NAMES.findIndex((day) => day.test(name)));
    if (first < 0 || last < 0 || rest.length > 0) return null;
    for (let step = 0; step <= (last - first + 7) % 7; step++) days.push((first + step) % 7);
  }
  return days;
}

function readSpan(words: string): Span | null {
  const match = SPAN.exec(words);
  if (!match) return null;
  const opens = Number(match[1]) * 60 + Number(match[2]);
  const closes = Number(match[3]) * 60 + Number(match[4]);
  return opens < closes && closes <= 24 * 60 ? { opens, closes } : null;
}

/** Each weekday's spans, Monday first. Null when the text cannot be read or two spans overlap. */
export function parseHours(hours: string): Span[][] | null {
  const week = DAY_NAMES.map((): Span[] => []);
  const compact = hours.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/[~–—]/g, '-');
  for (const part of compact.split('|').filter((words) => words && !DAY_OFF.test(words))) {
    const timesAt = Math.max(0, part.search(/\d/));
    const days = readDays(part.slice(0, timesAt));
    if (!days) return null;
    for (const span of part.slice(timesAt).split(',').map(readSpan)) {
      for (const spans of week.filter((_, day) => days.includes(day))) {
        if (!span || spans.some(({ opens, closes }) => opens < span.closes && span.opens < closes))
          return null;
        spans.push(span);
      }
    }
  }
  return week.some((spans) => spans.length > 0)
    ? week.map((spans) => spans.sort((a, b) => a.opens - b.opens))
    : null;
}

export function spansOn(shop: OpeningTimes, date: string): Span[] {
  return shop.closedDates.includes(date) ? [] : (parseHours(shop.hours)?.[weekdayOf(date)] ?? []);
}

export function openState(shop: OpeningTimes, now: Date): OpenState {
  for (let days = 0; days < DAYS_SEARCHED; days++) {
    const date = addDays(seoulDate(now), days);
    const span = spansOn(shop, date).find(({ closes }) => seoulInstant(date, closes) > now);
    if (!span) continue;
    const opensAt = seoulInstant(date, span.opens);
    return opensAt <= now ? { open: true } : { open: false, opensAt };
  }
  return { open: false, opensAt: null };
}

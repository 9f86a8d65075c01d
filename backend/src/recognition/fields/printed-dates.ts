import { withDigitsMended } from './digits.ts';
import { type Row, type Span, spanOf } from './rows.ts';

export interface PrintedDate {
  date: string;
  span: Span;
  /** How unlikely it is that something else looks like this. */
  weight: number;
  /** Month and day are padded differently, so a digit was probably lost. */
  lopsided: boolean;
}

const YEAR = String.raw`(?<year>20[0-4]\d)`;
const SHORT_YEAR = String.raw`(?<year>[0-4]\d)`;
const MONTH = String.raw`(?<month>0[1-9]|1[0-2])`;
const DAY = String.raw`(?<day>0[1-9]|[12]\d|3[01])`;
const LOOSE_MONTH = String.raw`(?<month>1[0-2]|0?[1-9])`;
const LOOSE_DAY = String.raw`(?<day>[12]\d|3[01]|0[1-9]|[1-9](?!\d))`;
const MARK = String.raw`\s?[-./,~·]{1,2}\s?`;
const TIME = String.raw`(?:[01]\d|2[0-3])[0-5]\d`;
const MONTH_NAMES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MONTH_NAME = `(?<month>${MONTH_NAMES.join('|')})[A-Z]{0,6}`;

/** In order of trust: a later form is not tried where an earlier one matched. */
const FORMS = (
  [
    [3, String.raw`${YEAR}${MARK}${LOOSE_MONTH}${MARK}${LOOSE_DAY}`],
    [3, String.raw`(?<!\d)(?:20)?${SHORT_YEAR}\s?[년넌닌]\s?${LOOSE_MONTH}\s?[가-힣]\s?${LOOSE_DAY}`],
    [2.5, String.raw`(?<![\d-])${LOOSE_MONTH}[-./]${LOOSE_DAY}[-./]${YEAR}(?!\d)`],
    [2.5, String.raw`(?<![\d-])${LOOSE_DAY}[-./]${LOOSE_MONTH}[-./]${YEAR}(?!\d)`],
    [2.5, String.raw`${MONTH_NAME}\.? ${LOOSE_DAY},? ${YEAR}`],
    [2.5, String.raw`(?<!\d)${LOOSE_DAY} ${MONTH_NAME},? ${YEAR}`],
    [2, String.raw`(?<!\d|\d[-.])${SHORT_YEAR}${MARK}${MONTH}${MARK}${DAY}(?=\d\d:|$|[^\d-])`],
    [1.5, String.raw`(?<![\d.])${SHORT_YEAR}\. ?${LOOSE_MONTH}\. ?${LOOSE_DAY}(?=\.?\s|\.?$|\()`],
    [1.5, String.raw`(?<!\d)${YEAR}(?:\D{1,2}|[17](?=\d\d\/))${MONTH}\D{0,2}${DAY}(?=\d\d:|$|\D)`],
    [
      1.5,
      String.raw`(?<!\d)${YEAR}\/?${MONTH}(?:[-./ ]|(?<=\/\d\d)[17])?${DAY}(?=$|\D|\d\d:|${TIME}(?:\d\d)?(?!\d))`,
    ],
    [1, String.raw`(?<!\d)${SHORT_YEAR}[-/17]?${MONTH}[-/17]?${DAY}(?=\s\d\d:\d\d)`],
    [0.8, String.raw`${SHORT_YEAR}[-/]${MONTH}[-/]${DAY}(?=\s\d\d:)`],
    // Receipt numbers and barcodes often hold the date.
    [0.8, `${YEAR}${MONTH}${DAY}`],
    [0.3, String.raw`(?<!\d)${SHORT_YEAR}${MONTH}${DAY}(?=${TIME}|-\d)`],
    [1, String.raw`(?<![\d/.-])${LOOSE_MONTH}[/.]${LOOSE_DAY}(?=\.?\s?(?:\(.\))?\s?\d\d?:\d\d)`],
    [0.5, String.raw`(?<!\d)${LOOSE_MONTH}월\s?${LOOSE_DAY}일`],
  ] as const
).map(([weight, source]) => ({ weight, pattern: new RegExp(source, 'gi') }));

export function datesIn(row: Row, today: string): PrintedDate[] {
  const text = withDigitsMended(row);
  const dates: PrintedDate[] = [];
  for (const { weight, pattern } of FORMS) {
    for (const match of text.matchAll(pattern)) {
      const span = spanOf(row, match);
      if (dates.some((other) => other.span.start < span.end && span.start < other.span.end)) continue;
      const { year, month = '', day = '' } = match.groups ?? {};
      const monthNumber = Number(month) || MONTH_NAMES.indexOf(month.toUpperCase()) + 1;
      const date = year
        ? calendarDate(2000 + (Number(year) % 100), monthNumber, Number(day))
        : latestSuchDay(monthNumber, Number(day), today);
      if (date) dates.push({ date, span, weight, lopsided: /^(?:0\d \d|\d 0\d)$/.test(`${month} ${day}`) });
    }
  }
  return dates;
}

function calendarDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined;
}

/** Looks back far enough to meet a 29 February. */
function latestSuchDay(month: number, day: number, today: string): string | undefined {
  return [0, 1, 2, 3, 4]
    .map((yearsAgo) => calendarDate(Number(today.slice(0, 4)) - yearsAgo, month, day))
    .find((date) => date !== undefined && date <= today);
}

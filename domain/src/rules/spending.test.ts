import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { expenseCategorySchema } from '../contracts/log.ts';
import { compareText } from './dated.ts';
import { comparisonFor, intervalsOf, PERIOD_UNITS, periodOf, stepPeriod } from './periods.ts';
import { averageKrw, breakdownOf, filterExpenses, topMerchants, withShares, wonPer } from './spending.ts';

const spent = (date, amountKrw, category = 'fuel', more = {}) => ({
  date,
  amountKrw,
  category,
  merchant: null,
  note: null,
  ...more,
});
const totalOf = (expenses, unit, date) => breakdownOf(expenses, periodOf(unit, date), '2027-06-01').totalKrw;
const anyDay = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2028-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

// Santiago's summer time starts at midnight, so one day a year has no 00:00.
describe.each([
  ['Asia/Seoul', -540],
  ['America/Los_Angeles', 480],
  ['America/Santiago', 180],
])('in %s', (zone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => void vi.unstubAllEnvs());

  test('an ISO week runs across the new year, while months and years do not', () => {
    const expenses = [spent('2026-12-31', 50_000), spent('2027-01-03', 10_000), spent('2027-01-04', 40_000)];
    expect(periodOf('week', '2027-01-03')).toMatchObject({ start: '2026-12-28', end: '2027-01-03' });
    expect(totalOf(expenses, 'week', '2026-12-28')).toBe(60_000);
    expect(totalOf(expenses, 'week', '2027-01-04')).toBe(40_000);
    expect(totalOf(expenses, 'month', '2027-01-15')).toBe(50_000);
    expect(totalOf(expenses, 'year', '2027-01-15')).toBe(50_000);
  });

  test("one year's November never counts in another's", () => {
    expect(totalOf([spent('2025-11-10', 1), spent('2026-11-10', 2)], 'month', '2026-11-01')).toBe(2);
  });

  test("a month's weeks are cut to the month", () => {
    const weeks = intervalsOf(periodOf('month', '2026-12-15')).map(
      ({ start, end }) => `${start.slice(8)}-${end.slice(8)}`,
    );
    expect(weeks).toEqual(['01-06', '07-13', '14-20', '21-27', '28-31']);
  });

  test('empty intervals are drawn and counted, up to today and from the first entry', () => {
    const { intervals } = breakdownOf(
      [spent('2027-01-10', 90_000), spent('2027-03-10', 60_000)],
      periodOf('year', '2027-03-15'),
      '2027-03-15',
    );
    expect(intervals.map(({ amountKrw }) => amountKrw)).toEqual([90_000, 0, 60_000, ...Array(9).fill(0)]);
    expect(averageKrw(intervals, '2027-01-10', '2027-03-15')).toBe(50_000);
    expect(averageKrw(intervals.slice(1), '2027-03-10', '2027-04-15')).toBe(30_000);
  });

  test.each([
    ['month', '2027-01-07', '2027-01-07', { start: '2026-12-01', end: '2026-12-07', whole: false }],
    ['month', '2026-12-07', '2027-01-07', { start: '2026-11-01', end: '2026-11-30', whole: true }],
    ['month', '2027-03-30', '2027-03-30', { start: '2027-02-01', end: '2027-02-28', whole: true }],
    ['week', '2027-01-05', '2027-01-05', { start: '2026-12-28', end: '2026-12-29', whole: false }],
    ['year', '2028-02-29', '2028-02-29', { start: '2027-01-01', end: '2027-02-28', whole: false }],
  ])(
    'the %s of %s, seen on %s, is compared with the same part of the one before',
    (unit, date, today, expected) => {
      expect(comparisonFor(periodOf(unit, date), today)).toEqual(expected);
    },
  );

  test('periods tile the calendar, and bars, rows and total count each entry once', () => {
    const expense = fc.tuple(
      anyDay,
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.constantFrom(...expenseCategorySchema.options),
    );
    const log = fc.array(expense, { minLength: 1, maxLength: 200, size: 'max' });
    const sum = (parts, field = 'amountKrw') => parts.reduce((total, part) => total + part[field], 0);
    const property = fc.property(log, fc.constantFrom(...PERIOD_UNITS), (rows, unit) => {
      const expenses = rows.map((row) => spent(...row)).sort((a, b) => compareText(a.date, b.date));
      const period = periodOf(unit, rows[0][0]);
      const { totalKrw, categories, intervals } = breakdownOf(expenses, period, '2029-01-01');
      expect(Date.parse(stepPeriod(period, 1).start) - Date.parse(period.end)).toBe(86_400_000);
      expect(totalKrw).toBe(sum(expenses.filter(({ date }) => period.start <= date && date <= period.end)));
      expect([sum(categories), sum(intervals), sum(categories, 'percent')]).toEqual([
        totalKrw,
        totalKrw,
        100,
      ]);
    });
    fc.assert(property, { seed: 5 });
  });
});

test('a month sums by category, largest first', () => {
  const expenses = [
    spent('2027-01-02', 50_000),
    spent('2027-01-03', 10_000, 'wash'),
    spent('2027-01-05', 40_000),
  ];
  expect(breakdownOf(expenses, periodOf('month', '2027-01-07'), '2027-01-07').categories).toEqual([
    { category: 'fuel', amountKrw: 90_000, percent: 90 },
    { category: 'wash', amountKrw: 10_000, percent: 10 },
  ]);
});

test('three equal shares still add up to 100', () => {
  expect(withShares(Array(3).fill({ amountKrw: 1 })).map(({ percent }) => percent)).toEqual([34, 33, 33]);
});

test('won per km needs a distance', () => {
  expect([wonPer(338_000, 1_690), wonPer(338_000, 0), wonPer(338_000, null)]).toEqual([200, null, null]);
});

describe('by merchant and note', () => {
  const expenses = [
    spent('2027-01-01', 30_000, 'fuel', { merchant: 'GS 칼텍스' }),
    spent('2027-01-02', 40_000, 'wash', { merchant: '맑은세차', note: 'gs칼텍스 옆 (실내)' }),
    spent('2027-01-03', 20_000, 'fuel', { merchant: 'GS칼텍스' }),
    spent('2027-01-04', 90_000, 'tax'),
  ];

  test.each([
    ['ｇｓ 칼텍스', [], [30_000, 40_000, 20_000]],
    ['칼텍스'.normalize('NFD'), ['wash'], [40_000]],
    ['(', [], [40_000]],
    [' ', ['tax', 'wash'], [40_000, 90_000]],
  ])('a search for "%s" in %j', (search, categories, amounts) => {
    expect(filterExpenses(expenses, { search, categories }).map(({ amountKrw }) => amountKrw)).toEqual(
      amounts,
    );
  });

  test('two spellings are one merchant', () => {
    expect(topMerchants(expenses, 1)).toEqual([{ merchant: 'GS칼텍스', amountKrw: 50_000, visits: 2 }]);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ServiceItem } from '../contracts/maintenance.ts';
import { serviceSchedule, type CarCare } from './due.ts';
import { odometerTimeline } from './odometer.ts';

function item(key: string, intervalKm: number | null, intervalMonths: number | null): ServiceItem {
  const words = { name: key, nameEn: null, guideText: '', guideTextEn: null, aliases: [] };
  return {
    id: key,
    key,
    model: 'avante',
    intervalKm,
    intervalMonths,
    priceLowKrw: 1,
    priceHighKrw: 2,
    fuelTypes: [],
    ...words,
  };
}

const service = (date: string, odometerKm: number | null, ...ids: string[]) => ({
  id: `${date} ${odometerKm}`,
  date,
  odometerKm,
  createdAt: '1',
  serviceItemIds: ids.length > 0 ? ids : ['oil'],
});

interface Car extends Partial<Pick<CarCare, 'items' | 'marks' | 'loggedItems'>> {
  expenses?: ReturnType<typeof service>[];
  readings?: Record<string, number>;
}

/** The car was added on 2026-01-01 at 25,000 km. */
function schedule(today: string, km: number, { expenses = [], readings = {}, ...rest }: Car = {}) {
  const entries = Object.entries({ ...readings, [today]: km }).map(([date, reading]) => ({
    id: date,
    date,
    km: reading,
    createdAt: '2',
  }));
  const timeline = odometerTimeline(
    { startOdometerKm: 25_000, startOdometerDate: '2026-01-01' },
    expenses,
    entries,
  );
  return serviceSchedule(
    { items: [item('oil', 10_000, 6)], marks: [], loggedItems: [], expenses, timeline, ...rest },
    today,
  );
}

const oil = (...car: Parameters<typeof schedule>) => schedule(...car)[0];

describe('oil done on 31 August at 42,000 km, every 10,000 km or 6 months', () => {
  const expenses = [service('2026-08-31', 42_000)];

  it.each([
    ['2026-10-01', 50_999, 'ok'],
    ['2026-10-01', 51_000, 'due'],
    ['2026-10-01', 52_000, 'due'],
    ['2026-10-01', 52_001, 'overdue'],
    ['2027-02-27', 43_000, 'ok'],
    ['2027-02-28', 43_000, 'due'],
    ['2027-03-01', 43_000, 'overdue'],
  ])('on %s at %i km is %s', (today, km, state) => {
    expect(oil(today, km, { expenses })).toMatchObject({
      state,
      needsAttention: state !== 'ok',
      byKm: { next: 52_000 },
      byDate: { next: '2027-02-28' },
    });
  });

  it('is led by the interval that makes it due', () => {
    expect(oil('2027-02-27', 51_000, { expenses })).toMatchObject({
      state: 'due',
      leading: 'km',
      byKm: { kmLeft: 1_000 },
    });
    expect(oil('2027-02-27', 50_000, { expenses })).toMatchObject({
      state: 'ok',
      leading: 'date',
      byDate: { daysLeft: 1 },
    });
  });

  it('ignores a missing interval', () => {
    expect(oil('2030-01-01', 43_000, { expenses, items: [item('oil', 10_000, null)] })).toMatchObject({
      state: 'ok',
      byDate: null,
    });
    expect(oil('2026-10-01', 99_000, { expenses, items: [item('oil', null, 6)] })).toMatchObject({
      state: 'ok',
      byKm: null,
    });
    expect(oil('2030-01-01', 99_000, { expenses, items: [item('oil', null, null)] })).toMatchObject({
      state: 'asNeeded',
      needsAttention: false,
    });
  });

  it('falls due at exactly nine tenths of any interval', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 200_000 }), (intervalKm) => {
        const car = { expenses, items: [item('oil', intervalKm, null)] };
        const dueAt = 42_000 + Math.ceil((intervalKm * 9) / 10);
        expect([dueAt - 1, dueAt].map((km) => oil('2026-10-01', km, car)?.needsAttention)).toEqual([
          false,
          true,
        ]);
      }),
      { seed: 6 },
    );
  });
});

describe('what an item is counted from', () => {
  it('follows the log', () => {
    const [first, second] = [service('2026-06-01', 30_000), service('2026-09-01', 40_000)];
    expect(oil('2026-09-10', 40_500, { expenses: [first, second] })).toMatchObject({
      state: 'ok',
      byKm: { kmLeft: 9_500 },
    });
    expect(oil('2026-09-10', 40_500, { expenses: [first] })).toMatchObject({
      state: 'overdue',
      byKm: { kmLeft: -500 },
    });
  });

  it('is the nearest earlier reading for an entry with no km', () => {
    const car = {
      expenses: [service('2026-06-10', null)],
      readings: { '2026-06-01': 31_000, '2026-06-11': 31_400 },
    };
    expect(oil('2026-07-01', 33_000, car)?.byKm?.next).toBe(41_000);
  });

  it('is the corrected reading after a slip of the finger', () => {
    const car = { expenses: [service('2026-06-10', 420_000)], readings: { '2026-06-11': 42_000 } };
    expect(oil('2026-07-01', 43_000, car)?.byKm?.next).toBe(52_000);
  });

  it('is the starting reading with no record, and that is never overdue', () => {
    expect(oil('2026-02-01', 26_000)).toMatchObject({
      state: 'noRecord',
      needsAttention: false,
      from: { date: '2026-01-01', km: 25_000 },
    });
    expect(oil('2026-02-01', 90_000)).toMatchObject({ state: 'noRecord', needsAttention: true });
  });

  it("is the later of the owner's word and the log", () => {
    const marks = [{ key: 'oil', date: '2025-12-01', km: 24_000 }];
    expect(oil('2026-02-01', 26_000, { marks })).toMatchObject({
      state: 'ok',
      byKm: { next: 34_000 },
      byDate: { next: '2026-06-01' },
    });
    expect(oil('2026-02-01', 26_000, { marks, expenses: [service('2026-01-20', 25_500)] })?.byKm?.next).toBe(
      35_500,
    );
  });

  it('is the first known reading for a service from before the log', () => {
    expect(
      oil('2026-02-01', 26_000, { marks: [{ key: 'oil', date: '2025-12-01', km: null }] })?.byKm?.next,
    ).toBe(35_000);
  });

  it("survives a correction of the car's model", () => {
    const loggedItems = [{ id: 'former-oil', key: 'oil', name: 'oil', nameEn: null }];
    expect(
      oil('2026-02-01', 26_000, { loggedItems, expenses: [service('2026-01-20', 25_500, 'former-oil')] })
        ?.state,
    ).toBe('ok');
  });
});

it('lists the most urgent first, and one expense resets several items', () => {
  const items = [
    item('byWear', null, null),
    item('unknown', 90_000, null),
    item('far', 50_000, null),
    item('near', 20_000, null),
    item('unknownAndDue', 10_000, null),
    item('due', 10_000, null),
    item('late', 5_000, null),
  ];
  const expenses = [service('2026-02-01', 30_000, 'far', 'near', 'due', 'late')];
  expect(schedule('2026-09-01', 39_500, { items, expenses }).map((status) => status.item)).toEqual(
    [...items].reverse(),
  );
});

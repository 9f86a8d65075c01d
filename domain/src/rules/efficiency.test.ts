import { expect, test } from 'vitest';
import { efficiencyDuring, efficiencyHistory, kmPerUnit, LIFETIME, unitPriceDuring } from './efficiency.ts';
import { odometerTimeline } from './odometer.ts';

const full = (odometerKm, quantity = 33, more = {}) => ({
  category: 'fuel',
  odometerKm,
  quantity,
  fullTank: true,
  missedPrevious: false,
  amountKrw: 51_000,
  ...more,
});
const partial = (km, litres) => full(km, litres, { fullTank: false });
const charge = (km, kwh, more = {}) => full(km, kwh, { category: 'charging', fullTank: false, ...more });

/** One entry a day from 1 March, in the order in which they were typed. */
function historyOf(fills, energy = fills[0].category) {
  const expenses = fills.map((fill, index) => ({
    id: `f${index}`,
    date: `2027-03-0${index + 1}`,
    createdAt: `T${index}`,
    ...fill,
  }));
  return efficiencyHistory(
    expenses,
    energy,
    odometerTimeline({ startOdometerKm: 9_000, startOdometerDate: '2027-01-01' }, expenses, []),
  );
}

const SECOND_DAY = { date: '2027-03-02' };

test.each([
  [
    'overall is total km over total litres',
    [full(10_000), full(10_600, 50), full(10_700, 5)],
    { f1: 12, f2: 20 },
    12.73,
  ],
  [
    'a partial fill counts towards the next full one',
    [full(10_000), partial(10_300, 20), full(10_600, 30)],
    { f2: 12 },
    12,
  ],
  ['so does a fill with no reading', [full(10_000), full(null, 30), full(10_900, 45)], { f2: 12 }, 12],
  [
    'a missed fill drops its stretch',
    [full(10_000), full(10_500, 40), full(11_500, 40, { missedPrevious: true }), full(12_000, 50)],
    { f1: 12.5, f3: 10 },
    11.11,
  ],
  [
    "a day's fills go by km",
    [full(10_000), full(10_900, 40, SECOND_DAY), full(10_500, 40, SECOND_DAY)],
    { f2: 12.5, f1: 10 },
    11.25,
  ],
  [
    'a top-up joins the fill before it',
    [full(10_000), full(10_500, 38), full(10_500, 2)],
    { f1: 12.5 },
    12.5,
  ],
  ['a mistyped reading is passed over', [full(10_000), full(104_000, 30), full(10_900, 45)], { f2: 12 }, 12],
  [
    'every charge closes a stretch',
    [charge(20_000, 50), charge(20_200, 30), charge(20_550, 70)],
    { f1: 6.67, f2: 5 },
    5.5,
  ],
  [
    'a free charge drops its stretch',
    [charge(20_000, 50), charge(20_400, 30, { missedPrevious: true }), charge(20_750, 70)],
    { f2: 5 },
    5,
  ],
  [
    "a hybrid's kWh are never added to its litres",
    [full(10_000), charge(10_200, 9), full(10_600, 30)],
    { f2: 20 },
    20,
  ],
])('%s', (_, fills, perFill, overall) => {
  const history = historyOf(fills);
  expect(Object.fromEntries(history.stretches.map((stretch) => [stretch.id, kmPerUnit([stretch])]))).toEqual(
    perFill,
  );
  expect(efficiencyDuring(history, LIFETIME)).toEqual({ kmPerUnit: overall, estimated: false });
});

test('partial fills alone give an estimate, and no figure for each fill', () => {
  const history = historyOf([partial(10_000, 30), partial(10_360, 30), partial(10_720, 30)]);
  expect(history.stretches).toEqual([]);
  expect(efficiencyDuring(history, LIFETIME)).toEqual({ kmPerUnit: 12, estimated: true });
});

test.each([
  ['noQuantity', [full(10_000), full(null, null), full(10_900, 45)]],
  ['noQuantity', [full(10_000), partial(10_400, null), full(10_900, 45)]],
  ['firstFill', [full(10_000)]],
  ['noReading', [full(null), full(null)]],
  ['partialFill', [full(10_000), partial(10_300, 20)]],
  ['missedFill', [full(10_000), full(11_000, 40, { missedPrevious: true })]],
  ['noDistance', [full(10_000), full(10_000, 2)]],
  ['noFills', [charge(10_000, 30)]],
])('with no figure, the reason is %s', (gap, fills) => {
  expect(efficiencyDuring(historyOf(fills, 'fuel'), LIFETIME)).toEqual({ kmPerUnit: null, gap });
});

test('a period takes the stretches that end in it, from a fill before it', () => {
  const history = historyOf([full(10_000), full(10_600, 50), full(10_700, 5)]);
  expect(efficiencyDuring(history, { start: '2027-03-02', end: '2027-03-02' }).kmPerUnit).toBe(12);
});

test('the unit price is weighted by litres, and leaves out fills without them', () => {
  const history = historyOf([full(null, 30), full(null, 10, { amountKrw: 19_000 }), full(null, null)]);
  expect(unitPriceDuring(history, LIFETIME)).toBe(1_750);
  expect(unitPriceDuring(history, { start: '2027-03-03', end: '2027-03-31' })).toBeNull();
});

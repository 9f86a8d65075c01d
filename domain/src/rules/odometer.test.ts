import { describe, expect, test } from 'vitest';
import {
  currentKm,
  distanceDriven,
  findOdometerConflict,
  odometerTimeline,
  readingOn,
  withoutSlips,
} from './odometer.ts';

const CAR = { startOdometerKm: 41_000, startOdometerDate: '2027-03-01' };
const MARCH = { start: '2027-03-01', end: '2027-03-31' };

/** Readings in the order in which they were added. */
function timelineOf(...readings: [monthAndDay: string, km: number][]) {
  return odometerTimeline(
    CAR,
    [],
    readings.map(([day, km], index) => ({
      id: `r${index}`,
      date: `2027-${day}`,
      km,
      createdAt: `T${index}`,
    })),
  );
}

describe('the timeline', () => {
  test('joins the starting reading, odometer entries and expenses with a reading', () => {
    const expenses = [
      { id: 'a', date: '2027-03-05', odometerKm: 41_200, createdAt: 'T1' },
      { id: 'b', date: '2027-03-30', odometerKm: null, createdAt: 'T2' },
    ];
    const timeline = odometerTimeline(CAR, expenses, [
      { id: 'c', date: '2027-02-01', km: 40_000, createdAt: 'T3' },
    ]);
    expect(timeline.map(({ km }) => km)).toEqual([40_000, 41_000, 41_200]);
    expect(readingOn(timeline, '2027-03-04')?.km).toBe(41_000);
    expect(readingOn(timeline, '2027-01-31')).toBeUndefined();
  });

  test('gives the latest reading as the mileage, not the largest', () => {
    expect(currentKm(timelineOf(['03-10', 420_000], ['03-11', 42_000]))).toBe(42_000);
    expect(currentKm(timelineOf(['03-10', 420_000], ['03-10', 42_000]))).toBe(42_000);
  });
});

describe('a new reading', () => {
  const timeline = timelineOf(['03-20', 42_000]);

  test.each([
    ['03-10', 41_500, undefined],
    ['03-10', 42_500, 'later'],
    ['03-10', 40_999, 'earlier'],
    ['03-20', 42_000, undefined],
    ['03-20', 41_000, 'earlier'],
    ['03-01', 40_000, 'earlier'],
    ['02-01', 40_000, undefined],
    ['02-01', 41_001, 'later'],
  ])('on %s at %i conflicts with: %s', (day, km, side) => {
    expect(findOdometerConflict(timeline, { date: `2027-${day}`, km })?.side).toBe(side);
  });

  test('is not held to a reading that has been corrected', () => {
    expect(
      findOdometerConflict(timelineOf(['03-10', 420_000], ['03-10', 42_000]), {
        date: '2027-03-10',
        km: 42_100,
      }),
    ).toBeNull();
  });
});

describe('an edited reading', () => {
  test('is not compared with itself, and keeps its place in its day', () => {
    const timeline = timelineOf(['03-10', 41_500], ['03-10', 41_800]);
    expect(findOdometerConflict(timeline, { id: 'r0', date: '2027-03-10', km: 41_400 })).toBeNull();
    expect(findOdometerConflict(timeline, { id: 'r0', date: '2027-03-10', km: 41_900 })?.side).toBe('later');
  });

  test('does not warn again while it stays as it was confirmed', () => {
    expect(
      findOdometerConflict(timelineOf(['03-10', 500]), { id: 'r0', date: '2027-03-10', km: 500 }),
    ).toBeNull();
  });
});

test.each<[string, [string, number][], number | null]>([
  ['one reading', [], null],
  [
    'from the reading before the period',
    [
      ['02-20', 40_700],
      ['03-20', 42_000],
      ['04-02', 43_000],
    ],
    1_300,
  ],
  [
    'past a digit too many',
    [
      ['03-10', 420_000],
      ['03-11', 42_000],
    ],
    1_000,
  ],
  [
    'past a digit too few',
    [
      ['03-10', 4_150],
      ['03-11', 42_000],
    ],
    1_000,
  ],
  [
    'past a wrong digit that others were counted on from',
    [
      ['03-10', 420_000],
      ['03-12', 420_300],
      ['03-14', 42_500],
      ['03-20', 43_000],
    ],
    2_000,
  ],
  [
    'across a new odometer',
    [
      ['03-05', 41_500],
      ['03-10', 0],
      ['03-15', 200],
      ['03-20', 700],
    ],
    1_200,
  ],
])('distance driven: %s', (_, readings, km) => {
  expect(distanceDriven(withoutSlips(timelineOf(...readings)), MARCH)).toBe(km);
});

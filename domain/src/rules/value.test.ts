import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateStands, salesWindow, valueFromSales } from './value.ts';

const sold = (...millions: number[]) =>
  millions.map((price, index) => ({ priceKrw: price * 1e6, km: 80_000 - index * 10_000 }));
const SALES = sold(15, 16, 17, 18, 20);

describe('the value of a car', () => {
  it.each([
    [20_000, 16_640_000, 17_680_000, 18_720_000, 4],
    [85_000, 15_600_000, 16_575_000, 17_550_000, -2.5],
    [250_000, 13_600_000, 14_450_000, 15_300_000, -15],
  ])('at %i km', (mileageKm, lowKrw, midKrw, highKrw, adjustmentPercent) => {
    expect(valueFromSales(SALES, mileageKm)).toMatchObject({
      lowKrw,
      midKrw,
      highKrw,
      adjustmentPercent,
      mileageKm,
      medianKm: 60_000,
      sampleCount: 5,
    });
  });

  it('interpolates the quartiles', () => {
    expect(valueFromSales(sold(10, 11, 12, 14, 16, 20), 55_000)).toMatchObject({
      lowKrw: 11_250_000,
      midKrw: 13_000_000,
      highKrw: 15_500_000,
    });
  });

  it('has no prices with four sales', () => {
    expect(valueFromSales(SALES.slice(1), 20_000)).toMatchObject({
      lowKrw: null,
      midKrw: null,
      highKrw: null,
      sampleCount: 4,
    });
  });

  it('counts every sale but plots few', () => {
    const many = Array.from({ length: 5_000 }, (_, index) => ({
      km: index * 20,
      priceKrw: 20_000_000 - index * 1_000,
    }));
    const { sampleCount, sales } = valueFromSales(many, 0);
    expect([sampleCount, sales.length, sales[0], sales.at(-1)]).toEqual([5_000, 120, many[0], many.at(-1)]);
  });

  it('keeps its prices in order and within the cap, and never rises with mileage', () => {
    const km = fc.integer({ min: 0, max: 2_000_000 });
    const sales = fc.array(fc.record({ km, priceKrw: fc.integer({ min: 1, max: 2e9 }) }), {
      minLength: 5,
      maxLength: 40,
    });
    fc.assert(
      fc.property(sales, km, km, (matching, mileageKm, furtherKm) => {
        const { lowKrw, midKrw, highKrw, adjustmentPercent } = valueFromSales(matching, mileageKm);
        expect(lowKrw).toBeLessThanOrEqual(Number(midKrw));
        expect(midKrw).toBeLessThanOrEqual(Number(highKrw));
        expect(Math.abs(Number(adjustmentPercent))).toBeLessThanOrEqual(15);
        expect(valueFromSales([...matching].reverse(), mileageKm + furtherKm).midKrw).toBeLessThanOrEqual(
          Number(midKrw),
        );
      }),
      { seed: 6 },
    );
  });
});

it('looks back twelve months, also from a leap day', () => {
  expect(salesWindow('2027-01-07')).toEqual({ start: '2026-01-07', end: '2027-01-07' });
  expect(salesWindow('2028-02-29').start).toBe('2027-02-28');
});

describe('a saved estimate', () => {
  const car = { modelKey: 'avante-cn7', year: 2021, mileageKm: 42_000 };
  const computedAt = new Date('2027-01-01T00:00:00Z');
  const stands = (change: object, now = computedAt) =>
    estimateStands({ ...car, computedAt }, { ...car, ...change }, now);

  it('stands for seven days, however far the car is driven', () => {
    expect(stands({ mileageKm: 45_000 }, new Date('2027-01-07T23:59:59Z'))).toBe(true);
    expect(stands({}, new Date('2027-01-08T00:00:00Z'))).toBe(false);
  });

  it.each([{ modelKey: 'k5-dl3' }, { year: 2022 }, { mileageKm: 41_999 }])(
    'falls with the correction %o',
    (change) => {
      expect(stands(change)).toBe(false);
    },
  );
});

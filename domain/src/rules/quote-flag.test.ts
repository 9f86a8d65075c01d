import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  aboveStandardKrw,
  comparedPrice,
  isFlaggedHigh,
  suggestedVerdict,
  totalWithVat,
} from './quote-flag.ts';

const oil = (priceKrw: number) => ({
  priceKrw,
  quantity: 1,
  standard: { priceLowKrw: 60_000, priceHighKrw: 80_000 },
});

describe('the automatic flag', () => {
  it('starts above 1.3 times the top of the range', () => {
    expect([104_000, 104_001, 120_000].map((price) => isFlaggedHigh(oil(price), true))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('compares the price of one unit', () => {
    const tyres = {
      priceKrw: 600_000,
      quantity: 4,
      standard: { priceLowKrw: 130_000, priceHighKrw: 200_000 },
    };
    expect(comparedPrice(tyres, true)).toBe(150_000);
    expect(isFlaggedHigh(tyres, true)).toBe(false);
  });

  it('adds VAT first when the quote leaves it out', () => {
    expect([94_545, 94_546].map((price) => isFlaggedHigh(oil(price), false))).toEqual([false, true]);
    expect(totalWithVat([oil(100_000), oil(50_000)], false)).toBe(165_000);
  });

  it('is exact at the threshold for any range and quantity', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000 }), fc.integer({ min: 1, max: 50 }), (tens, quantity) => {
        const line = { quantity, standard: { priceLowKrw: 1, priceHighKrw: tens * 10 } };
        const threshold = tens * 13 * quantity;
        expect(isFlaggedHigh({ ...line, priceKrw: threshold }, true)).toBe(false);
        expect(isFlaggedHigh({ ...line, priceKrw: threshold + 1 }, true)).toBe(true);
      }),
      { seed: 13 },
    );
  });
});

describe('the suggested verdict', () => {
  it('is never "fair" for a line with no standard price', () => {
    expect(suggestedVerdict({ ...oil(70_000), standard: null }, true)).toBeNull();
  });

  it('leaves a price between the range and the flag to the engineer', () => {
    expect([50_000, 80_000, 90_000, 120_000].map((price) => suggestedVerdict(oil(price), true))).toEqual([
      'low',
      'fair',
      null,
      'high',
    ]);
  });
});

describe('the amount above standard', () => {
  const flagged = { ...oil(120_000), flaggedHigh: true, verdict: null };

  it('follows the flags until there are verdicts', () => {
    expect(aboveStandardKrw([flagged, { ...oil(90_000), flaggedHigh: false, verdict: null }], true)).toBe(
      40_000,
    );
    expect(
      aboveStandardKrw(
        [
          { ...flagged, verdict: 'fair' },
          { ...oil(90_000), flaggedHigh: false, verdict: 'high' },
        ],
        true,
      ),
    ).toBe(10_000);
  });

  it('counts nothing for a high line with no range', () => {
    expect(aboveStandardKrw([{ ...flagged, standard: null, verdict: 'high' }], true)).toBe(0);
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { groupDigits, readDecimal, readWholeNumber } from './typed-number.ts';

describe('a typed whole number', () => {
  it.each(['50,000', '50000원', '₩50,000', '￦ 50,000', '５００００', ' 50 000 ', 'KRW 50000', '50,000 km'])(
    'reads %s as 50,000',
    (typed) => {
      expect(readWholeNumber(typed)).toBe(50_000);
      expect(groupDigits(typed)).toBe('50,000');
    },
  );

  it.each(['', '-5', '50.000', '500.5', '5만', '1e5', '12,34'])('refuses "%s" rather than guess', (typed) => {
    expect(readWholeNumber(typed)).toBeNull();
  });

  it('never turns a slip into another number while grouping', () => {
    expect(['500.5', '-5', '5만'].map(groupDigits)).toEqual(['500.5', '-5', '5만']);
  });

  it('keeps the zeros when the first digit is deleted to be retyped', () => {
    expect(groupDigits('0,000')).toBe('0,000');
  });

  it('survives being grouped after every key', () => {
    fc.assert(
      fc.property(fc.nat(100_000_000), (number) => {
        const shown = [...String(number)].reduce((text, key) => groupDigits(text + key), '');
        expect(shown).toBe(number.toLocaleString('en-US'));
        expect(readWholeNumber(shown)).toBe(number);
      }),
      { seed: 7 },
    );
  });
});

describe('a typed quantity', () => {
  it.each([
    ['41.765', 41.765],
    ['41,765', 41.765],
    ['４１．７', 41.7],
    ['30 kWh', 30],
    ['40ℓ', 40],
    ['40.', 40],
    ['.5', 0.5],
    ['1,200.5', 1200.5],
  ])('reads %s', (typed, quantity) => {
    expect(readDecimal(typed)).toBe(quantity);
  });

  it.each(['', '.', '41.7654', '4.1.7', '-3', 'full'])('refuses "%s"', (typed) => {
    expect(readDecimal(typed)).toBeNull();
  });
});

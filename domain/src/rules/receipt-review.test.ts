import { describe, expect, it } from 'vitest';
import { differingFields, doubtfulFields, findLoggedTwin, overallConfidence } from './receipt-review.ts';

const confidence = {
  date: 0.9,
  merchant: 0.7,
  amountKrw: 0.99,
  category: 0.9,
  quantity: 0.8,
  unit: 0.8,
  odometerKm: 0,
};
const fill = {
  outcome: 'read',
  date: '2027-01-07',
  merchant: '늘봄주유소',
  amountKrw: 71_000,
  category: 'fuel',
  quantity: 41.765,
  odometerKm: null,
  confidence,
} as const;

describe('highlighting', () => {
  it('starts below 0.6', () => {
    expect(doubtfulFields({ ...fill, confidence: { ...confidence, date: 0.6, merchant: 0.599 } })).toEqual([
      'merchant',
    ]);
  });

  it('asks for the litres of a fill, but not of a wash', () => {
    const noLitres = { ...fill, quantity: null, confidence: { ...confidence, quantity: 0 } };
    expect(doubtfulFields(noLitres)).toEqual(['quantity']);
    expect(doubtfulFields({ ...noLitres, category: 'wash' })).toEqual([]);
  });

  it('doubts an odometer only when one was read', () => {
    expect(
      doubtfulFields({ ...fill, odometerKm: 42_000, confidence: { ...confidence, odometerKm: 0.4 } }),
    ).toEqual(['odometerKm']);
  });

  it('rates an entry by its weakest field that was read', () => {
    expect(overallConfidence(fill)).toBe(0.7);
  });
});

describe('a late reading', () => {
  it('suggests only what it read and the owner typed otherwise', () => {
    expect(differingFields(fill, { ...fill, amountKrw: 70_000, quantity: null, odometerKm: 42_000 })).toEqual(
      ['amountKrw', 'quantity'],
    );
  });

  it('suggests nothing from a refund', () => {
    expect(differingFields({ ...fill, outcome: 'notSpending' }, { ...fill, merchant: null })).toEqual([]);
  });
});

describe('a receipt already logged', () => {
  const logged = [{ id: 'a', date: '2027-01-07', amountKrw: 71_000 }];

  it('has the same day and amount', () => {
    expect(findLoggedTwin(logged, fill)).toBe(logged[0]);
    expect(findLoggedTwin(logged, { ...fill, date: '2027-01-06' })).toBeUndefined();
    expect(findLoggedTwin(logged, { ...fill, amountKrw: 70_000 })).toBeUndefined();
  });

  it('is not the entry itself', () => {
    expect(findLoggedTwin(logged, { ...fill, id: 'a' })).toBeUndefined();
  });
});

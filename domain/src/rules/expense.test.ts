import { expect, test } from 'vitest';
import { categoriesFor, isEnergy, lastFullTankChoice, suggestMerchants, unitPrice } from './expense.ts';

test.each([
  ['electric', ['charging']],
  ['hybrid', ['fuel', 'charging']],
  ['lpg', ['fuel']],
])('a car that is %s logs %j', (fuelType, energies) => {
  expect(categoriesFor(fuelType).filter(isEnergy)).toEqual(energies);
});

test('the unit price keeps one decimal', () => {
  expect([unitPrice(71_000, 41.765), unitPrice(10_416, 30)]).toEqual([1_700, 347.2]);
});

test('"full tank" is on at first, and then as it was last typed', () => {
  const fill = (createdAt, fullTank, category = 'fuel') => ({ createdAt, fullTank, category });
  expect(lastFullTankChoice([])).toBe(true);
  expect(lastFullTankChoice([fill('T2', false), fill('T1', true), fill('T3', true, 'wash')])).toBe(false);
});

test("merchants are suggested latest first, the category's own before others", () => {
  const past = [
    ['늘봄주유소', 'fuel'],
    ['새솔주유소', 'fuel'],
    ['늘봄주유소', 'fuel'],
    [null, 'fuel'],
    ['늘봄 세차', 'wash'],
  ].map(([merchant, category]) => ({ merchant, category }));
  expect(suggestMerchants(past, 'fuel', '')).toEqual(['늘봄주유소', '새솔주유소']);
  expect(suggestMerchants(past, 'fuel', '늘봄')).toEqual(['늘봄주유소', '늘봄 세차']);
  expect(suggestMerchants(past, 'fuel', '늘봄주유소')).toEqual([]);
});

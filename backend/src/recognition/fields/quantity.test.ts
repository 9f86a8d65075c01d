import { expect, test } from 'vitest';
import { readQuantity } from './quantity.ts';
import { rowsOfText } from './rows.ts';

test.each([
  ['2001  1,700  29.412  50,000', 'L', 50_000, 29.412],
  ['무연  1,65  36.137  58,000', 'L', 58_000, 36.137],
  ['1,700 X 29,412', 'L', 50_000, 29.412],
  ['주유량: 31.25ℓ', 'L', 50_000, 31.25],
  ['급속 100kW\n충전량 24.35 kWh\n8,454원', 'kWh', 8_454, 24.35],
] as const)('"%s" gives a sure quantity', (slip, unit, amount, value) => {
  const quantity = readQuantity(rowsOfText(slip), unit, [amount]);
  expect(quantity?.value).toBe(value);
  expect(quantity?.confidence).toBeGreaterThanOrEqual(0.6);
});

test('litres that do not multiply out are doubtful, and the arithmetic suggests them', () => {
  const quantity = readQuantity(rowsOfText('휘발유  1,700  80.000L  51,000'), 'L', [51_000]);
  expect(quantity?.value).toBe(30);
  expect(quantity?.confidence).toBeLessThan(0.6);
});

test("a charger's power is no quantity", () => {
  expect(readQuantity(rowsOfText('250 kW DC\n14분'), 'kWh', [7_000])).toBeUndefined();
});

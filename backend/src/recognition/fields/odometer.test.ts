import { expect, test } from 'vitest';
import { readOdometer } from './odometer.ts';
import { rowsOfText } from './rows.ts';

test.each([
  ['주행거리 48,210 km', 48_210],
  ['주 행 거 리(km): 48210', 48_210],
  ['주행거리\n48,210km', 48_210],
  ['주행거리 20,000km 이내 무상수리', undefined],
  ['다음 교환 주행거리 58,000km', undefined],
  ['주행가능거리 410km', undefined],
])('the odometer in "%s" is %s', (slip, km) => {
  expect(readOdometer(rowsOfText(slip))?.value).toBe(km);
});

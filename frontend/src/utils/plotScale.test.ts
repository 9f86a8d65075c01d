import { roundScale } from './plotScale';

test.each([
  [
    [15_000, 20_000],
    [14_000, 16_000, 18_000, 20_000],
  ],
  [
    [20_000, 250_000],
    [0, 100_000, 200_000, 300_000],
  ],
  [
    [42_000, 42_000],
    [42_000, 43_000],
  ],
  [[0], [0, 1_000]],
])('an axis for %j has round ticks from one end to the other', (values, expected) => {
  const { ticks, at } = roundScale(values, 100, 0, 1_000);
  expect(ticks).toEqual(expected);
  expect([Math.min(...ticks), Math.max(...ticks)].map(at)).toEqual([100, 0]);
});

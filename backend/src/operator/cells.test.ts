import { ModelMatcher } from '@chageun/domain/rules/model-match';
import { expect, test } from 'vitest';
import { bodyType, date, wholeNumber, yesOrNo } from './cells.ts';

const noModels = new ModelMatcher([]);
const km = wholeNumber({ min: 0, max: 2_000_000 });

test.each([
  '2026-03-05',
  '2026.3.5',
  '2026. 3. 5.',
  '2026/03/05',
  '20260305',
  '2026년 3월 5일',
  '2026-03-05 00:00:00',
  '2026. 3. 5. 오후 2:30',
])('%s is 5 March', (cell) => {
  expect(date.read(cell, noModels)).toBe('2026-03-05');
});

test.each([
  ['03/05/2026', 'year first'],
  ['26.3.5', 'year first'],
  ['46086', 'year first'],
  ['2026-02-30', 'not a day in the calendar'],
])('the date %s is refused', (cell, cause) => {
  expect(() => date.read(cell, noModels)).toThrow(cause);
});

test.each(['98317', '98,317', '98 317', '98317.0', '98,317.00', '９８３１７', '98,317 km', '9.8317E+04'])(
  '%s is 98317',
  (cell) => {
    expect(km.read(cell, noModels)).toBe(98_317);
  },
);

test.each(['98.317', '15.000', '9,83', '98317.5', '-5', '1.25e1', '9.8만'])(
  'the whole number %s is refused',
  (cell) => {
    expect(() => km.read(cell, noModels)).toThrow('not a whole number');
  },
);

test('yes and no have many spellings, and anything else is refused', () => {
  expect(
    ['TRUE', 'Y', '1', '예', 'false', 'N', '0', 'X'].map((cell) => yesOrNo.read(cell, noModels)),
  ).toEqual([true, true, true, true, false, false, false, false]);
  expect(() => yesOrNo.read('maybe', noModels)).toThrow('not one of yes, no');
});

test.each([
  ['중형 세단', 'sedan'],
  ['준중형차', 'sedan'],
  ['Coupe', 'sedan'],
  ['경차', 'hatchback'],
  ['경형', 'hatchback'],
  ['wagon', 'hatchback'],
  ['경형 SUV', 'suv'],
  ['소형SUV', 'suv'],
  ['Mid-size crossover', 'suv'],
  ['pickup', 'suv'],
  ['대형 RV', 'van'],
])('the body type %s is drawn as %s', (cell, drawn) => {
  expect(bodyType.read(cell, noModels)).toBe(drawn);
});

test('a word that is no body type is refused', () => {
  expect(() => bodyType.read('디젤', noModels)).toThrow('is not one of sedan, hatchback, suv, van');
});

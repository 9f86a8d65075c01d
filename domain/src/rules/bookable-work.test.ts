import { expect, it } from 'vitest';
import { tradeSchema } from '../contracts/shops.ts';
import { bookableWork } from './bookable-work.ts';
import { suitsFuel, tradeNamed, tradeOf } from './trades.ts';

const ITEMS = [
  ['engine-oil', '엔진오일'],
  ['front-pads', '앞 브레이크 패드'],
  ['wipers', '와이퍼'],
].map(([key, name]) => ({ key, name, nameEn: null, aliases: [] }));

it('sorts jobs into trades', () => {
  const jobs = [
    'engine-oil',
    '미션오일',
    '브레이크 오일',
    '고전압 배터리',
    'reduction-gear-oil',
    'cabin-filter',
    'Tires',
    'wipers',
  ];
  expect(jobs.map(tradeOf)).toEqual([
    'oil',
    'transmission',
    'brakes',
    'ev',
    'ev',
    'climate',
    'tyres',
    undefined,
  ]);
  expect(tradeSchema.options.map(tradeOf)).toEqual(tradeSchema.options);
  expect(['판금·도색', 'EV', '타이어 보관'].map(tradeNamed)).toEqual(['body', 'ev', undefined]);
});

it("offers the car's own items for the work that a shop does, and an inspection", () => {
  expect(bookableWork(['엔진오일', '브레이크', '유리 교체'], ITEMS, []).choices).toEqual([
    'engine-oil',
    '브레이크',
    'front-pads',
    '유리 교체',
    'inspection',
  ]);
});

it('offers no oil change to an electric car', () => {
  const suited = (fuel) => ['엔진오일', '전기차', '타이어'].filter((service) => suitsFuel(service, fuel));
  expect(suited('electric')).toEqual(['전기차', '타이어']);
  expect(suited('diesel')).toEqual(['엔진오일', '타이어']);
});

it('preselects what the owner came for', () => {
  expect(bookableWork(['oil', '브레이크'], ITEMS, ['wipers', 'oil', 'brakes', 'body']).preselected).toEqual([
    'wipers',
    'engine-oil',
    '브레이크',
  ]);
});

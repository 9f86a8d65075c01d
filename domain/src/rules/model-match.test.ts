import { expect, test } from 'vitest';
import type { Model } from '../contracts/catalogue.ts';
import { ModelMatcher, searchModels } from './model-match.ts';

function model(key: string, name: string, more: Partial<Model> = {}): Model {
  return {
    key,
    name,
    maker: '현대',
    makerEn: 'Hyundai',
    nameEn: null,
    aliases: [],
    bodyType: 'sedan',
    ...more,
  };
}

const kia = { maker: '기아', makerEn: 'Kia' };
const MODELS = [
  model('cn7', '아반떼 CN7', { nameEn: 'Avante CN7', aliases: ['더 뉴 아반떼 CN7'] }),
  model('cn7-hev', '아반떼 CN7 하이브리드', { nameEn: 'Avante CN7 Hybrid' }),
  model('ray', '레이', { ...kia, aliases: ['경차'] }),
  model('casper', '캐스퍼', { aliases: ['경차'] }),
];
const matcher = new ModelMatcher(MODELS);

test.each([
  'cn7',
  '아반떼 CN7',
  'Avante (CN7)',
  '더 뉴 아반떼 CN7',
  '아반떼cn7',
  '현대 아반떼 CN7',
  'HYUNDAI AVANTE CN7',
  '아반떼 ＣＮ７'.normalize('NFD'),
])('%s is the Avante CN7', (name) => {
  expect(matcher.match(name)?.key).toBe('cn7');
});

test('a hybrid is a model of its own', () => {
  expect(matcher.match('아반떼 CN7 하이브리드')?.key).toBe('cn7-hev');
});

test.each(['코나 인스퍼레이션', '아반떼', '레이 EV', '', '()'])(
  '"%s" matches nothing: only whole names do',
  (name) => {
    expect(matcher.match(name)).toBeNull();
  },
);

test('a name that two models share is settled by the maker, and never guessed', () => {
  expect(matcher.match('경차')).toBeNull();
  expect(matcher.candidates('경차').map(({ key }) => key)).toEqual(['ray', 'casper']);
  expect(matcher.match('경차', 'Kia')?.key).toBe('ray');
});

test.each([
  ['', ['cn7', 'cn7-hev', 'ray', 'casper']],
  ['아반ㄸ', ['cn7', 'cn7-hev']],
  ['압', ['cn7', 'cn7-hev']],
  ['ㅇㅂㄸ', ['cn7', 'cn7-hev']],
  ['hybrid avante', ['cn7-hev']],
  ['kia', ['ray']],
  ['기아레이', ['ray']],
  ['소나타', []],
])('the picker finds "%s"', (typed, keys) => {
  expect(searchModels(MODELS, typed).map(({ key }) => key)).toEqual(keys);
});

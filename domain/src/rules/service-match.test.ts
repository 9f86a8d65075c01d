import { describe, expect, it } from 'vitest';
import { matchServiceItem, matchServiceItems, serviceItemName } from './service-match.ts';

const ITEMS = [
  ['oil', '엔진오일', 'Engine oil', '엔진 오일|E/O|오일교환|합성유'],
  ['cabin', '에어컨필터', 'Cabin filter', '에어콘필터|항균필터|캐빈필터'],
  ['wipers', '와이퍼', 'Wipers', '와이퍼 블레이드'],
  ['brakeFluid', '브레이크액', 'Brake fluid', '브레이크 오일|DOT4'],
  ['pads', '앞 브레이크 패드', 'Front brake pads', '앞패드|브레이크 패드|브레이크 라이닝|전라이닝'],
  ['discs', '앞 브레이크 디스크', 'Front discs', '브레이크 디스크|디스크|로터'],
  ['gearbox', '미션오일', 'Transmission fluid', '밋션오일|변속기 오일|ATF'],
  ['coolant', '냉각수', 'Coolant', '부동액'],
  ['plugs', '점화플러그', 'Spark plugs', '스파크플러그|플러그'],
  ['belt', '구동 벨트 세트', 'Drive belt set', '겉벨트|팬벨트|벨트'],
  ['battery', '12V 배터리', '12 V battery', '배터리|밧데리|AGM'],
  ['tyre', '타이어 (1개)', 'Tyre (each)', '타이어'],
  ['rotation', '타이어 위치교환', 'Tyre rotation', ''],
  ['alignment', '휠얼라인먼트', 'Alignment', '얼라이먼트'],
  ['reduction', '감속기 오일', 'Reduction gear oil', ''],
].map(([key = '', name = '', nameEn = '', aliases = '']) => ({
  key,
  name,
  nameEn,
  aliases: aliases.split('|'),
}));

const keyOf = (words: string) => matchServiceItem(words, ITEMS)?.key ?? null;

describe('the service item in a line', () => {
  it('is found by each name and alias, with or without a verb', () => {
    for (const { key, name, nameEn, aliases } of ITEMS) {
      for (const words of [name, nameEn, ...aliases].filter(Boolean)) {
        expect([words, keyOf(words), keyOf(`${words} 교체`)]).toEqual([words, key, key]);
      }
    }
  });

  it.each([
    ['엔진 오일 교환(합성유 5W-30)', 'oil'],
    ['엔진오일+필터 교체', 'oil'],
    ['엔진오일 교환 (공임 포함)', 'oil'],
    ['엔진오일 ZIC X7', 'oil'],
    ['ｅ／ｏ 교환', 'oil'],
    ['엔진오일'.normalize('NFD'), 'oil'],
    ['Replace engine oil', 'oil'],
    ['금호 타이어 225/45R17 4본', 'tyre'],
    ['Tyres x4', 'tyre'],
    ['타이어 위치 교환', 'rotation'],
    ['타이어 휠 얼라인먼트 조정', 'alignment'],
    ['미션오일교환', 'gearbox'],
    ['브레이크 오일 교환', 'brakeFluid'],
    ['감속기오일교환', 'reduction'],
    ['브레이크 패드(앞)', 'pads'],
    ['배터리 점검 후 교체', 'battery'],
    ['앞 브레이크 패드 점검 후 교체', 'pads'],
    ['로케트 배터리 AGM70', 'battery'],
    ['Drive belt replacement', 'belt'],
  ])('%s is %s', (words, key) => {
    expect(keyOf(words)).toBe(key);
  });

  it.each([
    '엔진오일 첨가제',
    '엔진오일 누유 수리',
    '냉각수 호스',
    '타이밍벨트',
    '예열플러그',
    '클러치 디스크',
    '고전압 배터리',
    '엔진오일 점검',
    '냉각수 보충',
    '엔진오일 교환 공임',
    '공임',
    '기술료',
    '소계',
    '합계',
    '부가세',
    '할인',
    '와이퍼 모터',
    '타이어 공기압 센서',
    '엔진오일 팬 가스켓',
    '배터리 단자 교환',
    '파워오일 교환',
    '뒤 브레이크 패드',
    '브레이크 패드(후)',
    'Coolant hose',
    'Engine oil additive',
    'Platform fee',
    '',
    ' / ',
  ])('"%s" is another job', (words) => {
    expect(keyOf(words)).toBeNull();
  });

  it('is none when one price covers two items', () => {
    expect(keyOf('엔진오일 + 에어컨필터')).toBeNull();
  });

  it('can be an inspection that the operator lists', () => {
    const inspection = { name: '고전압 배터리 점검', nameEn: null, aliases: [] };
    expect(matchServiceItem('고전압배터리 점검', [...ITEMS, inspection])).toBe(inspection);
  });
});

describe('the service items on a statement', () => {
  const keysOf = (...lines: string[]) => matchServiceItems(lines, ITEMS).map(({ key }) => key);

  it('are listed once each', () => {
    expect(keysOf('엔진오일, 에어컨필터 교환', '합성유 4L', '냉각수 보충', '합계')).toEqual(['oil', 'cabin']);
  });

  it('share the verb that ends their list', () => {
    expect(keysOf('냉각수 및 브레이크액 점검')).toEqual([]);
    expect(keysOf('엔진오일 교환, 냉각수 보충')).toEqual(['oil']);
  });
});

it('names an item in Korean when it has no English name', () => {
  expect(serviceItemName({ name: '엔진오일', nameEn: null }, 'en')).toBe('엔진오일');
  expect(serviceItemName({ name: '엔진오일', nameEn: 'Engine oil' }, 'en')).toBe('Engine oil');
});

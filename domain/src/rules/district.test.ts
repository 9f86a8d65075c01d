import { describe, expect, it } from 'vitest';
import { areasNamed, areasOf, suggestAreas } from './district.ts';

const DISTRICTS = [
  ['서울특별시 강남구', 'Gangnam-gu, Seoul'],
  ['서울특별시 중구', 'Jung-gu, Seoul'],
  ['부산광역시 중구', 'Jung-gu'],
  ['서울특별시 강서구', 'Seoul Gangseo-gu'],
  ['부산광역시 강서구', 'Gangseo-gu, Busan'],
  ['대구광역시 달서구', 'Dalseo-gu, Daegu'],
  ['대전광역시 서구', 'Seo-gu, Daejeon'],
  ['경기도 성남시 분당구', 'Bundang-gu, Seongnam'],
  ['경기도 성남시 수정구', 'Sujeong-gu, Seongnam-si, Gyeonggi-do'],
  ['경기도 양주시', 'Yangju-si, Gyeonggi-do'],
  ['경기도 남양주시', 'Namyangju, Gyeonggi'],
  ['경기도 광주시', 'Gwangju, Gyeonggi'],
  ['광주광역시 북구', 'Buk-gu, Gwangju'],
  ['충청북도 충주시', 'Chungju'],
];

describe.each(['with', 'without'])('districts %s English names', (english) => {
  const areas = areasOf(
    DISTRICTS.map(([name, nameEn]) => ({ name, nameEn: english === 'with' ? nameEn : null, shopCount: 1 })),
  );
  const named = (typed) => areasNamed(typed, areas).map(({ name }) => name);

  it.each([
    [
      [
        '강남',
        '강남구',
        '서울 강남구',
        '서울시강남구',
        'Gangnam-gu',
        'gangnam gu, Seoul',
        '강남'.normalize('NFD'),
      ],
      ['서울특별시 강남구'],
    ],
    [['분당', '성남 분당', 'Bundang', '경기 분당구'], ['경기도 성남시 분당구']],
    [
      ['중구', 'Jung-gu'],
      ['부산광역시 중구', '서울특별시 중구'],
    ],
    [
      ['강서구', 'Gangseo'],
      ['부산광역시 강서구', '서울특별시 강서구'],
    ],
    [
      ['광주', 'Gwangju'],
      ['경기도 광주시', '광주광역시'],
    ],
    [['서구'], ['대전광역시 서구']],
    [['양주'], ['경기도 양주시']],
    [['충북 충주'], ['충청북도 충주시']],
    [['부산 강남', '강', '구', '%', ''], []],
  ])('reads %j as %j', (spellings, expected) => {
    for (const typed of spellings) expect(named(typed), typed).toEqual(expected);
  });

  it('finds every 구 of 성남', () => {
    expect(areasNamed('성남', areas).map(({ districts }) => districts)).toEqual([
      ['경기도 성남시 분당구', '경기도 성남시 수정구'],
    ]);
  });

  it('settles on each area by its own name', () => {
    for (const { name } of areas) expect(named(name)).toEqual([name]);
  });

  it('suggests while a syllable is half typed', () => {
    for (const typed of ['강ㄴ', '강나', 'gangn'])
      expect(suggestAreas(typed, areas).map(({ name }) => name)).toEqual(['서울특별시 강남구']);
  });

  it('writes English names from the narrowest place outwards', () => {
    expect(areasNamed('강서구', areas).map(({ nameEn }) => nameEn)).toEqual([
      'Gangseo-gu, Busan',
      'Gangseo-gu, Seoul',
    ]);
  });
});

it('joins the spellings of one city', () => {
  const areas = areasOf(
    ['서울특별시 강남구', '서울 강남구'].map((name) => ({ name, nameEn: null, shopCount: 2 })),
  );
  expect(areasNamed('강남', areas)).toMatchObject([{ shopCount: 4 }]);
});

it('offers the districts of a province with too many shops to list', () => {
  const areas = areasOf(
    ['경기도 양주시', '경기도 광주시'].map((name) => ({ name, nameEn: null, shopCount: 600 })),
  );
  expect(areasNamed('경기', areas)).toHaveLength(2);
  expect(areasNamed('양주', areas)).toHaveLength(1);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePlate, PLATE_REGIONS, PLATE_SYLLABLES, withRegion, withSyllable } from './plate.ts';

test.each([
  ['12가3456', '12가3456'],
  ['01가1234', '01가1234'],
  ['123가4567', '123가4567'],
  ['서울12가1234', '서울12가1234'],
  ['서울1가1234', '서울1가1234'],
  ['123하 4567', '123하4567'],
  ['서울 1 가 1234', '서울1가1234'],
  ['１２가－３４５６', '12가3456'],
  ['12가3456'.normalize('NFD'), '12가3456'],
  ['\ufeff12.가\u200b·3456\u00a0', '12가3456'],
  ['12ㆍ가\u31643456', '12가3456'],
  ['12뷁3456', '12뷁3456'],
])('%s is the plate %s', (typed, plate) => {
  expect(parsePlate(typed)).toBe(plate);
});

test.each([
  '',
  '1가1234',
  '1234가5678',
  '12가345',
  '12ㄱ3456',
  '12가나3456',
  '강남12가3456',
  '서울123가4567',
  '12A3456',
])('"%s" is not a plate', (typed) => {
  expect(parsePlate(typed)).toBeNull();
});

test('spaces, dashes and dots anywhere never change a plate', () => {
  const plates = fc.stringMatching(/^(\d{2,3}|(서울|경기|제주)\d{1,2})[가-힣]\d{4}$/);
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.', '–', '\u3000'), { minLength: 9, maxLength: 9 });
  const property = fc.property(plates, gaps, (plate, between) => {
    const typed = [...plate].map((character, at) => character + between[at]).join('');
    expect(parsePlate(typed.normalize('NFD'))).toBe(plate);
  });
  fc.assert(property, { seed: 1 });
});

test('the picker offers the forty syllables and seventeen regions', () => {
  expect(new Set(PLATE_SYLLABLES).size).toBe(40);
  expect(new Set(PLATE_REGIONS).size).toBe(17);
});

test.each([
  ['123', '123하'],
  ['1234567', '123하4567'],
  ['12 3456', '12하3456'],
  ['12가3456', '12하3456'],
  ['12ha3456', '12하3456'],
  ['서울11234', '서울1하1234'],
  ['', '하'],
])('picking 하 after typing "%s" gives %s', (typed, plate) => {
  expect(withSyllable(typed, '하')).toBe(plate);
});

test('picking a region sets it, replaces it or takes it off', () => {
  expect(withRegion('12가3456', '서울')).toBe('서울12가3456');
  expect(withRegion('경기12가3456', '서울')).toBe('서울12가3456');
  expect(withRegion('서울12가3456', '서울')).toBe('12가3456');
});

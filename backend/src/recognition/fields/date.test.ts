import { describe, expect, test } from 'vitest';
import { readDate } from './date.ts';
import { rowsOfText } from './rows.ts';

const dateIn = (slip: string) => readDate(rowsOfText(slip.replaceAll(' | ', '\n')), '2027-01-07');

describe('the date', () => {
  test.each([
    '2026-03-09',
    '2026/03/09(월)',
    '26/03/09 14:20',
    '2026. 3. 9.',
    '2026 년 03 월 09 일',
    '20260309',
    '승인시간 2603091420',
    '2026-03-0914:20:11',
    '2O26-O3-09',
    'Mar 9, 2026',
    '2026-03-09 | 교환은 2026-03-23까지',
    '<개정 2021. 8. 27.> | 최초등록일 2020-05-02 | 출고일자 2026-03-09',
    '입차일시 2026-03-08 22:10 | 정산일시 2026-03-09 07:40',
    '보험기간 2026-03-15 ~ 2027-03-15 | 납입일 2026-03-09',
  ])('of "%s" is 9 March 2026', (slip) => {
    expect(dateIn(slip)?.value).toBe('2026-03-09');
  });

  test.each([
    ['01/07 09:30', '2027-01-07'],
    ['01/08 09:30', '2026-01-08'],
    ['02/29 09:30', '2024-02-29'],
  ])('of "%s" is the latest such day', (slip, date) => {
    expect(dateIn(slip)?.value).toBe(date);
  });

  test.each(['2026-02-30', '2027-01-08', '유효기간 2026-12-31', '123-45-67891'])('is not "%s"', (slip) => {
    expect(dateIn(slip)).toBeUndefined();
  });

  test('is doubtful when two printings disagree', () => {
    expect(dateIn('2026-03-09 14:20 | 2026-08-09 14:20')?.confidence).toBeLessThan(0.6);
  });
});

import { describe, expect, test } from 'vitest';
import { readBusinessNumber } from './business-number.ts';
import { figuresOf } from './figures.ts';
import { readMerchant } from './merchant.ts';
import { rowsOfText } from './rows.ts';

const rowsOf = (slip: string) => rowsOfText(slip.replaceAll(' | ', '\n'));
const merchantIn = (rows) => readMerchant(rows, figuresOf(rows));

describe('the merchant', () => {
  test.each([
    ['상 호 : 새솔주유소 대표: 홍길동', '새솔주유소'],
    ['홈플러스 | 예시점  123-45-67891', '홈플러스'],
    ['상호  명동보기식당', '명동보기식당'],
    ['가맹점  주식회사 가온', '주식회사 가온'],
    ['가맹점명 | 달맞이 | 합계  9,000', '달맞이'],
    ['[영수증] | 달맞이 / 123-45-67891 / 홍길동', '달맞이'],
    ['가맹점명/주소가 실제와 다른 경우 | 한빛카센터 TEL:031-000-1234 | 123-45-67891 홍길동', '한빛카센터'],
    ['KICC 이지체크 | 신용카드 매출전표 | 솔내 | 경기 수원시 예시로 12', '솔내'],
    ['가맹점명: 토스페이먼츠 | 판매자 상호: 가온타이어', '가온타이어'],
    ['가맹점번호: 00123456 | 주)은하에너지 | 123-45-67891', '(주)은하에너지'],
  ])('of "%s" is %s', (slip, name) => {
    expect(merchantIn(rowsOf(slip))?.value).toBe(name);
  });

  test('is mended from known words only where a letter was doubtful', () => {
    const rows = rowsOf('상호: 새솔주우소');
    expect(merchantIn(rows)?.value).toBe('새솔주우소');
    rows[0].glyphs[7].confidence = 0.5;
    expect(merchantIn(rows)?.value).toBe('새솔주유소');
  });

  test('is unread when only headings and goods are printed', () => {
    expect(merchantIn(rowsOf('[영수증] | 상품명  수량  금액 | 치즈김밥 | 합계  4,000'))).toBeUndefined();
  });
});

test('a business number counts only when its check digit holds', () => {
  expect(readBusinessNumber(rowsOf('사업자 1234567891'))).toBe('123-45-67891');
  expect(readBusinessNumber(rowsOf('사업자 123-45-67892'))).toBeUndefined();
  expect(readBusinessNumber(rowsOf('가맹점번호 1234567891'))).toBeUndefined();
});

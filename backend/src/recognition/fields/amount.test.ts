import { describe, expect, test } from 'vitest';
import { readAmount } from './amount.ts';
import { figuresOf } from './figures.ts';
import { rowsOfText } from './rows.ts';

function amountIn(slip: string) {
  const rows = rowsOfText(slip.replaceAll(' | ', '\n'));
  return readAmount(rows, figuresOf(rows));
}

describe('the amount paid', () => {
  test.each([
    ['a spaced-out label', '합    계  12,000', 12_000],
    ['a misread label', '생수  45,000 | 졀제금앤  12,000', 12_000],
    ['a comma printed as a dot', '합계금액  23.500', 23_500],
    ['letters among the digits', '합계  2O,5OO', 20_500],
    ['double-width digits', '합계  2 3 , 5 0 0', 23_500],
    ['a count before the sum', '합계  3  8,400', 8_400],
    ['a sum before VAT', '거래금액  20,000 | 부가세  2,000 | 합계  22,000', 22_000],
    ['a discount', '합계  30,000 | 할인  -3,000 | 신용카드  27,000', 27_000],
    ['cash tendered', '합계  13,400 | 받은금액  50,000 | 거스름돈  36,600', 13_400],
    ['a balance and points', '1종  4,300원(카드) | 잔액  85,700원 | 가용포인트  120,000', 4_300],
    ['one item struck out', '[취소] 라떼  -4,500 | 합계  4,000', 4_000],
    ['two cards', '합계  30,000 | 승인금액  18,000 | 승인금액  12,000', 30_000],
    ['a value under its label', '결제금액 | 18,200원 | 충전 잔액  31,800원', 18_200],
    ['an unreadable total', '공급가액  40,000 | 부가세  4,000', 44_000],
    ['a cancelled deposit', '승인금액  150,000 | 승인금액  62,000 | [승인취소] | 승인금액  150,000', 62_000],
    ['a notice about refunds', '결제취소시 카드를 지참하세요 | 합계  9,000', 9_000],
    ["an app's cancel button", '결제금액  9,000원 | 결제 취소', 9_000],
  ])('is found in spite of %s', (_, slip, value) => {
    expect(amountIn(slip)).toMatchObject({ value });
  });

  test.each([
    '[반품 영수증] | 합계  7,700 | 부가세  700',
    '신용승인취소 | 금액  50,000 | 부가세  5,000 | 합계  55,000',
    '합계  -12,000',
    '결제금액  40,000 | 승인거절 한도초과',
  ])('is void on "%s"', (slip) => {
    expect(amountIn(slip)).toBe('void');
  });

  test('is doubtful when two totals disagree', () => {
    expect(amountIn('합계  38,000 | 합계  33,000').confidence).toBeLessThan(0.6);
  });

  test('is never a phone, card or approval number', () => {
    expect(amountIn('TEL 031-000-4500 | 0000-00**-****-3000 | 승인번호 30004000')).toBeUndefined();
  });
});

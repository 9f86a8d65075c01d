import { receiptReadingSchema } from '@chageun/domain/contracts/recognition';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPastedText } from './card-messages.ts';
import { toReading } from './receipt.ts';

const TODAY = '2027-01-07';
const read = (text: string) => toReading(readPastedText(text, TODAY));
const message = (kind: string, sum: string) =>
  `신한카드(0000)${kind} 홍*동 ${sum}원(일시불)12/28 18:42 새솔주유소 누적1,234,560원`;

test.each([
  `[Web발신]\n${message('승인', '79,000')}`,
  '[Web발신]\nKB국민카드0000승인\n홍*동님\n79,000원 일시불\n12/28 18:42\n새솔주유소\n누적1,234,560원',
  '삼성0000승인 홍*동\n79,000원 03개월\n12/28 18:42 새솔주유소\n누적 934,560원',
  '[KB]12/28 18:42\n000000**000\n새솔주유소\n체크카드출금\n79,000\n잔액1,234,560',
  '새솔주유소\n79,000원 승인\n홍*동 롯데0*0*\n일시불 12/28 18:42\n누적1,234,560원',
  '결제가 완료되었습니다.\n- 구매처: 새솔주유소\n- 결제일시: 2026.12.28 18:42\n- 결제금액: ７９,０００원',
])('reads %j', (text) => {
  const reading = read(text);
  expect(reading).toMatchObject({
    amountKrw: 79_000,
    date: '2026-12-28',
    merchant: '새솔주유소',
    category: 'fuel',
  });
  expect(Math.min(reading.confidence.amountKrw, reading.confidence.date)).toBeGreaterThanOrEqual(0.6);
});

test("a deposit, the charge and the deposit's cancellation are one entry in any order", () => {
  const messages = [message('승인', '150,000'), message('승인', '79,000'), message('승인취소', '150,000')];
  const orders = fc.shuffledSubarray(messages, { minLength: 3 });
  fc.assert(
    fc.property(orders, fc.constantFrom('\n', '\n\n', ' [Web발신] '), (order, separator) => {
      expect(read(order.join(separator))).toMatchObject({ outcome: 'read', amountKrw: 79_000 });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each(['취소', '승인거절'])('%s alone is not spending', (kind) => {
  expect(read(message(kind, '79,000'))).toMatchObject({ outcome: 'notSpending', amountKrw: null });
});

test('two separate payments leave the amount doubtful', () => {
  expect(read(`${message('승인', '5,000')}\n${message('승인', '79,000')}`).confidence.amountKrw).toBeLessThan(
    0.6,
  );
});

test('a chat message is no receipt', () => {
  expect(read('내일 몇 시에 만날까요?').outcome).toBe('noReceipt');
});

test('any text gives a valid reading', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'합계 취소 상호: 원 , . - / ( * L kWh 주행거리 단가 2026 12/28 신한카드'.split(' '),
      ' ',
      '\n',
      '\t',
    ),
    fc.nat().map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const reading = receiptReadingSchema.parse(read(pieces.join('')));
      expect((reading.date ?? TODAY) <= TODAY).toBe(true);
      expect(reading.amountKrw ?? 1).toBeGreaterThan(0);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test.each(['1', '1 ', '1,000 ', '합 ', '*', '가', '합계 1,000\n', '(', '26/03/09 '])(
  'the longest text of %j is read to the end',
  (piece) => {
    expect(receiptReadingSchema.safeParse(read(piece.repeat(5000 / piece.length))).success).toBe(true);
  },
);

import { checkDigit } from '../../backend/src/recognition/fields/business-number.ts';
import type { Dice } from './dice.ts';
import type { Label } from './label.ts';
import type { Sheet } from './printer.ts';

export interface InventedReceipt extends Sheet {
  truth: Omit<Label, 'file'>;
}

/** Invents one kind of receipt for a day. */
export type Inventor = (dice: Dice, date: string) => InventedReceipt;

export function won(amount: number): string {
  return amount.toLocaleString('en-US');
}

export function placeName(dice: Dice): string {
  return dice.word(
    '한빛 새솔 가온 누리 푸른들 동산 은하 해오름 청운 백합 대성 미래 금강 솔내 달맞이 샛별 중앙 평화 태양 삼거리',
  );
}

export function printedMoment(dice: Dice, date: string): string {
  const [year = '', month = '', day = ''] = date.split('-');
  const printed = dice.pick([
    date,
    date,
    `${year}/${month}/${day}`,
    `${year}.${month}.${day}`,
    `${year.slice(2)}/${month}/${day}`,
    `${year}년 ${month}월 ${day}일`,
  ]);
  return `${printed} ${dice.digits(dice.word('1#:3#:2# 0#:1# 1#:4#'))}`;
}

export function daysAfter(date: string, days: number): string {
  return new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
}

export function businessNumber(dice: Dice): string {
  const digits = dice.digits('1##8#####');
  return `${digits}${checkDigit(digits)}`.replace(/^(\d{3})(\d{2})/, '$1-$2-');
}

export function sellerRows(dice: Dice, merchant: string): string[] {
  const person = dice.word('홍길동 김예시 이보기 박견본');
  const number = businessNumber(dice);
  const phone = dice.digits('031-000-####');
  const address = `${dice.word('경기도_수원시 서울_마포구 충남_천안시')} ${placeName(dice)}로 ${dice.whole(1, 300)}`;
  const heading = dice.pick([
    ['^![영 수 증]'],
    ['^신용카드 매출전표 (고객용)'],
    ['가맹점명/주소가 실제와 다른 경우', '신고안내 (포상금 10만원 지급)'],
    [],
  ]);
  const details = dice.pick([
    [`상호: ${merchant}`, `사업자번호: ${number}\t대표: ${person}`, `주소: ${address}`],
    [`^!${merchant}`, address, `${number} ${person}\tTEL ${phone}`],
    [`${merchant}\t${person}`, `${number}\t${phone}`, address],
    [`[가맹점명] ${merchant}`, `[사업자] ${number}`, `[대표자] ${person}\t[TEL] ${phone}`],
  ]);
  return [...heading, ...details];
}

export function totalRows(dice: Dice, amount: number): string[] {
  const vat = Math.round(amount / 11);
  const sign = dice.pick(['', '원']);
  return [
    '-',
    `${dice.word('공급가액 과세물품가액 금____액 판매금액')}\t${won(amount - vat)}${sign}`,
    `${dice.word('부_가_세 세____액 부가가치세')}\t${won(vat)}${sign}`,
    `${dice.pick(['!', ''])}${dice.word('합____계 합계금액 결제금액 총_합_계 받을금액')}\t${won(amount)}${sign}`,
  ];
}

export function cardRows(dice: Dice, amount: number): string[] {
  return [
    '-',
    `${dice.word('신한 국민 삼성 현대 하나')}카드\t일시불`,
    dice.digits('카드번호: 0000-00**-****-####'),
    dice.digits('승인번호: 3#######'),
    ...(dice.chance(0.4) ? [`승인금액:\t${won(amount)}`] : []),
    ...(dice.chance(0.4) ? [`가용포인트\t${won(dice.whole(1000, 250_000))}`] : []),
    `^${dice.word('감사합니다 안전운전_하세요 5만원_이상_주유시_세차_2,000원_할인')}`,
  ];
}

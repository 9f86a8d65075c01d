import {
  businessNumber,
  cardRows,
  daysAfter,
  type Inventor,
  placeName,
  printedMoment,
  sellerRows,
  totalRows,
  won,
} from './slip-parts.ts';

export const inventToll: Inventor = (dice, date) => {
  const office = `${placeName(dice)}영업소`;
  const amountKrw = 100 * dice.whole(9, 240);
  return {
    medium: 'till',
    rows: [
      '^!영 수 증',
      `^한국도로공사 ${office}`,
      `${businessNumber(dice)}\t${dice.digits('TEL 031-000-####')}`,
      printedMoment(dice, date),
      `입구영업소: ${placeName(dice)}`,
      `!1종\t${won(amountKrw)}원(카드)`,
      `잔액: ${won(100 * dice.whole(10, 900))}원`,
      '^안전운전 하세요',
    ],
    truth: {
      date,
      merchant: `한국도로공사 ${office}`,
      merchantAlt: ['한국도로공사'],
      amountKrw,
      category: 'toll',
    },
  };
};

export const inventParking: Inventor = (dice, date) => {
  const merchant = placeName(dice) + dice.word('공영주차장 타워_주차장 파킹 빌딩');
  const amountKrw = 100 * dice.whole(6, 200);
  const discount = dice.pick([0, 1000, amountKrw]);
  return {
    medium: 'till',
    rows: [
      ...sellerRows(dice, merchant),
      dice.digits('차량번호: 00가####'),
      `입차일시: ${printedMoment(dice, daysAfter(date, -dice.whole(0, 2)))}`,
      `${dice.word('정산일시 출차일시')}: ${printedMoment(dice, date)}`,
      `주차요금\t${won(amountKrw + discount)}원`,
      `할인금액\t${won(discount)}원`,
      `!${dice.word('결제요금 정산요금 합계')}\t${won(amountKrw)}원`,
      ...cardRows(dice, amountKrw),
    ],
    truth: { date, merchant, amountKrw, category: 'parking' },
  };
};

export const inventWash: Inventor = (dice, date) => {
  const merchant = placeName(dice) + dice.word('주유소 세차장 카워시');
  const amountKrw = 1000 * dice.whole(3, 40);
  return {
    medium: 'till',
    rows: [
      ...sellerRows(dice, merchant),
      printedMoment(dice, date),
      `${dice.word('자동세차 세차 버블_세차')}\t1\t${won(amountKrw)}`,
      ...totalRows(dice, amountKrw),
      ...cardRows(dice, amountKrw),
    ],
    truth: { date, merchant, amountKrw, category: 'wash' },
  };
};

/** Its goods and notices sound like motoring, and it is paid in cash. */
export const inventShopSlip: Inventor = (dice, date) => {
  const merchant = placeName(dice) + dice.word('마트 휴게소 식자재마트 슈퍼');
  const goods = ['생수 2L', '종량제봉투 20L', '부탄가스'].map((name) => ({
    name,
    price: 50 * dice.whole(10, 60),
    count: dice.whole(1, 6),
  }));
  const amountKrw = goods.reduce((total, { price, count }) => total + price * count, 0);
  const tendered = 10_000 * Math.ceil(amountKrw / 10_000);
  return {
    medium: 'till',
    rows: [
      ...sellerRows(dice, merchant),
      `[판매] ${printedMoment(dice, date)}`,
      '상품명\t단가\t수량\t금액',
      ...goods.map(({ name, price, count }) => `${name}\t${won(price)}\t${count}\t${won(price * count)}`),
      ...totalRows(dice, amountKrw),
      `받은금액\t${won(tendered)}`,
      `거스름돈\t${won(tendered - amountKrw)}`,
      `교환/환불은 ${daysAfter(date, 14)}까지`,
      '3만원 이상 구매시 주차 2시간 무료',
    ],
    truth: { date, merchant, amountKrw, category: 'other' },
  };
};

import {
  cardRows,
  type Inventor,
  placeName,
  printedMoment,
  sellerRows,
  totalRows,
  won,
} from './slip-parts.ts';

export const inventFuel: Inventor = (dice, date) => {
  const isGas = dice.chance(0.2);
  const merchant =
    placeName(dice) + dice.word(isGas ? '충전소 LPG충전소' : '주유소 셀프주유소 에너지(주) 석유');
  const product = dice.word(isGas ? 'LPG 부탄' : '휘발유 무연 경유 고급휘발유');
  const price = isGas ? dice.whole(900, 1200) : dice.whole(1400, 2100);
  const metered = 1000 * dice.whole(20, 110);
  const litres = (metered / price).toFixed(dice.whole(2, 3));
  const discount = dice.chance(0.2) ? 100 * dice.whole(5, 40) : 0;
  const amountKrw = metered - discount;
  const goods = dice.pick([
    ['상품명\t단가\t수량\t금액', `${product}\t${won(price)}\t${litres}\t${won(metered)}`],
    [
      `유종: ${product}`,
      `단가: ${won(price)}원`,
      `${isGas ? '충전량' : '주유량'}: ${litres} L`,
      `금액: ${won(metered)}원`,
    ],
    [product, `${won(price)} X ${litres.replace('.', dice.word('. ,'))}\t${won(metered)}`],
    [`${product}\t${litres}L\t${price}원`],
  ]);
  const deposit = dice.pick([
    [],
    [],
    ['선승인금액\t150,000', '선승인 취소금액\t-150,000'],
    ['[가승인]', '승인금액\t150,000', '[승인취소]', '승인금액\t150,000'],
  ]);
  return {
    medium: 'till',
    rows: [
      ...sellerRows(dice, merchant),
      `거래일시: ${printedMoment(dice, date)}`,
      '-',
      ...goods,
      ...(discount > 0 ? [`할인금액\t-${won(discount)}`] : []),
      ...totalRows(dice, amountKrw),
      ...cardRows(dice, amountKrw),
      ...deposit,
    ],
    truth: { date, merchant, amountKrw, category: 'fuel', quantity: Number(litres), unit: 'L' },
  };
};

export const inventCharging: Inventor = (dice, date) => {
  const merchant = `${placeName(dice)}${dice.word('도서관 아파트 체육관 공영주차장')}${dice.pick(['', ' 충전소'])}`;
  const price = dice.pick([292.9, 324.4, 347.2, 385, 430]);
  const quantity = dice.whole(800, 7000) / 100;
  const amountKrw = Math.floor(price * quantity);
  const between = dice.pick(['\t', '\t', '\n']);
  const fields = [
    [dice.word('충전소 충전소명'), merchant],
    ['충전기', dice.word('급속_100kW 완속_7kW 초급속_350kW')],
    [dice.word('결제일시 충전종료'), printedMoment(dice, date)],
    ['배터리', `${dice.whole(8, 40)}% ~ ${dice.whole(60, 100)}%`],
    ['충전량', `${quantity.toFixed(2)} kWh`],
    ...(dice.chance(0.6) ? [['단가', `${price}원/kWh`]] : []),
    [dice.word('충전요금 결제금액 총_결제_금액'), `${won(amountKrw)}원`],
    ['보유 포인트', `${won(dice.whole(0, 40_000))}P`],
  ];
  return {
    medium: dice.pick(['screen', 'darkScreen']),
    rows: [
      `^!${dice.word('충전_내역 이용_상세')}`,
      ...fields.flatMap((field) => field.join(between).split('\n')),
    ],
    truth: { date, merchant, amountKrw, category: 'charging', quantity, unit: 'kWh' },
  };
};

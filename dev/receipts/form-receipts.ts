import { businessNumber, daysAfter, type Inventor, placeName, won } from './slip-parts.ts';

export interface Job {
  name: string;
  count: number;
  price: number;
  labour: number;
}

const UPKEEP = ['엔진오일 교환', '오일필터', '에어컨필터', '브레이크 패드', '와이퍼', '점화플러그'];
const REPAIRS = ['앞범퍼 탈부착', '휀더 판금', '도어 도장', '워터펌프', '로어암 교체', '발전기 교체'];

/** The table of the statutory repair form, whose lines are before VAT and whose totals run across. */
export function jobTable(jobs: readonly Job[]): { rows: string[]; total: number } {
  const parts = jobs.reduce((total, job) => total + job.count * job.price, 0);
  const labour = jobs.reduce((total, job) => total + job.labour, 0);
  const vat = (parts + labour) / 10;
  const total = parts + labour + vat;
  const rows = [
    '-',
    '작업내용\t수량\t부품\t공임',
    '-',
    ...jobs.map((job) => `${job.name}\t${job.count}\t${won(job.count * job.price)}\t${won(job.labour)}`),
    '-',
    '부품\t공임\t소계\t부가가치세\t총계',
    [parts, labour, parts + labour, vat, total].map(won).join('\t'),
    '-',
  ];
  return { rows, total };
}

export const inventWorkshopStatement: Inventor = (dice, date) => {
  const category = dice.pick(['maintenance', 'repair'] as const);
  const merchant = placeName(dice) + dice.word('모터스 카센터 자동차정비(주) 오토');
  const first = dice.whole(0, 3);
  const { rows, total } = jobTable(
    (category === 'repair' ? REPAIRS : UPKEEP).slice(first, first + dice.whole(2, 4)).map((name) => ({
      name,
      count: 1,
      price: 1000 * dice.whole(8, 190),
      labour: 5000 * dice.whole(1, 16),
    })),
  );
  const odometerKm = dice.whole(5000, 220_000);
  return {
    medium: 'form',
    rows: [
      '[별지 제89호의2서식] <개정 2021. 8. 27.>',
      '^!자동차점검·정비명세서',
      `등록번호 ${dice.digits('00가####')}\t주행거리 ${won(odometerKm)} km`,
      `최초등록일 ${daysAfter(date, -dice.whole(400, 3000))}\t출고일자 ${date}`,
      `업체명 ${merchant}\t사업자등록번호 ${businessNumber(dice)}`,
      ...rows,
      '차령 1년 미만 또는 주행거리 2만 km 이내: 정비일부터 90일 이내',
    ],
    truth: { date, merchant, amountKrw: total, category, odometerKm },
  };
};

export const inventInsurance: Inventor = (dice, date) => {
  const merchant = `${placeName(dice)}손해보험(주)`;
  const amountKrw = 10 * dice.whole(35_000, 160_000);
  return {
    medium: 'form',
    rows: [
      '^!자동차보험료 영수증',
      dice.digits('증권번호 2-###-#######\t피보험자 홍길동'),
      `보험기간 ${daysAfter(date, 5)} ~ ${daysAfter(date, 370)}`,
      '대물배상\t50,000,000원',
      '자기부담금\t200,000원',
      `${dice.word('납입보험료 총보험료 보험료')}\t${won(amountKrw)}원`,
      `${dice.word('납입일 영수일자')} ${date}`,
      `^!${merchant}`,
    ],
    truth: { date, merchant, amountKrw, category: 'insurance' },
  };
};

export const inventTax: Inventor = (dice, date) => {
  const merchant = placeName(dice) + dice.word('구청 시청');
  const tax = 100 * dice.whole(500, 3000);
  const surtax = (tax / 10) * 3;
  return {
    medium: dice.pick(['form', 'screen']),
    rows: [
      '^!지방세 납부확인서',
      '납세자\t홍길동',
      `자동차세\t${won(tax)}원`,
      `지방교육세\t${won(surtax)}원`,
      `${dice.word('납부금액 합계')}\t${won(tax + surtax)}원`,
      `납부기한\t${daysAfter(date, 9)}`,
      `납부일자\t${date}`,
      `과세기관\t${merchant}`,
    ],
    truth: { date, merchant, amountKrw: tax + surtax, category: 'tax' },
  };
};

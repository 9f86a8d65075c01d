import { printedPhoto } from '../../dev/printed-photo.ts';

export function fuelSlip(): Promise<Buffer> {
  return printedPhoto([
    '^!신용카드 매출전표',
    '상호: 늘봄주유소',
    '사업자번호: 123-45-67891',
    '거래일시: 2025-10-26 08:42:10',
    '-',
    '상품명\t단가\t수량\t금액',
    '휘발유\t1,700\t41.765\t71,000',
    '-',
    '공급가액\t64,545원',
    '부가세\t6,455원',
    '!합계금액\t71,000원',
    '승인번호: 30012345',
  ]);
}

export function repairPaper(title: '자동차 정비 명세서' | '자동차 정비 견적서'): Promise<Buffer> {
  return printedPhoto([
    `^!${title}`,
    '상호: 한결모터스',
    '일자: 2025-11-03',
    '-',
    '작업내용\t금액',
    '엔진오일 교환\t120,000',
    '에어컨필터 교환\t30,000',
    '하부 소음 점검\t20,000',
    '-',
    '합계금액\t170,000원',
  ]);
}

// Redraws the files in samples/: npm run source -- dev/receipts/draw-samples.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { jobTable } from './form-receipts.ts';
import { printSheet } from './printer.ts';
import type { InventedReceipt } from './slip-parts.ts';

const repair = jobTable([
  { name: '앞범퍼 탈부착', count: 1, price: 180_000, labour: 60_000 },
  { name: '앞범퍼 도장', count: 1, price: 40_000, labour: 150_000 },
  { name: '와이퍼 교환', count: 1, price: 25_000, labour: 5_000 },
]);

const SAMPLES: Record<string, InventedReceipt> = {
  'fuel.jpg': {
    medium: 'till',
    rows: [
      '^![영 수 증]',
      '~상호: 새솔샘플주유소',
      '사업자번호: 123-45-67891\t대표: 홍길동',
      '주소: 서울 마포구 예시로 12',
      '거래일시: 2027-01-05 18:42:10',
      '-',
      '상품명\t단가\t수량\t금액',
      '휘발유\t1,700\t29.412\t50,000',
      '-',
      '공급가액\t45,455',
      '부가세\t4,545',
      '!합계금액\t50,000',
      '-',
      '카드번호: 0000-00**-****-0000',
      '승인금액:\t50,000',
      '^감사합니다',
    ],
    truth: {
      date: '2027-01-05',
      merchant: '새솔샘플주유소',
      amountKrw: 50_000,
      category: 'fuel',
      quantity: 29.412,
      unit: 'L',
    },
  },
  'charging.png': {
    medium: 'darkScreen',
    rows: [
      '^!충전 내역',
      '충전소\t샘플도서관 충전소',
      '충전기\t급속 100kW',
      '결제일시\t2027.01.04 09:15',
      '충전량\t42.50 kWh',
      '단가\t347.2원/kWh',
      '-',
      '!결제금액\t14,756원',
    ],
    truth: {
      date: '2027-01-04',
      merchant: '샘플도서관 충전소',
      amountKrw: 14_756,
      category: 'charging',
      quantity: 42.5,
      unit: 'kWh',
    },
  },
  'repair.jpg': {
    medium: 'form',
    rows: [
      '^!자동차점검·정비명세서',
      '등록번호 00가0000\t주행거리 48,210 km',
      '최초등록일 2021-05-13\t출고일자 2026-12-18',
      '업체명 샘플모터스\t사업자등록번호 111-11-11119',
      ...repair.rows,
    ],
    truth: {
      date: '2026-12-18',
      merchant: '샘플모터스',
      amountKrw: repair.total,
      category: 'repair',
      odometerKm: 48_210,
    },
  },
  'quote.jpg': {
    medium: 'form',
    rows: [
      '^!정비 견적서',
      '상호: 샘플카센터\t견적일 2027-01-06',
      '-',
      '작업내용\t수량\t단가\t금액',
      '-',
      '엔진오일 교환\t1\t120,000\t120,000',
      '에어컨필터\t1\t25,000\t25,000',
      '타이어\t4\t130,000\t520,000',
      '-',
      '!합계 (부가세 포함)\t665,000',
    ],
    truth: { date: '2027-01-06', merchant: '샘플카센터', amountKrw: 665_000, category: 'maintenance' },
  },
};

const folder = join(import.meta.dirname, 'samples');
for (const [file, sheet] of Object.entries(SAMPLES))
  await sharp(await printSheet(sheet)).toFile(join(folder, file));
const labels = Object.entries(SAMPLES).map(([file, { truth }]) => `${JSON.stringify({ file, ...truth })}\n`);
await writeFile(join(folder, 'labels.jsonl'), labels);

import { readFile } from 'node:fs/promises';
import { receiptReadingSchema } from '@chageun/domain/contracts/recognition';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Engine } from '../../backend/src/recognition/engine.ts';
import { UnreadableImageError } from '../../backend/src/recognition/vision/grey-image.ts';
import { damaged, DAMAGES } from '../../dev/receipts/damage.ts';
import { Dice } from '../../dev/receipts/dice.ts';
import { inventReceipt } from '../../dev/receipts/invent.ts';
import { printSheet } from '../../dev/receipts/printer.ts';

const engine = await Engine.open(1);
const sample = (file: string) => readFile(`dev/receipts/samples/${file}`);
const read = async (photo: Buffer) =>
  receiptReadingSchema.parse(await engine.readReceipt(photo, '2027-01-07'));
const fuel = await sample('fuel.jpg');
const FUEL = {
  outcome: 'read',
  date: '2027-01-05',
  amountKrw: 50_000,
  category: 'fuel',
  quantity: 29.412,
  unit: 'L',
};

test('only the smudged field of a receipt is doubtful', async () => {
  const { confidence, ...reading } = await read(fuel);
  expect(reading).toMatchObject({ ...FUEL, businessNumber: '123-45-67891', items: ['휘발유'] });
  expect(confidence.merchant).toBeLessThan(0.6);
  expect(Math.min(confidence.date, confidence.amountKrw, confidence.quantity)).toBeGreaterThanOrEqual(0.6);
});

test.each(Array.from({ length: 12 }, (_, number) => inventReceipt(number)))(
  'reads an invented $truth.category receipt',
  async (receipt) => {
    const { date, amountKrw, category, quantity = null, odometerKm = null } = receipt.truth;
    expect(await read(await printSheet(receipt))).toMatchObject({
      date,
      amountKrw,
      category,
      quantity,
      odometerKm,
    });
  },
);

test.each(DAMAGES)('reads a %s photo', async (damage) => {
  expect(await read(await damaged(fuel, damage, new Dice(damage)))).toMatchObject(FUEL);
});

test.each([0, 90, 180, 270])('points at the date on a photo turned by %i degrees', async (degrees) => {
  const { data, info } = await sharp(fuel).rotate(degrees).webp().toBuffer({ resolveWithObject: true });
  const { regions, turnDegrees } = await read(data);
  expect((degrees + turnDegrees) % 360).toBe(0);

  const [left, width] = [regions.date.x, regions.date.width].map((share) => Math.round(share * info.width));
  const [top, height] = [regions.date.y, regions.date.height].map((share) => Math.round(share * info.height));
  const covered = sharp(data).composite([
    { left, top, input: { create: { width, height, channels: 3, background: 'white' } } },
  ]);
  expect(await read(await covered.toBuffer())).toMatchObject({ date: null, amountKrw: 50_000 });
});

test('follows a mirrored EXIF orientation', async () => {
  expect(await read(await sharp(fuel).flop().withMetadata({ orientation: 2 }).toBuffer())).toMatchObject(
    FUEL,
  );
});

test('reads a very long receipt', async () => {
  const rows = ['상호: 솔내마트', '2026-03-09 14:20', ...Array(120).fill('생수\t1,000'), '합계\t120,000'];
  expect(await read(await printSheet({ medium: 'till', rows }))).toMatchObject({
    date: '2026-03-09',
    amountKrw: 120_000,
  });
});

test.each([6, 12])('says that a photo blurred by %i pixels is blurred', async (sigma) => {
  expect((await read(await sharp(fuel).blur(sigma).toBuffer())).outcome).toBe('blurred');
});

test.each([
  [1, 1],
  [9000, 2],
])('finds no receipt in a blank %i by %i photo', async (width, height) => {
  const blank = sharp({ create: { width, height, channels: 4, background: '#8888' } }).png();
  expect(await read(await blank.toBuffer())).toMatchObject({
    outcome: 'noReceipt',
    amountKrw: null,
    category: null,
  });
});

test('refuses bytes that are no whole image', async () => {
  for (const bytes of [Buffer.alloc(0), Buffer.from('receipt'), fuel.subarray(0, 2000)]) {
    await expect(read(bytes)).rejects.toThrow(UnreadableImageError);
  }
});

test('reads the jobs on a quote and on a statutory form', async () => {
  expect(await engine.readQuote(await sample('quote.jpg'))).toMatchObject({
    vatIncluded: true,
    lines: [
      { item: '엔진오일 교환', priceKrw: 120_000, quantity: 1 },
      { item: '에어컨필터', priceKrw: 25_000, quantity: 1 },
      { item: '타이어', priceKrw: 520_000, quantity: 4 },
    ],
  });
  expect(await engine.readQuote(await sample('repair.jpg'))).toMatchObject({
    vatIncluded: false,
    lines: [{ priceKrw: 240_000 }, { priceKrw: 190_000 }, { priceKrw: 30_000 }],
  });
});

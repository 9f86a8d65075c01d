import { randomUUID } from 'node:crypto';
import { logRoutes } from '@chageun/domain/contracts/log';
import { photoIdOf, photoRoutes } from '@chageun/domain/contracts/photos';
import { quoteRoutes } from '@chageun/domain/contracts/quotes';
import { receiptRoutes, type ScannedReceipt } from '@chageun/domain/contracts/receipts';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addCar } from '../support/cars.ts';
import { fuelSlip, repairPaper } from '../support/papers.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Person;
let image: Buffer;

const scan = (person = owner) => person.call(receiptRoutes.readPhoto, { image });

beforeAll(async () => {
  server = await startTestServer();
  [owner, image] = await Promise.all([server.signIn(), fuelSlip()]);
});
afterAll(() => server.close());

it('reads a receipt and keeps its photo for the owner', async () => {
  const receipt = await scan();
  expect(receipt).toMatchObject({
    date: '2025-10-26',
    merchant: '늘봄주유소',
    amountKrw: 71_000,
    category: 'fuel',
    quantity: 41.765,
    unit: 'L',
  });
  expect(
    (await owner.attempt(photoRoutes.download, { params: { id: photoIdOf(receipt.receiptImageUrl!) } }))
      .status,
  ).toBe(200);
});

it("uses an owner's latest name for a business, for that owner only", async () => {
  const corrector = await server.signIn();
  const vehicleId = (await addCar(corrector)).id;
  const saveAs = (merchant: string, { receiptImageUrl }: ScannedReceipt) => {
    server.clock.advance({ hours: 1 });
    const body = {
      vehicleId,
      date: '2025-10-26',
      category: 'fuel',
      amountKrw: 71_000,
      merchant,
      receiptImageUrl,
      editedAt: server.clock.now().toISOString(),
    } as const;
    return corrector.call(logRoutes.putExpense, { params: { id: randomUUID() }, body });
  };

  await saveAs('집 앞 주유소', await scan(corrector));
  const next = await scan(corrector);
  expect(next).toMatchObject({ merchant: '집 앞 주유소', confidence: { merchant: 1 } });
  expect((await scan()).merchant).toBe('늘봄주유소');

  await saveAs('늘봄주유소', next);
  expect((await scan(corrector)).merchant).toBe('늘봄주유소');
});

it("makes one entry of a pump's deposit, charge and cancellation, dated in the past", async () => {
  server.clock.set('2027-01-03T03:00:00Z');
  const message = (kind: string, won: string) =>
    `[Web발신]\n샘플카드(1234)${kind}\n${won}원 일시불\n12/30 08:42\n늘봄주유소`;
  const text = [message('승인', '150,000'), message('승인', '71,000'), message('승인취소', '150,000')].join(
    '\n\n',
  );
  expect(await owner.call(receiptRoutes.readText, { body: { text } })).toMatchObject({
    date: '2026-12-30',
    amountKrw: 71_000,
    merchant: '늘봄주유소',
    category: 'fuel',
    receiptImageUrl: null,
  });
});

it('refuses empty, cut-off and foreign files, and stores nothing of them', async () => {
  const sender = await server.signIn();
  const answers = await Promise.all(
    [Buffer.alloc(0), image.subarray(0, image.length / 2), Buffer.from('%PDF-1.7')].map((bytes) =>
      sender.attempt(receiptRoutes.readPhoto, { image: bytes }),
    ),
  );
  expect(answers.map(({ body }) => body.code)).toEqual([
    'photo_unreadable',
    'photo_unreadable',
    'photo_unsupported',
  ]);
  expect(await server.database.query('SELECT id FROM photos WHERE sender_id = $1', [sender.id])).toEqual([]);
});

it("reads a quote's lines", async () => {
  const { lines } = await owner.call(quoteRoutes.readPhoto, {
    image: await repairPaper('자동차 정비 견적서'),
  });
  expect(lines.map(({ priceKrw }) => priceKrw)).toEqual([120_000, 30_000, 20_000]);
});

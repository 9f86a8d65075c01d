import { readFile } from 'node:fs/promises';
import { logRoutes } from '@chageun/domain/contracts/log';
import sharp from 'sharp';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { fuelSlip, repairPaper } from '../support/papers.ts';
import type { Person } from '../support/server.ts';
import { field, press } from './support/forms.ts';
import { givePhotos } from './support/photos.ts';
import { expect, test } from './support/test.ts';

const expensesOf = async (owner: Person) => (await owner.call(logRoutes.listExpenses, { query: {} })).items;
const WITH_PHOTO = { receiptImageUrl: expect.stringMatching(/^\/photos\//) };

test('Acceptance 4: Receipt scan', async ({ server, open }) => {
  const owner = await server.signIn();
  await addCar(owner);
  const page = await open(owner, '/garage');
  await press(page, '영수증 스캔');
  await givePhotos(page, '사진 찍기', await readFile('dev/receipts/samples/fuel.jpg'));

  await expect(field(page, '금액')).toHaveValue('50,000');
  await expect(field(page, '주유량')).toHaveValue('29.412');
  await expect(page.getByRole('button', { name: '날짜, 2027. 1. 5.' })).toBeVisible();
  await expect(page.getByRole('radio', { name: '주유' })).toBeChecked();
  await expect(page.getByText('L당 1,700원')).toBeVisible();
  // This sample's merchant is smudged.
  const doubts = page.getByText('인식이 확실하지 않아요');
  await expect(doubts).toHaveText([/^가맹점/]);
  await expect(page.getByTestId('receipt-marker')).toBeInViewport();
  await field(page, '가맹점').fill('새솔주유소');
  await expect(doubts).toBeHidden();
  await press(page, '저장');

  await page.getByRole('button', { name: /새솔주유소.*50,000원/ }).click();
  await expect
    .poll(() => expensesOf(owner))
    .toMatchObject([{ date: '2027-01-05', quantity: 29.412, ...WITH_PHOTO }]);
  await press(page, '영수증 크게 보기');
  await expect(page.getByRole('dialog').getByRole('img', { name: '사진', exact: true })).toBeVisible();
});

test('several photos are reviewed in turn: the wrong car, no receipt, a statement and a repeat', async ({
  server,
  open,
}) => {
  await loadCatalogue(server);
  await loadServiceItems(server);
  const owner = await server.signIn();
  const petrol = await addCar(owner);
  const electric = await addCar(owner, { plate: '45버8912', model: '아이오닉 5', fuelType: 'electric' });
  const page = await open(owner, `/scan?vehicleId=${electric.id}`);
  const wall = await sharp({ create: { width: 600, height: 800, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  await givePhotos(
    page,
    '앨범에서 고르기',
    await fuelSlip(),
    wall,
    await repairPaper('자동차 정비 명세서'),
    await fuelSlip(),
  );

  await expect(page.getByRole('dialog')).toContainText('주유 영수증인데');
  await page.getByRole('radio', { name: '아반떼 CN7' }).click();
  await expect(field(page, '주유량')).toHaveValue('41.765');
  await press(page, '저장하고 다음');

  await expect(page.getByText(/영수증을 찾지 못했어요|사진이 흐릿해요/)).toBeVisible();
  await press(page, '영수증 버리기');

  await press(page, '차 바꾸기, 아이오닉 5');
  await page.getByRole('radio', { name: '아반떼 CN7' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/엔진오일/, /에어컨/]);
  await press(page, '저장하고 다음');

  await page.getByRole('radio', { name: '아반떼 CN7' }).click();
  await press(page, '저장');
  await expect(page.getByRole('dialog')).toContainText('이미 기록한 영수증');
  await press(page, '취소');
  await press(page, '영수증 버리기');
  await press(page, '버리기');

  await page.waitForURL(`/cars/${petrol.id}?tab=log`);
  await expect
    .poll(() => expensesOf(owner))
    .toMatchObject([
      { vehicleId: petrol.id, category: 'fuel', amountKrw: 71_000 },
      { vehicleId: petrol.id, amountKrw: 170_000, serviceItemIds: [expect.any(String), expect.any(String)] },
    ]);
});

test('a receipt scanned offline survives a restart, joins the entry typed meanwhile and only suggests', async ({
  server,
  open,
}) => {
  const owner = await server.signIn();
  await addCar(owner);
  const page = await open(owner, '/garage');
  await press(page, '영수증 스캔');
  await page.context().setOffline(true);
  await givePhotos(page, '사진 찍기', await fuelSlip());
  await expect(page.getByText('사진은 보관했다가')).toBeVisible();
  await field(page, '금액').fill('70000');
  await press(page, '저장');
  await page.waitForURL(/tab=log/);

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/garage');
  await expect
    .poll(() => expensesOf(owner))
    .toMatchObject([{ amountKrw: 70_000, merchant: null, ...WITH_PHOTO }]);

  await page.getByRole('button', { name: '입력한 내용과 비교해 보세요' }).click();
  await press(page, '가맹점 늘봄주유소 적용');
  await press(page, '저장');
  await expect
    .poll(() => expensesOf(owner))
    .toMatchObject([{ amountKrw: 70_000, merchant: '늘봄주유소', ...WITH_PHOTO }]);
  await expect(page.getByRole('button', { name: '입력한 내용과 비교해 보세요' })).toBeHidden();
});

test('a slow reading can be cancelled, and never overwrites typing', async ({ server, open }) => {
  const owner = await server.signIn();
  const page = await open(owner, `/scan?vehicleId=${(await addCar(owner)).id}`);
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('/receipts', (route) => held.then(() => route.continue()));

  await givePhotos(page, '사진 찍기', await fuelSlip());
  await press(page, '취소');
  await givePhotos(page, '사진 찍기', await fuelSlip());
  await page.getByRole('button', { name: '취소' }).waitFor();
  await press(page, '직접 입력');
  await field(page, '금액').fill('5000');
  letThrough();

  await expect(page.getByRole('button', { name: '금액 71,000원 적용' })).toBeVisible();
  await expect(field(page, '금액')).toHaveValue('5,000');
  await press(page, '모두 적용');
  await expect(field(page, '금액')).toHaveValue('71,000');
});

test('a pasted card message fills the same form', async ({ server, open }) => {
  const owner = await server.signIn();
  const page = await open(owner, `/scan?vehicleId=${(await addCar(owner)).id}`);
  await page.getByRole('button', { name: '카드 문자 붙여넣기' }).click();
  await field(page, '카드 승인 문자').fill('오늘 저녁에 봐요');
  await press(page, '문자 읽기');
  await expect(page.getByRole('alert')).toContainText('결제 내용을 찾지 못했어요');
  await field(page, '카드 승인 문자').fill(
    '[Web발신]\n샘플카드(1234)승인\n12,000원 일시불\n03/05 14:10\n맑은세차장',
  );
  await press(page, '문자 읽기');
  await press(page, '저장');
  await expect
    .poll(() => expensesOf(owner))
    .toMatchObject([{ category: 'wash', amountKrw: 12_000, merchant: '맑은세차장' }]);
});

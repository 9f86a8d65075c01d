import { lookupReportRoutes } from '@chageun/domain/contracts/lookup-reports';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import type { Page } from '@playwright/test';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { addReading } from '../support/log.ts';
import { plainPhoto } from '../support/plain-photo.ts';
import type { Person } from '../support/server.ts';
import { field, press } from './support/forms.ts';
import { givePhotos } from './support/photos.ts';
import { DESKTOP, expect, test } from './support/test.ts';

const carsOf = async (owner: Person) => (await owner.call(vehicleRoutes.list, {})).items;

async function lookUp(page: Page, plate: string) {
  await field(page, '차량 번호').fill(plate);
  await press(page, '조회하기');
}

async function pickModel(page: Page, typed: string, row: string) {
  await page.getByRole('button', { name: '모델 고르기' }).click();
  await field(page, '모델이나 제조사로 찾기').fill(typed);
  await press(page, row);
}

async function fillYearAndFuel(page: Page) {
  await field(page, '연식').fill('2020');
  await page.getByRole('radio', { name: '가솔린' }).click();
}

test('Acceptance 1: New owner adds a car by plate', async ({ open, server }) => {
  await loadCatalogue(server);
  const owner = await server.signIn();
  const page = await open(owner);
  await press(page, '차량 추가');
  await lookUp(page, '1234567');
  await expect(page.getByRole('alert')).toContainText('한글 한 글자');
  await press(page, '한글 자판 없이 글자 고르기');
  await page.getByRole('radio', { name: '가', exact: true }).click();
  await press(page, '조회하기');

  await expect(page.getByText('현대 · 2021 · 가솔린')).toBeVisible();
  await expect(page.getByText('1,598 cc')).toBeVisible();
  expect(await carsOf(owner)).toEqual([]);
  await field(page, '주행거리').fill('42000');
  await press(page, '이 차 등록하기');

  await expect(page).toHaveURL('/garage');
  await expect(page.getByTestId('car-card')).toHaveText([/아반떼 CN7.*123가 4567.*42,000 km.*0원/]);
  expect(await carsOf(owner)).toMatchObject([{ plate: '123가4567', specSource: 'lookup', seats: 5 }]);
});

test('Acceptance 2: Plate not in the spec data', async ({ open, server }) => {
  const owner = await server.signIn();
  const page = await open(owner, '/cars/add');
  await page.route(
    '**/spec?*',
    (route) => route.fulfill({ status: 429, json: { code: 'rate_limited', message: '' } }),
    { times: 1 },
  );
  await lookUp(page, '99가 9999');
  await expect(page.getByRole('alert')).toContainText('다시');
  await expect(page.getByText('차량을 찾지 못했어요')).toBeHidden();
  await press(page, '조회하기');
  await expect(page.getByText('차량을 찾지 못했어요')).toBeVisible();

  await press(page, '직접 입력하기');
  await field(page, '제조사').fill('Lotus');
  await field(page, '모델').fill('<b>Elise</b>');
  await fillYearAndFuel(page);
  await field(page, '주행거리').fill('0');
  await press(page, '이 차 등록하기');

  await page.getByRole('button', { name: '<b>Elise</b>' }).click();
  await page.getByRole('tab', { name: '제원' }).click();
  await expect(page.getByText('정비 가이드와 시세가 없어요')).toBeVisible();
  expect(await carsOf(owner)).toMatchObject([{ plate: '99가9999', specSource: 'manual' }]);
});

test('Acceptance 3: Wrong vehicle reported', async ({ open, server }) => {
  await loadCatalogue(server);
  const owner = await server.signIn();
  const page = await open(owner);
  await press(page, '차량 추가');
  await lookUp(page, '123가4567');
  await field(page, '주행거리').fill('100');
  await press(page, '내 차가 아니에요');
  await pickModel(page, 'ray', '레이 기아');
  await field(page, '메모 (선택)').fill('2020년식 가솔린이에요');
  await page.getByRole('button', { name: '사진 추가' }).click();
  await givePhotos(page, '앨범에서 고르기', await plainPhoto());
  await page.waitForResponse('**/photos');
  await press(page, '신고 보내기');

  await expect(page).toHaveURL(/cars\/manual/);
  await fillYearAndFuel(page);
  await field(page, '주행거리').fill('100');
  await press(page, '이 차 등록하기');
  await expect(page.getByTestId('car-card')).toContainText('레이');
  expect((await owner.call(lookupReportRoutes.list, { query: {} })).items).toMatchObject([
    {
      status: 'open',
      plate: '123가4567',
      returnedModel: '아반떼 CN7',
      correctModel: '기아 레이',
      imageUrl: expect.any(String),
    },
  ]);

  const desk = await open(await server.signIn('engineer'), '/staff-reports', DESKTOP);
  await desk.getByRole('button', { name: '123가 4567' }).click();
  await expect(desk.getByText('2020년식 가솔린이에요')).toBeVisible();
  await fillYearAndFuel(desk);
  await press(desk, '정보 수정하기');
  await expect(desk.getByText('기다리는 신고가 없어요')).toBeVisible();

  await page.goto('/notifications');
  await page.getByText('차량 정보를 바로잡았어요').click();
  await expect(page.getByText('기아 · 2020 · 가솔린')).toBeVisible();
});

test("a car's tab survives a reload, and the car is edited and deleted", async ({ open, server }) => {
  await loadCatalogue(server);
  const owner = await server.signIn();
  const car = await addCar(owner, { startOdometerDate: '2025-01-01' });
  await addReading(owner, { vehicleId: car.id, date: '2025-02-01', km: 43_000 });
  await addCar(owner, { plate: '11가1111', maker: '기아', model: '레이' });
  const page = await open(owner);
  await page.getByRole('button', { name: '아반떼 CN7' }).click();
  await page.getByRole('tab', { name: '시세' }).click();
  await expect(page).toHaveURL(`/cars/${car.id}?tab=value`);
  await page.reload();
  await expect(page.getByRole('tab', { name: '시세', selected: true })).toBeVisible();

  await page.getByRole('tab', { name: '제원' }).click();
  await press(page, '차량 정보 수정');
  await field(page, '차량 번호').fill('11가 1111');
  await press(page, '저장');
  await expect(page.getByRole('alert')).toContainText('이미 차고에 있어요');
  await field(page, '차량 번호').fill('22나2222');
  await field(page, '주행거리').fill('44000');
  await press(page, '저장');
  await expect(page.getByRole('dialog')).toContainText('43,000 km');
  await page.keyboard.press('Escape');
  await field(page, '주행거리').fill('41000');
  await press(page, '저장');
  await expect(page.getByText('22나 2222')).toBeVisible();
  await expect(page.getByText('2,000 km', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: /^더 ?보기$/ }).click();
  await press(page, '차량 삭제');
  await press(page, '삭제');
  await expect(page.getByTestId('car-card')).toHaveText([/레이/]);
  expect(await carsOf(owner)).toHaveLength(1);
});

test('the garage stays readable when the server cannot be reached', async ({ open, server }) => {
  const owner = await server.signIn();
  await addCar(owner);
  const page = await open(owner);
  await expect(page.getByTestId('car-card')).toContainText('데이터 부족');
  await page.getByRole('button', { name: '아반떼 CN7' }).click();
  await page.getByRole('tab', { name: '제원' }).click();
  await page.route('**/vehicles', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 90 * 86_400_000);
  await page.goto('/garage');
  await expect(page.getByRole('button', { name: '다시 시도' })).toBeVisible();
  await expect(page.getByTestId('car-card')).toContainText('42,000 km');
});

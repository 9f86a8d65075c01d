import { logRoutes } from '@chageun/domain/contracts/log';
import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import type { Person } from '../support/server.ts';
import { field, press } from './support/forms.ts';
import { expect, test } from './support/test.ts';

const expensesOf = async (owner: Person) => (await owner.call(logRoutes.listExpenses, { query: {} })).items;

test('Acceptance 6: Electric car charging', async ({ server, open }) => {
  const owner = await server.signIn();
  const car = await addCar(owner, { model: '아이오닉 5', fuelType: 'electric', startOdometerKm: 19_000 });
  const page = await open(owner, '/health');

  for (const [kWh, km] of [
    ['50', '20000'],
    ['40', '20220'],
  ]) {
    await page.goto(`/expense?vehicleId=${car.id}&category=fuel`);
    await expect(page.getByRole('radio', { name: '충전' })).toBeChecked();
    await expect(page.getByRole('radio', { name: '주유' })).toHaveCount(0);
    await expect(page.getByText('kWh', { exact: true })).toBeVisible();
    await field(page, '금액').fill('14000');
    await field(page, '충전량').fill(kWh);
    await field(page, '주행거리').fill(km);
    await press(page, '저장');
    await page.waitForURL(/tab=log/);
  }

  await expect(page.getByText(/5\.50? km\/kWh/).first()).toBeVisible();
  await expect
    .poll(() => expensesOf(owner))
    .toMatchObject([
      { unit: 'kWh', quantity: 50 },
      { unit: 'kWh', quantity: 40 },
    ]);
});

test('Acceptance 7: Decreasing odometer', async ({ server, open }) => {
  const owner = await server.signIn();
  const car = await addCar(owner, { startOdometerKm: 42_000 });
  const page = await open(owner, `/odometer-reading?vehicleId=${car.id}`);
  const readings = async () => (await owner.call(logRoutes.listOdometer, { query: {} })).items;

  await field(page, '주행거리').fill('41000');
  await press(page, '저장');
  await expect(page.getByRole('dialog')).toContainText('42,000 km로 기록했어요. 41,000 km가 맞나요?');
  await press(page, '고치기');
  await expect(field(page, '주행거리')).toHaveValue('41,000');
  await expect(page.getByText('42,000 km', { exact: true })).toBeVisible();
  expect(await readings()).toEqual([]);

  await press(page, '저장');
  await press(page, '그대로 저장');
  await expect.poll(readings).toMatchObject([{ km: 41_000 }]);
});

test('an expense is filled in from a link, checked, saved, edited and deleted', async ({ server, open }) => {
  await loadCatalogue(server);
  await loadServiceItems(server);
  const owner = await server.signIn();
  const car = await addCar(owner, { startOdometerDate: '2025-01-01' });
  const [service] = (await owner.call(maintenanceRoutes.serviceItems, { query: { model: 'avante-cn7' } }))
    .items;
  const page = await open(
    owner,
    `/expense?vehicleId=${car.id}&serviceItemIds=${service.id}&merchant=한결모터스&date=2025-03-05`,
  );

  await expect(page.getByRole('checkbox', { name: service.name })).toBeChecked();
  await field(page, '금액').fill('100000001');
  await press(page, '저장');
  await expect(page.getByRole('alert')).toContainText('1원부터 1억 원까지');
  await field(page, '금액').fill('₩７８０００');
  await expect(field(page, '금액')).toHaveValue('78,000');
  await field(page, '주행거리').fill('4300');
  await press(page, '저장');
  await press(page, '고치기');
  await field(page, '주행거리').clear();
  await page.keyboard.type('43900');
  // A digit corrected in the middle stays in its place.
  for (const key of ['ArrowLeft', 'ArrowLeft', 'Backspace', '5']) await page.keyboard.press(key);
  await press(page, '뒤로');
  await page.getByRole('dialog').getByRole('button').first().click();
  await press(page, '저장');
  const saved = {
    date: '2025-03-05',
    category: 'maintenance',
    amountKrw: 78_000,
    odometerKm: 43_500,
    serviceItemIds: [service.id],
  };
  await expect.poll(() => expensesOf(owner)).toMatchObject([saved]);

  await page.getByRole('button', { name: '한결모터스' }).click();
  await field(page, '메모').fill('합성유');
  await press(page, '저장');
  await expect.poll(() => expensesOf(owner)).toMatchObject([{ ...saved, note: '합성유' }]);

  await page.getByRole('button', { name: '한결모터스' }).click();
  await press(page, '삭제');
  await expect.poll(() => expensesOf(owner)).toEqual([]);
});

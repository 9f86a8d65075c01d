import { logRoutes } from '@chageun/domain/contracts/log';
import type { Page } from '@playwright/test';
import { addCar } from '../support/cars.ts';
import { addExpense, addReading } from '../support/log.ts';
import { expect, test } from './support/test.ts';

const PENDING = '동기화 대기 중';

const total = (page: Page) => page.getByTestId('period-total').filter({ visible: true });
const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

/** A Log that holds one expense of 50,000 won, dated today. */
async function openLog({ server, open }) {
  const owner = await server.signIn();
  const car = await addCar(owner);
  await addExpense(owner, { vehicleId: car.id, date: car.startOdometerDate, merchant: '늘봄주유소' });
  const page: Page = await open(owner, `/cars/${car.id}?tab=log`);
  await expect(total(page)).toHaveText('50,000원');
  const onServer = async () =>
    (await owner.call(logRoutes.listExpenses, { query: {} })).items.map(({ amountKrw }) => amountKrw).sort();
  return { page, owner, car, onServer };
}

async function typeExpense(page: Page, fields: Record<string, string>) {
  await press(page, '기록 추가');
  await press(page, '직접 입력');
  for (const [name, typed] of Object.entries(fields)) await page.getByRole('textbox', { name }).fill(typed);
  await press(page, /^저장$/);
}

test('Acceptance 12: Offline entry sync', async ({ server, open }) => {
  const { page, onServer } = await openLog({ server, open });
  await page.context().setOffline(true);
  await typeExpense(page, { 금액: '10000', 가맹점: '새솔주유소' });
  const entry = page.getByRole('button', { name: /^새솔주유소/ });
  await expect(entry).toContainText(PENDING);
  await expect(total(page)).toHaveText('60,000원');
  expect(await onServer()).toEqual([50_000]);

  await page.context().setOffline(false);
  await expect(entry).not.toContainText(PENDING);
  await expect(total(page)).toHaveText('60,000원');
  expect(await onServer()).toEqual([10_000, 50_000]);
});

test('The log and its queue survive a cold start while the server cannot be reached', async ({
  server,
  open,
}) => {
  const { page, onServer } = await openLog({ server, open });
  let reachable = false;
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' && !reachable ? route.abort() : route.fallback(),
  );
  await typeExpense(page, { 금액: '10000' });
  await expect(page.getByText(PENDING)).toBeVisible();

  await page.reload();
  await expect(total(page)).toHaveText('60,000원');
  await expect(page.getByText(PENDING)).toBeVisible();
  await expect(page.getByRole('button', { name: '다시 시도' })).toBeVisible();

  reachable = true;
  await press(page, '다시 시도');
  await expect(page.getByText(PENDING)).toBeHidden();
  expect(await onServer()).toEqual([10_000, 50_000]);
});

test('A deleted entry comes back with Undo', async ({ server, open }) => {
  const { page, onServer } = await openLog({ server, open });
  await press(page, /^늘봄주유소/);
  await press(page, '삭제');
  await expect.poll(onServer).toEqual([]);
  await page.getByRole('status').getByRole('button').click();
  await expect(total(page)).toHaveText('50,000원');
  await expect.poll(onServer).toEqual([50_000]);
});

test('An entry that the server refuses waits for the owner, and the rest go through', async ({
  server,
  open,
}) => {
  const { page, owner, car, onServer } = await openLog({ server, open });
  await page.context().setOffline(true);
  await addReading(owner, { vehicleId: car.id, date: car.startOdometerDate, km: 43_000 });
  await typeExpense(page, { 금액: '10000', 주행거리: '42500' });
  await typeExpense(page, { 금액: '20000' });
  await expect(total(page)).toHaveText('80,000원');
  await page.context().setOffline(false);

  await press(page, '동기화하지 못한 기록이 1건 있어요');
  await expect.poll(onServer).toEqual([20_000, 50_000]);
  await press(page, '그대로 저장');
  await expect(page.getByText('확인할 기록이 없어요.')).toBeVisible();
  await expect.poll(onServer).toEqual([10_000, 20_000, 50_000]);
});

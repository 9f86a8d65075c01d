import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { loadServiceItems } from '../../../dev/samples/care.ts';
import { load as loadGarage } from '../../../dev/samples/garage.ts';
import { load as loadLog } from '../../../dev/samples/log.ts';
import { addCar } from '../../support/cars.ts';
import { addExpense, addReading } from '../../support/log.ts';
import { capture, test } from '../support/test.ts';

async function sampleGarage(server) {
  const owner = await server.signIn();
  const context = { ...server, owner, now: new Date() };
  await loadGarage(context);
  await loadServiceItems(context);
  await loadLog(context);
  const { items } = await owner.call(vehicleRoutes.list);
  return { owner, petrol: items[0], electric: items[1] };
}

test('log', async ({ open, server }) => {
  const { owner, petrol } = await sampleGarage(server);
  const page = await open(owner, `/cars/${petrol.id}?tab=log`);
  await page.getByRole('button', { name: '이전 달' }).click();
  await capture(page, 'log-month');
  await page.getByRole('button', { name: '월 선택' }).click();
  await capture(page, 'log-jump');
  await page.keyboard.press('Escape');
  await page.getByRole('tab', { name: '년', exact: true }).click();
  await page.getByRole('group', { name: '항목별 지출' }).getByRole('button').first().click();
  await capture(page, 'log-year');
  await page.getByTestId('log-entries').evaluate((list) => (list.scrollTop = 1_020));
  await capture(page, 'log-entries');
  await page.getByRole('button', { name: '검색과 필터' }).click();
  await page.getByLabel('가맹점, 메모 검색').fill('한결');
  await capture(page, 'log-search');
});

test('spending', async ({ open, server }) => {
  const { owner, petrol, electric } = await sampleGarage(server);
  const page = await open(owner, '/spending?unit=week');
  await page.getByRole('button', { name: '이전 주' }).click();
  await capture(page, 'spending-all-cars');
  await page.goto(`/spending/category?vehicleId=${petrol.id}&category=fuel`);
  await page.getByRole('button', { name: '이전 달' }).click();
  await capture(page, 'spending-category');
  await page.goto(`/spending/driving?vehicleId=${electric.id}`);
  await page.getByRole('button', { name: '이전 달' }).click();
  await capture(page, 'spending-running-costs');
});

test('log when empty, offline and refused', async ({ open, server }) => {
  const owner = await server.signIn();
  const { id: vehicleId, startOdometerDate: date } = await addCar(owner);
  const page = await open(owner, `/cars/${vehicleId}?tab=log`);
  await page.getByText('아직 기록이 없어요').waitFor();
  await capture(page, 'log-empty');
  await page.getByRole('button', { name: '기록 추가' }).click();
  await capture(page, 'log-add');
  await page.getByRole('button', { name: '직접 입력' }).click();
  await page.getByLabel('금액').fill('100000000');
  await page
    .getByLabel('가맹점')
    .fill('이름이 아주 길어서 한 줄에 다 들어가지 않는 셀프 주유소 강남대로 직영점');
  await page.getByRole('textbox', { name: '주행거리' }).fill('42500');

  await page.context().setOffline(true);
  await addReading(owner, { vehicleId, date, km: 43_000 });
  await addExpense(owner, { vehicleId, date, category: 'maintenance', note: '아주 긴 메모 '.repeat(30) });
  await page.getByRole('button', { name: '저장' }).click();
  await page.getByText('동기화 대기 중').waitFor();
  await capture(page, 'log-offline');
  await page.context().setOffline(false);
  await page.getByText('확인 필요', { exact: true }).waitFor();
  await capture(page, 'log-refused');
  await page.getByRole('button', { name: '동기화하지 못한 기록' }).click();
  await capture(page, 'log-needs-attention');
});

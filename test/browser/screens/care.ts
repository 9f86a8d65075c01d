import { loadSales } from '../../../dev/samples/care.ts';
import { addService, daysAgo } from '../../support/care.ts';
import { addCar } from '../../support/cars.ts';
import { addReading } from '../../support/log.ts';
import { caredForCar } from '../support/cared-for-car.ts';
import { capture, test } from '../support/test.ts';

test('value', async ({ open, server }) => {
  const { owner, car } = await caredForCar(server);
  await loadSales({ database: server.database, now: new Date() });
  const page = await open(owner, `/cars/${car.id}?tab=value`);
  await page.getByText('주행거리 중간값').waitFor();
  await capture(page, 'value');
});

test('maintenance', async ({ open, server }) => {
  const { owner, car } = await caredForCar(server);
  const page = await open(owner, `/cars/${car.id}?tab=maintenance`);
  await page.getByTestId('service-engine-oil').waitFor();
  await capture(page, 'maintenance');
  await page.getByRole('button', { name: '마지막 정비 시기 적기' }).first().click();
  await page.getByRole('checkbox', { name: '3개월 전' }).click();
  await capture(page, 'maintenance-last-done');
  await page.getByRole('button', { name: '저장', exact: true }).click();
  await page.getByText('저장했어요').waitFor();
  await page.goto(`/cars/${car.id}/service/engine-oil`);
  await page.getByText('정비 가이드').waitFor();
  await capture(page, 'service-item');
});

test('sell', async ({ open, server }) => {
  const { owner, car } = await caredForCar(server);
  await loadSales({ database: server.database, now: new Date() });
  const page = await open(owner, `/cars/${car.id}?tab=sell`);
  await page.getByRole('checkbox', { name: '번호판 표시' }).click();
  await capture(page, 'sell');
  await page.getByRole('button', { name: '판매 완료로 표시' }).click();
  await page.getByRole('button', { name: '판매 완료 취소' }).waitFor();
  await capture(page, 'sell-sold');
});

test('a long, neglected history', async ({ open, server }) => {
  const { owner, car } = await caredForCar(server, {
    model: 'sorento-mq4-hybrid',
    fuelType: 'hybrid',
    trim: '1.6 터보 하이브리드 4WD 시그니처 그래비티 7인승',
  });
  await loadSales({ database: server.database, now: new Date() });
  for (let day = 2; day < 10; day++) {
    const merchant = '대한민국자동차종합정비공업사 강남서초 제2서비스센터';
    await addService(owner, car, ['front-pads', 'front-discs', 'alignment'], {
      date: daysAgo(day),
      merchant,
    });
  }
  for (const km of [260_000, 249_320])
    await addReading(owner, { vehicleId: car.id, date: daysAgo(0), km, odometerConfirmed: true });
  const page = await open(owner, `/cars/${car.id}?tab=value`);
  await page.getByText('여기까지만').waitFor();
  await capture(page, 'value-capped');
  await page.getByRole('tab', { name: '정비' }).click();
  await page.getByTestId('service-brake-fluid').scrollIntoViewIfNeeded();
  await capture(page, 'maintenance-neglected');
  await page.getByRole('tab', { name: '판매' }).click();
  await page.getByText('정비 이력').scrollIntoViewIfNeeded();
  await capture(page, 'sell-long');
});

test('no operator data, and no server', async ({ open, server }) => {
  const owner = await server.signIn('owner');
  const car = await addCar(owner);
  const page = await open(owner, `/cars/${car.id}?tab=specs`);
  await page.route('**/value', (request) => request.abort());
  await page.getByRole('tab', { name: '시세' }).click();
  await page.getByRole('button', { name: '다시 시도' }).waitFor();
  await capture(page, 'value-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: '다시 시도' }).click();
  await page.getByText('데이터가 부족해요').waitFor();
  await capture(page, 'value-empty');
  await page.getByRole('tab', { name: '정비' }).click();
  await page.getByText('정비 가이드가 없어요').waitFor();
  await capture(page, 'maintenance-empty');
  await page.getByRole('tab', { name: '판매' }).click();
  await page.getByTestId('sale-summary').waitFor();
  await capture(page, 'sell-empty');
});

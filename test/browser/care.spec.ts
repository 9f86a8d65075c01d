import sharp from 'sharp';
import { sales } from '../../backend/src/operator/kinds/sales.ts';
import { importRows } from '../../dev/import-rows.ts';
import { addService, daysAgo, fiveSales } from '../support/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { addReading } from '../support/log.ts';
import { caredForCar, PRIVATE_NOTE } from './support/cared-for-car.ts';
import { printedPage } from './support/printed-page.ts';
import { expect, test } from './support/test.ts';

test('Value goes from too few sales to an explained estimate, and refreshes with the mileage', async ({
  open,
  server,
}) => {
  await loadCatalogue(server);
  const sold = fiveSales('avante-cn7', daysAgo(30));
  await importRows(server.database, sales, sold.slice(1));
  const owner = await server.signIn('owner');
  const car = await addCar(owner, { startOdometerKm: 20_000, startOdometerDate: daysAgo(300) });
  const page = await open(owner, `/cars/${car.id}?tab=value`);
  await expect(page.getByText('데이터가 부족해요')).toBeVisible();
  await expect(page.getByText(/0원/)).toHaveCount(0);

  await importRows(server.database, sales, sold);
  await page.getByRole('button', { name: '새로고침' }).click();
  for (const price of ['1,664만원', '1,768만원', '1,872만원'])
    await expect(page.getByText(price)).toBeVisible();
  await expect(page.getByText('40,000 km 덜 달려서 시세를 4% 올렸어요')).toBeVisible();
  await expect(page.getByRole('img', { name: /1,500만원부터 2,000만원까지/ })).toBeVisible();

  await addReading(owner, { vehicleId: car.id, date: daysAgo(1), km: 250_000 });
  await page.reload();
  await expect(page.getByText('지금 주행거리는 250,000 km예요')).toBeVisible();
  await page.getByRole('button', { name: '새로고침' }).click();
  await expect(page.getByText('15% 내렸어요')).toBeVisible();
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(page).toHaveURL(/garage/);
  await expect(page.getByText('1,445만원')).toBeVisible();
});

test('A due service leads from the Garage to the log, which resets it, and on to shops', async ({
  open,
  server,
}) => {
  const { owner, car } = await caredForCar(server);
  const page = await open(owner, '/garage');
  await page.getByRole('button', { name: '에어컨 필터 시기가' }).click();
  await expect(page.getByText('챙길 항목이 2개 있어요')).toBeVisible();
  await expect(page.getByTestId(/^service-/).first()).toContainText('시기 지남');
  const oil = page.getByTestId('service-engine-oil');
  await expect(oil).toContainText(/680 km 남음.*최근 40,000 · 다음 50,000 km.*60,000~80,000원/);

  await oil.click();
  await expect(page.getByText('오일과 오일 필터')).toBeVisible();
  await page.getByRole('button', { name: '정비 기록하기' }).click();
  await expect(page.getByRole('checkbox', { name: '엔진오일' })).toBeChecked();
  await page.context().setOffline(true);
  await page.getByLabel('금액').fill('72000');
  await page.getByRole('button', { name: '저장', exact: true }).click();
  await page.getByRole('button', { name: '72,000원' }).waitFor();
  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(oil).toContainText('다음 59,320 km');
  await expect(page.getByText('챙길 항목이 1개 있어요')).toBeVisible();

  await page.context().setOffline(false);
  await page.getByRole('button', { name: '정비소 찾기' }).click();
  await expect(page).toHaveURL(`/shops?vehicleId=${car.id}&services=cabin-filter`);
});

test('A reminder opens the guide, where the owner says when an item was last done', async ({
  open,
  server,
}) => {
  const { owner } = await caredForCar(server);
  server.clock.set(`${daysAgo(0)}T10:00:00+09:00`);
  await server.runJobs();
  const page = await open(owner, '/notifications');
  await page.getByText('에어컨 필터, 엔진오일 정비 시기가 됐어요').click();

  const fluid = page.getByTestId('service-brake-fluid');
  await expect(fluid).toContainText('기록 없음');
  await fluid.getByRole('button', { name: '마지막 정비 시기 적기' }).click();
  await page.getByRole('checkbox', { name: '6개월 전' }).click();
  await page.getByLabel('주행거리 (선택)').fill('430000');
  await page.getByRole('button', { name: '저장', exact: true }).click();
  await expect(page.getByText('최근 주행거리보다 커요')).toBeVisible();
  await page.getByLabel('주행거리 (선택)').fill('43000');
  await page.getByRole('button', { name: '저장', exact: true }).click();
  await expect(fluid).toContainText('18개월 남음');

  await fluid.click();
  await page.getByRole('button', { name: '지우기' }).click();
  await expect(page.getByText('기록이 없어서 처음 등록한 주행거리')).toBeVisible();
});

test('Selling shares what the owner chose as text, image and PDF, and marks the car sold', async ({
  open,
  server,
}) => {
  const { owner, car } = await caredForCar(server);
  await importRows(server.database, sales, fiveSales('avante-cn7', daysAgo(30)));
  await addService(owner, car, [], { date: daysAgo(9), merchant: '<b>A&B</b>' });
  await addReading(owner, { vehicleId: car.id, date: daysAgo(0), km: 40_000, odometerConfirmed: true });
  const page = await open(owner, `/cars/${car.id}?tab=sell`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const sharedText = async () => {
    await page.getByRole('button', { name: '텍스트' }).click();
    return page.evaluate(() => navigator.clipboard.readText());
  };

  const summary = page.getByTestId('sale-summary');
  await expect(summary).toContainText('1,734만원');
  const usual = await sharedText();
  expect(usual).toMatch(
    /49,320 km에서 40,000 km로 줄었어요.*1,734만원.*엔진오일 · 한결모터스 · 영수증 있음.*차주가/s,
  );
  expect(usual).not.toContain('4567');

  await page.getByRole('checkbox', { name: '번호판 표시' }).click();
  await page.getByRole('checkbox', { name: '시세 표시' }).click();
  const printed = await printedPage(page, () => page.getByRole('button', { name: 'PDF' }).click());
  expect(printed).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
  for (const shared of [await summary.innerText(), await sharedText(), printed]) {
    expect(shared).toMatch(/123가 ?4567.*줄었어요/s);
    expect(shared).not.toMatch(new RegExp(`만원|78,300|${PRIVATE_NOTE}`));
  }

  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: '이미지 공유' }).click();
  const image = sharp(await (await saving).path());
  const [{ width, height }, card] = await Promise.all([image.metadata(), summary.boundingBox()]);
  expect(height / width).toBeCloseTo((card!.height + 24) / (card!.width + 24), 1);
  expect((await image.stats()).entropy).toBeGreaterThan(1);

  await page.getByRole('button', { name: '판매 완료로 표시' }).click();
  await page.getByRole('button', { name: '판매 완료 취소' }).click();
  await expect(page.getByText('차를 차고로 되돌렸어요')).toBeVisible();
});

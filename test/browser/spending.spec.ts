import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addCar } from '../support/cars.ts';
import { addExpense } from '../support/log.ts';
import { expect, test } from './support/test.ts';

const total = (page: Page) => page.getByTestId('period-total').filter({ visible: true });
const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const switchTo = (page: Page, unit: string) => page.getByRole('tab', { name: unit, exact: true }).click();

/** Opens the Log of one of two cars, on a device and a server whose clocks both say `now`. */
async function openLog(
  { server, open },
  expenses,
  { now = '2027-01-07T12:00:00Z', timezoneId = 'Asia/Seoul' } = {},
) {
  server.clock.set(now);
  const owner = await server.signIn();
  const car = await addCar(owner, { startOdometerKm: 10_000, startOdometerDate: '2025-01-01' });
  for (const expense of expenses) await addExpense(owner, { vehicleId: car.id, ...expense });
  const other = await addCar(owner, { plate: '45버8912', model: '레이' });
  await addExpense(owner, { vehicleId: other.id, date: '2027-01-05', category: 'tax', amountKrw: 35_000 });
  const page: Page = await open(owner, '/health', { timezoneId });
  await page.clock.install({ time: new Date(now) });
  await page.goto(`/cars/${car.id}?tab=log`);
  return page;
}

test('Acceptance 5: Monthly totals', async ({ server, open }) => {
  const page = await openLog({ server, open }, [
    { date: '2026-12-03', category: 'fuel', amountKrw: 48_000 },
    { date: '2026-12-31', category: 'fuel', amountKrw: 77_000 },
    { date: '2027-01-01', category: 'fuel', amountKrw: 50_000 },
    { date: '2027-01-05', category: 'fuel', amountKrw: 40_000 },
    { date: '2027-01-06', category: 'wash', amountKrw: 10_000 },
  ]);
  await switchTo(page, '월');
  await expect(page.getByRole('button', { name: '주유, 90,000원, 90%' })).toContainText('90,000원');
  await expect(page.getByRole('button', { name: '세차, 10,000원, 10%' })).toContainText('10,000원');
  await expect(total(page)).toHaveText('100,000원');
  await expect(page.getByText('지난달 이맘때보다 52,000원 더 썼어요')).toBeVisible();
  await expect(page.getByTestId('spending-bars').locator('rect')).toHaveCount(3);

  await press(page, '뒤로');
  await expect(page.getByText('이번 달 지출').locator('..').getByText('100,000원')).toBeVisible();
});

for (const [timezoneId, thisMonth] of [
  ['Asia/Seoul', '2027년 4월'],
  ['America/Los_Angeles', '2027년 3월'],
]) {
  test(`Weeks, months and years hold the same entries in ${timezoneId}`, async ({ server, open }) => {
    const expenses = [
      { date: '2025-11-10', amountKrw: 1_100 },
      { date: '2026-12-31', amountKrw: 50_000 },
      { date: '2027-01-03', amountKrw: 10_000 },
      { date: '2027-01-04', amountKrw: 40_000 },
      { date: '2027-04-01', amountKrw: 401 },
    ];
    const page = await openLog({ server, open }, expenses, { now: '2027-04-01T00:30:00+09:00', timezoneId });

    await press(page, `${thisMonth}, 월 선택`);
    await page.getByRole('radio', { name: '4월' }).click();
    await expect(total(page)).toHaveText('401원');
    await expect(page.getByRole('heading', { name: '4월 1일 (목)' })).toBeVisible();

    await switchTo(page, '년');
    await expect(total(page)).toHaveText('50,401원');
    await press(page, '2027년 1월, 50,000원');
    await press(page, '이 달 자세히 보기');
    await expect(total(page)).toHaveText('50,000원');
    await press(page, '1월 1일~3일, 10,000원');
    await press(page, '이 주 자세히 보기');
    await expect(total(page)).toHaveText('60,000원');
    await press(page, '다음 주');
    await expect(total(page)).toHaveText('40,000원');
    await expect(page.getByText('이전 주보다 20,000원 덜 썼어요')).toBeVisible();

    await switchTo(page, '월');
    await press(page, '이전 달');
    await press(page, '이전 달');
    await expect(total(page)).toHaveText('0원');
    await press(page, '2025년 11월 보기');
    await expect(total(page)).toHaveText('1,100원');
    await press(page, '오늘');
    await expect(page.getByRole('button', { name: `${thisMonth}, 월 선택` })).toBeVisible();
  });
}

const HISTORY = [
  { date: '2026-11-20', merchant: '행복주유소, 강남점', amountKrw: 60_000, odometerKm: 10_000, quantity: 35 },
  { date: '2027-01-02', merchant: '행복주유소, 강남점', amountKrw: 81_000, odometerKm: 10_600, quantity: 50 },
  { date: '2027-01-04', merchant: '늘봄주유소', amountKrw: 9_000, odometerKm: 10_700, quantity: 5 },
  { date: '2027-01-04', merchant: '맑은세차', amountKrw: 15_000, category: 'wash', note: '=실내 포함' },
];

test('A category, the running costs and all cars each open in depth', async ({ server, open }) => {
  const page = await openLog({ server, open }, HISTORY);
  await press(page, '주유, 90,000원');
  await expect(page.getByText('월 평균').locator('..')).toContainText('50,000원');
  await expect(page.getByText('많이 쓴 곳').locator('..')).toContainText(
    /강남점.*81,000원.*늘봄주유소.*9,000원/,
  );
  await press(page, '뒤로');

  await expect(page.getByRole('button', { name: 'km당 비용' })).toContainText('150원');
  await press(page, '연비 12.7 km/L');
  await expect(page.getByText('주유별 연비').locator('..')).toContainText(/20\.00 km\/L.*12\.00 km\/L/);
  await expect(page.getByText('1,636원', { exact: true })).toBeVisible();
  await press(page, '이전 달');
  await expect(page.getByText('이 기간에는 주유 기록이 없어요.')).toBeVisible();

  await page.goto('/spending');
  await expect(total(page)).toHaveText('140,000원');
  await press(page, /레이.*35,000원 25%/);
  await expect(total(page)).toHaveText('35,000원');
});

test('A search or filter applies to the total and the list, and the export has everything', async ({
  server,
  open,
}) => {
  const page = await openLog({ server, open }, HISTORY);
  await press(page, '검색과 필터');
  await page.getByLabel('가맹점, 메모 검색').fill('행복 주유소');
  await expect(total(page)).toHaveText('81,000원');
  await expect(page.getByRole('button', { name: /^행복주유소/ })).toHaveCount(2);
  await expect(page.getByRole('heading', { name: '다른 기간의 기록' })).toBeVisible();
  await page.getByRole('checkbox', { name: '세차' }).click();
  await expect(page.getByText('조건에 맞는 기록이 없어요.')).toBeVisible();
  await page.getByLabel('가맹점, 메모 검색').fill('실내');
  await expect(total(page)).toHaveText('15,000원');
  await press(page, '검색 닫기');
  await expect(total(page)).toHaveText('105,000원');

  await page.setViewportSize({ width: 390, height: 400 });
  await page.getByRole('button', { name: /^늘봄주유소/ }).evaluate((row) => row.scrollIntoView());
  await expect(page.getByTestId('pinned-day')).toHaveText('1월 4일 (월)24,000원');

  const download = page.waitForEvent('download');
  await press(page, 'CSV로 내보내기');
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines).toHaveLength(6);
  expect(lines[0]).toMatch(/^\uFEFF날짜,/);
  expect(lines[1]).toContain(',60000,"행복주유소, 강남점",10000,35,L,');
  expect(lines[4]).toMatch(/,'=실내 포함$/);
});

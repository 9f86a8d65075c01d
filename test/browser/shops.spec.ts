import { authRoutes } from '@chageun/domain/contracts/auth';
import { bookingRoutes } from '@chageun/domain/contracts/bookings';
import { addDays, seoulDate } from '@chageun/domain/rules/seoul-time';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { addShop, book, loadShops, slotAt } from '../support/shops.ts';
import { IN_GANGNAM } from './support/places.ts';
import { expect, test } from './support/test.ts';

const inDays = (days: number) => addDays(seoulDate(new Date()), days);

test('Acceptance 10: Shops without location', async ({ open, server }) => {
  await loadShops(server);
  const owner = await server.signIn();
  const page = await open(owner, '/shops', { permissions: [] });
  await expect(page.getByText(/위치 권한이 꺼져 있어요/)).toBeVisible();

  const district = page.getByLabel('구·시 이름으로 찾기');
  await district.fill('강남구');
  await expect(page.getByRole('button', { name: /★/ })).toHaveText([
    /한결모터스/,
    /이음EV센터/,
    /새봄자동차공업사/,
  ]);

  await district.fill('Jung-gu');
  await page.getByRole('button', { name: /부산광역시 중구/ }).click();
  await expect(page.getByRole('button', { name: /★/ })).toHaveText([/항구모터스/]);
  await expect.poll(async () => (await owner.call(authRoutes.me, {})).district).toBe('부산광역시 중구');
  await page.reload();
  await expect(page.getByText('항구모터스')).toBeVisible();
});

test('Acceptance 11: Booking expiry', async ({ open, server }) => {
  const owner = await server.signIn();
  const booking = await book(owner, {
    shopId: (await addShop(server)).id,
    vehicleId: (await addCar(owner)).id,
    slotStart: slotAt(inDays(3), 10),
  });
  const page = await open(owner, '/bookings');
  await expect(page.getByText('확인 대기')).toBeVisible();

  await page.goto('about:blank');
  server.clock.advance({ hours: 24 });
  await server.runJobs();
  expect(await server.database.query('SELECT status FROM bookings')).toEqual([{ status: 'declined' }]);

  await page.goto('/notifications');
  await page.getByRole('button', { name: /답이 없어 .* 예약 요청이 거절됐어요/ }).click();
  await expect(page).toHaveURL(new RegExp(booking.id));
  await expect(page.getByText('거절됨')).toBeVisible();
  await expect(page.getByText('기한 안에 답이 없었어요')).toBeVisible();
});

test('nearby shops come from a rounded position, and map and list choose together', async ({
  open,
  server,
}) => {
  await loadShops(server);
  const page = await open(await server.signIn(), '/shops', IN_GANGNAM);
  await page.getByRole('radio', { name: '3번 핀: 이음EV센터' }).click();
  await expect(page.getByRole('radio', { name: '3번을 지도에서 보기' })).toBeChecked();
  await page.getByRole('radio', { name: '6번을 지도에서 보기' }).click();
  await expect(page.getByRole('radio', { name: '6번 핀: 남산오토케어' })).toBeChecked();

  const search = page.waitForRequest(/trades=ev/);
  await page.getByRole('checkbox', { name: '전기차' }).click();
  expect((await search).url()).toContain('lat=37.498&lng=127.028&');
  await page.getByText('10 km 이내').click();
  await page.getByRole('radio', { name: '30 km 이내' }).click();
  await expect(page.getByText('탄천카클리닉')).toBeVisible();
  await expect(page.getByText('한결모터스')).toBeHidden();
});

test('a slot lost to someone else keeps the form, and the booking can be cancelled', async ({
  open,
  server,
}) => {
  const { id: shopId } = await addShop(server);
  const [owner, rival] = [await server.signIn(), await server.signIn()];
  await addCar(owner);
  const page = await open(owner, `/bookings/new?shopId=${shopId}`);
  const send = page.getByRole('button', { name: '예약 요청하기' });
  await page.getByRole('radiogroup', { name: '날짜' }).getByRole('radio').nth(3).click();
  await send.click();
  await expect(page.getByRole('alert')).toHaveText([/시간을 골라/, /하나 이상 골라/]);

  await page.getByRole('radio', { name: '10:00' }).click();
  await page.getByRole('checkbox', { name: '브레이크' }).click();
  await page.getByLabel('요청 사항 (선택)').fill('앞쪽에서 소리가 나요');
  await book(rival, { shopId, vehicleId: (await addCar(rival)).id, slotStart: slotAt(inDays(3), 10) });
  await send.click();
  await expect(page.getByText(/방금 다른 분이/)).toBeVisible();
  await expect(page.getByRole('radio', { name: '10:00' })).toBeDisabled();

  await page.getByRole('radio', { name: '11:00' }).click();
  await send.click();
  await expect(page.getByText(/오전 9:00까지 취소할 수 있어요/)).toBeVisible();
  await expect(page.getByText('앞쪽에서 소리가 나요')).toBeVisible();
  await page.getByRole('button', { name: '예약 취소하기' }).click();
  await page.getByRole('dialog').getByRole('button', { name: '예약 취소하기' }).click();
  await expect(page.getByText('직접 취소했어요')).toBeVisible();
  await page.getByRole('button', { name: '다른 정비소' }).click();
  await expect(page.getByText('아반떼 CN7 맡길 곳을 찾고 있어요')).toBeVisible();
});

test('a due item leads to a booking, whose log entry resets it', async ({ open, server }) => {
  await loadCatalogue(server);
  await loadServiceItems(server);
  server.clock.set(slotAt(inDays(-2), 7));
  const [owner, staff] = [
    await server.signIn(),
    await server.signIn('shop', { shopId: (await addShop(server)).id }),
  ];
  await addCar(owner, { plate: '12나3456', model: '레이' });
  const car = await addCar(owner, { startOdometerDate: inDays(-400) });
  const oil = `/cars/${car.id}/service/engine-oil`;
  const page = await open(owner, oil, IN_GANGNAM);
  await page.getByRole('button', { name: /정비소/ }).click();
  await page.getByRole('button', { name: /한결모터스/ }).click();
  await page.getByRole('button', { name: '예약하기' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/아반떼 CN7/, '엔진오일']);
  await page.getByRole('radio', { name: '10:00' }).click();
  await page.getByRole('button', { name: '예약 요청하기' }).click();
  await expect(page.getByText('정비소 확인 중')).toBeVisible();

  const [params] = (await staff.call(bookingRoutes.list, { query: {} })).items;
  await staff.call(bookingRoutes.confirm, { params });
  server.clock.reset();
  await staff.call(bookingRoutes.complete, { params });
  await page.getByRole('button', { name: '기록 남기기' }).click();
  await page.getByLabel('금액').fill('72000');
  await page.getByRole('button', { name: '저장' }).click();
  await expect(page.getByText('이번 정비를 기록했어요.')).toBeVisible();
  await page.goto(oil);
  await expect(page.getByText('72,000원')).toBeVisible();
  await expect(page.getByText(/52,000 km/).first()).toBeVisible();
});

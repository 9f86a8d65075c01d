import { bookingRoutes, scheduleRoutes } from '@chageun/domain/contracts/bookings';
import { addDays, seoulDate } from '@chageun/domain/rules/seoul-time';
import { loadServiceItems } from '../../../dev/samples/care.ts';
import { load as loadGarage } from '../../../dev/samples/garage.ts';
import { load as loadShops } from '../../../dev/samples/shops.ts';
import { addCar } from '../../support/cars.ts';
import { addShop, book, slotAt } from '../../support/shops.ts';
import { IN_GANGNAM } from '../support/places.ts';
import { capture, test } from '../support/test.ts';

async function sampleOwner(server) {
  const owner = await server.signIn();
  const context = { ...server, owner, now: new Date(), signIn: (...details) => server.signIn(...details) };
  for (const load of [loadGarage, loadServiceItems, loadShops]) await load(context);
  server.clock.reset();
  return owner;
}

const press = (page, name) => page.getByRole('button', { name }).first().click();

test('finding and booking a shop', async ({ open, server }) => {
  const page = await open(await sampleOwner(server), '/shops', IN_GANGNAM);
  await page.getByText('한결모터스').waitFor();
  await capture(page, 'shops');
  await press(page, /한결모터스/);
  await page.getByText('영업시간').waitFor();
  await capture(page, 'shop');
  await press(page, '예약하기');
  await page.getByRole('radiogroup', { name: '날짜' }).getByRole('radio').nth(2).click();
  await page.getByRole('radio', { name: '11:00' }).click();
  await page.getByRole('checkbox', { name: '엔진오일' }).click();
  await capture(page, 'booking-form');
});

test('bookings', async ({ open, server }) => {
  const page = await open(await sampleOwner(server), '/bookings');
  await page.getByText('한결모터스').waitFor();
  await capture(page, 'bookings');
  await press(page, /한결모터스/);
  await page.getByText('정비소가 확정했어요').waitFor();
  await capture(page, 'booking-confirmed');
  await page.goBack();
  await page.getByRole('tab', { name: '지난 예약' }).click();
  await press(page, /정비 완료/);
  await page.getByText('기록 남기기').waitFor();
  await capture(page, 'booking-completed');
});

test('shops by district', async ({ open, server }) => {
  const page = await open(await sampleOwner(server), '/shops');
  await page.getByText('정비소가 있는 동네').waitFor();
  await capture(page, 'shops-no-location');
  await page.getByLabel('구·시 이름으로 찾기').fill('중구');
  await page.getByText('어느 곳을 찾으세요?').waitFor();
  await capture(page, 'shops-which-district');
  await page.getByLabel('구·시 이름으로 찾기').fill('강남');
  await page.getByText('한결모터스').waitFor();
  await capture(page, 'shops-district');
});

test('shops: empty, long and failed', async ({ open, server }) => {
  const owner = await server.signIn();
  const page = await open(owner, '/shops', IN_GANGNAM);
  await page.getByText('30 km까지 찾기').waitFor();
  await capture(page, 'shops-empty');

  const shop = await addShop(server, {
    name: '주식회사 아주아주 긴 이름의 종합자동차정비공업사 강남 직영 2호점',
    rating: '',
  });
  const car = await addCar(owner, { model: '더 뉴 그랜드 스타렉스 어반 익스클루시브 리무진' });
  const staff = await server.signIn('shop', { shopId: shop.id });
  const date = addDays(seoulDate(new Date()), 3);
  const booking = await book(owner, {
    shopId: shop.id,
    vehicleId: car.id,
    slotStart: slotAt(date, 10),
    note: '소리가 나요. '.repeat(12),
  });
  const counter = await open(staff, `/bookings/${booking.id}`);
  await counter.getByText('정비소 확인 중').waitFor();
  await capture(counter, 'booking-request-long');
  await press(counter, '거절하기');
  await press(counter, '부품이 없어요');
  await capture(counter, 'booking-reason');

  await staff.call(bookingRoutes.decline, { params: booking, body: { reason: '부품이 없어요' } });
  await staff.call(scheduleRoutes.setClosed, { params: { date }, body: { closed: true } });
  await page.goto(`/bookings/${booking.id}`);
  await page.getByText('정비소가 거절했어요').waitFor();
  await capture(page, 'booking-declined');
  await press(page, '다시 예약하기');
  await page.getByRole('radio', { name: '17:00' }).click();
  await page.context().setOffline(true);
  await press(page, '예약 요청하기');
  await capture(page, 'booking-form-offline');
});

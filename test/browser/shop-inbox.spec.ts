import { bookingRoutes } from '@chageun/domain/contracts/bookings';
import { addDays } from '@chageun/domain/rules/seoul-time';
import { slotAt } from '../support/shops.ts';
import { busyShop } from './support/busy-shop.ts';
import { DESKTOP, expect, test } from './support/test.ts';

test('An enquiry reaches the shop as the owner previewed it, and its reply leads to a booking', async ({
  open,
  server,
}) => {
  const { shopId, staff, owner, vehicleId } = await busyShop(server);
  const phone = await open(owner, `/enquiries/new?shopId=${shopId}`);
  await phone.getByLabel('문의 내용').fill('패드 교체는 얼마인가요?');
  await phone.getByLabel('연락처 (선택)').fill('010-12');
  await phone.getByRole('button', { name: '문의 보내기' }).click();
  await expect(phone.getByText('휴대폰 번호를 적어 주세요')).toBeVisible();
  await phone.getByLabel('연락처 (선택)').fill('01012345678');
  await expect(phone.getByTestId('shared-details')).toContainText(/42,000 km.*010-1234-5678/);
  const previewed = await phone.getByTestId('shared-details').textContent();
  await phone.getByRole('button', { name: '문의 보내기' }).click();
  await expect(phone.getByTestId('message')).toHaveCount(1);

  const desk = await open(staff, '/shop-enquiries', DESKTOP);
  await desk.getByRole('button', { name: '답장 필요' }).click();
  await expect(desk.getByTestId('shared-details')).toHaveText(previewed!);
  await desk.getByLabel('메시지 쓰기').fill('95,000원이에요.');
  await desk.getByRole('button', { name: '보내기' }).click();
  await expect(desk.getByText('답장 완료')).toBeVisible();

  await expect(phone.getByText('95,000원이에요.')).toBeVisible();
  await phone.getByRole('button', { name: '방문 예약하기' }).click();
  await expect(phone).toHaveURL(`/bookings/new?shopId=${shopId}&vehicleId=${vehicleId}`);
});

test('A shop blocks a slot and closes a free date, but not one with visits', async ({ open, server }) => {
  const { shopId, staff, owner, date, dayName } = await busyShop(server);
  const freeSlots = async (day: string) => {
    const { items } = await owner.call(bookingRoutes.slots, { params: { id: shopId }, query: { date: day } });
    return items.filter(({ free }) => free).map(({ slotStart }) => slotStart);
  };
  const page = await open(staff, '/shop-schedule');
  const busyDay = page.getByRole('radio', { name: dayName });
  await busyDay.click();
  await expect(page.getByRole('group', { name: '13:00' })).toContainText('브레이크');

  const eleven = page.getByRole('group', { name: '11:00' });
  expect(await freeSlots(date)).toContain(slotAt(date, 11));
  await eleven.getByRole('button', { name: '막기' }).click();
  await expect(eleven).toContainText('막아 둠');
  expect(await freeSlots(date)).not.toContain(slotAt(date, 11));

  const closed = page.getByRole('switch', { name: '이날 쉬기' });
  await closed.click();
  await expect(page.getByText(/예약.*먼저|먼저.*예약/)).toBeVisible();
  await expect(closed).not.toBeChecked();

  await busyDay.locator('+ *').click();
  await closed.click();
  await expect(closed).toBeChecked();
  expect(await freeSlots(addDays(date, 1))).toEqual([]);
});

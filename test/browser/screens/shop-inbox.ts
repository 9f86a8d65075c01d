import { enquiryRoutes } from '@chageun/domain/contracts/enquiries';
import { busyShop } from '../support/busy-shop.ts';
import { capture, DESKTOP, test } from '../support/test.ts';

test('enquiries', async ({ open, server }) => {
  const { shopId, staff, owner, vehicleId } = await busyShop(server);
  const page = await open(owner, `/enquiries/new?shopId=${shopId}`);
  await page.getByText('42,000 km').waitFor();
  await capture(page, 'enquiry-new');

  const body = {
    shopId,
    vehicleId,
    contactPhone: '010-1234-5678',
    body: '앞 브레이크 패드를 바꾸려고 해요. 비용과 시간이 얼마나 들까요?',
  };
  const { id } = await owner.call(enquiryRoutes.create, { body });
  await staff.call(enquiryRoutes.reply, {
    params: { id },
    body: { body: '순정 패드로 공임까지 95,000원이고 40분쯤 걸려요.' },
  });
  await owner.call(enquiryRoutes.create, { body: { shopId, body: '토요일에도 문을 여나요? '.repeat(20) } });
  await page.goto('/enquiries');
  await page.getByText('답장 완료').waitFor();
  await capture(page, 'enquiries');
  await page.getByText('답장 완료').click();
  await page.getByText('방문 예약하기').waitFor();
  await capture(page, 'enquiry');

  const desk = await open(staff, '/shop-enquiries', DESKTOP);
  await desk.getByText('답장 완료').click();
  await capture(desk, 'shop-enquiries');
});

for (const [size, options] of Object.entries({ phone: {}, desktop: DESKTOP })) {
  test(`a shop's requests and schedule on a ${size}`, async ({ open, server }) => {
    const { staff, dayName } = await busyShop(server);
    const page = await open(staff, '/shop-requests', options);
    const request = page.getByRole('button', { name: '엔진오일' });
    await (size === 'desktop' ? request.click() : request.waitFor());
    await capture(page, 'shop-requests');
    await page.goto('/shop-schedule');
    await page.getByRole('radio', { name: dayName }).click();
    await page.getByRole('group', { name: '12:00' }).getByRole('button').click();
    await capture(page, 'shop-schedule');
  });
}

import { enquiryRoutes } from '@chageun/domain/contracts/enquiries';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { HOUR_MS } from '@chageun/domain/rules/seoul-time';
import { LOGINS } from '../logins.ts';
import type { SampleContext } from './context.ts';

export async function load({ database, clock, now, owner, signIn }: SampleContext): Promise<void> {
  const [{ id: shopId }] = await database.query<[{ id: string }]>(
    `SELECT id FROM shops WHERE key = 'hangyeol'`,
  );
  const staff = await signIn('shop', { ...LOGINS.shop, shopId });
  const [first, second] = (await owner.call(vehicleRoutes.list, {})).items;

  clock.set(new Date(now.getTime() - 3 * HOUR_MS).toISOString());
  const { id } = await owner.call(enquiryRoutes.create, {
    body: {
      shopId,
      vehicleId: first?.id,
      body: '앞 브레이크 패드를 바꾸려고 해요. 비용과 시간이 얼마나 들까요?',
    },
  });
  clock.advance({ hours: 1 });
  await staff.call(enquiryRoutes.reply, {
    params: { id },
    body: { body: '순정 패드로 공임까지 95,000원이고 40분쯤 걸려요. 디스크 상태도 함께 봐 드릴게요.' },
  });
  clock.advance({ hours: 1 });
  await owner.call(enquiryRoutes.create, {
    body: { shopId, vehicleId: second?.id, body: '전기차도 타이어 위치교환을 할 수 있나요?' },
  });
}

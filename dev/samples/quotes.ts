import { photoRoutes } from '@chageun/domain/contracts/photos';
import { type Quote, quoteRoutes } from '@chageun/domain/contracts/quotes';
import type { RequestOf } from '@chageun/domain/contracts/route';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { printedPhoto } from '../printed-photo.ts';
import type { SampleContext } from './context.ts';

type SampleQuote = Omit<RequestOf<typeof quoteRoutes.create>['body'], 'vehicleId'>;

const HOUR_MS = 3_600_000;

const BRAKES: SampleQuote = {
  shopName: '샘플카센터',
  note: '디스크도 같이 갈아야 한다는데, 꼭 필요할까요?',
  lines: [
    { item: '앞 브레이크 패드 교환', priceKrw: 185_000 },
    { item: '브레이크 디스크 교환', priceKrw: 230_000 },
    { item: '브레이크액 교환', priceKrw: 55_000 },
    { item: '캘리퍼 청소', priceKrw: 40_000 },
  ],
};

const OIL: SampleQuote = {
  shopName: '샘플오토서비스',
  lines: [
    { item: '엔진오일 교환', priceKrw: 120_000 },
    { item: '에어컨필터 교환', priceKrw: 30_000 },
    { item: '엔진오일 첨가제', priceKrw: 45_000 },
  ],
};

const TYRES: SampleQuote = {
  vatIncluded: false,
  note: '전화로 들은 가격이에요.',
  lines: [
    { item: '타이어 교체', priceKrw: 840_000, quantity: 4 },
    { item: '휠얼라인먼트', priceKrw: 60_000 },
  ],
};

function photoOf({ shopName = '', lines }: SampleQuote): Promise<Buffer> {
  const priced = lines.map(({ item, priceKrw }) => `${item}\t${priceKrw.toLocaleString('en')}원`);
  return printedPhoto([
    '^!자동차 정비 견적서 (샘플)',
    `상호: ${shopName}`,
    '-',
    ...priced,
    '-',
    '부가세 포함',
  ]);
}

export async function load({
  owner,
  engineer,
  clock,
  now,
}: Pick<SampleContext, 'owner' | 'engineer' | 'clock' | 'now'>): Promise<void> {
  const cars = (await owner.call(vehicleRoutes.list)).items;
  const goBack = (hours: number): void => clock.set(new Date(now.getTime() - hours * HOUR_MS).toISOString());

  async function send(quote: SampleQuote, modelKey: string): Promise<Quote> {
    const vehicleId = cars.find((car) => car.modelKey === modelKey)?.id ?? '';
    const photo = quote.shopName
      ? await owner.call(photoRoutes.upload, { image: await photoOf(quote) })
      : null;
    return owner.call(quoteRoutes.create, { body: { ...quote, vehicleId, imageUrl: photo?.url } });
  }

  goBack(52);
  const { id } = await send(BRAKES, 'avante-cn7');
  goBack(51);
  await engineer.call(quoteRoutes.review, {
    params: { id },
    body: {
      lines: [{ verdict: 'high' }, { verdict: 'fair' }, { verdict: 'fair' }, { verdict: 'unknown' }],
      comment:
        '패드는 순정 기준으로 12만 원이면 충분해요. 디스크는 가격은 적정하지만, 떨림이 없다면 두께부터 재 달라고 해 보세요.',
    },
  });
  goBack(2);
  await send(OIL, 'avante-cn7');
  goBack(0.5);
  await send(TYRES, 'ioniq-5');
}

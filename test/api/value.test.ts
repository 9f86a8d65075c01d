import { valueRoutes } from '@chageun/domain/contracts/value';
import { type VehicleDraft, vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sales } from '../../backend/src/operator/kinds/sales.ts';
import { type CsvRow, importRows } from '../../dev/import-rows.ts';
import { fiveSales } from '../support/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { addReading } from '../support/log.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

const SOLD_ON = '2026-10-01';

let server: TestServer;
const importSales = (rows: CsvRow[]) => importRows(server.database, sales, rows);

beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
  await importSales(fiveSales('avante-cn7', SOLD_ON));
});
afterAll(() => server.close());
// Half past midnight on 2 March in Seoul.
beforeEach(() => server.clock.set('2027-03-01T15:30:00Z'));

async function ownedCar(draft: Partial<VehicleDraft> = {}) {
  const owner = await server.signIn('owner');
  const { id } = await addCar(owner, { startOdometerKm: 60_000, startOdometerDate: '2026-01-01', ...draft });
  const params = { id };
  return {
    owner,
    params,
    estimate: () => owner.call(valueRoutes.get, { params }),
    refresh: () => owner.call(valueRoutes.refresh, { params }),
    driveTo: (km: number) =>
      addReading(owner, { vehicleId: id, date: '2027-03-01', km, odometerConfirmed: true }),
  };
}

describe('the estimate', () => {
  test('follows the rule for a model named by an alias', async () => {
    const car = await ownedCar({ model: '더 뉴 아반떼 CN7', startOdometerKm: 85_000 });
    expect(await car.estimate()).toMatchObject({
      lowKrw: 15_600_000,
      midKrw: 16_575_000,
      highKrw: 17_550_000,
      sampleCount: 5,
      mileageKm: 85_000,
      computedAt: '2027-03-01T15:30:00.000Z',
    });
  });

  test('counts one model, a year either side, and twelve months in Seoul', async () => {
    const counted = [{ year: 2020 }, { year: 2022 }, { soldOn: '2026-03-02' }, { soldOn: '2027-03-02' }];
    const left = [
      { year: 2019 },
      { year: 2023 },
      { soldOn: '2026-03-01' },
      { soldOn: '2027-03-03' },
      { model: 'grandeur-gn7-hybrid' },
    ];
    const [sale] = fiveSales('grandeur-gn7', SOLD_ON);
    await importSales(
      [...counted, ...left].map((change, index) => ({ ...sale, id: `edge-${index}`, ...change })),
    );
    const car = await ownedCar({ model: 'grandeur-gn7' });
    expect(await car.estimate()).toMatchObject({ sampleCount: 4, lowKrw: null, midKrw: null, highKrw: null });

    await importSales([{ ...sale }]);
    expect(await car.estimate()).toMatchObject({ sampleCount: 5, midKrw: 15_300_000 });
  });

  test('has no data for a model that is not listed', async () => {
    const car = await ownedCar({ model: '포니' });
    expect(await car.estimate()).toMatchObject({ sampleCount: 0, midKrw: null });
  });

  test('is served for seven days, through new sales and more driving', async () => {
    await importSales(fiveSales('casper', SOLD_ON));
    const car = await ownedCar({ model: 'casper' });
    const first = await car.estimate();
    await importSales([{ ...fiveSales('casper', SOLD_ON)[2], id: 'sixth' }]);
    await car.driveTo(70_000);
    server.clock.advance({ hours: 7 * 24 - 1 });
    expect(await car.estimate()).toEqual(first);
    server.clock.advance({ hours: 1 });
    expect(await car.estimate()).toMatchObject({ sampleCount: 6, mileageKm: 70_000, midKrw: 16_830_000 });
  });

  test('is recomputed by Refresh, a downward correction, and a change of year or model', async () => {
    const { owner, params, ...car } = await ownedCar();
    await car.estimate();
    await car.driveTo(250_000);
    expect((await car.refresh()).midKrw).toBe(14_450_000);
    server.clock.advance({ hours: 1 });
    await car.driveTo(20_000);
    expect((await car.estimate()).midKrw).toBe(17_680_000);
    for (const [body, sampleCount] of [
      [{ year: 2018 }, 0],
      [{ year: 2021 }, 5],
      [{ model: 'staria' }, 0],
    ] as const) {
      await owner.call(vehicleRoutes.update, { params, body });
      expect(await car.estimate()).toMatchObject({ sampleCount });
    }
  });

  test("is its owner's alone, survives requests at once, and goes with the car", async () => {
    const { owner, params, estimate } = await ownedCar();
    await Promise.all([estimate(), estimate(), estimate()]);
    const stranger = await server.signIn('owner');
    for (const route of Object.values(valueRoutes))
      expect((await stranger.attempt(route, { params })).status).toBe(404);

    const saved = () =>
      server.database.query('SELECT 1 FROM value_estimates WHERE vehicle_id = $1', [params.id]);
    expect(await saved()).toHaveLength(1);
    await owner.call(vehicleRoutes.remove, { params });
    expect(await saved()).toHaveLength(0);
  });
});

describe('importing sales', () => {
  const sale = { id: 'listed', model: '레이', year: 2021, km: '98,317', soldOn: '2026. 3. 5.' };

  test('reads a price in 만원 as the same sale', async () => {
    expect(await importSales([{ ...sale, priceManwon: '1,630' }])).toMatchObject({ added: 1 });
    const clean = { ...sale, model: 'ray', km: 98_317, soldOn: '2026-03-05', priceKrw: 16_300_000 };
    expect(await importSales([clean])).toEqual({ rows: 1, added: 0, changed: 0 });
  });

  test.each([
    [{ priceKrw: 1_630 }, /priceKrw.*go under priceManwon/],
    [{ priceManwon: 16_300_000 }, /priceManwon.*go under priceKrw/],
    [{ priceKrw: 16_300_000, priceManwon: 1_700 }, /not the same price/],
    [{ priceKrw: '' }, /priceKrw.*is empty/],
  ])('refuses %o', async (price, cause) => {
    await expect(importSales([{ ...sale, ...price }])).rejects.toThrow(cause);
  });
});

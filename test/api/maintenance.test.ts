import type { FuelType } from '@chageun/domain/contracts/common';
import { logRoutes } from '@chageun/domain/contracts/log';
import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { type VehicleDraft, vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { RemindersService } from '../../backend/src/maintenance/reminders.service.ts';
import { serviceItems } from '../../backend/src/operator/kinds/service-items.ts';
import { type CsvRow, importRows } from '../../dev/import-rows.ts';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { addService } from '../support/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { addExpense, addReading } from '../support/log.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
  await loadServiceItems(server);
});
afterAll(() => server.close());
beforeEach(() => server.clock.set('2027-03-02T12:00:00+09:00'));

const sweep = (on = server) => on.app.get(RemindersService).sweep();

async function itemsOf(model: string, fuelType?: FuelType) {
  const engineer = await server.signIn('engineer');
  return (await engineer.call(maintenanceRoutes.serviceItems, { query: { model, fuelType } })).items;
}

/** A car added on 1 December 2026 at 30,000 km. */
async function ownedCar(draft: Partial<VehicleDraft> = {}, locale: 'ko' | 'en' = 'en') {
  const owner = await server.signIn('owner', { locale });
  const car = await addCar(owner, { startOdometerKm: 30_000, startOdometerDate: '2026-12-01', ...draft });
  return {
    owner,
    id: car.id,
    service: (date: string, odometerKm: number) =>
      addService(owner, car, ['engine-oil', 'tyre-rotation'], { date, odometerKm }),
    driveTo: (date: string, km: number) => addReading(owner, { vehicleId: car.id, date, km }),
    history: () => owner.call(maintenanceRoutes.history, { params: { id: car.id } }),
    async reminders() {
      await sweep();
      return (await owner.call(notificationRoutes.list, { query: {} })).items.map(({ body }) => body);
    },
  };
}

describe('service items', () => {
  test('are found by key, name or alias, and an unlisted model has none', async () => {
    const items = await itemsOf('avante-cn7');
    expect(items[0]).toMatchObject({ key: 'engine-oil', intervalKm: 10_000, priceHighKrw: 80_000 });
    expect(await itemsOf('Avante (CN7)')).toEqual(items);
    expect(await itemsOf('포니')).toEqual([]);
  });

  test('never tell an electric car to change its engine oil', async () => {
    const keys = (await itemsOf('ioniq-5', 'electric')).map(({ key }) => key);
    expect(keys).toContain('reduction-gear-oil');
    expect(keys).not.toContain('engine-oil');

    const car = await ownedCar({ model: 'ioniq-5', fuelType: 'electric' });
    await car.driveTo('2027-03-01', 40_000);
    expect(await car.reminders()).toEqual([
      'Ioniq 5 · No record of Tyre rotation: counted from the starting reading, a check is due.',
    ]);
  });

  const oil = {
    model: '레이',
    key: 'engine-oil',
    name: '엔진오일',
    priceLowKrw: '50,000',
    priceHighKrw: '70,000',
    guideText: '오일',
  };
  const importItem = (row: CsvRow) => importRows(server.database, serviceItems, [row]);

  test('keep their id when imported again', async () => {
    const find = async () => (await itemsOf('ray')).find(({ key }) => key === oil.key);
    const before = await find();
    expect(
      await importItem({ ...oil, intervalKm: '7,500', intervalMonths: '-', fuelTypes: '가솔린|LPG' }),
    ).toMatchObject({ added: 0, changed: 1 });
    expect(await find()).toMatchObject({
      id: before?.id,
      priceHighKrw: 70_000,
      intervalKm: 7_500,
      intervalMonths: null,
      fuelTypes: ['gasoline', 'lpg'],
    });
  });

  test('are refused with prices the wrong way round', async () => {
    await expect(importItem({ ...oil, priceHighKrw: 40_000 })).rejects.toThrow(
      /priceHighKrw.*below priceLowKrw/,
    );
  });
});

describe('saying when an item was last done', () => {
  const body = { date: '2026-03-02', km: 21_000 };

  test('replaces the earlier word, adds no expense, and can be taken back', async () => {
    const { owner, id, history } = await ownedCar();
    const params = { id, key: 'wipers' };
    await owner.call(maintenanceRoutes.mark, { params, body });
    await owner.call(maintenanceRoutes.mark, { params, body: { date: '2026-04-01' } });
    expect((await history()).marks).toEqual([{ key: 'wipers', date: '2026-04-01', km: null }]);
    expect((await owner.call(logRoutes.listExpenses, { query: {} })).items).toEqual([]);
    await owner.call(maintenanceRoutes.unmark, { params });
    expect((await history()).marks).toEqual([]);
  });

  test("refuses the future, an item that the car lacks, and another owner's car", async () => {
    const { owner, id } = await ownedCar();
    const params = { id, key: 'wipers' };
    expect(
      (await owner.attempt(maintenanceRoutes.mark, { params, body: { date: '2027-03-10' } })).body,
    ).toMatchObject({ code: 'future_date' });
    expect(
      (await owner.attempt(maintenanceRoutes.mark, { params: { id, key: 'fuel-filter' }, body })).status,
    ).toBe(404);
    const stranger = await server.signIn('owner');
    expect((await stranger.attempt(maintenanceRoutes.mark, { params, body })).status).toBe(404);
    expect((await stranger.attempt(maintenanceRoutes.unmark, { params })).status).toBe(404);
    expect((await stranger.attempt(maintenanceRoutes.history, { params })).status).toBe(404);
  });

  test('brings a reminder on the day that its months run out', async () => {
    const { owner, id, reminders } = await ownedCar({}, 'ko');
    await owner.call(maintenanceRoutes.mark, { params: { id, key: 'wipers' }, body: { date: '2026-03-03' } });
    expect(await reminders()).toEqual([]);
    server.clock.advance({ hours: 24 });
    expect(await reminders()).toEqual(['아반떼 CN7 · 와이퍼 정비 시기가 됐어요.']);
  });
});

describe('reminders', () => {
  const DUE = 'Avante CN7 · Time for Engine oil, Tyre rotation.';

  test('go out at nine tenths of the interval, once for each last service', async () => {
    const car = await ownedCar();
    await car.service('2026-11-01', 23_000);
    await car.driveTo('2027-01-01', 31_999);
    expect(await car.reminders()).toEqual([]);
    await car.driveTo('2027-01-02', 32_000);
    expect(await car.reminders()).toEqual([DUE]);
    await car.driveTo('2027-01-03', 33_500);
    expect(await car.reminders()).toEqual([DUE]);

    await car.service('2027-01-04', 33_500);
    await car.driveTo('2027-03-01', 42_500);
    expect(await car.reminders()).toEqual([DUE, DUE]);
  });

  test('follow the log when a service is deleted', async () => {
    const car = await ownedCar();
    await car.service('2026-12-01', 30_000);
    const { id } = await car.service('2027-02-01', 40_000);
    await car.driveTo('2027-03-01', 40_500);
    expect(await car.reminders()).toEqual([]);
    await car.owner.call(logRoutes.deleteExpense, {
      params: { id },
      query: { editedAt: server.clock.now().toISOString() },
    });
    expect(await car.reminders()).toEqual([DUE]);
  });

  test('count services logged under the former model, and ignore ids that name nothing', async () => {
    const car = await ownedCar();
    await car.service('2027-02-01', 40_000);
    await addExpense(car.owner, { vehicleId: car.id, serviceItemIds: ['no such item'] });
    await car.owner.call(vehicleRoutes.update, { params: { id: car.id }, body: { model: 'sonata-dn8' } });
    expect((await car.history()).loggedItems.map(({ key }) => key).sort()).toEqual([
      'engine-oil',
      'tyre-rotation',
    ]);
    expect(await car.reminders()).toEqual([]);
  });

  test('wait for daytime in Seoul', async () => {
    const car = await ownedCar();
    await car.service('2026-11-01', 21_000);
    for (const night of ['2027-03-02T20:00:00+09:00', '2027-03-03T08:59:00+09:00']) {
      server.clock.set(night);
      expect(await car.reminders()).toEqual([]);
    }
    server.clock.set('2027-03-03T09:00:00+09:00');
    expect(await car.reminders()).toEqual([DUE]);
  });

  test('stop for a sold car and resume when that is undone', async () => {
    const car = await ownedCar();
    const setStatus = (status: 'sold' | 'active') =>
      car.owner.call(vehicleRoutes.update, { params: { id: car.id }, body: { status } });
    await car.service('2026-11-01', 21_000);
    await setStatus('sold');
    expect(await car.reminders()).toEqual([]);
    await setStatus('active');
    expect(await car.reminders()).toEqual([DUE]);
  });

  test('go out once when two servers sweep together, naming three items at most', async () => {
    const car = await ownedCar();
    await car.driveTo('2027-03-01', 70_000);
    const second = await server.startSecond();
    await Promise.all([sweep(), sweep(second), sweep(), sweep(second)]);
    expect(await car.reminders()).toEqual([
      expect.stringContaining('Engine oil, Tyre rotation, Cabin filter and 3 more'),
    ]);
  });
});

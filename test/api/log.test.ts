import { randomUUID } from 'node:crypto';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { logRoutes } from '@chageun/domain/contracts/log';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { LogService } from '../../backend/src/log/log.service.ts';
import { PhotosService } from '../../backend/src/photos/photos.service.ts';
import { addCar } from '../support/cars.ts';
import { fillLog } from '../support/log-filler.ts';
import { addExpense, addReading, expenseRequest, readingRequest } from '../support/log.ts';
import { startTestServer, type Person, type TestServer } from '../support/server.ts';

const LATER = '2026-03-25T00:00:00.000Z';
const LATEST = '2026-03-26T00:00:00.000Z';

let server: TestServer;
let owner: Person;
let car;
let vehicleId: string;

const pull = (query = {}, person = owner) => person.call(logRoutes.listExpenses, { query });
const tryExpense = (fields, person = owner) =>
  person.attempt(logRoutes.putExpense, expenseRequest({ vehicleId, ...fields }));
const tryReading = (fields) => owner.attempt(logRoutes.putOdometer, readingRequest({ vehicleId, ...fields }));
const tryDelete = (id: string, editedAt = LATER, person = owner) =>
  person.attempt(logRoutes.deleteExpense, { params: { id }, query: { editedAt } });

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2026-04-01T00:30:00+09:00');
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await server.signIn();
  car = await addCar(owner, { startOdometerKm: 41_000, startOdometerDate: '2026-03-01' });
  vehicleId = car.id;
});

describe('an expense', () => {
  test('comes back from a pull as it was saved', async () => {
    const fields = {
      date: '2026-04-01',
      merchant: ' 행복주유소, 강남점 ',
      quantity: 41.7654,
      odometerKm: 41_500,
      note: '',
      serviceItemId: 'oil',
    };
    const saved = await addExpense(owner, { vehicleId, ...fields, editedAt: '2026-04-01T00:10:00+09:00' });
    expect(saved).toMatchObject({
      date: '2026-04-01',
      merchant: '행복주유소, 강남점',
      quantity: 41.765,
      unit: 'L',
      fullTank: true,
      note: null,
      serviceItemId: 'oil',
      serviceItemIds: ['oil'],
      editedAt: '2026-03-31T15:10:00.000Z',
    });
    expect((await pull({ vehicleId })).items).toEqual([saved]);
  });

  test.each([
    [{ amountKrw: 0 }, 'amountKrw'],
    [{ amountKrw: 100_000_001 }, 'amountKrw'],
    [{ amountKrw: 1.5 }, 'amountKrw'],
    [{ date: '2026-02-30' }, 'date'],
    [{ date: '2026-03-01T00:00:00Z' }, 'date'],
    [{ date: '2026-04-03' }, 'date'],
    [{ quantity: 10, unit: 'kWh' }, 'unit'],
    [{ quantity: 0 }, 'quantity'],
    [{ quantity: 1e21 }, 'quantity'],
    [{ quantity: 'ten' }, 'quantity'],
    [{ note: '가'.repeat(5_001) }, 'note'],
    [{ editedAt: 'now' }, 'editedAt'],
  ])('is refused with %#, naming the field', async (fields, field) => {
    const { status, body } = await tryExpense(fields);
    expect([status, Object.keys(body.fields!)]).toEqual([400, [field]]);
  });

  test("may be for 1 or 100,000,000 won, and for Seoul's tomorrow", async () => {
    for (const fields of [{ amountKrw: 1 }, { amountKrw: 100_000_000 }, { date: '2026-04-02' }]) {
      expect((await tryExpense(fields)).status).toBe(200);
    }
  });

  test('cannot be fuel on an electric car, unless it was logged before the car was corrected', async () => {
    const old = await addExpense(owner, { vehicleId });
    await owner.call(vehicleRoutes.update, { params: { id: vehicleId }, body: { fuelType: 'electric' } });
    expect((await tryExpense({})).body.code).toBe('fuel_on_electric_car');
    expect((await tryExpense({ category: 'charging', quantity: 30 })).body).toMatchObject({ unit: 'kWh' });
    expect((await tryExpense({ ...old, note: 'Kept', editedAt: LATER })).status).toBe(200);
  });

  test("keeps its photo through delete and undo, and is saved without someone else's", async () => {
    const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
    const { url } = await server.app.get(PhotosService).store(owner.id, jpeg);
    const saved = await addExpense(owner, { vehicleId, receiptImageUrl: url });
    await tryDelete(saved.id);
    expect(await addExpense(owner, { ...saved, editedAt: LATEST })).toMatchObject({ receiptImageUrl: url });

    const stranger = await server.signIn();
    const theirs = await addExpense(stranger, {
      vehicleId: (await addCar(stranger)).id,
      receiptImageUrl: url,
    });
    expect(theirs.receiptImageUrl).toBeNull();
  });

  test('is refused once the log is full, while edits go on', async () => {
    await fillLog(server.database, car, LIMITS.logEntriesPerCar - 1, '2026-03-31');
    const last = await addExpense(owner, { vehicleId });
    expect((await tryExpense({})).body).toMatchObject({
      code: 'log_full',
      message: expect.stringContaining('50000'),
    });
    expect((await tryExpense({ ...last, editedAt: LATER })).status).toBe(200);
  });
});

describe('a delete', () => {
  test('leaves a marker with no content, which only a later edit overturns', async () => {
    const saved = await addExpense(owner, { vehicleId, note: 'Private' });
    const { cursor } = await pull();
    const marker = { id: saved.id, deleted: true, editedAt: LATER };
    expect((await tryDelete(saved.id)).body).toEqual(marker);
    expect((await tryDelete(saved.id)).body).toEqual(marker);
    expect((await tryExpense(saved)).body).toEqual(marker);
    expect(await pull({ vehicleId, since: cursor })).toMatchObject({ items: [], deletedIds: [saved.id] });

    const back = await addExpense(owner, { ...saved, editedAt: LATEST });
    expect((await tryDelete(saved.id)).body).toEqual(back);
  });

  test('holds when it overtakes the write that it undoes', async () => {
    const id = randomUUID();
    await tryDelete(id);
    expect((await tryExpense({ id })).body).toMatchObject({ deleted: true });
  });
});

describe('a pull', () => {
  test('with nothing new is a few bytes', async () => {
    await addExpense(owner, { vehicleId });
    const { cursor } = await pull();
    expect(await pull({ since: cursor })).toEqual({ items: [], deletedIds: [], cursor, more: false });
  });

  test("tells a car's log that an entry has moved to another car", async () => {
    const other = await addCar(owner, { plate: '45버8912' });
    const saved = await addExpense(owner, { vehicleId });
    await addExpense(owner, { ...saved, vehicleId: other.id, editedAt: LATER });
    expect(await pull({ vehicleId })).toMatchObject({ items: [], deletedIds: [saved.id] });
    await owner.call(vehicleRoutes.remove, { params: { id: vehicleId } });
    expect(await pull()).toMatchObject({ items: [{ vehicleId: other.id }], deletedIds: [] });
  });

  test('skips no row while eight writers overlap on two servers', async () => {
    const servers = [owner, owner.at(await server.startSecond())];
    let writing = true;
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      for (let count = 0; count < 20; count++) await addExpense(servers[writer % 2], { vehicleId });
    });
    const written = Promise.all(writers).finally(() => (writing = false));
    const seen: string[] = [];
    for (let since = '', last = false; !last;) {
      last = !writing;
      const page = await pull({ since });
      seen.push(...page.items.map(({ id }) => id));
      since = page.cursor;
    }
    await written;
    expect([seen.length, new Set(seen).size]).toEqual([160, 160]);
  });
});

describe('an odometer reading', () => {
  test('is checked against both neighbours, in expenses too, and leaves no trace when refused', async () => {
    await addExpense(owner, { vehicleId, date: '2026-03-20', odometerKm: 42_000 });
    const id = randomUUID();
    expect(await tryReading({ id, date: '2026-03-10', km: 42_500 })).toMatchObject({
      status: 409,
      body: { code: 'odometer_decrease' },
    });
    expect((await tryReading({ date: '2026-03-10', km: 40_999 })).status).toBe(409);
    expect((await tryReading({ id, date: '2026-03-10', km: 41_500 })).body).toMatchObject({ km: 41_500 });
    expect((await tryExpense({ date: '2026-03-11', odometerKm: 41_400 })).status).toBe(409);
  });

  test('below the starting reading of the same day needs confirming, once', async () => {
    const low = { date: '2026-03-01', odometerKm: 40_000 };
    expect((await tryExpense(low)).status).toBe(409);
    const saved = await addExpense(owner, { vehicleId, ...low, odometerConfirmed: true });
    expect((await tryExpense({ ...saved, note: 'Only the note changes', editedAt: LATER })).status).toBe(200);
  });

  test('added last in its day is the mileage, even in the same instant', async () => {
    for (const km of [41_100, 41_200, 41_300, 41_400, 420_000])
      await addReading(owner, { vehicleId, date: '2026-03-20', km });
    await addReading(owner, { vehicleId, date: '2026-03-20', km: 42_000, odometerConfirmed: true });
    expect(await server.app.get(LogService).mileage(car)).toBe(42_000);
  });
});

test("another owner's car and entries answer like missing ones", async () => {
  const saved = await addExpense(owner, { vehicleId });
  const stranger = await server.signIn();
  const theirCar = await addCar(stranger);
  const attempts = [
    await stranger.attempt(logRoutes.listExpenses, { query: { vehicleId } }),
    await tryExpense({}, stranger),
    await tryExpense({ id: saved.id, vehicleId: theirCar.id, editedAt: LATER }, stranger),
    await tryDelete(saved.id, LATER, stranger),
  ];
  expect(attempts.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(attempts[3].body).toEqual((await tryDelete(randomUUID(), LATER, stranger)).body);
  expect((await pull({}, stranger)).items).toEqual([]);
  expect((await pull()).items).toEqual([saved]);
});

test('other features read the timeline, the services and the recent work', async () => {
  const oil = await addExpense(owner, {
    vehicleId,
    date: '2026-03-05',
    category: 'maintenance',
    odometerKm: 41_200,
    serviceItemIds: ['oil', 'filter'],
  });
  const repair = await addExpense(owner, { vehicleId, date: '2026-03-09', category: 'repair' });
  await addExpense(owner, { vehicleId, date: '2026-03-10' });
  await addReading(owner, { vehicleId, date: '2026-03-12', km: 41_900 });
  const log = server.app.get(LogService);
  const history = (await log.histories([car])).get(vehicleId)!;
  expect(history.timeline.map(({ km }) => km)).toEqual([41_000, 41_200, 41_900]);
  expect(history.services).toEqual([oil]);
  expect(await log.recentWork(vehicleId)).toEqual([repair, oil]);
});

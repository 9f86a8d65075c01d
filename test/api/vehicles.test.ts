import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@chageun/domain/contracts/bookings';
import { catalogueRoutes } from '@chageun/domain/contracts/catalogue';
import { logRoutes } from '@chageun/domain/contracts/log';
import { questionRoutes } from '@chageun/domain/contracts/questions';
import { quoteRoutes } from '@chageun/domain/contracts/quotes';
import { valueRoutes } from '@chageun/domain/contracts/value';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { models } from '../../backend/src/operator/kinds/models.ts';
import { importRows } from '../../dev/import-rows.ts';
import { addCar, AVANTE, loadCatalogue } from '../support/cars.ts';
import { addExpense } from '../support/log.ts';
import { hasPhotoFiles, uploadPlainPhoto } from '../support/plain-photo.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';
import { addShop, book, slotAt } from '../support/shops.ts';

let server: TestServer;
let owner: Person;

beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
});
beforeEach(async () => {
  server.clock.set('2027-03-31T15:30:00Z');
  owner = await server.signIn();
});
afterAll(() => server.close());

const lookUp = (plate: string) => owner.attempt(catalogueRoutes.lookUp, { query: { plate } });
const tryAdding = (changes = {}) => owner.attempt(vehicleRoutes.create, { body: { ...AVANTE, ...changes } });
const change = ({ id }: { id: string }, body: object) =>
  owner.attempt(vehicleRoutes.update, { params: { id }, body });

describe('plate lookup', () => {
  test('finds the record however the plate is typed', async () => {
    expect((await lookUp('１２３가－4567')).body).toMatchObject({
      plate: '123가4567',
      model: '아반떼 CN7',
      modelKey: 'avante-cn7',
      modelEn: 'Avante CN7',
      year: 2021,
      displacementCc: 1598,
    });
    expect((await lookUp('45버 8912')).body).toMatchObject({ batteryKwh: 77.4, bodyType: 'suv' });
  });

  test('is exact, and tells a missing plate from a malformed one', async () => {
    expect((await lookUp('23가4567')).status).toBe(404);
    expect((await lookUp('123가456%')).status).toBe(400);
  });

  test('needs a sign-in and is rate limited', async () => {
    expect((await server.attempt(catalogueRoutes.lookUp, { query: { plate: '123가4567' } })).status).toBe(
      401,
    );
    for (let count = 0; count < 60; count++) expect((await lookUp('99가9999')).status).toBe(404);
    expect((await lookUp('99가9999')).status).toBe(429);
  });
});

describe('adding a car', () => {
  test("links it to the catalogue and dates its first reading by Seoul's today", async () => {
    expect(
      await addCar(owner, { plate: '123가 4567', maker: 'Hyundai', model: 'Avante (CN7)' }),
    ).toMatchObject({
      ownerId: owner.id,
      plate: '123가4567',
      model: 'Avante (CN7)',
      modelKey: 'avante-cn7',
      startOdometerDate: '2027-04-01',
      status: 'active',
    });
    expect((await addCar(owner, { plate: '11가1111', model: 'ioniq-5' })).model).toBe('아이오닉 5');
  });

  test('an unlisted model is saved, and linked once the operator lists it', async () => {
    const { id, modelKey } = await addCar(owner, { model: '코나 인스퍼레이션' });
    expect(modelKey).toBeNull();
    await importRows(server.database, models, [
      { key: 'kona-os', maker: '현대', name: '코나 OS', aliases: '코나 인스퍼레이션' },
    ]);
    expect((await owner.call(vehicleRoutes.get, { params: { id } })).modelKey).toBe('kona-os');
  });

  test.each([
    ['plate', '1가1234'],
    ['model', '  '],
    ['year', 2029],
    ['fuelType', 'steam'],
    ['startOdometerKm', -1],
    ['startOdometerDate', '2027-04-03'],
  ])('refuses the %s %j by name', async (field, value) => {
    const { status, body } = await tryAdding({ [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('stops at 50 cars, also when they arrive together', async () => {
    const answers = await Promise.all(
      Array.from({ length: 53 }, (_, at) => tryAdding({ plate: `10가${1000 + at}` })),
    );
    expect(answers.filter(({ body }) => body.code === 'too_many_cars')).toHaveLength(3);
    expect((await owner.call(vehicleRoutes.list, {})).items).toHaveLength(50);
  });
});

describe('one active plate per owner', () => {
  test('holds when the same car is added five times at once, but not across owners', async () => {
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => tryAdding()));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
    expect((await addCar(await server.signIn())).plate).toBe(AVANTE.plate);
  });

  test('holds for an edit and for undoing "sold"', async () => {
    const first = await addCar(owner);
    const second = await addCar(owner, { plate: '11가1111' });
    expect((await change(second, { plate: '123가 4567' })).body.code).toBe('duplicate_plate');
    await change(first, { status: 'sold' });
    expect((await change(second, { plate: AVANTE.plate })).status).toBe(200);
    expect((await change(first, { status: 'active' })).body.code).toBe('duplicate_plate');
  });
});

test("a looked-up car takes the details that were not sent from its plate's record", async () => {
  expect(await addCar(owner, { specSource: 'lookup', seats: 4 })).toMatchObject({
    displacementCc: 1598,
    seats: 4,
  });
  const anotherModel = await addCar(await server.signIn(), {
    specSource: 'lookup',
    maker: '기아',
    model: '레이',
  });
  expect(anotherModel.displacementCc).toBeNull();
});

test('an edit changes only what it names, and another model is no longer the looked-up one', async () => {
  const car = await addCar(owner, { specSource: 'lookup', trim: 'Modern' });
  expect((await change(car, { startOdometerKm: 4_200, trim: '' })).body).toEqual({
    ...car,
    startOdometerKm: 4_200,
    trim: null,
  });
  expect((await change(car, { maker: '기아', model: '레이' })).body).toMatchObject({
    modelKey: 'ray',
    bodyType: 'hatchback',
    specSource: 'manual',
  });
});

test('a sold car keeps its log, is listed last and can be made active again', async () => {
  const car = await addCar(owner);
  const kept = await addCar(owner, { plate: '11가1111' });
  await addExpense(owner, { vehicleId: car.id, date: '2027-04-01' });
  await change(car, { status: 'sold' });
  expect((await owner.call(vehicleRoutes.list, {})).items.map(({ id }) => id)).toEqual([kept.id, car.id]);
  expect((await owner.call(logRoutes.listExpenses, { query: { vehicleId: car.id } })).items).toHaveLength(1);
  expect((await change(car, { status: 'active' })).body).toEqual(car);
});

test("another owner's car answers like a missing one", async () => {
  const other = await server.signIn();
  const car = await addCar(other);
  for (const route of [vehicleRoutes.get, vehicleRoutes.update, vehicleRoutes.remove]) {
    const body = route.method === 'PATCH' ? { year: 2000 } : undefined;
    const theirs = await owner.attempt(route, { params: { id: car.id }, body });
    const missing = await owner.attempt(route, { params: { id: randomUUID() }, body });
    expect([theirs.status, theirs.body]).toEqual([404, missing.body]);
  }
  expect((await other.call(vehicleRoutes.list, {})).items).toEqual([car]);
  expect((await owner.call(vehicleRoutes.list, {})).items).toEqual([]);
});

test('deleting a car removes its records and photo files, and cancels its future bookings', async () => {
  const [{ id: vehicleId }, kept] = [await addCar(owner), await addCar(owner, { plate: '11가1111' })];
  const photos = await Promise.all([1, 2, 3].map(() => uploadPlainPhoto(owner)));
  await addExpense(owner, { vehicleId, date: '2027-04-01', receiptImageUrl: photos[0] });
  await owner.call(questionRoutes.create, {
    body: { vehicleId, category: 'other', body: '소리가 나요', images: [photos[1]] },
  });
  await owner.call(quoteRoutes.create, {
    body: { vehicleId, lines: [{ item: '와이퍼', priceKrw: 30_000 }], imageUrl: photos[2] },
  });
  await owner.call(valueRoutes.get, { params: { id: vehicleId } });
  const booking = await book(owner, {
    shopId: (await addShop(server)).id,
    vehicleId,
    slotStart: slotAt('2027-04-05', 10),
  });
  const rowsLeft = () =>
    Promise.all(
      ['expenses', 'questions', 'quotes', 'value_estimates'].map(
        async (table) =>
          (await server.database.query(`SELECT FROM ${table} WHERE vehicle_id = $1`, [vehicleId])).length,
      ),
    );
  expect(await rowsLeft()).toEqual([1, 1, 1, 1]);

  await owner.call(vehicleRoutes.remove, { params: { id: vehicleId } });
  await server.runQueued();
  expect(await rowsLeft()).toEqual([0, 0, 0, 0]);
  for (const photo of photos) expect(await hasPhotoFiles(server, photo)).toBe(false);
  const shop = await server.signIn('shop', { shopId: booking.shopId });
  expect((await shop.call(bookingRoutes.get, { params: { id: booking.id } })).status).toBe('cancelled');
  expect((await owner.call(vehicleRoutes.list, {})).items).toEqual([kept]);
});

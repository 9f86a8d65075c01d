import { logRoutes, type Expense } from '@chageun/domain/contracts/log';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { totalKrw } from '@chageun/domain/rules/spending';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addCar } from '../support/cars.ts';
import { LogDevice, wireOf } from '../support/log-device.ts';
import { fillLog } from '../support/log-filler.ts';
import { startTestServer, type Person, type TestServer } from '../support/server.ts';

const YEARS_MS = 4 * 365 * 86_400_000;

let server: TestServer;
let owner: Person;
let car;
let phone: LogDevice;
let tablet: LogDevice;

const wash = (amountKrw: number) => ({
  vehicleId: car.id,
  date: '2026-05-01',
  category: 'wash' as const,
  amountKrw,
});
const amountsOn = (device: LogDevice) => (device.entries as Expense[]).map(({ amountKrw }) => amountKrw);
const onServer = async () => (await owner.call(logRoutes.listExpenses, { query: {} })).items;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2026-06-01T09:00:00+09:00');
  owner = await server.signIn();
  car = await addCar(owner, { startOdometerDate: '2026-01-01' });
  [phone, tablet] = [new LogDevice(wireOf(owner), server.clock), new LogDevice(wireOf(owner), server.clock)];
});

async function sharedEntry() {
  const entry = await phone.book.saveExpense(wash(1));
  await phone.sync();
  await tablet.sync();
  return entry;
}

test('a lost reply leaves two entries, 60,000 won and none pending', async () => {
  await phone.book.saveExpense(wash(50_000));
  await phone.book.saveExpense(wash(10_000));
  await phone.sync('replyLost');
  expect(phone.snapshot.unsent.size).toBe(2);
  expect(amountsOn(phone)).toEqual([50_000, 10_000]);

  await phone.sync();
  expect(phone.snapshot.unsent.size).toBe(0);
  expect(amountsOn(phone)).toEqual([50_000, 10_000]);
  expect(totalKrw(await onServer())).toBe(60_000);
});

test('the edit of 10:05 stays when the edit of 10:00 arrives at 11:00', async () => {
  const entry = await sharedEntry();
  server.clock.set('2026-06-01T10:00:00+09:00');
  await phone.book.saveExpense({ ...entry, amountKrw: 1_000 });
  server.clock.set('2026-06-01T10:05:00+09:00');
  await tablet.book.saveExpense({ ...entry, amountKrw: 1_005 });
  await tablet.sync();
  server.clock.set('2026-06-01T11:00:00+09:00');
  await phone.sync();
  expect(amountsOn(phone)).toEqual([1_005]);
});

test('a phone set to 2030 cannot win for years, and its retry does not win twice', async () => {
  const entry = await sharedEntry();
  phone.clockErrorMs = YEARS_MS;
  await phone.book.saveExpense({ ...entry, amountKrw: 2_030 });
  await phone.sync('replyLost');
  server.clock.advance({ minutes: 1 });
  await tablet.book.saveExpense({ ...entry, amountKrw: 2_026 });
  await tablet.sync();
  server.clock.advance({ minutes: 1 });
  await phone.sync();
  expect(amountsOn(phone)).toEqual([2_026]);
});

test('a phone that is years slow still edits what it sees, and adds after it', async () => {
  const entry = await sharedEntry();
  tablet.clockErrorMs = -YEARS_MS;
  await tablet.book.saveExpense({ ...entry, amountKrw: 2 });
  await tablet.book.saveExpense(wash(3));
  await tablet.sync();
  await phone.sync();
  expect(amountsOn(phone)).toEqual([2, 3]);
});

test('a save that the disk refuses is not shown as saved', async () => {
  phone.writesLeft = 0;
  await expect(phone.book.saveExpense(wash(1))).rejects.toThrow('The disk failed');
  expect(phone.entries).toEqual([]);
});

test.each(['lost', 'busy', 'breaks', 'unauthorised'] as const)(
  'a request that is %s stays queued across a restart',
  async (fate) => {
    await phone.book.saveExpense(wash(7));
    await phone.sync(fate);
    expect(phone.snapshot.failure).not.toBeNull();
    await phone.restart();
    expect([...phone.snapshot.unsent.values()]).toMatchObject([{ refusal: null }]);
    await phone.sync();
    expect(await onServer()).toMatchObject([{ amountKrw: 7 }]);
  },
);

test('a refused entry waits for its owner and blocks no other', async () => {
  const low = await phone.book.saveExpense({ ...wash(1), odometerKm: 41_000 });
  const future = await phone.book.saveExpense({ ...wash(2), date: '2030-01-01' });
  await phone.book.saveExpense(wash(3));
  await phone.sync();
  expect([...phone.snapshot.unsent.values()].map(({ refusal }) => refusal)).toEqual([
    'odometer_decrease',
    'future_date',
  ]);
  expect(await onServer()).toMatchObject([{ amountKrw: 3 }]);

  await phone.book.resend(low.id, true);
  await phone.book.discard(future.id);
  await phone.sync();
  expect(phone.snapshot.unsent.size).toBe(0);
  expect(amountsOn(phone)).toEqual([1, 3]);
});

test('a confirmed decrease stays confirmed when its note is edited before it is sent', async () => {
  const low = await phone.book.saveExpense({ ...wash(1), odometerKm: 41_000 }, true);
  await phone.book.saveExpense({ ...low, note: 'New instrument panel' });
  await phone.sync();
  expect(await onServer()).toMatchObject([
    { odometerKm: 41_000, note: 'New instrument panel', date: low.date },
  ]);
});

test('undo brings an entry back in its place, after the delete has reached everyone', async () => {
  const entry = await sharedEntry();
  await phone.book.saveExpense(wash(2));
  const removed = await phone.book.remove(entry);
  await phone.sync();
  await tablet.sync();
  expect(amountsOn(tablet)).toEqual([2]);
  await phone.book.restore(removed);
  await phone.sync();
  await tablet.sync();
  expect(amountsOn(tablet)).toEqual([1, 2]);
});

test("a deleted car's entries leave every device, but one that was never sent waits for its owner", async () => {
  await sharedEntry();
  await tablet.book.saveExpense(wash(2));
  await owner.call(vehicleRoutes.remove, { params: { id: car.id } });
  await phone.sync();
  await tablet.sync();
  expect(phone.entries).toEqual([]);
  expect([...phone.disk.values()].join()).not.toContain(car.id);
  expect([...tablet.snapshot.unsent.values()]).toMatchObject([
    { refusal: 'not_found', entry: { amountKrw: 2 } },
  ]);
});

test('a long log shows only once it is whole, and is spread over small storage keys', async () => {
  await fillLog(server.database, car, 6_000, '2026-06-01');
  await phone.sync('arrives', 'arrives', 'lost');
  expect(phone.snapshot.complete).toBe(false);
  expect(phone.entries).toEqual([]);
  await phone.sync();
  expect(phone.entries).toHaveLength(6_000);
  expect(Math.max(...[...phone.disk.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    100_000,
  );
});

test('a damaged copy is fetched again, and the queue is kept', async () => {
  await sharedEntry();
  await phone.book.saveExpense(wash(2));
  phone.disk.set(
    [...phone.disk.keys()].find((key) => key.includes('shard'))!,
    '[{"id',
  );
  phone.disk.set('log/shard/99', '[{"id');
  await phone.restart();
  expect(phone.snapshot.complete).toBe(false);
  await phone.sync();
  await phone.restart();
  expect(amountsOn(phone)).toEqual([1, 2]);
});

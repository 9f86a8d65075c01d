import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@chageun/domain/contracts/account';
import { bookingRoutes, scheduleRoutes } from '@chageun/domain/contracts/bookings';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { addCar } from '../support/cars.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';
import { addShop, book, slotAt } from '../support/shops.ts';

const DATE = '2027-03-04';
let server: TestServer, second: TestServer, owner: Person, staff: Person;
let key: string, shopId: string, vehicleId: string;

const ask = (hour = 10, changes = {}, person = owner) =>
  book(person, { shopId, vehicleId, slotStart: slotAt(DATE, hour), ...changes });
const refused = (request, code) => expect(request).rejects.toMatchObject({ code });
const news = async (person) =>
  (await person.call(notificationRoutes.list, { query: {} })).items.map(({ body }) => body);
const read = (person, params) => person.call(bookingRoutes.get, { params });
const isFree = async (hour) =>
  (await staff.call(bookingRoutes.slots, { params: { id: shopId }, query: { date: DATE } })).items.find(
    ({ slotStart }) => slotStart === slotAt(DATE, hour),
  )?.free;
const confirmed = async (hour = 10) => staff.call(bookingRoutes.confirm, { params: await ask(hour) });

beforeAll(async () => {
  server = await startTestServer();
  second = await server.startSecond();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(slotAt('2027-03-01', 9));
  key = randomUUID();
  shopId = (await addShop(server, { key })).id;
  [owner, staff] = [await server.signIn(), await server.signIn('shop', { shopId })];
  vehicleId = (await addCar(owner)).id;
});

it('gives one booking and 49 answers of 409 to 50 requests at once over two servers', async () => {
  const rivals = await Promise.all(
    Array.from({ length: 50 }, async (_, turn) => {
      const person = (await server.signIn()).at(turn % 2 ? second : server);
      return {
        person,
        body: {
          shopId,
          vehicleId: (await addCar(person)).id,
          slotStart: slotAt(DATE, 10),
          services: ['oil'],
        },
      };
    }),
  );
  const answers = await Promise.all(
    rivals.map(({ person, body }) => person.attempt(bookingRoutes.create, { body })),
  );
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(49);
  expect((await staff.call(bookingRoutes.list, { query: {} })).items).toHaveLength(1);
});

it('holds a slot by a database constraint', async () => {
  const [, other] = [await ask(10), await ask(11)];
  await expect(
    server.database.query('UPDATE bookings SET slot_start = $1 WHERE id = $2', [slotAt(DATE, 10), other.id]),
  ).rejects.toThrow('bookings_one_per_slot');
});

it('returns the same booking to a retry, and tells the shop once', async () => {
  expect(await ask()).toEqual(await ask(10, { slotStart: `${DATE}T10:00:00+09:00` }));
  expect(await news(staff)).toEqual(['3월 4일 10:00 예약 요청이 들어왔어요.']);
  expect([await isFree(10), await isFree(11)]).toEqual([false, true]);
});

it('refuses times off the grid, outside the hours, too soon or too far', async () => {
  for (const slotStart of [
    slotAt(DATE, 10.5),
    slotAt(DATE, 18),
    slotAt('2027-03-01', 10),
    slotAt('2027-04-30', 10),
  ]) {
    await refused(ask(10, { slotStart }), 'slot_not_offered');
  }
});

it('keeps a visit clear of the new slots when the hours move by half an hour', async () => {
  await ask(10);
  await addShop(server, { key, hours: 'mon-sun 09:30-18:30' });
  await refused(ask(10.5), 'slot_taken');
});

it('takes no new booking for a shop that lost its certification', async () => {
  await addShop(server, { key, certified: 'no' });
  await refused(ask(), 'not_found');
});

it('limits an owner to 20 upcoming bookings', async () => {
  for (let day = 10; day < 30; day++) await ask(10, { slotStart: slotAt(`2027-03-${day}`, 10) });
  await refused(ask(), 'too_many_bookings');
});

it('hides a booking from other owners and other shops', async () => {
  const params = await ask();
  const stranger = await server.signIn();
  const otherShop = await server.signIn('shop', { shopId: (await addShop(server)).id });
  for (const person of [stranger, otherShop]) {
    await refused(read(person, params), 'not_found');
    await refused(person.call(bookingRoutes.cancel, { params, body: { reason: '사유' } }), 'not_found');
    expect((await person.call(bookingRoutes.list, { query: {} })).items).toEqual([]);
  }
  await refused(ask(11, {}, stranger), 'not_found');
  await refused(owner.call(bookingRoutes.confirm, { params }), 'forbidden');
});

it('declines an unanswered request once, with two servers sweeping', async () => {
  const booking = await ask();
  server.clock.advance({ hours: 24 });
  await Promise.all([server.runJobs(), second.runJobs()]);
  expect(await news(owner)).toEqual(['한결모터스에서 답이 없어 3월 4일 10:00 예약 요청이 거절됐어요.']);
  expect(await read(owner, booking)).toMatchObject({ status: 'declined', endedBy: 'deadline' });
  expect(await isFree(10)).toBe(true);
});

it('refuses a late confirmation even when no sweep has run', async () => {
  const params = await ask(10, { slotStart: slotAt('2027-03-01', 12) });
  server.clock.advance({ hours: 3 });
  await refused(staff.call(bookingRoutes.confirm, { params }), 'booking_changed');
});

it('lets the owner cancel until two hours before', async () => {
  const [atNine, atTen] = [await confirmed(9), await confirmed(10)];
  server.clock.set(slotAt(DATE, 8));
  await refused(owner.call(bookingRoutes.cancel, { params: atNine, body: {} }), 'too_late_to_cancel');
  expect((await owner.attempt(bookingRoutes.cancel, { params: atTen })).body).toMatchObject({
    status: 'cancelled',
    endedBy: 'owner',
  });
  expect(await news(staff)).toContain('차주가 3월 4일 10:00 예약을 취소했어요.');
});

it('has the shop give a reason to cancel, and complete only a visit that has started', async () => {
  const [kept, dropped] = [await confirmed(10), await confirmed(11)];
  await refused(staff.call(bookingRoutes.cancel, { params: dropped, body: {} }), 'invalid_request');
  await staff.call(bookingRoutes.cancel, { params: dropped, body: { reason: '리프트 고장' } });
  await refused(staff.call(bookingRoutes.complete, { params: kept }), 'booking_changed');
  server.clock.set(kept.slotStart);
  await staff.call(bookingRoutes.complete, { params: kept });
  expect((await owner.call(bookingRoutes.list, { query: { view: 'past' } })).items).toMatchObject([
    { status: 'cancelled', reason: '리프트 고장' },
    { status: 'completed' },
  ]);
  expect(await news(owner)).toHaveLength(4);
});

it('blocks a free slot and closes a date, but never over a booking', async () => {
  const block = (hour, blocked = true) =>
    staff.call(scheduleRoutes.setBlocked, { body: { slotStart: slotAt(DATE, hour), blocked } });
  const close = (closed = true) =>
    staff.call(scheduleRoutes.setClosed, { params: { date: DATE }, body: { closed } });
  const params = await ask(10);
  expect((await block(9)).slots.slice(0, 2)).toMatchObject([
    { blocked: true },
    { booking: { id: params.id } },
  ]);
  expect(await staff.call(scheduleRoutes.summary, {})).toEqual({
    waiting: 1,
    days: [{ date: DATE, visits: 1 }],
  });
  await refused(ask(9), 'slot_taken');
  await refused(block(10), 'slot_taken');
  await refused(close(), 'day_has_bookings');

  await staff.call(bookingRoutes.decline, { params, body: { reason: '휴무' } });
  await block(9, false);
  expect(await close()).toEqual({ date: DATE, closed: true, slots: [] });
  await refused(ask(11), 'slot_not_offered');
  await close(false);
  expect(await isFree(9)).toBe(true);
});

it.each([
  ['car', () => owner.call(vehicleRoutes.remove, { params: { id: vehicleId } })],
  ['account', () => owner.call(accountRoutes.remove, { query: {} })],
])('cancels the future visits of a deleted %s and keeps nothing of the owner', async (_, remove) => {
  await owner.call(bookingRoutes.cancel, { params: await ask(11), body: {} });
  await ask(10, { note: '010-1234-5678' });
  await remove();
  expect((await news(staff))[0]).toBe('차주가 3월 4일 10:00 예약을 취소했어요.');
  expect((await staff.call(bookingRoutes.list, { query: {} })).items).toMatchObject([
    { status: 'cancelled', car: null, ownerId: null, ownerName: '', note: null },
  ]);
  expect(await isFree(10)).toBe(true);
});

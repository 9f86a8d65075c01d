import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@chageun/domain/contracts/account';
import { enquiryRoutes, type NewEnquiry } from '@chageun/domain/contracts/enquiries';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { addCar } from '../support/cars.ts';
import { canSeePhoto, hasPhotoFiles, uploadPlainPhoto } from '../support/plain-photo.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';
import { addShop } from '../support/shops.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function bothSides(shopChanges = {}) {
  const { id: shopId } = await addShop(server, { key: randomUUID(), ...shopChanges });
  const owner = await server.signIn('owner');
  const staff = await server.signIn('shop', { shopId });
  const body = { shopId, vehicleId: (await addCar(owner)).id, body: '얼마인가요?' };
  const enquire = (changes: Partial<NewEnquiry> = {}) =>
    owner.call(enquiryRoutes.create, { body: { ...body, ...changes } });
  return { owner, staff, body, enquire };
}

const unread = async (person: Person) => (await person.call(enquiryRoutes.unread, {})).count;
const notices = async (person: Person) => (await person.call(notificationRoutes.list, { query: {} })).items;

test("a shop gets the car and the owner's number but no plate, and each side is told of the other's message", async () => {
  const { owner, staff, enquire } = await bothSides();
  const { id } = await enquire({ contactPhone: '010.1234.5678' });
  const params = { id };
  expect([await unread(owner), await unread(staff)]).toEqual([0, 1]);

  const received = await staff.call(enquiryRoutes.get, { params });
  expect(received).toMatchObject({
    contactPhone: '+821012345678',
    car: { model: '아반떼 CN7', mileageKm: 42_000 },
  });
  expect(JSON.stringify(received)).not.toContain('123가');
  expect(await notices(staff)).toMatchObject([{ link: `/enquiries/${id}`, read: true }]);

  await staff.call(enquiryRoutes.reply, { params, body: { body: '9만원이에요.' } });
  expect([await unread(owner), await unread(staff)]).toEqual([1, 0]);
  expect(await notices(owner)).toMatchObject([{ body: '한결모터스에서 답장을 보냈어요.', read: false }]);
  expect((await owner.call(enquiryRoutes.list, { query: {} })).items).toMatchObject([
    { answered: true, unread: true, preview: '9만원이에요.' },
  ]);
});

test('sending again, even at the same moment, adds nothing', async () => {
  const { owner, staff, enquire } = await bothSides();
  const params = { id: randomUUID() };
  await Promise.all([enquire(params), enquire(params)]);
  const reply = { params, body: { id: randomUUID(), body: '네' } };
  await Promise.all([staff.call(enquiryRoutes.reply, reply), staff.call(enquiryRoutes.reply, reply)]);
  expect((await owner.call(enquiryRoutes.get, { params })).messages.map(({ body }) => body)).toEqual([
    '얼마인가요?',
    '네',
  ]);
  expect(await notices(owner)).toHaveLength(1);
});

test('another owner and another shop can neither read it, write to it nor see its photos', async () => {
  const { owner, staff, enquire } = await bothSides();
  const others = await bothSides();
  const photo = await uploadPlainPhoto(owner);
  const { id, vehicleId } = await enquire({ images: [photo] });
  expect(await canSeePhoto(staff, photo)).toBe(true);
  for (const stranger of [others.owner, others.staff]) {
    expect((await stranger.attempt(enquiryRoutes.get, { params: { id } })).status).toBe(404);
    expect(
      (await stranger.attempt(enquiryRoutes.reply, { params: { id }, body: { body: '?' } })).status,
    ).toBe(404);
    expect((await stranger.call(enquiryRoutes.list, { query: {} })).items).toEqual([]);
    expect(await canSeePhoto(stranger, photo)).toBe(false);
  }
  for (const borrowed of [{ id }, { vehicleId }])
    await expect(others.enquire(borrowed)).rejects.toMatchObject({ status: 404 });
});

test('an empty message, a bad number and an uncertified shop are refused', async () => {
  const { enquire } = await bothSides();
  for (const fault of [{ body: ' ' }, { contactPhone: '1234' }, { contactPhone: 'a@example.com' }]) {
    await expect(enquire(fault)).rejects.toMatchObject({ status: 400 });
  }
  await expect((await bothSides({ certified: 'no' })).enquire()).rejects.toMatchObject({ status: 404 });
});

test("it outlives its car, and goes with the owner's account along with the shop's photos", async () => {
  const { owner, staff, body, enquire } = await bothSides();
  const params = { id: (await enquire()).id };
  const photo = await uploadPlainPhoto(staff);
  await staff.call(enquiryRoutes.reply, { params, body: { images: [photo] } });
  await owner.call(vehicleRoutes.remove, { params: { id: body.vehicleId } });
  expect(await staff.call(enquiryRoutes.get, { params })).toMatchObject({ car: null, vehicleId: null });

  await owner.call(accountRoutes.remove, { query: {} });
  await server.runQueued();
  expect((await staff.attempt(enquiryRoutes.get, { params })).status).toBe(404);
  expect(await notices(staff)).toEqual([]);
  expect(await hasPhotoFiles(server, photo)).toBe(false);
});

test("a deleted shop account's reply keeps its words and lists no photos", async () => {
  const { owner, staff, enquire } = await bothSides();
  const params = { id: (await enquire()).id };
  await staff.call(enquiryRoutes.reply, {
    params,
    body: { body: '네', images: [await uploadPlainPhoto(staff)] },
  });
  await staff.call(accountRoutes.remove, { query: {} });
  const { messages } = await owner.call(enquiryRoutes.get, { params });
  expect(messages[1]).toMatchObject({ body: '네', authorId: null, images: [] });
});

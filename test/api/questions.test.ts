import { randomUUID } from 'node:crypto';
import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { questionRoutes as routes } from '@chageun/domain/contracts/questions';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { UsersService } from '../../backend/src/auth/users.service.ts';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { loadCatalogue } from '../support/cars.ts';
import { addExpense } from '../support/log.ts';
import { canSeePhoto, hasPhotoFiles, uploadPlainPhoto } from '../support/plain-photo.ts';
import { askingOwner, reply, threadOf } from '../support/questions.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let engineer: Person;

beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
  await loadServiceItems(server);
  engineer = await server.signIn('engineer', { displayName: '샘플 정비사' });
});
afterAll(() => server.close());

const notificationsOf = async (person: Person) =>
  (await person.call(notificationRoutes.list, { query: {} })).items;

async function serviceItem(model: string, key: string) {
  const { items } = await engineer.call(maintenanceRoutes.serviceItems, { query: { model } });
  return items.find((item) => item.key === key)!;
}

describe('asking', () => {
  test('engineers get what the preview showed, and nothing private', async () => {
    const { owner, car, ask } = await askingOwner(server, { displayName: '비공개이름' });
    const oil = await serviceItem('avante-cn7', 'engine-oil');
    const secrets = { amountKrw: 7_654_321, merchant: '비공개상호', note: '비공개메모' };
    await addExpense(owner, {
      vehicleId: car.id,
      category: 'maintenance',
      odometerKm: 40_000,
      serviceItemIds: [oil.id],
      ...secrets,
    });
    await addExpense(owner, { vehicleId: car.id, category: 'fuel' });

    const { usualWaitMinutes: _wait, ...shown } = await owner.call(routes.preview, {
      query: { vehicleId: car.id },
    });
    const seen = await threadOf(engineer, await reply(owner, await ask()));

    expect(seen).toMatchObject({ ...shown, status: 'open', mileageKm: 42_000 });
    expect(seen.recentWork).toEqual([
      {
        date: '2024-03-10',
        km: 40_000,
        category: 'maintenance',
        items: [{ name: oil.name, nameEn: oil.nameEn }],
      },
    ]);
    expect(JSON.stringify(seen)).not.toMatch(/비공개|7654321|123가4567/);
    expect((await ask({ includeHistory: false })).recentWork).toBeNull();
  });

  test('sending one question many times at once stores it once', async () => {
    const { owner, ask } = await askingOwner(server);
    const draft = { id: randomUUID(), images: [await uploadPlainPhoto(owner)] };
    await Promise.all([ask(draft), ask(draft), ask(draft)]);
    expect((await owner.call(routes.list, { query: {} })).items).toMatchObject([{ id: draft.id }]);
  });

  test('five photos are taken and a sixth is refused, on a question and on a message', async () => {
    const { owner, ask } = await askingOwner(server);
    const images = await Promise.all(Array.from({ length: 6 }, () => uploadPlainPhoto(owner)));
    await expect(ask({ images })).rejects.toMatchObject({ code: 'invalid_request' });
    await expect(reply(owner, await ask(), { images })).rejects.toMatchObject({ code: 'invalid_request' });
    expect((await ask({ images: images.slice(1) })).images).toHaveLength(5);
  });

  test.each([{ body: ' \n' }, { body: '가'.repeat(5_001) }, { category: 'wings' }, { lamps: ['lava'] }])(
    'bad input %# is refused',
    async (changes) => {
      const { ask } = await askingOwner(server);
      await expect(ask(changes)).rejects.toMatchObject({ status: 400 });
    },
  );
});

describe('a thread', () => {
  test('is answered by a reply, opened by a follow-up and closed with what fixed it', async () => {
    const { owner, ask } = await askingOwner(server);
    const question = await ask();
    const pads = await serviceItem('avante-cn7', 'front-pads');

    const answered = await reply(engineer, question, {
      urgency: 'this_week',
      cause: '패드 마모',
      serviceItemIds: [pads.id],
    });
    expect(answered).toMatchObject({
      status: 'answered',
      unread: true,
      urgency: 'this_week',
      cause: '패드 마모',
    });
    expect(answered.messages).toMatchObject([
      {
        authorName: '샘플 정비사',
        serviceItems: [{ key: 'front-pads', priceLowKrw: pads.priceLowKrw, priceHighKrw: pads.priceHighKrw }],
      },
    ]);
    expect(await notificationsOf(owner)).toMatchObject([{ link: `/questions/${question.id}`, read: false }]);
    expect(await owner.call(routes.unread)).toEqual({ count: 1 });

    await owner.call(routes.markRead, { params: question });
    expect(await notificationsOf(owner)).toMatchObject([{ read: true }]);
    expect(await owner.call(routes.unread)).toEqual({ count: 0 });

    const followedUp = await reply(owner, question, { urgency: 'stop', cause: '내 생각' });
    expect(followedUp).toMatchObject({ status: 'open', claim: null, urgency: 'this_week' });
    expect(followedUp.messages[1]).toMatchObject({ authorRole: 'owner', urgency: null, cause: null });
    expect((await notificationsOf(engineer))[0].link).toBe(`/staff-questions?id=${question.id}`);

    const closed = await owner.call(routes.close, { params: question, body: { resolution: '패드 교체' } });
    expect(closed).toMatchObject({ status: 'closed', closedBy: 'owner', resolution: '패드 교체' });
    await expect(reply(engineer, question)).rejects.toMatchObject({ code: 'question_closed' });
  });

  test('an engineer can close it, and the owner is told and can ask again', async () => {
    const { owner, ask } = await askingOwner(server);
    const closed = await engineer.call(routes.close, { params: await ask(), body: {} });
    expect(closed).toMatchObject({ status: 'closed', closedBy: 'engineer', claim: null });
    expect(await notificationsOf(owner)).toMatchObject([{ body: '정비사가 상담을 마쳤어요.' }]);
    expect(await reply(owner, closed)).toMatchObject({ status: 'open', closedBy: null });
  });

  test('a repeated answer is stored and announced once', async () => {
    const { owner, ask } = await askingOwner(server);
    const [question, id] = [await ask(), randomUUID()];
    await Promise.all([reply(engineer, question, { id }), reply(engineer, question, { id })]);
    expect((await threadOf(owner, question)).messages).toHaveLength(1);
    expect(await notificationsOf(owner)).toHaveLength(1);
  });

  test('a message needs words or a photo', async () => {
    const { owner, ask } = await askingOwner(server);
    const question = await ask();
    await expect(reply(owner, question, { body: ' ' })).rejects.toMatchObject({ status: 400 });
    const images = [await uploadPlainPhoto(owner)];
    expect((await reply(owner, question, { body: '', images })).messages).toMatchObject([{ images }]);
  });

  test("another model's price is refused, and the refused answer leaves no trace", async () => {
    const { owner, ask } = await askingOwner(server);
    const question = await ask();
    const serviceItemIds = [(await serviceItem('ioniq-5', 'front-pads')).id];
    await expect(reply(engineer, question, { serviceItemIds })).rejects.toMatchObject({ status: 400 });
    expect(await threadOf(owner, question)).toEqual(question);
    expect(await notificationsOf(owner)).toEqual([]);
  });

  test('only an answer can be marked helpful', async () => {
    const { owner, ask } = await askingOwner(server);
    const { id, messages } = await reply(owner, await reply(engineer, await ask()));
    const mark = (index: number) =>
      owner.call(routes.markHelpful, {
        params: { id, messageId: messages[index].id },
        body: { helpful: true },
      });
    expect((await mark(0)).messages.map(({ helpful }) => helpful)).toEqual([true, false]);
    await expect(mark(1)).rejects.toMatchObject({ status: 404 });
  });
});

describe('privacy', () => {
  async function threadWithPhotos() {
    const { owner, car, ask } = await askingOwner(server);
    const photos = await Promise.all([owner, engineer, owner].map(uploadPlainPhoto));
    const asked = await ask({ images: [photos[0]] });
    await reply(engineer, asked, { images: [photos[1]] });
    return { owner, car, photos, question: await reply(owner, asked, { images: [photos[2]] }) };
  }

  test('no other owner and no shop can read or change a thread, or see its photos', async () => {
    const { owner, car, photos, question } = await threadWithPhotos();
    const { owner: stranger, ask } = await askingOwner(server);
    const shop = await server.signIn('shop');
    const params = { id: question.id, messageId: question.messages[0].id };

    for (const route of [
      routes.get,
      routes.reply,
      routes.markRead,
      routes.markHelpful,
      routes.close,
      routes.remove,
    ]) {
      const request = { params, ...('body' in route && { body: { body: '안녕하세요', helpful: true } }) };
      expect((await stranger.attempt(route, request)).status, route.summary).toBe(404);
      expect((await shop.attempt(route, request)).status, route.summary).toBe(403);
    }
    for (const url of photos) {
      const seen = await Promise.all(
        [owner, engineer, stranger, shop].map((viewer) => canSeePhoto(viewer, url)),
      );
      expect(seen).toEqual([true, true, false, false]);
    }
    await expect(ask({ id: question.id })).rejects.toMatchObject({ status: 404 });
    await expect(ask({ vehicleId: car.id })).rejects.toMatchObject({ status: 404 });
    await expect(ask({ images: [photos[0]] })).rejects.toMatchObject({ code: 'photo_unavailable' });
    expect((await stranger.attempt(routes.preview, { query: { vehicleId: car.id } })).status).toBe(404);
    expect((await stranger.call(routes.list, { query: {} })).items).toEqual([]);
    expect(await threadOf(owner, question)).toEqual(question);
  });

  test("an answer outlives its engineer's account, with no name or photos", async () => {
    const { owner, ask } = await askingOwner(server);
    const leaver = await server.signIn('engineer');
    const question = await reply(leaver, await ask(), { images: [await uploadPlainPhoto(leaver)] });
    await server.app.get(UsersService).remove(leaver.id, { erasePosts: false });
    expect(await threadOf(owner, question)).toMatchObject({
      claim: null,
      messages: [{ body: question.messages[0].body, authorId: null, authorName: null, images: [] }],
    });
  });

  test.each(['question', 'car', 'account'])(
    'deleting the %s removes the thread, its photos and its notifications',
    async (what) => {
      const { owner, car, photos, question } = await threadWithPhotos();
      if (what === 'account') await server.app.get(UsersService).remove(owner.id, { erasePosts: false });
      else if (what === 'car') await owner.call(vehicleRoutes.remove, { params: car });
      else await owner.call(routes.remove, { params: question });
      await server.runQueued();

      await expect(threadOf(engineer, question)).rejects.toMatchObject({ status: 404 });
      for (const url of photos) expect(await hasPhotoFiles(server, url)).toBe(false);
      expect(await server.database.query('SELECT FROM notifications WHERE user_id = $1', [owner.id])).toEqual(
        [],
      );
    },
  );
});

test("a deleted question leaves no notification behind, the engineer's included", async () => {
  const answerer = await server.signIn('engineer');
  const { owner, ask } = await askingOwner(server);
  const question = await ask();
  await reply(answerer, question);
  await reply(owner, question);
  const counts = () =>
    Promise.all([owner, answerer].map(async (person) => (await notificationsOf(person)).length));
  expect(await counts()).toEqual([1, 1]);
  await owner.call(routes.remove, { params: { id: question.id } });
  expect(await counts()).toEqual([0, 0]);
});

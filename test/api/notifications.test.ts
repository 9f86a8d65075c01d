import { randomUUID } from 'node:crypto';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { notificationRoutes as routes } from '@chageun/domain/contracts/notifications';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { NotificationsService } from '../../backend/src/notifications/notifications.service.ts';
import { startExpoService } from '../support/expo-service.ts';
import { askingOwner, reply } from '../support/questions.ts';
import { type Person, startTestServer } from '../support/server.ts';

const expo = await startExpoService();
// The SDK reads its address once, as it is imported.
vi.stubEnv('EXPO_BASE_URL', expo.url);
const { ExpoPushSender } = await import('../../backend/src/delivery/expo-push.ts');
const server = await startTestServer({
  ports: { push: new ExpoPushSender({ accessToken: 'sample-token' }) },
});

beforeEach(async () => {
  await server.database.query('DELETE FROM push_devices');
  server.clock.advance({ minutes: 1 });
  Object.assign(expo, { batches: [], faults: [], receiptRequests: 0 });
});
afterAll(async () => {
  await server.close();
  expo.close();
});

const pushes = () => expo.batches.flatMap(({ messages }) => messages);
const listOf = (person: Person, cursor?: string) => person.call(routes.list, { query: { cursor } });

async function register(person: Person, token = `ExponentPushToken[${randomUUID()}]`) {
  await person.call(routes.registerDevice, { body: { token } });
  return { person, token };
}

const withPhone = async () => register(await server.signIn('owner'));

function notify({ id: userId }: Person, count = 1, manager = server.database.manager) {
  const notices = Array.from({ length: count }, (_, index) => ({
    userId,
    kind: 'bookings' as const,
    link: '/bookings',
    text: { ko: `소식 ${index}`, en: `News ${index}` },
  }));
  return server.app.get(NotificationsService).notify(manager, notices);
}

async function after(minutes: number) {
  server.clock.advance({ minutes });
  await server.runJobs();
}

describe('the list', () => {
  test("is paged newest first, and only the caller's own can be marked read", async () => {
    const [person, other] = [await server.signIn('owner'), await server.signIn('owner')];
    await notify(person, 32);
    const { items, nextCursor } = await listOf(person);
    expect(items[0]).toMatchObject({ title: '정비소 예약', body: '소식 31', read: false });
    expect(await listOf(person, nextCursor)).toMatchObject({
      items: [{ body: '소식 1' }, { body: '소식 0' }],
      nextCursor: null,
    });
    expect((await listOf(other, nextCursor)).items).toEqual([]);

    await other.call(routes.markRead, { body: { id: items[0].id } });
    await person.call(routes.markRead, { body: { id: items[1].id } });
    expect(await person.call(routes.unread)).toEqual({ count: 31 });
    await person.call(routes.markRead, { body: {} });
    expect(await person.call(routes.unread)).toEqual({ count: 0 });
  });

  test('says nothing of an event that was rolled back', async () => {
    const { person } = await withPhone();
    const failing = server.database.transaction((manager) =>
      notify(person, 1, manager).then(() => Promise.reject(new Error('No'))),
    );
    await expect(failing).rejects.toThrow('No');
    await server.runJobs();
    expect([(await listOf(person)).items, pushes()]).toEqual([[], []]);
  });

  test('keeps a muted kind, which sends no push', async () => {
    const { person } = await withPhone();
    const setEnabled = (enabled: boolean) =>
      person.call(routes.setPreference, { params: { kind: 'bookings' }, body: { enabled } });
    expect(await setEnabled(false)).toEqual({ muted: ['bookings'] });
    await notify(person);
    expect(await setEnabled(true)).toEqual({ muted: [] });
    await notify(person);
    await server.runQueued();
    expect([(await listOf(person)).items.length, pushes().length]).toEqual([2, 1]);
  });
});

describe('push', () => {
  test("carries an answer in the owner's language, with none of its words, once", async () => {
    const { owner, ask } = await askingOwner(server, { locale: 'en' });
    const { token } = await register(owner);
    const { id } = await reply(await server.signIn('engineer'), await ask(), {
      body: 'Call 010-1234-5678',
      urgency: 'stop',
    });
    await server.runQueued();
    await after(14);
    expect(expo.receiptRequests).toBe(0);
    await after(1);
    await after(60);

    expect(expo).toMatchObject({ receiptRequests: 1, authorization: 'Bearer sample-token' });
    expect(pushes()).toMatchObject([
      {
        to: token,
        title: 'Engineer advice',
        body: 'An engineer advises you to stop driving your car. Pull over safely, then read the answer.',
        data: { link: `/questions/${id}`, notificationId: (await listOf(owner)).items[0].id },
      },
    ]);
  });

  test('backs off while the service is away, and goes out once it is back', async () => {
    const { person } = await withPhone();
    expo.faults.push(503, 'drop');
    await notify(person);
    await server.runJobs();
    expect((await listOf(person)).items).toHaveLength(1);
    await after(1);
    await after(1);
    expect([expo.faults, pushes()]).toEqual([[], []]);
    await after(1);
    expect(pushes()).toHaveLength(1);
  });

  test('goes out although the server that took its job was killed', async () => {
    const { person } = await withPhone();
    await notify(person);
    await server.database.query(
      'SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))',
    );
    await server.runQueued();
    expect(pushes()).toEqual([]);
    await after(1);
    expect(pushes()).toHaveLength(1);
  });

  test('is given up after a day', async () => {
    await notify((await withPhone()).person);
    expo.faults.push(500);
    await server.runQueued();
    await after(24 * 60 + 1);
    expect(pushes()).toEqual([]);
  });

  test.each(['ticketErrors', 'receiptErrors'] as const)(
    'drops a dead token named in %s, and no other',
    async (where) => {
      const [dead, alive] = [await withPhone(), await withPhone()];
      expo[where].set(dead.token, 'DeviceNotRegistered');
      for (let round = 0; round < 2; round++) {
        await notify(dead.person);
        await notify(alive.person);
        await server.runQueued();
        await after(15);
      }
      expect(pushes().map(({ to }) => to)).toEqual([dead.token, alive.token, alive.token]);
    },
  );

  test.each([
    ['ticketErrors', 'MessageRateExceeded', 2],
    ['receiptErrors', 'MessageRateExceeded', 2],
    ['ticketErrors', 'MessageTooBig', 1],
  ] as const)('with %s of %s is sent %i times', async (where, error, times) => {
    const { person, token } = await withPhone();
    expo[where].set(token, error);
    await notify(person);
    await server.runQueued();
    await after(15);
    expect(pushes()).toHaveLength(times);
  });

  test('stops at sign-out, and never reaches the next person to hold the phone', async () => {
    const [leaver, seller] = [await withPhone(), await withPhone()];
    await notify(leaver.person);
    await notify(seller.person);
    await leaver.person.call(authRoutes.signOut);
    await register(await server.signIn('owner'), seller.token);
    await notify(seller.person);
    await server.runJobs();
    expect(pushes()).toEqual([]);
  });

  test('from two workers at once sends each message once, a hundred at most in a request', async () => {
    await notify((await withPhone()).person, 230);
    await Promise.all([server.runJobs(), server.runJobs()]);
    expect(pushes()).toHaveLength(230);
    expect(new Set(pushes().map(({ body }) => body)).size).toBe(230);
    expect(Math.max(...expo.batches.map(({ messages }) => messages.length))).toBe(100);
  });
});

describe('the Expo adapter', () => {
  const message = {
    token: 'ExponentPushToken[a]',
    title: 'a',
    body: 'b',
    data: { notificationId: '', link: '/' },
  };

  test('keeps to 600 messages a second', async () => {
    const started = performance.now();
    await new ExpoPushSender().send(Array(301).fill(message));
    expect(expo.batches.map(({ messages }) => messages.length)).toEqual([100, 100, 100, 1]);
    expect(expo.batches[3].at - started).toBeGreaterThan(490);
  });

  test('waits out a 429', async () => {
    expo.faults.push(429);
    expect(await new ExpoPushSender().send([message])).toMatchObject([{ outcome: 'accepted' }]);
  });

  test('does not wait for ever', async () => {
    expo.faults.push('hang');
    await expect(new ExpoPushSender({ timeoutMs: 100 }).send([message])).rejects.toThrow('in time');
  });
});

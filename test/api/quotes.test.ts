import { randomUUID } from 'node:crypto';
import { maintenanceRoutes } from '@chageun/domain/contracts/maintenance';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { photoIdOf, photoRoutes } from '@chageun/domain/contracts/photos';
import { quoteRoutes, type Verdict } from '@chageun/domain/contracts/quotes';
import type { RequestOf } from '@chageun/domain/contracts/route';
import { vehicleRoutes } from '@chageun/domain/contracts/vehicles';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { loadServiceItems } from '../../dev/samples/care.ts';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { repairPaper } from '../support/papers.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Person;
let engineer: Person;
let vehicleId: string;

const OIL = { item: '엔진오일 교환', priceKrw: 120_000 };
const NOISE = { item: '하부 소음 수리', priceKrw: 50_000 };

const send = (changes: Partial<RequestOf<typeof quoteRoutes.create>['body']> = {}, sender = owner) =>
  sender.call(quoteRoutes.create, { body: { vehicleId, lines: [OIL, NOISE], ...changes } });
const review = (id: string, verdicts: Verdict[], by = engineer) =>
  by.attempt(quoteRoutes.review, {
    params: { id },
    body: { lines: verdicts.map((verdict) => ({ verdict })) },
  });
const notificationsOf = async (person: Person) =>
  (await person.call(notificationRoutes.list, { query: {} })).items;
const oilOf = async (model: string) =>
  (await owner.call(maintenanceRoutes.serviceItems, { query: { model } })).items.find(
    ({ key }) => key === 'engine-oil',
  )!;

beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
  await loadServiceItems(server);
  engineer = await server.signIn('engineer');
});
beforeEach(async () => {
  owner = await server.signIn();
  vehicleId = (await addCar(owner)).id;
});
afterAll(() => server.close());

describe('sending a quote', () => {
  it('flags a high line at once, and gives no verdict', async () => {
    expect(await send()).toMatchObject({
      status: 'pending',
      lines: [
        { flaggedHigh: true, verdict: null, standard: { priceHighKrw: 80_000 } },
        { flaggedHigh: false, verdict: null, standard: null },
      ],
    });
  });

  it("follows the owner's choice of service item, and of VAT", async () => {
    const lines = [
      { ...OIL, serviceItemId: null },
      { item: '기본 패키지', priceKrw: 100_000, serviceItemId: (await oilOf('avante-cn7')).id },
    ];
    expect((await send({ lines, vatIncluded: false })).lines.map(({ flaggedHigh }) => flaggedHigh)).toEqual([
      false,
      true,
    ]);
    await expect(send({ lines: [{ ...OIL, serviceItemId: randomUUID() }] })).rejects.toMatchObject({
      status: 404,
    });
  });

  it('works for a model with no guide', async () => {
    const unlisted = await addCar(owner, { plate: '11가1111', model: '목록에 없는 차' });
    expect((await send({ vehicleId: unlisted.id })).lines[0]).toMatchObject({
      standard: null,
      flaggedHigh: false,
    });
  });

  it('makes one quote when it is sent twice', async () => {
    const id = randomUUID();
    await Promise.all([send({ id }), send({ id })]);
    expect((await owner.call(quoteRoutes.list, { query: {} })).items).toHaveLength(1);
  });

  it.each([0, 51])('refuses %i lines', async (length) => {
    await expect(send({ lines: Array.from({ length }, () => OIL) })).rejects.toMatchObject({ status: 400 });
  });
});

describe('who sees a quote', () => {
  it('is its owner and engineers, who learn neither plate nor owner', async () => {
    const params = { id: (await send()).id };
    const stranger = await server.signIn();
    expect((await stranger.attempt(quoteRoutes.get, { params })).status).toBe(404);
    expect((await stranger.attempt(quoteRoutes.remove, { params })).status).toBe(404);
    expect(await stranger.call(quoteRoutes.list, { query: {} })).toMatchObject({
      items: [],
      pendingCount: 0,
    });
    await expect(send({}, stranger)).rejects.toMatchObject({ status: 404 });
    await expect(send({ ...params, vehicleId: (await addCar(stranger)).id }, stranger)).rejects.toMatchObject(
      { status: 404 },
    );
    expect(JSON.stringify(await engineer.call(quoteRoutes.get, { params }))).not.toMatch(
      new RegExp(`123가4567|${owner.id}`),
    );
  });

  it.each(['quote', 'car'])('covers its photo, until the %s is deleted', async (deleted) => {
    const { url } = await owner.call(photoRoutes.upload, { image: await repairPaper('자동차 정비 견적서') });
    const statusFor = async (person: Person) =>
      (await person.attempt(photoRoutes.download, { params: { id: photoIdOf(url) } })).status;
    expect(await statusFor(engineer)).toBe(404);
    const { id } = await send({ imageUrl: url });
    expect([await statusFor(engineer), await statusFor(await server.signIn())]).toEqual([200, 404]);
    await (deleted === 'car'
      ? owner.call(vehicleRoutes.remove, { params: { id: vehicleId } })
      : owner.call(quoteRoutes.remove, { params: { id } }));
    expect([await statusFor(engineer), await statusFor(owner)]).toEqual([404, 404]);
    expect((await engineer.attempt(quoteRoutes.get, { params: { id } })).status).toBe(404);
  });
});

describe('a review', () => {
  it('needs an engineer and a verdict for every line', async () => {
    const { id } = await send();
    expect((await review(id, ['fair', 'fair'], owner)).status).toBe(403);
    expect((await review(id, ['fair'])).status).toBe(400);
    expect((await review(id, ['fair', 'fair', 'fair'])).status).toBe(400);
    expect((await owner.call(quoteRoutes.get, { params: { id } })).status).toBe('pending');
  });

  it('counts once and tells the owner once, however many engineers send one', async () => {
    const { id } = await send();
    const engineers = [engineer, await server.signIn('engineer')];
    const reviewAtOnce = async () =>
      (await Promise.all(engineers.map((by) => review(id, ['high', 'unknown'], by)))).map(
        ({ status }) => status,
      );
    const statuses = await reviewAtOnce();
    expect(statuses.toSorted()).toEqual([201, 409]);
    expect(await reviewAtOnce()).toEqual(statuses);
    expect(await notificationsOf(owner)).toMatchObject([{ kind: 'quotes', link: `/quotes/${id}` }]);
  });

  it('keeps the flag and range that the owner saw, unless it corrects the service item', async () => {
    const { id } = await send();
    const oil = await oilOf('avante-cn7');
    await server.database.query('UPDATE service_items SET price_high_krw = 200000 WHERE id = $1', [oil.id]);
    const { lines } = await engineer.call(quoteRoutes.review, {
      params: { id },
      body: { lines: [{ verdict: 'fair' }, { verdict: 'low', serviceItemId: oil.id }] },
    });
    await loadServiceItems(server);
    expect(lines).toMatchObject([
      { verdict: 'fair', flaggedHigh: true, standard: { priceHighKrw: 80_000 } },
      { verdict: 'low', flaggedHigh: false, standard: { priceHighKrw: 200_000 } },
    ]);
  });
});

it('pages the queue oldest first, and the history newest first, with no quote lost between pages', async () => {
  for (let count = 0; count < 32; count++) {
    if (count % 4 === 0) server.clock.advance({ hours: 1 });
    await send();
  }
  const everyPage = async (status?: 'pending') => {
    const first = await owner.call(quoteRoutes.list, { query: { status } });
    const second = await owner.call(quoteRoutes.list, { query: { status, cursor: first.nextCursor! } });
    expect(second.nextCursor).toBeNull();
    return [...first.items, ...second.items].map(({ createdAt, id }) => createdAt + id);
  };
  const queue = await everyPage('pending');
  expect(new Set(queue).size).toBe(32);
  expect(queue).toEqual(queue.toSorted());
  expect(await everyPage()).toEqual(queue.toReversed());
});

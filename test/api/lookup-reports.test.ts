import { catalogueRoutes } from '@chageun/domain/contracts/catalogue';
import { lookupReportRoutes as routes } from '@chageun/domain/contracts/lookup-reports';
import { notificationRoutes } from '@chageun/domain/contracts/notifications';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { loadCatalogue } from '../support/cars.ts';
import { canSeePhoto, hasPhotoFiles, uploadPlainPhoto } from '../support/plain-photo.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

const RAY = { maker: '기아', model: '레이', year: 2020, fuelType: 'gasoline' } as const;

let server: TestServer;
let owner: Person;
let engineer: Person;

beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
  engineer = await server.signIn('engineer');
});
beforeEach(async () => {
  await server.database.query('DELETE FROM lookup_reports');
  owner = await server.signIn();
});
afterAll(() => server.close());

const report = (plate: string, more = {}, sender = owner) =>
  sender.call(routes.create, { body: { plate, correctModel: '기아 레이', ...more } });
const lookUp = (plate: string) => owner.call(catalogueRoutes.lookUp, { query: { plate } });
const noticesOf = async (person: Person) => (await person.call(notificationRoutes.list, { query: {} })).items;

test('a report records its sender, and an empty model when nothing was found', async () => {
  expect(await report('123가 4567')).toMatchObject({
    senderId: owner.id,
    plate: '123가4567',
    returnedModel: '아반떼 CN7',
    status: 'open',
  });
  expect((await report('99가9999')).returnedModel).toBe('');
});

test('sending a report again replaces it and its photo', async () => {
  const imageUrl = await uploadPlainPhoto(owner);
  const first = await report('123가4567', { imageUrl });
  expect(await report('123가4567', { imageUrl })).toEqual(first);
  expect(await report('123가4567', { note: '2020년식' })).toEqual({
    ...first,
    note: '2020년식',
    imageUrl: null,
  });
  expect(await canSeePhoto(owner, imageUrl)).toBe(false);
  expect((await engineer.call(routes.list, { query: {} })).openCount).toBe(1);
});

test('a report and its photo are seen by the sender and engineers alone', async () => {
  const imageUrl = await uploadPlainPhoto(owner);
  const { id } = await report('123가4567', { imageUrl });
  const stranger = await server.signIn();
  expect([await canSeePhoto(engineer, imageUrl), await canSeePhoto(stranger, imageUrl)]).toEqual([
    true,
    false,
  ]);
  expect((await stranger.attempt(routes.get, { params: { id } })).status).toBe(404);
  expect(await stranger.call(routes.list, { query: {} })).toMatchObject({ items: [], openCount: 0 });
  expect((await owner.call(routes.get, { params: { id } })).record).toBeNull();
  expect((await engineer.call(routes.get, { params: { id } })).record?.model).toBe('아반떼 CN7');
  expect((await owner.attempt(routes.fix, { params: { id }, body: RAY })).status).toBe(403);
});

test('fixing replaces the whole record, tells the owner and deletes the photo', async () => {
  const imageUrl = await uploadPlainPhoto(owner);
  const { id } = await report('234나5678', { imageUrl });
  expect(await hasPhotoFiles(server, imageUrl)).toBe(true);
  expect(await engineer.call(routes.fix, { params: { id }, body: RAY })).toMatchObject({
    status: 'fixed',
    imageUrl: null,
  });
  expect(await lookUp('234나5678')).toMatchObject({ ...RAY, modelKey: 'ray', trim: null, seats: null });
  expect(await noticesOf(owner)).toMatchObject([{ kind: 'reports', link: `/reports/${id}` }]);
  await server.runQueued();
  expect(await hasPhotoFiles(server, imageUrl)).toBe(false);
});

test('fixing a plate that was not found adds its record', async () => {
  const { id } = await report('88가8888');
  await engineer.call(routes.fix, { params: { id }, body: { ...RAY, maker: 'Lotus', model: 'Elise' } });
  expect(await lookUp('88가8888')).toMatchObject({ model: 'Elise', modelKey: null });
});

test('rejecting leaves the record, gives the reason and deletes the photo', async () => {
  const imageUrl = await uploadPlainPhoto(owner);
  const { id } = await report('34다7890', { imageUrl });
  await engineer.call(routes.reject, { params: { id }, body: { reason: '번호가 달라요' } });
  expect(await noticesOf(owner)).toHaveLength(1);
  expect(await owner.call(routes.get, { params: { id } })).toMatchObject({
    status: 'rejected',
    reason: '번호가 달라요',
  });
  expect((await lookUp('34다7890')).model).toBe('쏘나타 DN8');
  expect(await canSeePhoto(owner, imageUrl)).toBe(false);
});

test('of two engineers deciding at once, one is told that it is closed', async () => {
  const params = { id: (await report('77가7777')).id };
  const answers = await Promise.all([
    engineer.attempt(routes.fix, { params, body: RAY }),
    engineer.attempt(routes.reject, { params, body: { reason: 'No' } }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await noticesOf(owner)).toHaveLength(1);
});

test('the queue has the longest wait first, and closed reports apart', async () => {
  const ids = [];
  for (const plate of ['10가1001', '10가1002', '10가1003']) {
    server.clock.advance({ minutes: 1 });
    ids.push((await report(plate)).id);
  }
  await engineer.call(routes.reject, { params: { id: ids[1] }, body: { reason: 'No' } });
  const shelf = async (status) =>
    (await engineer.call(routes.list, { query: { status } })).items.map(({ id }) => id);
  expect([await shelf('open'), await shelf('closed')]).toEqual([[ids[0], ids[2]], [ids[1]]]);
});

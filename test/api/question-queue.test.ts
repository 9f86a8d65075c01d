import { queueRoutes, savedReplyRoutes } from '@chageun/domain/contracts/question-queue';
import { questionRoutes } from '@chageun/domain/contracts/questions';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { addCar, loadCatalogue } from '../support/cars.ts';
import { askingOwner, reply, threadOf } from '../support/questions.ts';
import { type Person, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let first: Person;
let second: Person;
let asker: Awaited<ReturnType<typeof askingOwner>>;

beforeAll(async () => {
  server = await startTestServer();
  await loadCatalogue(server);
  [first, second] = [await server.signIn('engineer'), await server.signIn('engineer')];
});
beforeEach(async () => {
  await server.database.query('DELETE FROM questions');
  asker = await askingOwner(server);
});
afterAll(() => server.close());

function askLater(changes = {}) {
  server.clock.advance({ minutes: 1 });
  return asker.ask(changes);
}

const idsIn = async (query = {}, engineer = first) =>
  (await engineer.call(queueRoutes.list, { query })).items.map(({ id }) => id);

test('only engineers reach the queue', async () => {
  const params = await askLater();
  for (const route of Object.values(queueRoutes))
    expect((await asker.owner.attempt(route, { params })).status).toBe(403);
});

test('safety comes first, then the longest waiting, across pages', async () => {
  const [ordinary, unsafe] = [[], []];
  for (let index = 0; index < 33; index++) {
    if (index === 20) asker = await askingOwner(server);
    const danger = [{ body: '보닛에서 연기가 나요' }, { lamps: ['oil_pressure'] }][(index + 1) % 16];
    (danger ? unsafe : ordinary).push((await askLater(danger)).id);
  }
  const { nextCursor: cursor } = await first.call(queueRoutes.list, { query: {} });
  expect([...(await idsIn()), ...(await idsIn({ cursor }))]).toEqual([...unsafe, ...ordinary]);
  expect(await first.call(queueRoutes.counts)).toEqual({ waiting: 33, mine: 0 });
});

test('adding detail keeps a place in the queue, and adding a danger sign jumps it', async () => {
  const [older, newer] = [await askLater(), await askLater()];
  server.clock.advance({ minutes: 1 });
  await reply(asker.owner, older, { body: '왼쪽이에요' });
  expect(await idsIn()).toEqual([older.id, newer.id]);
  await reply(asker.owner, newer, { body: '이제 페달이 푹 꺼져요' });
  expect(await idsIn()).toEqual([newer.id, older.id]);
});

test('a sign that an engineer has cleared stays cleared, and a new one outdates that judgement', async () => {
  const question = await reply(first, await askLater({ body: '아침에 배기구에서 흰 연기가 나요' }), {
    urgency: 'watch',
  });
  expect(await reply(asker.owner, question)).toMatchObject({ dangerSigns: [], urgency: 'watch' });
  expect(await reply(asker.owner, question, { body: '과열됐어요' })).toMatchObject({
    dangerSigns: ['overheating'],
    urgency: null,
  });
});

test('a claim keeps colleagues out until it is released', async () => {
  const params = await askLater();
  await first.call(queueRoutes.claim, { params });
  expect(await first.call(queueRoutes.counts)).toEqual({ waiting: 1, mine: 1 });
  expect(await second.call(queueRoutes.counts)).toEqual({ waiting: 0, mine: 0 });

  const refusal = { code: 'question_claimed' };
  await second.call(queueRoutes.release, { params });
  await expect(second.call(queueRoutes.claim, { params })).rejects.toMatchObject(refusal);
  await expect(reply(second, params)).rejects.toMatchObject(refusal);
  await expect(second.call(questionRoutes.close, { params, body: {} })).rejects.toMatchObject(refusal);

  await first.call(queueRoutes.release, { params });
  expect(await reply(second, params)).toMatchObject({ status: 'answered', claim: { engineerId: second.id } });
});

test('a claim lapses 15 minutes after it was last renewed', async () => {
  const params = await askLater();
  await first.call(queueRoutes.claim, { params });
  server.clock.advance({ minutes: 10 });
  await first.call(queueRoutes.claim, { params });
  server.clock.advance({ minutes: 14, seconds: 59 });
  expect(await idsIn({}, second)).toEqual([]);
  server.clock.advance({ seconds: 1 });
  expect([await idsIn({}, second), await idsIn({ view: 'mine' })]).toEqual([[params.id], []]);
  expect((await second.call(queueRoutes.claim, { params })).claim.engineerId).toBe(second.id);
});

test('of engineers who answer at the same moment, one succeeds', async () => {
  const question = await askLater();
  const engineers = await Promise.all(Array.from({ length: 6 }, () => server.signIn('engineer')));
  const outcomes = await Promise.allSettled(engineers.map((engineer) => reply(engineer, question)));
  expect(outcomes.flatMap((outcome) => outcome.reason?.code ?? [])).toEqual(
    Array(5).fill('question_claimed'),
  );
  expect((await threadOf(first, question)).messages).toHaveLength(1);
});

test('a follow-up goes back to whoever answered, and is open to everyone', async () => {
  const question = await reply(first, await askLater());
  expect([await idsIn(), await idsIn({ view: 'done' })]).toEqual([[], [question.id]]);
  await reply(asker.owner, question);
  expect(await first.call(queueRoutes.counts)).toEqual({ waiting: 1, mine: 1 });
  expect(await second.call(queueRoutes.counts)).toEqual({ waiting: 1, mine: 0 });
});

test('filters and search narrow the queue', async () => {
  const brakes = await askLater();
  const smell = await askLater({ category: 'leaks', body: '엔진 오일을 갈고 나서 휘발유 냄새가 나요' });
  expect(await idsIn({ category: 'brakes' })).toEqual([brakes.id]);
  expect(await idsIn({ only: 'safety' })).toEqual([smell.id]);
  expect(await idsIn({ search: '엔진오일 AVANTE' })).toEqual([smell.id]);
  expect(await idsIn({ search: "100%' 쏘렌토" })).toEqual([]);

  await reply(first, brakes, { cause: '패드 마모' });
  await reply(second, smell);
  expect(await idsIn({ view: 'done', search: '마모' })).toEqual([brakes.id]);
  expect(await idsIn({ view: 'done', only: 'answered_by_me' }, second)).toEqual([smell.id]);
});

test('earlier threads are those of the same car', async () => {
  const oldest = await askLater();
  await askLater({ vehicleId: (await addCar(asker.owner, { plate: '12나3456' })).id });
  const params = await askLater();
  await askLater();
  expect((await first.call(queueRoutes.earlier, { params })).items).toMatchObject([{ id: oldest.id }]);
});

test('the usual wait is the median of at least five answers of the past week', async () => {
  const usualWait = async () =>
    (await asker.owner.call(questionRoutes.preview, { query: { vehicleId: asker.car.id } })).usualWaitMinutes;
  for (const minutes of [10, 600, 24, 5, 30]) {
    expect(await usualWait()).toBeNull();
    const question = await askLater();
    server.clock.advance({ minutes });
    await reply(first, question);
  }
  expect(await usualWait()).toBe(24);
  server.clock.advance({ days: 7 });
  expect(await usualWait()).toBeNull();
});

test("saved replies are each engineer's own, and the same words are kept once", async () => {
  await first.call(savedReplyRoutes.save, { body: { body: '사진을 보내 주세요.' } });
  const params = await first.call(savedReplyRoutes.save, {
    body: { body: '사진을 보내 주세요.', urgency: 'watch' },
  });
  expect((await first.call(savedReplyRoutes.list)).items).toEqual([params]);
  expect((await second.call(savedReplyRoutes.list)).items).toEqual([]);
  expect((await second.attempt(savedReplyRoutes.remove, { params })).status).toBe(404);
  await first.call(savedReplyRoutes.remove, { params });
  expect((await first.call(savedReplyRoutes.list)).items).toEqual([]);
});

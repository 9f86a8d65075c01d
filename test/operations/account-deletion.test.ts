import { readdir } from 'node:fs/promises';
import { accountRoutes } from '@chageun/domain/contracts/account';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { postRoutes } from '@chageun/domain/contracts/community';
import { questionRoutes } from '@chageun/domain/contracts/questions';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/server.ts';
import { type Household, MARK, moveIn, OWNER, PLATE } from './support/household.ts';

/** A new table is either listed here or filled by `moveIn`. */
const HOLD_NOBODYS_RECORDS = [
  ...['migrations', 'models', 'spec_records', 'sales', 'service_items'],
  ...['shops', 'shop_districts', 'shop_closed_dates', 'blocked_slots'],
  // Keyed hashes that expire within a day. They must outlive an account, or deleting it would lift its limits.
  ...['rate_limits', 'sign_in_codes'],
];

let server: TestServer;
let household: Household;
beforeEach(async () => {
  server = await startTestServer();
  household = await moveIn(server);
});
afterEach(() => server.close());

/** Each table's rows as text. */
async function contents() {
  const tables: { name: string }[] = await server.database.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const reads = tables.map(
    ({ name }) => `SELECT '${name}' AS name, coalesce(string_agg(t::text, ' '), '') AS text FROM ${name} t`,
  );
  return server.database.query<{ name: string; text: string }[]>(reads.join(' UNION ALL '));
}

async function personalTables(state: 'empty' | 'filled') {
  const personal = (await contents()).filter(({ name }) => !HOLD_NOBODYS_RECORDS.includes(name));
  return personal.filter(({ text }) => (text === '') === (state === 'empty')).map(({ name }) => name);
}

async function tracesOf(traces: string[]) {
  return (await contents()).flatMap(({ name, text }) =>
    traces.filter((trace) => text.includes(trace)).map((trace) => `${name}: ${trace}`),
  );
}

async function photoFiles() {
  const entries = await readdir(server.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

function personalTraces() {
  return [
    household.owner.id,
    household.vehicleId,
    OWNER.displayName,
    PLATE,
    MARK.private,
    MARK.engineers,
    MARK.shop,
  ];
}

test('an owner who has filled every table leaves no row and no file behind', async () => {
  const { owner, neighbour, engineer, shop, otherShop } = household;
  expect(await personalTables('empty')).toEqual([]);
  expect(await photoFiles()).not.toEqual([]);

  await owner.call(accountRoutes.remove, { query: { erasePosts: 'true' } });
  await server.runQueued();
  expect(await tracesOf([...personalTraces(), MARK.public])).toEqual([]);
  expect(await photoFiles()).toEqual([]);
  expect((await owner.attempt(authRoutes.me)).status).toBe(401);

  // Once the others have left too, any row that remains was orphaned, even if it names nobody.
  for (const person of [neighbour, engineer, shop, otherShop])
    await person.call(accountRoutes.remove, { query: { erasePosts: 'true' } });
  await server.runQueued();
  expect(await personalTables('filled')).toEqual(['bookings']);
  // Those are the shop's: it still sees that the two visits are off.
  const cancelled = { status: 'cancelled', owner_id: null, vehicle_id: null, note: null };
  expect(await server.database.query('SELECT * FROM bookings')).toMatchObject([cancelled, cancelled]);
});

test('posts stay by default, with no link to the person', async () => {
  const { owner, post } = household;
  await owner.call(accountRoutes.remove);
  await server.runQueued();
  expect(await tracesOf(personalTraces())).toEqual([]);
  expect(await photoFiles()).toEqual([]);
  const reader = await server.signIn();
  expect(await reader.call(postRoutes.get, { params: { id: post.id } })).toMatchObject({
    title: MARK.public,
    authorId: null,
    images: [],
  });
});

test("an engineer's answers stay in the owner's thread", async () => {
  const { owner, engineer, question, answerId } = household;
  await engineer.call(accountRoutes.remove);
  expect(await tracesOf([engineer.id])).toEqual([]);
  const { messages } = await owner.call(questionRoutes.get, { params: { id: question.id } });
  expect(messages.find(({ id }) => id === answerId)).toMatchObject({
    authorId: null,
    body: MARK.engineers,
    images: [],
  });
});

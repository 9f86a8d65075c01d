import type { DataSource } from 'typeorm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openDatabase } from '../../backend/src/database/data-source.ts';
import { createScratchDatabase, type ScratchDatabase } from '../../dev/postgres.ts';

let scratch: ScratchDatabase;
let database: DataSource;
let rival: DataSource;
beforeAll(async () => {
  scratch = await createScratchDatabase();
  [database, rival] = await Promise.all([openDatabase(scratch.url), openDatabase(scratch.url)]);
});
afterAll(async () => {
  await Promise.all([database.destroy(), rival.destroy()]);
  await scratch.drop();
});

async function drift() {
  const { upQueries } = await database.driver.createSchemaBuilder().log();
  return upQueries.map(({ query }) => query);
}

test('two servers that start together run each migration once', async () => {
  expect(await database.query('SELECT name FROM migrations')).toHaveLength(database.migrations.length);
});

test('the migrations make what the entities declare (if not: npm run migration -- some-name)', async () => {
  expect(await drift()).toEqual([]);
});

test('every foreign key has an index, so that a deletion scans no table', async () => {
  const unindexed = await database.query(`
    SELECT conrelid::regclass::text AS "table", attname AS "column"
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace
      AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`);
  expect(unindexed).toEqual([]);
});

test('undoing the last migration shows as drift, and running it again ends that', async () => {
  await database.undoLastMigration();
  expect(await drift()).not.toEqual([]);
  await database.runMigrations();
  expect(await drift()).toEqual([]);
});

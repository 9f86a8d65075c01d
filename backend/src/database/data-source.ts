import 'reflect-metadata';
import { readdir } from 'node:fs/promises';
import { extname, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Logger, type Type } from '@nestjs/common';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { SettingsError } from '../common/settings.ts';
import { workerOptions } from '../jobs/worker-options.ts';
import { SnakeCaseNaming } from './snake-case-naming.ts';

const SOURCE_ROOT = resolve(import.meta.dirname, '..');
const CONNECT_TIMEOUT_MS = 10_000;
const log = new Logger('Database');

/** Imports every `*.<kind>.ts` ourselves: TypeORM's own globs bypass the loader that runs the tests. */
async function classesIn(kind: 'entity' | 'migration'): Promise<Type[]> {
  const ending = `.${kind}${extname(import.meta.filename)}`;
  const files = (await readdir(SOURCE_ROOT, { recursive: true })).filter((file) => file.endsWith(ending));
  const exported: unknown[] = [];
  for (const file of files.sort()) {
    const module = (await import(pathToFileURL(join(SOURCE_ROOT, file)).href)) as Record<string, unknown>;
    exported.push(...Object.values(module));
  }
  return exported.filter((value): value is Type => typeof value === 'function');
}

/** Connects and leaves the tables as they are. */
export async function connect(url: string, poolSize = 4): Promise<DataSource> {
  const database = new DataSource({
    type: 'postgres',
    url,
    poolSize,
    applicationName: 'chageun',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    poolErrorHandler: (error: Error) => log.warn(`A connection was lost: ${error.message}`),
    // Selects gen_random_uuid(), which PostgreSQL has built in since version 13.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new SnakeCaseNaming(),
    entities: await classesIn('entity'),
    migrations: await classesIn('migration'),
  });
  return database.initialize().catch((cause: unknown) => {
    // For a host with several addresses, Node's error has no message of its own.
    const reason = String(cause instanceof AggregateError ? cause.errors[0] : cause);
    throw new SettingsError(`Cannot open the database at DATABASE_URL (${reason})`, { cause });
  });
}

/** Connects and migrates. Servers that start together take turns. */
export async function openDatabase(url: string, poolSize?: number): Promise<DataSource> {
  const database = await connect(url, poolSize);
  try {
    await database.transaction(async (lockHolder) => {
      await lockHolder.query(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
      await database.runMigrations({ transaction: 'all' });
      await migrateJobQueue(workerOptions(url));
    });
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

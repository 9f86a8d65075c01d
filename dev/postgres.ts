import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Homebrew and Postgres.app listen on TCP for the login user; Linux packages let that user in by socket. */
function localAddresses(): string[] {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return [
    `postgres://${user}@127.0.0.1/postgres`,
    `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
  ];
}

export async function runSql(url: string, sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** `DATABASE_URL`, or else the PostgreSQL server on this computer. */
export async function findPostgres(): Promise<string> {
  const causes: string[] = [];
  for (const url of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : localAddresses()) {
    try {
      await runSql(url, 'SELECT 1');
      return url;
    } catch (error) {
      causes.push(String(error));
    }
  }
  throw new Error(
    `PostgreSQL cannot be reached (${causes.join('; ')}).\n` +
      'Start it, or set DATABASE_URL, such as postgres://user:password@localhost:5432/chageun_dev.',
  );
}

async function ensureDatabase(serverUrl: string, name: string): Promise<string> {
  const existing = await runSql(serverUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (!existing.rowCount) {
    await runSql(
      serverUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return serverUrl.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** `DATABASE_URL` as it is, or else `chageun_dev` on the local server. */
export async function devDatabaseUrl(): Promise<string> {
  const serverUrl = await findPostgres();
  return process.env.DATABASE_URL ? serverUrl : ensureDatabase(serverUrl, 'chageun_dev');
}

/** An empty database for one test file or benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const serverUrl = await findPostgres();
  const name = `chageun_scratch_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(serverUrl, name),
    async drop() {
      await runSql(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}

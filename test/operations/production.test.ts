import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { catalogueRoutes } from '@chageun/domain/contracts/catalogue';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { photoIdOf, photoRoutes } from '@chageun/domain/contracts/photos';
import { receiptRoutes } from '@chageun/domain/contracts/receipts';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createScratchDatabase, type ScratchDatabase } from '../../dev/postgres.ts';
import { addCar, AVANTE, SAMPLE_FILES } from '../support/cars.ts';
import { type Mailbox, startMailbox } from '../support/mailbox.ts';
import { type BuiltServer, launch, run, signInByMail, startBuiltServer } from './support/built-server.ts';
import { saveExpense, storedExpenseIds, writeThrough } from './support/writers.ts';

const RECEIPT = 'dev/receipts/samples/fuel.jpg';

const started: BuiltServer[] = [];
let database: ScratchDatabase;
let restored: ScratchDatabase;
let mailbox: Mailbox;
let folder: string;
let environment: Record<string, string>;
let server: BuiltServer;

async function start(changes = {}) {
  const another = await startBuiltServer({ ...environment, ...changes });
  started.push(another);
  return another;
}

function operator(...command: string[]) {
  return run(process.execPath, ['backend/dist/operator/main.js', ...command], {
    env: { DATABASE_URL: database.url },
  });
}

beforeAll(async () => {
  await run('npm', ['run', 'build:backend']);
  [database, restored, mailbox, folder] = await Promise.all([
    createScratchDatabase(),
    createScratchDatabase(),
    startMailbox(),
    mkdtemp(join(tmpdir(), 'chageun-production-')),
  ]);
  environment = {
    DATABASE_URL: database.url,
    APP_SECRET: 'only for this test, and long enough',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Chageun <hello@example.com>',
    STORAGE_DIR: join(folder, 'photos'),
    PORT: '0',
  };
  server = await start();
}, 300_000);

afterAll(async () => {
  await Promise.all(started.map((each) => each.stop()));
  await Promise.all([database.drop(), restored.drop(), mailbox.close(), rm(folder, { recursive: true })]);
});

test.each([
  ['a missing setting', () => ({ APP_SECRET: '' }), 'APP_SECRET: is not set'],
  [
    'a database that is not there',
    () => ({ DATABASE_URL: database.url.replace('chageun_', 'no_') }),
    'DATABASE_URL',
  ],
])('%s stops the server and is named', async (_, changes, cause) => {
  const refused = launch({ ...environment, ...changes() });
  expect(await refused.exitCode).toBe(1);
  expect(refused.output()).toContain(cause);
});

test('from an empty database, an owner signs in, finds an imported plate and has a receipt read', async () => {
  for (const kind of ['models', 'specs']) await operator('import', kind, join(SAMPLE_FILES, `${kind}.csv`));
  const owner = await signInByMail(server, mailbox, 'first@example.com');
  expect(await owner.call(catalogueRoutes.lookUp, { query: { plate: AVANTE.plate } })).toMatchObject({
    maker: '현대',
  });
  expect(await owner.call(receiptRoutes.readPhoto, { image: await readFile(RECEIPT) })).toMatchObject({
    category: 'fuel',
  });

  await vi.waitFor(() => expect(server.output()).toContain('"route":"/receipts"'));
  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ method: 'GET', route: '/spec', status: 200 }));
  for (const personal of ['first@example.com', owner.token, AVANTE.plate, encodeURIComponent(AVANTE.plate)]) {
    expect(server.output()).not.toContain(personal);
  }
});

test('an import file over 1 GB is refused unread', async () => {
  const sparse = join(folder, 'huge.csv');
  await writeFile(sparse, '');
  await truncate(sparse, LIMITS.importBytes + 1);
  await expect(operator('import', 'sales', sparse)).rejects.toThrow('at most 1 GB');
});

test('a granted role holds at once, for a session that is already open', async () => {
  const person = await signInByMail(server, mailbox, 'staff@example.com');
  await operator('grant', 'engineer', 'Staff@Example.com');
  expect((await person.call(authRoutes.me)).role).toBe('engineer');
});

test('a server killed in the middle of writes loses none that it acknowledged, and another carries on', async () => {
  const doomed = await start();
  const owner = await signInByMail(server, mailbox, 'killed@example.com');
  const car = await addCar(owner);
  const { acknowledged, failed } = await writeThrough(() => doomed.stop('SIGKILL'), owner.at(doomed), car.id);
  expect(failed).not.toEqual([]);

  expect(await storedExpenseIds(owner, car.id)).toEqual(expect.arrayContaining(acknowledged));
  for (const { id } of failed) expect((await saveExpense(owner, car.id, id)).status).toBe(200);
  expect(await storedExpenseIds(owner, car.id)).toHaveLength(acknowledged.length + failed.length);
});

test('a server told to stop finishes the request under way first', async () => {
  const leaving = await start();
  const owner = await signInByMail(leaving, mailbox, 'slow@example.com');
  const slow = request(`${leaving.url}/account`, {
    method: 'PATCH',
    headers: { ...owner.headers, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const exitCode = leaving.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${leaving.url}/health`)).rejects.toThrow(), 20_000);
  const [answer] = await once(slow.end(JSON.stringify({ displayName: 'Just in time' })), 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
  expect((await owner.at(server).call(authRoutes.me)).displayName).toBe('Just in time');
});

test('a backup restores sessions, records and photos, by the commands in the docs', async () => {
  const owner = await signInByMail(server, mailbox, 'backup@example.com');
  const car = await addCar(owner);
  const { body: expense } = await saveExpense(owner, car.id);
  const { url } = await owner.call(photoRoutes.upload, { image: await readFile(RECEIPT) });

  const dump = join(folder, 'chageun.dump');
  await run('pg_dump', ['--format=custom', `--file=${dump}`, database.url]);
  await cp(join(folder, 'photos'), join(folder, 'copy'), { recursive: true });
  await run('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restored.url}`, dump]);

  const returned = owner.at(await start({ DATABASE_URL: restored.url, STORAGE_DIR: join(folder, 'copy') }));
  expect(await storedExpenseIds(returned, car.id)).toEqual([expense.id]);
  expect((await returned.attempt(photoRoutes.download, { params: { id: photoIdOf(url) } })).status).toBe(200);
  expect((await saveExpense(returned, car.id)).status).toBe(200);
});

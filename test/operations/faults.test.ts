import { rename, rm, writeFile } from 'node:fs/promises';
import { aboutRoutes } from '@chageun/domain/contracts/about';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { photoIdOf, photoRoutes } from '@chageun/domain/contracts/photos';
import { Logger } from '@nestjs/common';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { SmtpMailSender } from '../../backend/src/delivery/smtp-mail-sender.ts';
import { Jobs } from '../../backend/src/jobs/jobs.service.ts';
import { createScratchDatabase, runSql, type ScratchDatabase } from '../../dev/postgres.ts';
import { addCar } from '../support/cars.ts';
import { type Mailbox, startMailbox } from '../support/mailbox.ts';
import { plainPhoto } from '../support/plain-photo.ts';
import { type Relay, startRelay } from '../support/relay.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { signInByMail } from './support/built-server.ts';
import { saveExpense, storedExpenseIds, writeThrough } from './support/writers.ts';

let scratch: ScratchDatabase;
let mailbox: Mailbox;
let toDatabase: Relay;
let toMail: Relay;
let server: TestServer;

beforeAll(async () => {
  [scratch, mailbox] = await Promise.all([createScratchDatabase(), startMailbox()]);
  [toDatabase, toMail] = await Promise.all([startRelay(scratch.url), startRelay(mailbox.url)]);
  server = await startTestServer({
    settings: { databaseUrl: toDatabase.url },
    ports: { mail: new SmtpMailSender({ url: toMail.url, from: 'hello@example.com' }) },
  });
  Logger.overrideLogger(false);
});

afterAll(async () => {
  await server.close();
  toDatabase.close();
  toMail.close();
  await Promise.all([scratch.drop(), mailbox.close()]);
});

describe('the database', () => {
  const dropConnections = () =>
    runSql(
      scratch.url,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );

  test.each([
    ['the network to it is cut', () => toDatabase.cut()],
    ['it drops every connection', dropConnections],
  ])('loses nothing acknowledged when %s in the middle of writes', async (_, fault) => {
    const owner = await server.signIn();
    const car = await addCar(owner);
    const { acknowledged, failed } = await writeThrough(fault, owner, car.id);
    expect(new Set(failed.map(({ code }) => code))).toEqual(new Set(['unavailable']));

    toDatabase.mend();
    expect(await vi.waitFor(() => storedExpenseIds(owner, car.id))).toEqual(
      expect.arrayContaining(acknowledged),
    );
    for (const { id } of failed) expect((await saveExpense(owner, car.id, id)).status).toBe(200);
    expect(await storedExpenseIds(owner, car.id)).toHaveLength(acknowledged.length + failed.length);
  });

  test('being away fails the health check and signs nobody out', async () => {
    const owner = await server.signIn();
    const statuses = async () => [
      (await server.attempt(aboutRoutes.health)).status,
      (await owner.attempt(authRoutes.me)).status,
    ];
    toDatabase.cut();
    expect(await statuses()).toEqual([503, 503]);
    toDatabase.mend();
    expect(await statuses()).toEqual([200, 200]);
  });

  test('going away in the middle of a job does not stop the background worker', async () => {
    const jobs = new Jobs(server.settings);
    const [interrupted, later] = [vi.fn(async () => toDatabase.cut()), vi.fn(async () => undefined)];
    jobs.everyHour('interrupted', interrupted);
    jobs.task('later', later);
    await jobs.enqueue(server.database.manager, 'interrupted');
    await jobs.start();
    await vi.waitFor(() => expect(interrupted).toHaveBeenCalled(), 20_000);
    expect((await server.attempt(aboutRoutes.health)).status).toBe(503);

    interrupted.mockResolvedValue();
    toDatabase.mend();
    await jobs.enqueue(server.database.manager, 'later');
    await vi.waitFor(() => expect(later).toHaveBeenCalled(), 20_000);
    await jobs.beforeApplicationShutdown();
  });
});

test('with the mail server away, asking for a code says so, and works once it is back', async () => {
  toMail.cut();
  const answer = await server.attempt(authRoutes.requestCode, { body: { identifier: 'a@example.com' } });
  expect(answer).toMatchObject({ status: 503, body: { code: 'code_not_sent' } });
  toMail.mend();
  expect((await signInByMail(server, mailbox, 'a@example.com')).user.email).toBe('a@example.com');
});

test('with photo storage away, photos are unavailable, the rest works, and they come back', async () => {
  const owner = await server.signIn();
  const image = await plainPhoto();
  const { url } = await owner.call(photoRoutes.upload, { image });
  const statuses = async () => [
    (await owner.attempt(photoRoutes.upload, { image })).status,
    (await owner.attempt(photoRoutes.download, { params: { id: photoIdOf(url) } })).status,
  ];

  const folder = server.storageDirectory;
  await rename(folder, `${folder}-away`);
  await writeFile(folder, 'A file in its place stops the folder from being made again.');
  const whileAway = await statuses();
  const saved = await saveExpense(owner, (await addCar(owner)).id);
  await rm(folder);
  await rename(`${folder}-away`, folder);

  expect(whileAway).toEqual([503, 503]);
  expect(saved.status).toBe(200);
  expect(await statuses()).toEqual([201, 200]);
});

import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { moderationRoutes } from '@chageun/domain/contracts/moderation';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { grant, revoke } from '../../backend/src/operator/roles.ts';
import { SAMPLE_FILES } from '../support/cars.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { addShop } from '../support/shops.ts';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function operator(...words: string[]): Promise<{ status: unknown; stdout: string; stderr: string }> {
  const env = { ...process.env, DATABASE_URL: server.settings.databaseUrl };
  return new Promise((resolve) => {
    execFile('npm', ['run', '-s', 'operator', '--', ...words], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('the command imports a file, and fails with the cause when it cannot', async () => {
  const file = join(SAMPLE_FILES, 'models.csv');
  expect(await operator('import', 'models', file, '--delimiter', ';')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Pass --delimiter ','.\nNothing was imported."),
  });
  expect(await operator('import', 'models', file)).toMatchObject({
    status: 0,
    stdout: 'Imported models: 26 read, 26 added, 0 changed.\n',
  });
});

test('the command makes a new account staff of a shop', async () => {
  const shop = await addShop(server, { key: 'one' });
  expect((await operator('grant', 'shop', '+82 10 1234 5678', '--shop', 'one')).status).toBe(0);
  expect(
    await server.database.query(`SELECT role, shop_id FROM users WHERE phone = '+821012345678'`),
  ).toEqual([{ role: 'shop', shop_id: shop.id }]);
});

test('a grant and a revoke take effect in a session that is already open', async () => {
  const person = await server.signIn('owner', { identifier: 'a@example.com' });
  const opensQueue = async () => (await person.attempt(moderationRoutes.queue, {})).status;
  await grant(server.database, 'engineer', 'A@Example.com ');
  expect(await opensQueue()).toBe(200);
  await revoke(server.database, 'a@example.com');
  expect(await opensQueue()).toBe(403);
  expect((await person.call(authRoutes.me, {})).role).toBe('owner');
});

test('a mistaken grant names the cause and makes no account', async () => {
  const { database } = server;
  await expect(grant(database, 'engineer', 'b@')).rejects.toThrow('not an e-mail address or a mobile number');
  await expect(grant(database, 'shop', 'b@example.com')).rejects.toThrow('--shop KEY');
  await expect(grant(database, 'shop', 'b@example.com', 'none')).rejects.toThrow(
    'No shop has the key "none"',
  );
  await expect(revoke(database, 'b@example.com')).rejects.toThrow('No account');
});

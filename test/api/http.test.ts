import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { aboutRoutes } from '@chageun/domain/contracts/about';
import { authRoutes } from '@chageun/domain/contracts/auth';
import { LIMITS } from '@chageun/domain/contracts/limits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ServedRoutesService } from '../../backend/src/about/served-routes.service.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
const PAGE = '<!doctype html><title>Chageun</title>';
const NAVIGATION = { headers: { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' } };
const JSON_TYPE = { 'content-type': 'application/json' };

let server: TestServer;
let webDirectory: string;
beforeAll(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'chageun-web-'));
  await writeFile(join(webDirectory, 'index.html'), PAGE);
  await writeFile(join(webDirectory, BUNDLE), 'run();'.repeat(10_000));
  await writeFile(join(webDirectory, `${BUNDLE}.map`), '{}');
  server = await startTestServer({
    settings: { webDirectory, webOrigins: ['https://staff.example.com'], trustedProxies: [] },
    ports: { sms: null },
  });
});
afterAll(async () => {
  await server.close();
  await rm(webDirectory, { recursive: true });
});

const request = (path: string, init?: RequestInit) => fetch(server.url + path, init);

describe('every failure has the one shape', () => {
  const post = (body: string, headers = JSON_TYPE) =>
    ['/auth/verify', { method: 'POST', headers, body }] as const;

  test.each([
    ['an unknown route', ['/nothing', {}], 404, 'not_found'],
    ['a broken address', ['/vehicles/%E0%A4%A', {}], 400, 'invalid_request'],
    ['broken JSON', post('{"identifier":'), 400, 'invalid_request'],
    ['no body', post(''), 400, 'invalid_request'],
    ['another media type', post('<a/>', { 'content-type': 'text/xml' }), 400, 'invalid_request'],
    ['a body over 1 MB', post(JSON.stringify('x'.repeat(LIMITS.jsonBytes))), 413, 'too_large'],
    [
      'an unknown token',
      ['/account', { headers: { authorization: 'Bearer unknown' } }],
      401,
      'unauthenticated',
    ],
  ] as const)('%s', async (_, [path, init], status, code) => {
    const answer = await request(path, init);
    expect([answer.status, await answer.json()]).toMatchObject([
      status,
      { code, message: expect.any(String) },
    ]);
  });

  test('and names each refused field', async () => {
    const { body } = await server.attempt(authRoutes.verify, { body: { identifier: 'nobody', code: '12' } });
    expect(Object.keys(body.fields ?? {})).toEqual(['identifier', 'code']);
  });
});

test('an answer with data is never cached or run as a page', async () => {
  expect(Object.fromEntries((await request('/contact')).headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test('a request that names JSON needs no body', async () => {
  const { headers } = await server.signIn();
  expect(
    (await request('/account', { method: 'DELETE', headers: { ...headers, ...JSON_TYPE } })).status,
  ).toBe(204);
});

test('with no SMS gateway, codes go by e-mail only', async () => {
  expect(await server.call(authRoutes.methods)).toEqual({ sms: false });
  const { body } = await server.attempt(authRoutes.requestCode, { body: { identifier: '010-1234-5678' } });
  expect(body.code).toBe('sms_not_offered');
});

test('OpenAPI describes every route', async () => {
  const { paths } = (await server.call(aboutRoutes.openApi)) as { paths: Record<string, object> };
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    server.app.get(ServedRoutesService).all().length,
  );
  expect(paths['/auth/verify']).toMatchObject({
    post: {
      security: [],
      requestBody: { content: { 'application/json': { schema: { required: ['identifier', 'code'] } } } },
    },
  });
});

describe('the web build', () => {
  test.each(['/', '/account', '/delete-account', '/shops?lat=37.5'])('opens at %s', async (path) => {
    const answer = await request(path, NAVIGATION);
    expect(await answer.text()).toBe(PAGE);
    expect(answer.headers.get('cache-control')).toBe('no-cache');
    expect(answer.headers.get('vary')).toContain('Accept');
    expect(answer.headers.get('content-security-policy')).toContain("img-src 'self' blob: data:");
  });

  test.each(['/health', '/openapi.json'])('leaves %s to the API', async (path) => {
    expect((await request(path, NAVIGATION)).headers.get('content-type')).toContain('json');
  });

  test('is compressed and cached for good, and its source maps stay private', async () => {
    const { headers } = await request(`/${BUNDLE}`);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await request(`/${BUNDLE}.map`)).status).toBe(404);
  });

  test('can live at WEB_ORIGIN and nowhere else', async () => {
    const from = async (origin: string) => (await request('/account', { headers: { origin } })).headers;
    const allowed = await from('https://staff.example.com');
    expect(allowed.get('access-control-allow-origin')).toBe('https://staff.example.com');
    expect(allowed.get('access-control-expose-headers')).toMatch(/Date, ?Retry-After/);
    expect((await from('https://other.example.com')).get('access-control-allow-origin')).toBeNull();
    const preflight = await request('/account', {
      method: 'OPTIONS',
      headers: { origin: 'https://staff.example.com', 'access-control-request-method': 'DELETE' },
    });
    expect(preflight.headers.get('access-control-allow-methods')).toContain('DELETE');
  });
});

import { randomUUID } from 'node:crypto';
import type { Route } from '@chageun/domain/contracts/route';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import type { AnyRequest } from '../../dev/api-client.ts';
import { plainPhoto } from '../support/plain-photo.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { type Household, moveIn, NOW } from './support/household.ts';
import { routeTable } from './support/route-table.ts';

const SEED = 20_270_302;
const ODD_BUT_VALID_PER_FIELD = 8;
const INVALID_PER_FIELD = 2;

// Values that a schema may let through and PostgreSQL, a date library or a pattern may then choke on.
const AWKWARD = [
  ...[
    'a\0b',
    '\ud800',
    '%_\\\'"(*[?{',
    '9'.repeat(15),
    '\u0958'.repeat(50),
    '1900-01-01',
    '2999-12-31',
    '2027-02-30',
  ],
  ...['2999-12-31T23:59:59-23:59', '1900-01-01T00:00:00+23:59', `2027-13-45T99:00:00.000Z_${randomUUID()}`],
  ...[2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 100_000_000, 2_000_000, 32_768, 0, -1, 0.5, 1e-9],
  ...[randomUUID(), [randomUUID()], ['a\0b'], [`/photos/${randomUUID()}`], `/photos/${randomUUID()}`],
  ...['', null, [], {}, '가'.repeat(5_000), '1 '.repeat(2_500), '__proto__', 'NaN'],
];

const VALUES = [
  ...AWKWARD,
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), {
    seed: SEED,
    numRuns: 200,
  }),
];

/** The sound request with one field at a time replaced, optional fields included. */
function* spoiled(route: Route, sound: AnyRequest): Generator<AnyRequest> {
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = route[part];
    if (!schema) continue;
    const { properties = {} } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
    for (const [index, field] of Object.keys(properties).entries()) {
      const values =
        part === 'body'
          ? VALUES
          : VALUES.map((value) =>
              Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString(),
            );
      const variants = values.map((value) => ({ ...(sound[part] as object), [field]: value }));
      const valid = variants
        .filter((variant) => schema.safeParse(variant).success)
        .slice(0, ODD_BUT_VALID_PER_FIELD);
      const anything = fc.sample(fc.constantFrom(...variants), {
        seed: SEED + index,
        numRuns: INVALID_PER_FIELD,
      });
      for (const variant of [...anything, ...valid]) yield { ...sound, [part]: variant };
    }
  }
  if (route.body) for (const body of [null, [], 'text']) yield { ...sound, body };
}

let server: TestServer;
let household: Household;
beforeAll(async () => {
  server = await startTestServer();
  household = await moveIn(server);
});
afterAll(() => server.close());

/** A log entry is written only if its edit is later than the last one. */
function restamped(request: AnyRequest): AnyRequest {
  const body = request.body as { editedAt?: unknown } | undefined;
  if (body?.editedAt !== NOW) return request;
  server.clock.advance({ milliseconds: 1 });
  return { ...request, body: { ...body, editedAt: server.clock.now() } };
}

async function failuresOf(route: Route, requests: Iterable<AnyRequest>) {
  const role = route.access === 'public' ? 'owner' : (route.access[0] ?? 'owner');
  const failures = [];
  for (const request of requests) {
    const { status } = await household[role].attempt(route, restamped(request));
    if (status === 429) await server.liftRateLimits();
    if (status >= 500)
      failures.push(`${route.method} ${route.path} ${JSON.stringify(request).slice(0, 600)}`);
  }
  return failures;
}

test('no broken photo gets a 5xx', async () => {
  const photo = await plainPhoto();
  const cutShort = fc.nat(200).map((length) => photo.subarray(0, length));
  const images = fc.sample(fc.oneof(cutShort, fc.uint8Array()), { seed: SEED, numRuns: 15 });
  for (const [route] of routeTable(household).filter(([{ upload }]) => upload)) {
    expect
      .soft(
        await failuresOf(
          route,
          images.map((image) => ({ image })),
        ),
      )
      .toEqual([]);
  }
});

test('no bad value in any field of any route gets a 5xx', { timeout: 180_000 }, async () => {
  for (const [route, , sound = {}] of routeTable(household)) {
    expect.soft(await failuresOf(route, spoiled(route, sound))).toEqual([]);
  }
});

import { authRoutes } from '@chageun/domain/contracts/auth';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { Person } from '../../dev/people.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-03-02T03:00:00Z');
  await server.liftRateLimits();
});

async function requestCode(identifier: string) {
  await server.call(authRoutes.requestCode, { body: { identifier } });
  return server.sent.codeFor(identifier);
}

const verify = (identifier: string, code: string) =>
  server.attempt(authRoutes.verify, { body: { identifier, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function signIn(identifier: string) {
  const { body } = await verify(identifier, await requestCode(identifier));
  return new Person(server.url, body.token, body.user);
}

describe('a code', () => {
  test('makes an owner with no display name', async () => {
    const person = await signIn('first@example.com');
    expect(await person.call(authRoutes.me)).toMatchObject({
      authId: 'first@example.com',
      role: 'owner',
      displayName: '',
      locale: 'ko',
      phone: null,
    });
  });

  test.each([
    [['010-1234-5678', '010.1234.5678', '+82 10 1234 5678']],
    [['A@Example.com ', 'a@example.com']],
  ])('leads %j to one account', async (spellings) => {
    const ids = new Set();
    for (const spelling of spellings) ids.add((await signIn(spelling)).id);
    expect(ids.size).toBe(1);
  });

  test('is written in the language asked for', async () => {
    await server.call(authRoutes.requestCode, { body: { identifier: 'en@example.com', locale: 'en' } });
    expect(server.sent.mail.at(-1)?.subject).toMatch(/^Your Chageun code is \d{6}$/);
  });

  test('is good once, even when sent ten times together', async () => {
    const code = await requestCode('once@example.com');
    const answers = await Promise.all(Array.from({ length: 10 }, () => verify('once@example.com', code)));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(1);
  });

  test('is good for five minutes', async () => {
    const [early, late] = [await requestCode('early@example.com'), await requestCode('late@example.com')];
    server.clock.advance({ minutes: 4, seconds: 59 });
    expect((await verify('early@example.com', early)).status).toBe(201);
    server.clock.advance({ seconds: 1 });
    expect((await verify('late@example.com', late)).body.code).toBe('code_expired');
  });

  test('can be right on the fifth try, and a wrong one is not a 401', async () => {
    const code = await requestCode('fifth@example.com');
    for (let tried = 0; tried < 4; tried++) {
      expect(await verify('fifth@example.com', otherThan(code))).toMatchObject({
        status: 400,
        body: { code: 'code_wrong' },
      });
    }
    expect((await verify('fifth@example.com', code)).status).toBe(201);
  });

  test('takes five guesses, however many arrive together', async () => {
    const code = await requestCode('guess@example.com');
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => verify('guess@example.com', otherThan(code))),
    );
    expect(answers.filter(({ body }) => body.code === 'code_wrong')).toHaveLength(5);
    expect((await verify('guess@example.com', code)).body.code).toBe('code_expired');
  });

  test('is of no use to another recipient', async () => {
    const code = await requestCode('mine@example.com');
    expect((await verify('theirs@example.com', code)).status).toBe(400);
  });

  test('and its session are stored hashed', async () => {
    const { token } = await signIn('hashed@example.com');
    const stored = JSON.stringify([
      await server.database.query('SELECT recipient_hash, code_hash FROM sign_in_codes'),
      await server.database.query('SELECT key FROM rate_limits'),
    ]);
    expect(stored).not.toContain('hashed@');
    expect(stored).not.toContain(server.sent.codeFor('hashed@example.com'));
    expect(JSON.stringify(await server.database.query('SELECT * FROM sessions'))).not.toContain(token);
  });
});

describe('sending', () => {
  test('answers known and unknown people alike', async () => {
    await signIn('known@example.com');
    const ask = (identifier: string) => server.call(authRoutes.requestCode, { body: { identifier } });
    expect(await ask('known@example.com')).toEqual(await ask('unknown@example.com'));
  });

  test('is limited per recipient, across servers', async () => {
    const second = await server.startSecond();
    for (let sent = 0; sent < 5; sent++) await requestCode('often@example.com');
    const refused = await second.attempt(authRoutes.requestCode, {
      body: { identifier: 'OFTEN@example.com' },
    });
    expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('is limited per address', async () => {
    const answers = await Promise.all(
      Array.from({ length: 101 }, (_, n) =>
        server.attempt(authRoutes.requestCode, { body: { identifier: `p${n}@example.com` } }),
      ),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('takes the longest e-mail address', async () => {
    const longest = `${'a'.repeat(64)}@${`${'b'.repeat(60)}.`.repeat(3)}com`;
    expect((await signIn(longest)).user.email).toBe(longest);
  });
});

describe('a session', () => {
  const statusOf = async (person: Person) => (await person.attempt(authRoutes.me)).status;

  test("is its own person's when many arrive together", async () => {
    const people = await Promise.all(Array.from({ length: 20 }, () => server.signIn()));
    const unknown = new Person(server.url, 'unknown', people[0]!.user);
    const answers = await Promise.all([unknown, ...people].map((person) => person.attempt(authRoutes.me)));
    expect(answers.map(({ body }) => body.id ?? body.code)).toEqual([
      'unauthenticated',
      ...people.map(({ id }) => id),
    ]);
  });

  test('ends alone on sign-out, and with the rest on sign out everywhere', async () => {
    const [phone, tablet, laptop] = [
      await signIn('s@example.com'),
      await signIn('s@example.com'),
      await signIn('s@example.com'),
    ];
    await phone.call(authRoutes.signOut);
    expect([await statusOf(phone), await statusOf(tablet)]).toEqual([401, 200]);
    await tablet.call(authRoutes.signOutEverywhere);
    expect(await statusOf(laptop)).toBe(401);
  });

  test('lasts while it is used, and expires after 180 days unused', async () => {
    const [used, unused] = [await signIn('used@example.com'), await signIn('unused@example.com')];
    server.clock.advance({ days: 179 });
    expect(await statusOf(used)).toBe(200);
    server.clock.advance({ days: 1 });
    expect([await statusOf(used), await statusOf(unused)]).toEqual([200, 401]);
    await server.runJobs();
    const kept = await server.database.query('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [
      used.id,
      unused.id,
    ]);
    expect(kept).toEqual([{ user_id: used.id }]);
  });
});

describe('the profile', () => {
  test('changes only what is sent, and never the role', async () => {
    const person = await signIn('profile@example.com');
    await person.call(authRoutes.updateMe, {
      body: { displayName: ' 차근이 ', district: '서울특별시 강남구' },
    });
    const { body } = await person.attempt(authRoutes.updateMe, { body: { locale: 'en', role: 'engineer' } });
    expect(body).toMatchObject({
      displayName: '차근이',
      district: '서울특별시 강남구',
      locale: 'en',
      role: 'owner',
    });
    expect((await person.call(authRoutes.updateMe, { body: { district: '' } })).district).toBeNull();
  });

  test('takes a phone number with its code, and then either one signs in', async () => {
    const person = await signIn('both@example.com');
    const identifier = '010-2222-3333';
    const code = await requestCode(identifier);
    const wrong = await person.attempt(authRoutes.setIdentifier, {
      body: { identifier, code: otherThan(code) },
    });
    expect(wrong.body.code).toBe('code_wrong');
    await person.call(authRoutes.setIdentifier, { body: { identifier, code } });
    expect((await signIn('+821022223333')).user).toMatchObject({ id: person.id, email: 'both@example.com' });
  });

  test("frees a changed address, and refuses another account's", async () => {
    const person = await signIn('old@example.com');
    const changeTo = async (identifier: string) =>
      person.attempt(authRoutes.setIdentifier, { body: { identifier, code: await requestCode(identifier) } });
    await changeTo('fresh@example.com');
    expect((await signIn('old@example.com')).id).not.toBe(person.id);
    expect(await changeTo('old@example.com')).toMatchObject({
      status: 409,
      body: { code: 'identifier_taken' },
    });
  });
});

import { expect, test } from 'vitest';
import { readDatabaseUrl, readSettings } from './settings.ts';

const NEEDED = {
  DATABASE_URL: 'postgres://localhost/chageun',
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Chageun <hello@example.com>',
  STORAGE_DIR: '/var/lib/chageun',
};

test.each(Object.keys(NEEDED))('a missing or empty %s is named', (name) => {
  expect(() => readSettings({})).toThrow(`${name}: is not set`);
  expect(() => readSettings({ ...NEEDED, [name]: '' })).toThrow(`${name}: is not set`);
});

test.each([
  [{ APP_SECRET: 'short' }, 'APP_SECRET: must be 32'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: must be an address'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ SMS_GATEWAY_URL: 'https://sms.example.com' }, 'SMS_GATEWAY_TOKEN: is not set'],
  [{ SMS_GATEWAY_URL: 'http://sms.example.com', SMS_GATEWAY_TOKEN: 't' }, 'SMS_GATEWAY_URL: must use https'],
  [{ SMS_GATEWAY_URL: 'sms', SMS_GATEWAY_TOKEN: 't' }, 'SMS_GATEWAY_URL: must be an address'],
  [{ S3_BUCKET: 'photos', STORAGE_DIR: '' }, 'S3_REGION: is not set'],
  [{ S3_BUCKET: 'photos' }, 'STORAGE_DIR: cannot be set together'],
  [{ WEB_DIR: import.meta.dirname }, 'WEB_DIR: must be a folder that holds index.html'],
  [{ WEB_ORIGIN: '*' }, 'WEB_ORIGIN: must be an address'],
  [{ TRUST_PROXY: 'everyone' }, 'TRUST_PROXY: must be true'],
])('%j is refused', (change, cause) => {
  expect(() => readSettings({ ...NEEDED, ...change })).toThrow(cause);
});

test('by default the server listens on loopback and trusts nobody else', () => {
  expect(readSettings(NEEDED)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    webOrigins: [],
    trustedProxies: [],
    smsGateway: null,
    contactEmail: 'hello@example.com',
  });
});

test('lists are read as people type them', () => {
  const lists = {
    WEB_ORIGIN: 'https://a.example.com/, http://localhost:8081',
    TRUST_PROXY: '10.0.0.0/8, ::1',
  };
  expect(readSettings({ ...NEEDED, ...lists })).toMatchObject({
    webOrigins: ['https://a.example.com', 'http://localhost:8081'],
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

test("the operator's commands need only the database", () => {
  expect(readDatabaseUrl({ DATABASE_URL: NEEDED.DATABASE_URL })).toBe(NEEDED.DATABASE_URL);
});

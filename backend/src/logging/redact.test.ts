import { expect, test } from 'vitest';
import { redact, redactError } from './redact.ts';

test.each([
  'owner@example.com',
  '+821012345678',
  '010-1234-5678',
  '123가4567',
  '37.498',
  '127.028',
  '042817',
  'ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]',
  'Zm9vYmFyZm9vYmFyZm9vYmFyZm9vYmFyZm9vYmFy-_A',
])('%s is kept out of logs', (personal) => {
  expect(redact(`Refused "${personal}" again`)).toBe('Refused "[redacted]" again');
});

test('so is a password in an address', () => {
  expect(redact('postgres://app:hunter2@db/chageun')).toBe('postgres://[redacted]@db/chageun');
});

test('a stack and a network address stay readable', () => {
  const text =
    'connect ECONNREFUSED 192.168.100.200:5432\n at run (file:///app/node_modules/@nestjs/core/router.js:120:17)';
  expect(redact(text)).toBe(text);
});

test("an error keeps its cause and loses a query's parameters", () => {
  const cause = Object.assign(new Error('550 <owner@example.com> unknown'), { parameters: ['123가4567'] });
  const kept = redactError(new Error('Not sent', { cause }));
  expect(kept.cause).toMatchObject({ message: '550 <[redacted]> unknown' });
  expect(kept.cause).not.toHaveProperty('parameters');
});

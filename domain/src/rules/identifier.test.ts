import { expect, test } from 'vitest';
import { parseIdentifier, readablePhone } from './identifier.ts';

test.each([
  '010-1234-5678',
  '010.1234.5678',
  '01012345678',
  '+82 10 1234 5678',
  '+82 010-1234-5678',
  '０１０－１２３４－５６７８',
  '\u202d010-1234-5678\u202c',
])('%s is one phone number', (typed) => {
  expect(parseIdentifier(typed)).toEqual({ kind: 'phone', value: '+821012345678' });
});

test.each(['A@Example.com ', 'a@example.com', 'a＠example.com'])('%s is one e-mail address', (typed) => {
  expect(parseIdentifier(typed)).toEqual({ kind: 'email', value: 'a@example.com' });
});

test.each([
  '',
  '010-1234',
  '02-555-0123',
  'a@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b',
  'call 010-1234-5678',
])('%j cannot receive a code', (typed) => {
  expect(parseIdentifier(typed)).toBeNull();
});

test('a number reads as people write it', () => {
  expect(readablePhone('+821012345678')).toBe('010-1234-5678');
  expect(readablePhone('+447400123456')).toBe('+44 7400 123456');
});

import { ERROR_STATUS } from '@chageun/domain/contracts/errors';
import { en } from './en';
import { failureText } from './failureText';
import { i18n } from './index';
import { ko } from './ko';

function flatten(words: object, prefix = ''): [string, string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys', () => {
  const keysOf = (words: object) =>
    flatten(words)
      .map(([key]) => key)
      .filter((key) => !key.endsWith('_one'))
      .sort();
  expect(keysOf(ko)).toEqual(keysOf(en));
});

test('no Korean sentence is left in English', () => {
  expect(
    flatten(ko).filter(([, text]) => /[a-z]{2,} [a-z]{2,} [a-z]{2,}/.test(text) && !/[가-힣]/.test(text)),
  ).toEqual([]);
});

test.each(['ko', 'en'])('every error code has words of its own in %s', async (language) => {
  await i18n.changeLanguage(language);
  const unexplained = Object.keys(ERROR_STATUS).filter(
    (code) => failureText({ code }) === failureText(new Error()),
  );
  expect(unexplained).toEqual(['internal']);
});

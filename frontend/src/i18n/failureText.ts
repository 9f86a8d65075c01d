import type { FailureCode } from '../data/failure';
import { en } from './en';
import { currentLocale } from './index';
import { ko } from './ko';

function errorWordsOf(words: Record<string, object>): Partial<Record<FailureCode, string>> {
  return Object.fromEntries(
    Object.values(words).flatMap((area) => ('errors' in area ? Object.entries(area.errors as object) : [])),
  );
}

const ERROR_WORDS = { en: errorWordsOf(en), ko: errorWordsOf(ko) };
const UNEXPLAINED = { en: en.common.errors.internal, ko: ko.common.errors.internal };

/** What to tell a person about anything that a request threw. */
export function failureText(failure: unknown): string {
  const { code = 'internal' } = (failure ?? {}) as { code?: FailureCode };
  return ERROR_WORDS[currentLocale()][code] ?? UNEXPLAINED[currentLocale()];
}

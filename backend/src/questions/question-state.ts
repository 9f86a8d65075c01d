import { CLAIM_MINUTES } from '@chageun/domain/contracts/question-queue';
import type { DangerSign } from '@chageun/domain/contracts/symptoms';
import { searchable, searchGrams } from '@chageun/domain/rules/word-search';
import dayjs from 'dayjs';
import { ApiError } from '../common/api-error.ts';
import type { QuestionEntity } from './question.entity.ts';

export type QuestionChanges = Partial<QuestionEntity>;

// Longer than any real wait, so that one index gives "safety first, then the longest waiting".
const SAFETY_HEAD_START_MS = 50 * 365 * 86_400_000;

export const UNCLAIMED = { claimedBy: null, claimedUntil: null };

export function queued(waitingSince: Date, dangerSigns: DangerSign[]): QuestionChanges {
  const queuedAt = new Date(waitingSince.getTime() - (dangerSigns.length ? SAFETY_HEAD_START_MS : 0));
  return { status: 'open', waitingSince, dangerSigns, queuedAt };
}

/** Whatever an engineer does to a question starts here, so only one of them works on it at a time. */
export function claimed(question: QuestionEntity, engineerId: string, now: Date): QuestionChanges {
  const { status, claimedBy, claimedUntil } = question;
  if (status === 'closed') throw new ApiError('question_closed', 'The question is closed');
  if (claimedBy && claimedBy !== engineerId && claimedUntil && claimedUntil > now)
    throw new ApiError('question_claimed', 'Another engineer has claimed the question');
  return { claimedBy: engineerId, claimedUntil: dayjs(now).add(CLAIM_MINUTES, 'minute').toDate() };
}

export function foundBy(...texts: (string | null)[]): QuestionChanges {
  const searchText = searchable(texts.join(' '));
  return { searchText, searchGrams: searchGrams(searchText) };
}

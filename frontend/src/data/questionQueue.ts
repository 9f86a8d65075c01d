import type { Page } from '@chageun/domain/contracts/common';
import {
  type NewSavedReply,
  type QueueQuery,
  queueRoutes,
  savedReplyRoutes,
} from '@chageun/domain/contracts/question-queue';
import type { Question, QuestionSummary } from '@chageun/domain/contracts/questions';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { call } from './client';
import { queryClient } from './queryCache';
import { QUESTION_LISTS, showChanged } from './questions';

export const queueKey = (query: QueueQuery): unknown[] => [...QUESTION_LISTS, 'queue', query];

export function fetchQueue(query: QueueQuery): Promise<Page<QuestionSummary>> {
  return call(queueRoutes.list, { query });
}

export const queueCountsQuery = queryOptions({
  queryKey: [...QUESTION_LISTS, 'counts'],
  queryFn: () => call(queueRoutes.counts, {}),
});

export function earlierQuestionsQuery(id: string): UseQueryOptions<QuestionSummary[]> {
  return {
    queryKey: ['questions', 'earlier', id],
    queryFn: async () => (await call(queueRoutes.earlier, { params: { id } })).items,
  };
}

export function setClaim(id: string, held: boolean): Promise<Question> {
  const request = { params: { id } };
  return (held ? call(queueRoutes.claim, request) : call(queueRoutes.release, request)).then(showChanged);
}

export const savedRepliesQuery = queryOptions({
  queryKey: ['saved-replies'],
  queryFn: async () => (await call(savedReplyRoutes.list, {})).items,
});

export async function saveReply(body: NewSavedReply): Promise<void> {
  await call(savedReplyRoutes.save, { body });
  await queryClient.invalidateQueries(savedRepliesQuery);
}

export async function deleteSavedReply(id: string): Promise<void> {
  await call(savedReplyRoutes.remove, { params: { id } });
  await queryClient.invalidateQueries(savedRepliesQuery);
}

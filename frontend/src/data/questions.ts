import { type NewQuestion, type Question, questionRoutes } from '@chageun/domain/contracts/questions';
import type { RequestOf, ResponseOf } from '@chageun/domain/contracts/route';
import { infiniteQueryOptions, queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { call } from './client';
import { refreshInbox } from './notifications';
import { joinPages, PAGED } from './paging';
import { KEPT_OFFLINE, queryClient } from './queryCache';

export type QuestionPreview = ResponseOf<typeof questionRoutes.preview>;

/** Every list and count of questions has a key that starts with this. */
export const QUESTION_LISTS = ['questions', 'lists'] as const;

export const questionsQuery = infiniteQueryOptions({
  ...PAGED,
  ...KEPT_OFFLINE,
  queryKey: [...QUESTION_LISTS, 'own'],
  queryFn: ({ pageParam }) => call(questionRoutes.list, { query: { cursor: pageParam } }),
  select: joinPages,
  staleTime: 0,
});

export const unreadAnswersQuery = queryOptions({
  queryKey: [...QUESTION_LISTS, 'unread'],
  queryFn: async () => (await call(questionRoutes.unread, {})).count,
});

export function questionQuery(id: string): UseQueryOptions<Question> {
  return { queryKey: ['questions', 'one', id], queryFn: () => call(questionRoutes.get, { params: { id } }) };
}

export function previewQuery(vehicleId: string): UseQueryOptions<QuestionPreview> {
  return {
    queryKey: ['questions', 'preview', vehicleId],
    queryFn: () => call(questionRoutes.preview, { query: { vehicleId } }),
    staleTime: 0,
  };
}

function refreshLists(): void {
  void queryClient.invalidateQueries({ queryKey: QUESTION_LISTS });
  void refreshInbox();
}

/** Shows a changed question everywhere. A poll that left before the change must not undo it. */
export async function showChanged(question: Question): Promise<Question> {
  const { queryKey } = questionQuery(question.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, question);
  refreshLists();
  return question;
}

export function askQuestion(body: NewQuestion): Promise<Question> {
  return call(questionRoutes.create, { body }).then(showChanged);
}

export function sendReply(
  id: string,
  body: RequestOf<typeof questionRoutes.reply>['body'],
): Promise<Question> {
  return call(questionRoutes.reply, { params: { id }, body }).then(showChanged);
}

export function markQuestionRead(id: string): Promise<Question> {
  return call(questionRoutes.markRead, { params: { id } }).then(showChanged);
}

export function markHelpful(id: string, messageId: string, helpful: boolean): Promise<Question> {
  return call(questionRoutes.markHelpful, { params: { id, messageId }, body: { helpful } }).then(showChanged);
}

export function closeQuestion(id: string, resolution: string): Promise<Question> {
  return call(questionRoutes.close, { params: { id }, body: { resolution } }).then(showChanged);
}

export function deleteQuestion(id: string): Promise<void> {
  return call(questionRoutes.remove, { params: { id } }).then(refreshLists);
}

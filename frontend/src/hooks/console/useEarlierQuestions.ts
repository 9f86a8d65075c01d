import type { QuestionSummary } from '@chageun/domain/contracts/questions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { earlierQuestionsQuery } from '../../data/questionQueue';

export function useEarlierQuestions(id: string): UseQueryResult<QuestionSummary[]> {
  return useQuery(earlierQuestionsQuery(id));
}

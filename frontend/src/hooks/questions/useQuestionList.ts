import type { Page } from '@chageun/domain/contracts/common';
import type { QuestionSummary } from '@chageun/domain/contracts/questions';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { questionsQuery } from '../../data/questions';

export function useQuestionList(): UseInfiniteQueryResult<Page<QuestionSummary>> {
  return useInfiniteQuery({ ...questionsQuery, refetchInterval: 5_000, subscribed: useIsFocused() });
}

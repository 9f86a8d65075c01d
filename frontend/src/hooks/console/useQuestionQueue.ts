import type { Page } from '@chageun/domain/contracts/common';
import type { QueueCounts, QueueQuery } from '@chageun/domain/contracts/question-queue';
import type { QuestionSummary } from '@chageun/domain/contracts/questions';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { joinPages, PAGED } from '../../data/paging';
import { fetchQueue, queueKey } from '../../data/questionQueue';
import { useSettled } from '../common/useSettled';
import { QUEUE_POLL_MS, useQueueCounts } from './useQueueCounts';

export interface QuestionQueue {
  filter: QueueQuery;
  changeFilter: (change: Partial<QueueQuery>) => void;
  isNarrowed: boolean;
  widen: () => void;
  counts: QueueCounts | undefined;
  query: UseInfiniteQueryResult<Page<QuestionSummary>>;
  /** Kept in the address, so that a notification or a reload opens the same question. */
  chosenId: string | undefined;
  choose: (id: string | undefined) => void;
  nextId: string | undefined;
}

export function useQuestionQueue(): QuestionQueue {
  const { id: chosenId } = useLocalSearchParams<{ id?: string }>();
  const [filter, setFilter] = useState<QueueQuery>({ view: 'waiting' });
  const asked = { ...filter, search: useSettled(filter.search?.trim() || undefined) };
  const query = useInfiniteQuery({
    ...PAGED,
    queryKey: queueKey(asked),
    queryFn: ({ pageParam }) => fetchQueue({ ...asked, cursor: pageParam }),
    select: joinPages,
    staleTime: 0,
    refetchInterval: QUEUE_POLL_MS,
    subscribed: useIsFocused(),
  });
  return {
    filter,
    query,
    chosenId,
    changeFilter: (change) => setFilter({ ...filter, ...change }),
    isNarrowed: Boolean(asked.search ?? asked.category ?? asked.only),
    widen: () => setFilter({ view: filter.view }),
    counts: useQueueCounts(),
    choose: (id) => router.setParams({ id }),
    nextId: query.data?.items.find(({ id, status }) => status === 'open' && id !== chosenId)?.id,
  };
}

import type { Quote, QuotePage, QuoteStatus } from '@chageun/domain/contracts/quotes';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { joinPages, PAGED } from '../../data/paging';
import { fetchQuote, fetchQuotes, quoteKeys } from '../../data/quotes';
import { useUser } from '../common/useUser';

const POLL_MS = 10_000;

export type QuotesQuery = UseInfiniteQueryResult<QuotePage>;

export function useQuotes(status?: QuoteStatus, enabled = true): QuotesQuery {
  return useInfiniteQuery({
    queryKey: quoteKeys.list(status),
    queryFn: ({ pageParam }) => fetchQuotes({ status, cursor: pageParam }),
    ...PAGED,
    select: joinPages,
    // An owner's list changes by itself only while something is pending.
    refetchInterval: ({ state }) =>
      status === 'pending' || state.data?.pages[0]?.pendingCount ? POLL_MS : false,
    enabled,
  });
}

export function useQuote(id: string): UseQueryResult<Quote> {
  return useQuery({
    queryKey: quoteKeys.one(id),
    queryFn: () => fetchQuote(id),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS,
  });
}

/** The badge of the engineers' tab. */
export function usePendingQuoteCount(): number {
  return useQuotes('pending', useUser().role === 'engineer').data?.pendingCount ?? 0;
}

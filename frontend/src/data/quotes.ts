import {
  type NewQuote,
  type Quote,
  type QuotePage,
  type QuoteReview,
  quoteRoutes,
  type QuoteStatus,
  type ScannedQuote,
} from '@chageun/domain/contracts/quotes';
import { device } from '../device';
import { call } from './client';
import { queryClient } from './queryCache';

const LISTS = ['quotes', 'list'] as const;

export const quoteKeys = {
  list: (status?: QuoteStatus) => [...LISTS, status ?? 'all'] as const,
  one: (id: string) => ['quotes', 'one', id] as const,
};

function remember(quote: Quote): Quote {
  queryClient.setQueryData(quoteKeys.one(quote.id), quote);
  void queryClient.invalidateQueries({ queryKey: LISTS });
  return quote;
}

export function fetchQuotes(query: { status?: QuoteStatus; cursor?: string }): Promise<QuotePage> {
  return call(quoteRoutes.list, { query });
}

export function fetchQuote(id: string): Promise<Quote> {
  return call(quoteRoutes.get, { params: { id } });
}

export async function readQuotePhoto(uri: string, signal: AbortSignal): Promise<ScannedQuote> {
  return call(quoteRoutes.readPhoto, {}, { signal, form: await device().camera.asUpload(uri) });
}

export async function sendQuote(body: NewQuote): Promise<Quote> {
  return remember(await call(quoteRoutes.create, { body }));
}

export async function reviewQuote(id: string, body: QuoteReview): Promise<Quote> {
  return remember(await call(quoteRoutes.review, { params: { id }, body }));
}

export async function deleteQuote(id: string): Promise<void> {
  await call(quoteRoutes.remove, { params: { id } });
  await queryClient.invalidateQueries({ queryKey: LISTS });
}

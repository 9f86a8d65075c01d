import type { QuoteStatus } from '@chageun/domain/contracts/quotes';
import { useState } from 'react';
import { useWideScreen } from '../common/useWideScreen';
import { type QuotesQuery, useQuotes } from './useQuotes';

interface QuoteQueue {
  status: QuoteStatus;
  setStatus: (status: QuoteStatus) => void;
  query: QuotesQuery;
  chosenId: string | undefined;
  choose: (id: string | undefined) => void;
  /** After a review: beside the list the next quote opens, and a phone returns to the list. */
  moveOn: () => void;
}

export function useQuoteQueue(): QuoteQueue {
  const wide = useWideScreen();
  const [status, setStatus] = useState<QuoteStatus>('pending');
  const [chosenId, choose] = useState<string>();
  const query = useQuotes(status);
  const next = query.data?.items.find((quote) => quote.status === 'pending' && quote.id !== chosenId);
  return { status, setStatus, query, chosenId, choose, moveOn: () => choose(wide ? next?.id : undefined) };
}

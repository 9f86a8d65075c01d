import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuotesQuery } from '../../hooks/quotes/useQuotes';
import { Button, Loaded, StaleNotice } from '../kit';
import { QuoteRow } from './QuoteRow';

interface QuoteRowsProps {
  query: QuotesQuery;
  empty: ReactNode;
  chosenId?: string;
  onOpen: (id: string) => void;
}

export function QuoteRows({ query, empty, chosenId, onOpen }: QuoteRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded query={query} skeleton={[108, 108, 108]}>
      {({ quotes }) => (
        <>
          <StaleNotice failed={query.isError} onRetry={() => void query.refetch()} />
          {quotes.length === 0 && empty}
          {quotes.map((quote) => (
            <QuoteRow
              key={quote.id}
              quote={quote}
              chosen={quote.id === chosenId}
              onPress={() => onOpen(quote.id)}
            />
          ))}
          {query.hasNextPage && (
            <Button
              kind="text"
              label={t('common.showMore')}
              busy={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

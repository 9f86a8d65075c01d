import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Loaded, StaleNotice } from './States';

interface PagedRowsProps<Item> {
  query: UseInfiniteQueryResult<{ items: Item[] }>;
  empty: ReactNode;
  children: (item: Item) => ReactElement;
}

/** A short paged list inside a scrolling screen, in each of its states. */
export function PagedRows<Item>({ query, empty, children }: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded query={query} skeleton={[108, 108, 108]}>
      {({ items }) => (
        <>
          <StaleNotice failed={query.isError} onRetry={() => void query.refetch()} />
          {items.length === 0 ? empty : items.map(children)}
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedRows, Screen, Segmented, SplitView } from '../../components/kit';
import { QuoteReviewPane } from '../../components/quotes/QuoteReviewPane';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { useQuoteQueue } from '../../hooks/quotes/useQuoteQueue';

export default function StaffQuotesScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, setStatus, query, chosenId, choose, moveOn } = useQuoteQueue();
  const statuses = [
    { value: 'pending', label: t('quotes.staff.pending', { waiting: query.data?.pendingCount ?? '' }) },
    { value: 'reviewed', label: t('quotes.status.reviewed') },
  ] as const;
  return (
    <SplitView
      list={
        <Screen title={t('quotes.staff.title')} onRefresh={query.refetch}>
          <Segmented options={statuses} value={status} onChange={setStatus} />
          <PagedRows
            query={query}
            empty={<EmptyState icon="check-all" message={t(`quotes.staff.empty.${status}`)} />}
          >
            {(quote) => (
              <QuoteRow
                key={quote.id}
                quote={quote}
                chosen={quote.id === chosenId}
                onPress={() => choose(quote.id)}
              />
            )}
          </PagedRows>
        </Screen>
      }
      detail={
        chosenId ? (
          <QuoteReviewPane key={chosenId} id={chosenId} onBack={() => choose(undefined)} onSent={moveOn} />
        ) : null
      }
      placeholder={<EmptyState icon="file-document-check-outline" message={t('quotes.staff.choose')} />}
    />
  );
}

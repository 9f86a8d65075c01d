import { countsAsHigh } from '@chageun/domain/rules/quote-flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  Loaded,
  Notice,
  Pill,
  Screen,
  SectionTitle,
  StaleNotice,
} from '../../components/kit';
import { QuoteLineCard } from '../../components/quotes/QuoteLineCard';
import { QuoteSummary } from '../../components/quotes/QuoteSummary';
import { STATUS_TONE } from '../../components/quotes/quoteTones';
import { QUOTE_LIST, useQuoteDetail } from '../../hooks/quotes/useQuoteDetail';

export default function QuoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, findShops, remove } = useQuoteDetail();
  const { data: loaded } = query;
  return (
    <Screen
      title={t('quotes.title')}
      back={QUOTE_LIST}
      onRefresh={query.refetch}
      actions={
        loaded && (
          <>
            <Pill tone={STATUS_TONE[loaded.status]} label={t(`quotes.status.${loaded.status}`)} />
            <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove} />
          </>
        )
      }
      footer={
        loaded?.lines.some(countsAsHigh) && (
          <Button
            icon="map-marker-outline"
            label={t('quotes.detail.findShops')}
            onPress={() => findShops(loaded)}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[180, 110, 110]}>
        {(quote) => (
          <>
            <StaleNotice failed={query.isError} onRetry={() => void query.refetch()} />
            <QuoteSummary quote={quote} />
            {quote.status === 'pending' && (
              <Notice icon="clock-outline" message={t('quotes.detail.waiting')} />
            )}
            <SectionTitle title={t('quotes.form.lines')} />
            {quote.lines.map((line, index) => (
              <QuoteLineCard key={index} line={line} vatIncluded={quote.vatIncluded} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

import type { Quote } from '@chageun/domain/contracts/quotes';
import { countsAsHigh } from '@chageun/domain/rules/quote-flag';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteQuote } from '../../data/quotes';
import { confirm, toast } from '../../stores/feedback';
import { findShops, goBack } from '../../utils/navigation';
import { useQuote } from './useQuotes';

export const QUOTE_LIST = '/advice?tab=quotes';

interface QuoteDetail {
  query: UseQueryResult<Quote>;
  /** Opens the shops that do the jobs that are priced high. */
  findShops: (quote: Quote) => void;
  remove: () => void;
}

export function useQuoteDetail(): QuoteDetail {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  async function remove(): Promise<void> {
    const question = { title: t('quotes.detail.remove.title'), message: t('quotes.detail.remove.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await deleteQuote(id);
    goBack(QUOTE_LIST);
  }

  return {
    query: useQuote(id),
    findShops: ({ vehicleId, lines }) => {
      const services = new Set(lines.filter(countsAsHigh).flatMap(({ standard }) => standard?.key ?? []));
      findShops(vehicleId, services);
    },
    remove: () => void remove().catch(toast.failure),
  };
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuotes } from '../../hooks/quotes/useQuotes';
import { FLOATING_BUTTON_CLEARANCE } from '../../theme/sizes';
import { EmptyState, FloatingButton, PagedRows, ScrollBody } from '../kit';
import { QuoteRow } from './QuoteRow';

/** An owner's quotes. It fills its parent, and brings its own scrolling and add button. */
export function QuoteList(): ReactElement {
  const { t } = useTranslation();
  const query = useQuotes();
  const start = { label: t('quotes.start'), onPress: () => router.push('/quotes/new') };
  return (
    <View className="flex-1">
      <ScrollBody onRefresh={query.refetch}>
        <PagedRows
          query={query}
          empty={<EmptyState icon="file-document-check-outline" message={t('quotes.empty')} action={start} />}
        >
          {(quote) => (
            <QuoteRow key={quote.id} quote={quote} onPress={() => router.push(`/quotes/${quote.id}`)} />
          )}
        </PagedRows>
        <View style={{ height: FLOATING_BUTTON_CLEARANCE / 2 }} />
      </ScrollBody>
      {query.data?.items.length !== 0 && <FloatingButton {...start} />}
    </View>
  );
}

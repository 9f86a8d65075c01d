import { LIMITS } from '@chageun/domain/contracts/limits';
import { type Quote, verdictSchema } from '@chageun/domain/contracts/quotes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useWideScreen } from '../../hooks/common/useWideScreen';
import { useQuoteReview } from '../../hooks/quotes/useQuoteReview';
import { useQuote } from '../../hooks/quotes/useQuotes';
import { Button, Loaded, Pill, Screen, ScrollBody, TextField, TileGrid } from '../kit';
import { ZoomablePhoto } from '../photos/ZoomablePhoto';
import { QuoteLineCard } from './QuoteLineCard';
import { QuoteSummary } from './QuoteSummary';
import { STATUS_TONE } from './quoteTones';
import { StandardPicker } from './StandardPicker';

// The rail and the list take their part of the window first.
const WIDTH_FOR_PHOTO = 1_200;

export function QuoteReviewPane({
  id,
  onBack,
  onSent,
}: {
  id: string;
  onBack: () => void;
  onSent: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const photoBeside = useWindowDimensions().width >= WIDTH_FOR_PHOTO;
  const query = useQuote(id);
  const status = query.data?.status;
  return (
    <Screen
      wide
      scrolls={false}
      title={t('quotes.title')}
      back={!wide && onBack}
      actions={status && <Pill tone={STATUS_TONE[status]} label={t(`quotes.status.${status}`)} />}
    >
      <Loaded inset query={query}>
        {(quote) => (
          <View className="flex-1 flex-row">
            {photoBeside && quote.imageUrl !== null && (
              <View className="mb-3 ml-3 mt-1 flex-1 overflow-hidden rounded-[20px]">
                <ZoomablePhoto url={quote.imageUrl} />
              </View>
            )}
            <View className="max-w-[620px] flex-1">
              {quote.status === 'pending' ? (
                <ReviewForm quote={quote} withPhoto={!photoBeside} onSent={onSent} />
              ) : (
                <ScrollBody>
                  <QuoteSummary quote={quote} withPhoto={!photoBeside} />
                  {quote.lines.map((line, index) => (
                    <QuoteLineCard key={index} line={line} vatIncluded={quote.vatIncluded} />
                  ))}
                </ScrollBody>
              )}
            </View>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

function ReviewForm({
  quote,
  withPhoto,
  onSent,
}: {
  quote: Quote;
  withPhoto: boolean;
  onSent: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const review = useQuoteReview(quote, onSent);
  const left = review.undecidedCount;
  return (
    <ScrollBody
      footer={
        <Button
          label={left > 0 ? t('quotes.staff.left', { count: left }) : t('quotes.staff.send')}
          disabled={left > 0}
          busy={review.sending}
          onPress={review.send}
        />
      }
    >
      <QuoteSummary quote={{ ...quote, lines: review.lines }} withPhoto={withPhoto} />
      {review.lines.map((line, index) => (
        <QuoteLineCard key={index} line={{ ...line, verdict: null }} vatIncluded={quote.vatIncluded}>
          <StandardPicker
            items={review.serviceItems}
            chosenId={line.serviceItemId}
            onChoose={(serviceItemId) => review.decide(index, { serviceItemId })}
          />
          <TileGrid
            label={t('quotes.staff.verdictOf', { item: line.item })}
            columns={4}
            tiles={verdictSchema.options.map((value) => ({ value, label: t(`quotes.verdict.${value}`) }))}
            chosen={line.verdict}
            doubtful={line.verdict === null}
            onChoose={(verdict) => review.decide(index, { verdict })}
          />
        </QuoteLineCard>
      ))}
      <TextField
        multiline
        label={t('quotes.staff.comment')}
        maxLength={LIMITS.textLength}
        value={review.comment}
        onChangeText={review.setComment}
      />
    </ScrollBody>
  );
}

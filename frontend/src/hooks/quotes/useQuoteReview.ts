import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import type { Quote, QuoteLine, QuoteReview } from '@chageun/domain/contracts/quotes';
import { heldAgainst, suggestedVerdict } from '@chageun/domain/rules/quote-flag';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../../data/queryCache';
import { quoteKeys, reviewQuote } from '../../data/quotes';
import { toast } from '../../stores/feedback';
import { useDraft } from '../common/useDraft';
import { useServiceItems } from '../maintenance/useServiceItems';

type LineChoice = Partial<QuoteReview['lines'][number]>;

interface QuoteReviewModel {
  /** The lines as they will be once this review is sent. */
  lines: QuoteLine[];
  decide: (index: number, choice: LineChoice) => void;
  serviceItems: ServiceItem[];
  comment: string;
  setComment: (comment: string) => void;
  undecidedCount: number;
  sending: boolean;
  send: () => void;
}

export function useQuoteReview(quote: Quote, onSent: () => void): QuoteReviewModel {
  const { t } = useTranslation();
  const serviceItems = useServiceItems(quote.car).data ?? [];
  const { draft, updateDraft, clearDraft } = useDraft<{
    choices: Record<number, LineChoice>;
    comment: string;
  }>(`quote-review/${quote.id}`, { choices: {}, comment: '' });

  const lines = quote.lines.map((sent, index): QuoteLine => {
    const { verdict, serviceItemId = sent.serviceItemId } = draft.choices[index] ?? {};
    const line =
      serviceItemId === sent.serviceItemId
        ? sent
        : heldAgainst(sent, serviceItems.find(({ id }) => id === serviceItemId) ?? null, quote.vatIncluded);
    return { ...line, verdict: verdict ?? suggestedVerdict(line, quote.vatIncluded) };
  });
  const decided = lines.flatMap(({ verdict, serviceItemId }) => (verdict ? { verdict, serviceItemId } : []));

  const sending = useMutation({
    mutationFn: () => reviewQuote(quote.id, { lines: decided, comment: draft.comment }),
    onSuccess: () => {
      clearDraft();
      toast.success(t('quotes.staff.sent'));
      onSent();
    },
    onError: (failure) => {
      toast.failure(failure);
      void queryClient.invalidateQueries({ queryKey: quoteKeys.one(quote.id) });
    },
  });

  return {
    lines,
    decide: (index, choice) =>
      updateDraft({ choices: { ...draft.choices, [index]: { ...draft.choices[index], ...choice } } }),
    serviceItems,
    comment: draft.comment,
    setComment: (comment) => updateDraft({ comment }),
    undecidedCount: lines.length - decided.length,
    sending: sending.isPending,
    send: () => sending.mutate(),
  };
}

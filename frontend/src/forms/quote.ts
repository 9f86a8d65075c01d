import { newQuoteLineSchema, newQuoteSchema } from '@chageun/domain/contracts/quotes';
import { type QuoteReadingLine, SURE_CONFIDENCE } from '@chageun/domain/contracts/recognition';
import { groupDigits, readWholeNumber } from '@chageun/domain/rules/typed-number';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { typedAmountSchema } from './expense';
import { typedNumber } from './typedNumber';

const lineSchema = newQuoteLineSchema.extend({
  priceKrw: typedAmountSchema,
  quantity: typedNumber(readWholeNumber, newQuoteLineSchema.shape.quantity, 'quotes.form.invalidQuantity'),
  /** Read from the photo with little confidence, and not changed since. */
  doubtful: z.boolean(),
});

const { shape } = newQuoteSchema;

export const quoteFormSchema = z.object({
  id: shape.id,
  imageUrl: shape.imageUrl.unwrap(),
  lines: z.array(lineSchema),
  vatIncluded: z.boolean(),
  shopName: shape.shopName.unwrap(),
  note: shape.note.unwrap(),
});

export type QuoteValues = z.input<typeof quoteFormSchema>;
export type CheckedQuote = z.output<typeof quoteFormSchema>;
export type QuoteLineValues = QuoteValues['lines'][number];

export const BLANK_LINE: QuoteLineValues = { item: '', priceKrw: '', quantity: '1', doubtful: false };

export function blankQuote(): QuoteValues {
  return { id: randomUUID(), imageUrl: null, lines: [BLANK_LINE], vatIncluded: true, shopName: '', note: '' };
}

export function isTyped({ item, priceKrw }: QuoteLineValues): boolean {
  return (item + priceKrw).trim() !== '';
}

export function lineOfReading({ item, priceKrw, quantity, confidence }: QuoteReadingLine): QuoteLineValues {
  return {
    item,
    priceKrw: groupDigits(String(priceKrw)),
    quantity: String(quantity),
    doubtful: confidence < SURE_CONFIDENCE,
  };
}

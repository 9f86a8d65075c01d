import { z } from 'zod';
import { expenseCategorySchema, quantityUnitSchema } from './log.ts';

/** A field read with less confidence than this is highlighted for the owner to check. */
export const SURE_CONFIDENCE = 0.6;

export const receiptFieldSchema = z.enum([
  'date',
  'merchant',
  'amountKrw',
  'category',
  'quantity',
  'unit',
  'odometerKm',
]);
export type ReceiptField = z.infer<typeof receiptFieldSchema>;

const fractionSchema = z.number().min(0).max(1);

/** A rectangle in fractions of the photo as it is displayed, after its EXIF orientation. */
export const photoRegionSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});
export type PhotoRegion = z.infer<typeof photoRegionSchema>;

/** `notSpending` is a refund, a cancellation or a failed approval; its amount is always null. */
export const readingOutcomeSchema = z.enum(['read', 'blurred', 'noReceipt', 'notSpending']);
export type ReadingOutcome = z.infer<typeof readingOutcomeSchema>;

export const receiptReadingSchema = z.object({
  outcome: readingOutcomeSchema,
  date: z.iso.date().nullable(),
  merchant: z.string().nullable(),
  amountKrw: z.int().nullable(),
  category: expenseCategorySchema.nullable(),
  quantity: z.number().nullable(),
  unit: quantityUnitSchema.nullable(),
  odometerKm: z.int().nullable(),
  /** Every field has one; it is 0 where the field is null. */
  confidence: z.record(receiptFieldSchema, fractionSchema),
  /** Where each field was found. Empty for pasted text. */
  regions: z.partialRecord(receiptFieldSchema, photoRegionSchema),
  /** How far to turn the displayed photo clockwise so that its text reads upright. */
  turnDegrees: z.literal([0, 90, 180, 270]),
  /** As `123-45-67891`, and only when its check digit holds. */
  businessNumber: z.string().nullable(),
  /** What was bought or done, one text for each line of the receipt. */
  items: z.array(z.string()),
});
export type ReceiptReading = z.infer<typeof receiptReadingSchema>;

export const quoteReadingLineSchema = z.object({
  item: z.string(),
  /** The whole line: all of its quantity, with its labour. */
  priceKrw: z.int(),
  quantity: z.int(),
  confidence: fractionSchema,
});
export type QuoteReadingLine = z.infer<typeof quoteReadingLineSchema>;

export const quoteReadingSchema = z.object({
  outcome: readingOutcomeSchema.exclude(['notSpending']),
  merchant: z.string().nullable(),
  lines: z.array(quoteReadingLineSchema),
  /** Whether the lines' prices include VAT. True unless the quote shows otherwise. */
  vatIncluded: z.boolean(),
});
export type QuoteReading = z.infer<typeof quoteReadingSchema>;

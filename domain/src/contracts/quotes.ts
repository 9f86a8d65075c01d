import { z } from 'zod';
import { carSpecSchema } from './catalogue.ts';
import {
  amountKrwSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
  photoUrlSchema,
  text,
} from './common.ts';
import { LIMITS } from './limits.ts';
import { serviceItemSchema } from './maintenance.ts';
import { quoteReadingSchema } from './recognition.ts';
import { route } from './route.ts';

export const verdictSchema = z.enum(['fair', 'high', 'low', 'unknown']);
export type Verdict = z.infer<typeof verdictSchema>;

export const quoteStatusSchema = z.enum(['pending', 'reviewed']);
export type QuoteStatus = z.infer<typeof quoteStatusSchema>;

export const newQuoteLineSchema = z.object({
  item: text(LIMITS.nameLength).min(1),
  /** For the whole quantity. */
  priceKrw: amountKrwSchema,
  quantity: z.int().min(1).max(999).default(1),
  /** Left out, it is suggested from the line's words. Null says that no service item fits. */
  serviceItemId: idSchema.nullish(),
});
export type NewQuoteLine = z.infer<typeof newQuoteLineSchema>;

export const newQuoteSchema = z.object({
  /** Chosen by the sender, so that sending again after a lost answer makes no second quote. */
  id: idSchema.optional(),
  vehicleId: idSchema,
  imageUrl: photoUrlSchema.nullable().default(null),
  lines: z.array(newQuoteLineSchema).min(1).max(LIMITS.quoteLines),
  vatIncluded: z.boolean().default(true),
  shopName: text(LIMITS.nameLength).default(''),
  note: text().default(''),
});
export type NewQuote = z.infer<typeof newQuoteSchema>;

export const standardPriceSchema = serviceItemSchema.pick({
  key: true,
  name: true,
  nameEn: true,
  priceLowKrw: true,
  priceHighKrw: true,
});

export const quoteLineSchema = newQuoteLineSchema.extend({
  serviceItemId: idSchema.nullable(),
  /** The range that the line was held against. A later change of prices leaves it as it was. */
  standard: standardPriceSchema.nullable(),
  flaggedHigh: z.boolean(),
  verdict: verdictSchema.nullable(),
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

/** What engineers learn of the car, as it was when the quote was sent. */
export const quotedCarSchema = carSpecSchema.extend({ mileageKm: z.int() });

export const quoteSchema = newQuoteSchema.extend({
  id: idSchema,
  car: quotedCarSchema,
  lines: z.array(quoteLineSchema),
  status: quoteStatusSchema,
  reviewerId: idSchema.nullable(),
  comment: z.string().nullable(),
  createdAt: instantSchema,
  reviewedAt: instantSchema.nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteReviewSchema = z.object({
  /** One for each line, in order. A `serviceItemId` corrects what the line is held against. */
  lines: z
    .array(z.object({ verdict: verdictSchema, serviceItemId: idSchema.nullish() }))
    .max(LIMITS.quoteLines),
  comment: text().default(''),
});
export type QuoteReview = z.infer<typeof quoteReviewSchema>;

const quoteQuerySchema = pageQuerySchema.extend({ status: quoteStatusSchema.optional() });
export type QuoteQuery = z.infer<typeof quoteQuerySchema>;

const quotePageSchema = pageOf(quoteSchema).extend({ pendingCount: z.int() });
export type QuotePage = z.infer<typeof quotePageSchema>;

const scannedQuoteSchema = quoteReadingSchema.extend({ imageUrl: photoUrlSchema });
export type ScannedQuote = z.infer<typeof scannedQuoteSchema>;

export const quoteRoutes = {
  readPhoto: route({
    summary: "Store a quote's photo and read its lines",
    method: 'POST',
    path: '/quotes/readings',
    access: ['owner'],
    upload: true,
    response: scannedQuoteSchema,
  }),
  create: route({
    summary: 'Send a quote for review, and get its automatic flags',
    method: 'POST',
    path: '/quotes',
    access: ['owner'],
    body: newQuoteSchema,
    response: quoteSchema,
  }),
  list: route({
    summary:
      "An owner's quotes, or everyone's for an engineer. Pending ones come oldest first, others newest first",
    method: 'GET',
    path: '/quotes',
    access: ['owner', 'engineer'],
    query: quoteQuerySchema,
    response: quotePageSchema,
  }),
  get: route({
    summary: 'One quote',
    method: 'GET',
    path: '/quotes/:id',
    access: ['owner', 'engineer'],
    params: idParamsSchema,
    response: quoteSchema,
  }),
  review: route({
    summary: 'Give every line its verdict, and tell the owner',
    method: 'POST',
    path: '/quotes/:id/review',
    access: ['engineer'],
    params: idParamsSchema,
    body: quoteReviewSchema,
    response: quoteSchema,
  }),
  remove: route({
    summary: 'Delete a quote and its photo',
    method: 'DELETE',
    path: '/quotes/:id',
    access: ['owner'],
    params: idParamsSchema,
  }),
};

export const quoteErrors = { quote_reviewed: 409 } as const;

import { z } from 'zod';
import { photoUrlSchema, text } from './common.ts';
import { receiptReadingSchema } from './recognition.ts';
import { route } from './route.ts';

export const scannedReceiptSchema = receiptReadingSchema.extend({
  /** Null for pasted text. */
  receiptImageUrl: photoUrlSchema.nullable(),
});
export type ScannedReceipt = z.infer<typeof scannedReceiptSchema>;

export const cardMessagesSchema = z.object({ text: text().min(1) });

export const receiptRoutes = {
  readPhoto: route({
    summary: "Store a receipt's photo and read its fields",
    method: 'POST',
    path: '/receipts',
    access: ['owner'],
    upload: true,
    response: scannedReceiptSchema,
  }),
  readText: route({
    summary: "Read the same fields from a card company's messages about one payment",
    method: 'POST',
    path: '/receipts/text',
    access: ['owner'],
    body: cardMessagesSchema,
    response: scannedReceiptSchema,
  }),
};

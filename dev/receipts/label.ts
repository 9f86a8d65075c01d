import { expenseCategorySchema, quantityUnitSchema } from '@chageun/domain/contracts/log';
import { z } from 'zod';

/** One line of a `labels.jsonl`. Null means that the receipt does not print it. */
export const labelSchema = z.object({
  file: z.string(),
  date: z.iso.date().nullish(),
  merchant: z.string().nullish(),
  merchantAlt: z.array(z.string()).optional(),
  amountKrw: z.int().nullish(),
  category: expenseCategorySchema.nullish(),
  quantity: z.number().nullish(),
  unit: quantityUnitSchema.nullish(),
  odometerKm: z.int().nullish(),
});
export type Label = z.infer<typeof labelSchema>;

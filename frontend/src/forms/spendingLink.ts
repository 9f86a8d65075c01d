import { calendarDateSchema } from '@chageun/domain/contracts/common';
import { expenseCategorySchema } from '@chageun/domain/contracts/log';
import { PERIOD_UNITS } from '@chageun/domain/rules/periods';
import { z } from 'zod';

/** What an address says to a spending screen. A part that is missing or wrong gets its default. */
export const spendingLinkSchema = z.object({
  vehicleId: z.string().optional().catch(undefined),
  unit: z.enum(PERIOD_UNITS).catch('month'),
  date: calendarDateSchema.nullable().catch(null),
  category: expenseCategorySchema.catch('other'),
  search: z.string().catch(''),
});

import { calendarDateSchema } from '@chageun/domain/contracts/common';
import type { LastDone } from '@chageun/domain/contracts/maintenance';
import { z } from 'zod';
import { typedKmSchema } from './expense';
import { orBlank } from './typedNumber';

export interface LastDoneValues {
  date: string;
  km: string;
}

export function lastDoneFormSchema(mileageKm: number): z.ZodType<LastDone, LastDoneValues> {
  return z.object({
    date: z.string().min(1, 'common.field.required').pipe(calendarDateSchema),
    km: orBlank(typedKmSchema).refine((km) => km === null || km <= mileageKm, 'maintenance.mark.kmAhead'),
  });
}

import { calendarDateSchema } from '@chageun/domain/contracts/common';
import { z } from 'zod';
import { typedKmSchema } from './expense';

export const odometerFormSchema = z.object({ km: typedKmSchema, date: calendarDateSchema });

export type OdometerValues = z.input<typeof odometerFormSchema>;
export type CheckedOdometer = z.output<typeof odometerFormSchema>;

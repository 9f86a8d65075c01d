import { reportDraftSchema } from '@chageun/domain/contracts/lookup-reports';
import { z } from 'zod';
import { specFormSchema } from './car';

export const reportFormSchema = specFormSchema
  .pick({ maker: true, model: true })
  .extend({ note: reportDraftSchema.shape.note.unwrap(), images: z.array(z.string()) });
export type ReportValues = z.infer<typeof reportFormSchema>;

export const BLANK_REPORT: ReportValues = { maker: '', model: '', note: '', images: [] };

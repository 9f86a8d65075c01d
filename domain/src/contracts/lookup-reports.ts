import { z } from 'zod';
import { carSpecDraftSchema, plateSchema, specRecordSchema } from './catalogue.ts';
import {
  idParamsSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
  photoUrlSchema,
  text,
} from './common.ts';
import { LIMITS } from './limits.ts';
import { route } from './route.ts';

export const lookupReportErrors = { report_closed: 409 } as const;

const reportStatusSchema = z.enum(['open', 'fixed', 'rejected']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

const lookupReportSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  senderName: z.string(),
  plate: z.string(),
  /** Empty when the lookup found nothing. */
  returnedModel: z.string(),
  correctModel: z.string(),
  note: z.string(),
  /** The registration document. It is deleted when the report closes. */
  imageUrl: photoUrlSchema.nullable(),
  status: reportStatusSchema,
  /** Why it was rejected. */
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type LookupReport = z.infer<typeof lookupReportSchema>;

const reportWithRecordSchema = lookupReportSchema.extend({
  /** What a lookup of the plate returns now. The sender gets it once the report is fixed. */
  record: specRecordSchema.nullable(),
});
export type ReportWithRecord = z.infer<typeof reportWithRecordSchema>;

export const reportDraftSchema = z.object({
  plate: plateSchema,
  /** When left out, the model that the lookup returns now. */
  returnedModel: text(LIMITS.nameLength).optional(),
  /** A maker, a space and a model. */
  correctModel: text(2 * LIMITS.nameLength + 1).min(1),
  note: text().default(''),
  imageUrl: photoUrlSchema.nullish(),
});
export type ReportDraft = z.output<typeof reportDraftSchema>;

export const rejectionSchema = z.object({ reason: text().min(1) });

const reportFilterSchema = pageQuerySchema.extend({
  status: z.enum([...reportStatusSchema.options, 'closed']).optional(),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

const reportPageSchema = pageOf(lookupReportSchema).extend({ openCount: z.int() });
export type ReportPage = z.infer<typeof reportPageSchema>;

export const lookupReportRoutes = {
  create: route({
    summary: "Report a wrong or missing plate lookup. It replaces the caller's open report of the same plate",
    method: 'POST',
    path: '/lookup-reports',
    access: ['owner'],
    body: reportDraftSchema,
    response: lookupReportSchema,
  }),
  list: route({
    summary:
      "An owner's own reports, or all for an engineer. Newest first, but open ones alone come oldest first",
    method: 'GET',
    path: '/lookup-reports',
    access: ['owner', 'engineer'],
    query: reportFilterSchema,
    response: reportPageSchema,
  }),
  get: route({
    summary: 'One report, with the spec record of its plate',
    method: 'GET',
    path: '/lookup-reports/:id',
    access: ['owner', 'engineer'],
    params: idParamsSchema,
    response: reportWithRecordSchema,
  }),
  fix: route({
    summary: "Replace the plate's spec record and tell the sender",
    method: 'POST',
    path: '/lookup-reports/:id/fix',
    access: ['engineer'],
    params: idParamsSchema,
    body: carSpecDraftSchema,
    response: reportWithRecordSchema,
  }),
  reject: route({
    summary: 'Leave the spec record as it is and tell the sender why',
    method: 'POST',
    path: '/lookup-reports/:id/reject',
    access: ['engineer'],
    params: idParamsSchema,
    body: rejectionSchema,
    response: reportWithRecordSchema,
  }),
};

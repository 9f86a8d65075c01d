import Big from 'big.js';
import { z } from 'zod';
import {
  amountKrwSchema,
  calendarDateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  odometerKmSchema,
  photoUrlSchema,
  text,
} from './common.ts';
import { LIMITS } from './limits.ts';
import { route } from './route.ts';

export const expenseCategorySchema = z.enum([
  'fuel',
  'charging',
  'maintenance',
  'repair',
  'insurance',
  'tax',
  'parking',
  'toll',
  'wash',
  'other',
]);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const quantityUnitSchema = z.enum(['L', 'kWh']);
export type QuantityUnit = z.infer<typeof quantityUnitSchema>;

export const UNIT_OF_CATEGORY: Partial<Record<ExpenseCategory, QuantityUnit>> = {
  fuel: 'L',
  charging: 'kWh',
};

const MOST_SERVICE_ITEMS = 50;

/** Litres or kWh, kept to three decimals. */
export const quantitySchema = z
  .number()
  .min(0.001)
  .max(9_999)
  .overwrite((quantity) => Big(quantity).round(3).toNumber());

const serviceItemIdSchema = text(2 * LIMITS.nameLength).min(1);

/** In UTC with milliseconds, so that stamps compare as text. */
const stampSchema = instantSchema.transform((instant) => new Date(instant).toISOString());

const editSchema = z.object({
  editedAt: stampSchema,
  /** The stamp of the sender's first unanswered edit of this entry, when this one replaces it. */
  queuedAt: stampSchema.optional(),
});
export type Edit = z.infer<typeof editSchema>;

const writeSchema = editSchema.extend({
  /** Orders the entries of one day. It defaults to the time of arrival. */
  createdAt: stampSchema.optional(),
  odometerConfirmed: z.boolean().default(false),
});

function optionalText(maxLength?: number): z.ZodType<string | null, string | null | undefined> {
  return text(maxLength)
    .nullish()
    .transform((typed) => (typed ? typed : null));
}

const expenseFieldsSchema = z.object({
  vehicleId: idSchema,
  date: calendarDateSchema,
  category: expenseCategorySchema,
  amountKrw: amountKrwSchema,
  merchant: optionalText(LIMITS.nameLength).default(null),
  odometerKm: odometerKmSchema.nullable().default(null),
  quantity: quantitySchema.nullable().default(null),
  unit: quantityUnitSchema.nullable().default(null),
  fullTank: z.boolean().default(true),
  missedPrevious: z.boolean().default(false),
  receiptImageUrl: photoUrlSchema.nullable().default(null),
  ocrConfidence: z.number().min(0).max(1).nullable().default(null),
  note: optionalText().default(null),
  /** The first of `serviceItemIds`. A sender may give either. */
  serviceItemId: serviceItemIdSchema.nullable().default(null),
  serviceItemIds: z.array(serviceItemIdSchema).max(MOST_SERVICE_ITEMS).default([]),
});

export const expenseWriteSchema = expenseFieldsSchema
  .extend(writeSchema.shape)
  .refine(({ category, unit }) => !unit || unit === (UNIT_OF_CATEGORY[category] ?? unit), {
    path: ['unit'],
    message: 'Fuel goes with L and charging with kWh',
  })
  .transform((expense) => {
    const { serviceItemId, quantity, unit, category } = expense;
    const serviceItemIds = [
      ...new Set([...(serviceItemId ? [serviceItemId] : []), ...expense.serviceItemIds]),
    ];
    return {
      ...expense,
      unit: quantity === null ? null : (UNIT_OF_CATEGORY[category] ?? unit),
      serviceItemId: serviceItemIds[0] ?? null,
      serviceItemIds,
    };
  });
export type ExpenseWrite = z.infer<typeof expenseWriteSchema>;

const odometerFieldsSchema = z.object({
  vehicleId: idSchema,
  date: calendarDateSchema,
  km: odometerKmSchema,
});

export const odometerWriteSchema = odometerFieldsSchema.extend(writeSchema.shape);
export type OdometerWrite = z.infer<typeof odometerWriteSchema>;

const recordSchema = z.object({ id: idSchema, createdAt: instantSchema, editedAt: instantSchema });

export const expenseSchema = recordSchema.extend({
  ...expenseFieldsSchema.shape,
  merchant: z.string().nullable(),
  note: z.string().nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const odometerEntrySchema = recordSchema.extend(odometerFieldsSchema.shape);
export type OdometerEntry = z.infer<typeof odometerEntrySchema>;

export type LogEntry = Expense | OdometerEntry;
export type EntryKind = 'expense' | 'odometer';

export function isExpense(entry: LogEntry): entry is Expense {
  return 'amountKrw' in entry;
}

/** What a form hands over. Without an id it is a new entry. */
export type ExpenseDraft = Omit<z.input<typeof expenseFieldsSchema>, 'serviceItemId'> & { id?: string };
export type OdometerDraft = z.input<typeof odometerFieldsSchema> & { id?: string };

export const deletionMarkerSchema = z.object({
  id: idSchema,
  deleted: z.literal(true),
  editedAt: instantSchema,
});
export type DeletionMarker = z.infer<typeof deletionMarkerSchema>;

const changesQuerySchema = z.object({
  /** Left out, the answer covers all of the caller's cars. */
  vehicleId: idSchema.optional(),
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'Must be a cursor from an earlier answer')
    .optional(),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export interface LogChanges<Entry extends LogEntry = LogEntry> {
  items: Entry[];
  deletedIds: string[];
  /** Send it back as `since`. */
  cursor: string;
  more: boolean;
}

const changesSchema = z.object({ deletedIds: z.array(idSchema), cursor: z.string(), more: z.boolean() });

export const logRoutes = {
  listExpenses: route({
    summary: 'List the expenses changed since a cursor',
    method: 'GET',
    path: '/expenses',
    access: ['owner'],
    query: changesQuerySchema,
    response: changesSchema.extend({ items: z.array(expenseSchema) }),
  }),
  putExpense: route({
    summary: 'Save an expense, and get the version that won',
    method: 'PUT',
    path: '/expenses/:id',
    access: ['owner'],
    params: idParamsSchema,
    body: expenseWriteSchema,
    response: z.union([expenseSchema, deletionMarkerSchema]),
  }),
  deleteExpense: route({
    summary: 'Delete an expense, and get the version that won',
    method: 'DELETE',
    path: '/expenses/:id',
    access: ['owner'],
    params: idParamsSchema,
    query: editSchema,
    response: z.union([expenseSchema, deletionMarkerSchema]),
  }),
  listOdometer: route({
    summary: 'List the odometer entries changed since a cursor',
    method: 'GET',
    path: '/odometer',
    access: ['owner'],
    query: changesQuerySchema,
    response: changesSchema.extend({ items: z.array(odometerEntrySchema) }),
  }),
  putOdometer: route({
    summary: 'Save an odometer entry, and get the version that won',
    method: 'PUT',
    path: '/odometer/:id',
    access: ['owner'],
    params: idParamsSchema,
    body: odometerWriteSchema,
    response: z.union([odometerEntrySchema, deletionMarkerSchema]),
  }),
  deleteOdometer: route({
    summary: 'Delete an odometer entry, and get the version that won',
    method: 'DELETE',
    path: '/odometer/:id',
    access: ['owner'],
    params: idParamsSchema,
    query: editSchema,
    response: z.union([odometerEntrySchema, deletionMarkerSchema]),
  }),
};

export const logErrors = {
  odometer_decrease: 409,
  future_date: 400,
  fuel_on_electric_car: 400,
  log_full: 409,
} as const;

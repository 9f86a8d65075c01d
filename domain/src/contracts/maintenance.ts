import { z } from 'zod';
import {
  calendarDateSchema,
  EVERY_ROLE,
  fuelTypeSchema,
  idParamsSchema,
  idSchema,
  listOf,
  odometerKmSchema,
  text,
} from './common.ts';
import { LIMITS } from './limits.ts';
import { route } from './route.ts';

export const serviceItemSchema = z.object({
  id: idSchema,
  /** The catalogue key of its model. */
  model: z.string(),
  /** Names the same job across models, such as `engine-oil`. */
  key: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  intervalKm: z.int().nullable(),
  intervalMonths: z.int().nullable(),
  priceLowKrw: z.int(),
  priceHighKrw: z.int(),
  guideText: z.string(),
  guideTextEn: z.string().nullable(),
  /** Empty when it applies to every fuel type. */
  fuelTypes: z.array(fuelTypeSchema),
  aliases: z.array(z.string()),
});
export type ServiceItem = z.infer<typeof serviceItemSchema>;

const lastDoneSchema = z.object({
  date: calendarDateSchema,
  km: odometerKmSchema.nullable().default(null),
});
export type LastDone = z.infer<typeof lastDoneSchema>;

/** The owner's word on when an item was last done, with no expense behind it. */
const serviceMarkSchema = lastDoneSchema.extend({ key: z.string() });
export type ServiceMark = z.infer<typeof serviceMarkSchema>;

const serviceHistorySchema = z.object({
  marks: z.array(serviceMarkSchema),
  /** The items that the car's log names. After a change of model they belong to the former one. */
  loggedItems: z.array(serviceItemSchema.pick({ id: true, key: true, name: true, nameEn: true })),
});
export type ServiceHistory = z.infer<typeof serviceHistorySchema>;

const markParamsSchema = idParamsSchema.extend({ key: text(LIMITS.nameLength).min(1) });

export const maintenanceRoutes = {
  serviceItems: route({
    summary: "A model's service items, by catalogue key, name or alias",
    method: 'GET',
    path: '/service-items',
    access: EVERY_ROLE,
    query: z.object({ model: text(LIMITS.nameLength).min(1), fuelType: fuelTypeSchema.optional() }),
    response: listOf(serviceItemSchema),
  }),
  history: route({
    summary: "What a car's due dates depend on, besides its log",
    method: 'GET',
    path: '/vehicles/:id/service-history',
    access: ['owner'],
    params: idParamsSchema,
    response: serviceHistorySchema,
  }),
  mark: route({
    summary: 'Say when a service item was last done, without an expense',
    method: 'PUT',
    path: '/vehicles/:id/service-marks/:key',
    access: ['owner'],
    params: markParamsSchema,
    body: lastDoneSchema,
    response: serviceMarkSchema,
  }),
  unmark: route({
    summary: 'Take back when a service item was last done',
    method: 'DELETE',
    path: '/vehicles/:id/service-marks/:key',
    access: ['owner'],
    params: markParamsSchema,
  }),
};

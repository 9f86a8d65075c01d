import { z } from 'zod';
import { carSpecDraftSchema, carSpecSchema, plateSchema } from './catalogue.ts';
import {
  calendarDateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  listOf,
  odometerKmSchema,
} from './common.ts';
import { route } from './route.ts';

export const vehicleErrors = { duplicate_plate: 409, too_many_cars: 409 } as const;

const specSourceSchema = z.enum(['lookup', 'manual']);
export type SpecSource = z.infer<typeof specSourceSchema>;

const vehicleStatusSchema = z.enum(['active', 'sold']);
export type VehicleStatus = z.infer<typeof vehicleStatusSchema>;

export const vehicleSchema = carSpecSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  plate: z.string(),
  specSource: specSourceSchema,
  startOdometerKm: odometerKmSchema,
  startOdometerDate: calendarDateSchema,
  status: vehicleStatusSchema,
  createdAt: instantSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

const vehicleDraftSchema = carSpecDraftSchema.extend({
  plate: plateSchema,
  specSource: specSourceSchema,
  startOdometerKm: odometerKmSchema,
  /** Today in Seoul, when left out. */
  startOdometerDate: calendarDateSchema.optional(),
});
export type VehicleDraft = z.infer<typeof vehicleDraftSchema>;

const vehicleChangesSchema = vehicleDraftSchema
  .omit({ specSource: true })
  .extend({ status: vehicleStatusSchema })
  .partial();
export type VehicleChanges = z.infer<typeof vehicleChangesSchema>;

export const vehicleRoutes = {
  list: route({
    summary: "The caller's cars: active ones first, then oldest first",
    method: 'GET',
    path: '/vehicles',
    access: ['owner'],
    response: listOf(vehicleSchema),
  }),
  create: route({
    summary: 'Add a car',
    method: 'POST',
    path: '/vehicles',
    access: ['owner'],
    body: vehicleDraftSchema,
    response: vehicleSchema,
  }),
  get: route({
    summary: 'One car',
    method: 'GET',
    path: '/vehicles/:id',
    access: ['owner'],
    params: idParamsSchema,
    response: vehicleSchema,
  }),
  update: route({
    summary: 'Edit a car, mark it as sold or make it active again',
    method: 'PATCH',
    path: '/vehicles/:id',
    access: ['owner'],
    params: idParamsSchema,
    body: vehicleChangesSchema,
    response: vehicleSchema,
  }),
  remove: route({
    summary: 'Delete a car with its log, estimates, quotes, questions and photos',
    method: 'DELETE',
    path: '/vehicles/:id',
    access: ['owner'],
    params: idParamsSchema,
  }),
};

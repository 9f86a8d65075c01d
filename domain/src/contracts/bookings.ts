import { z } from 'zod';
import {
  calendarDateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  listOf,
  pageOf,
  pageQuerySchema,
  text,
} from './common.ts';
import { LIMITS } from './limits.ts';
import { serviceItemSchema } from './maintenance.ts';
import { route } from './route.ts';
import { shopSchema } from './shops.ts';
import { vehicleSchema } from './vehicles.ts';

export const SERVICES_PER_BOOKING = 20;
export const UPCOMING_BOOKINGS_PER_OWNER = 20;

export const bookingErrors = {
  slot_not_offered: 400,
  slot_taken: 409,
  too_many_bookings: 409,
  booking_changed: 409,
  too_late_to_cancel: 409,
  day_has_bookings: 409,
} as const;

const bookingStatusSchema = z.enum(['requested', 'confirmed', 'declined', 'cancelled', 'completed']);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const bookingSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  shop: shopSchema.pick({ name: true, address: true, phone: true }),
  /** Null, like `car`, once the car is deleted. */
  vehicleId: idSchema.nullable(),
  car: vehicleSchema
    .pick({ plate: true, model: true, modelEn: true, year: true, fuelType: true, bodyType: true })
    .nullable(),
  /** Null once the account is deleted. */
  ownerId: idSchema.nullable(),
  ownerName: z.string(),
  slotStart: instantSchema,
  /** Services of the shop, or keys of the car's service items. */
  services: z.array(z.string()),
  /** The car's service items that `services` names. */
  serviceItems: z.array(serviceItemSchema.pick({ id: true, key: true, name: true, nameEn: true })),
  note: z.string().nullable(),
  status: bookingStatusSchema,
  createdAt: instantSchema,
  /** The shop's deadline. */
  answerBy: instantSchema,
  confirmedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  endedBy: z.enum(['owner', 'shop', 'deadline']).nullable(),
  /** Why the shop declined or cancelled. */
  reason: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingRequestSchema = z.object({
  shopId: idSchema,
  vehicleId: idSchema,
  slotStart: instantSchema,
  services: z.array(text(LIMITS.nameLength).min(1)).min(1).max(SERVICES_PER_BOOKING),
  note: text().optional(),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const bookingReasonSchema = text(300).min(1);

const slotSchema = z.object({ slotStart: instantSchema, free: z.boolean() });
export type Slot = z.infer<typeof slotSchema>;

const bookableDaySchema = z.object({ date: calendarDateSchema, open: z.boolean(), freeSlots: z.int() });
export type BookableDay = z.infer<typeof bookableDaySchema>;

const scheduleSchema = z.object({
  date: calendarDateSchema,
  /** The shop closed this date. A weekly day off has no slots instead. */
  closed: z.boolean(),
  slots: z.array(
    z.object({ slotStart: instantSchema, blocked: z.boolean(), booking: bookingSchema.nullable() }),
  ),
});
export type Schedule = z.infer<typeof scheduleSchema>;

const inboxSummarySchema = z.object({
  waiting: z.int(),
  /** Dates from today on that have requested, confirmed or completed visits. */
  days: z.array(z.object({ date: calendarDateSchema, visits: z.int() })),
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

const bookingViewSchema = z.enum(['requests', 'upcoming', 'past']);
export type BookingView = z.infer<typeof bookingViewSchema>;

const dateSchema = z.object({ date: calendarDateSchema });
const BOTH_SIDES = ['owner', 'shop'] as const;
const step = { method: 'POST', params: idParamsSchema, response: bookingSchema } as const;

export const bookingRoutes = {
  days: route({
    summary: "How free each of a shop's bookable dates is",
    method: 'GET',
    path: '/shops/:id/days',
    access: BOTH_SIDES,
    params: idParamsSchema,
    response: listOf(bookableDaySchema),
  }),
  slots: route({
    summary: "A shop's slots on one date",
    method: 'GET',
    path: '/shops/:id/slots',
    access: BOTH_SIDES,
    params: idParamsSchema,
    query: dateSchema,
    response: listOf(slotSchema),
  }),
  create: route({
    summary: 'Ask for a visit. Asking again for the same car and slot returns that booking',
    method: 'POST',
    path: '/bookings',
    access: ['owner'],
    body: bookingRequestSchema,
    response: bookingSchema,
  }),
  list: route({
    summary: "The caller's bookings: requests by deadline, upcoming ones soonest first, others latest first",
    method: 'GET',
    path: '/bookings',
    access: BOTH_SIDES,
    query: pageQuerySchema.extend({ view: bookingViewSchema.optional() }),
    response: pageOf(bookingSchema),
  }),
  get: route({
    summary: 'One booking',
    method: 'GET',
    path: '/bookings/:id',
    access: BOTH_SIDES,
    params: idParamsSchema,
    response: bookingSchema,
  }),
  confirm: route({ ...step, summary: 'Confirm a request', path: '/bookings/:id/confirm', access: ['shop'] }),
  decline: route({
    ...step,
    summary: 'Decline a request',
    path: '/bookings/:id/decline',
    access: ['shop'],
    body: z.object({ reason: bookingReasonSchema }),
  }),
  cancel: route({
    ...step,
    summary: 'Cancel a booking. A shop must give its reason',
    path: '/bookings/:id/cancel',
    access: BOTH_SIDES,
    body: z.object({ reason: bookingReasonSchema.optional() }).default({}),
  }),
  complete: route({
    ...step,
    summary: 'Complete a visit that has started',
    path: '/bookings/:id/complete',
    access: ['shop'],
  }),
};

export const scheduleRoutes = {
  summary: route({
    summary: "The shop's waiting requests and busy dates",
    method: 'GET',
    path: '/schedule',
    access: ['shop'],
    response: inboxSummarySchema,
  }),
  day: route({
    summary: "The shop's slots and visits on one date",
    method: 'GET',
    path: '/schedule/:date',
    access: ['shop'],
    params: dateSchema,
    response: scheduleSchema,
  }),
  setClosed: route({
    summary: 'Close a date that has no visits to come, or open it again',
    method: 'PUT',
    path: '/schedule/:date',
    access: ['shop'],
    params: dateSchema,
    body: z.object({ closed: z.boolean() }),
    response: scheduleSchema,
  }),
  setBlocked: route({
    summary: 'Block a free slot, or offer it again',
    method: 'PUT',
    path: '/blocked-slots',
    access: ['shop'],
    body: z.object({ slotStart: instantSchema, blocked: z.boolean() }),
    response: scheduleSchema,
  }),
};

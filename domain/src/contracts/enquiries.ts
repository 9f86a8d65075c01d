import { z } from 'zod';
import { parseIdentifier } from '../rules/identifier.ts';
import { idParamsSchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './common.ts';
import { messageSchema, newMessageSchema } from './messages.ts';
import { route } from './route.ts';
import { shopSchema } from './shops.ts';
import { vehicleSchema } from './vehicles.ts';

/** All that a shop learns of the car. The plate is left for a booking. */
const enquiryCarSchema = vehicleSchema
  .pick({ model: true, modelEn: true, year: true, fuelType: true })
  .extend({ mileageKm: z.int() });

const enquirySummarySchema = z.object({
  id: idSchema,
  shopId: idSchema,
  shop: shopSchema.pick({ name: true, phone: true, certified: true }),
  /** Null, like `car`, when it is about no car or the car has been deleted. */
  vehicleId: idSchema.nullable(),
  car: enquiryCarSchema.nullable(),
  ownerName: z.string(),
  contactPhone: z.string().nullable(),
  /** Whether the latest message is the shop's. */
  answered: z.boolean(),
  /** Whether the caller's side has yet to see the latest message. */
  unread: z.boolean(),
  preview: z.string(),
  updatedAt: instantSchema,
});
export type EnquirySummary = z.infer<typeof enquirySummarySchema>;

const enquirySchema = enquirySummarySchema.extend({ messages: z.array(messageSchema) });
export type Enquiry = z.infer<typeof enquirySchema>;

/** Takes a mobile number as people type it and gives it in E.164. It may be blank. */
export const contactPhoneSchema = z
  .string()
  .overwrite((typed) => parseIdentifier(typed)?.value ?? typed.trim())
  .refine((phone) => phone === '' || parseIdentifier(phone)?.kind === 'phone', 'enquiries.form.badPhone');

const newEnquirySchema = newMessageSchema.safeExtend({
  shopId: idSchema,
  vehicleId: idSchema.nullish(),
  contactPhone: contactPhoneSchema.nullish(),
});
export type NewEnquiry = z.infer<typeof newEnquirySchema>;

const BOTH_SIDES = ['owner', 'shop'] as const;

export const enquiryRoutes = {
  create: route({
    summary: 'Write to a certified shop',
    method: 'POST',
    path: '/enquiries',
    access: ['owner'],
    body: newEnquirySchema,
    response: enquirySchema,
  }),
  list: route({
    summary: "The caller's enquiries, by latest message",
    method: 'GET',
    path: '/enquiries',
    access: BOTH_SIDES,
    query: pageQuerySchema,
    response: pageOf(enquirySummarySchema),
  }),
  unread: route({
    summary: 'Count the enquiries with an unseen message',
    method: 'GET',
    path: '/enquiries/unread',
    access: BOTH_SIDES,
    response: z.object({ count: z.int() }),
  }),
  get: route({
    summary: 'One enquiry with its messages, which marks them as seen',
    method: 'GET',
    path: '/enquiries/:id',
    access: BOTH_SIDES,
    params: idParamsSchema,
    response: enquirySchema,
  }),
  reply: route({
    summary: 'Add a message',
    method: 'POST',
    path: '/enquiries/:id/messages',
    access: BOTH_SIDES,
    params: idParamsSchema,
    body: newMessageSchema,
    response: enquirySchema,
  }),
};

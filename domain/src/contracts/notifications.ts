import { z } from 'zod';
import { EVERY_ROLE, idSchema, instantSchema, pageOf, type Role } from './common.ts';
import { route } from './route.ts';

const notificationKindSchema = z.enum([
  'answers',
  'quotes',
  'maintenance',
  'bookings',
  'enquiries',
  'community',
  'reports',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The kinds that each role can receive, and so can switch off. */
export const NOTIFICATION_KINDS_OF: Record<Role, readonly NotificationKind[]> = {
  owner: notificationKindSchema.options,
  engineer: ['answers'],
  shop: ['bookings', 'enquiries'],
};

/** A path inside the app. It starts with exactly one slash, so it can never name another site. */
const appLinkSchema = z
  .string()
  .max(300)
  .regex(/^\/\w[\w\-/?=&%,.:]*$/);

const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  link: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const pushDataSchema = z.object({ notificationId: idSchema, link: appLinkSchema });
export type PushData = z.infer<typeof pushDataSchema>;

const deviceSchema = z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w\-+/=:.]{1,200}\]$/) });

/** Muted kinds are still listed in the app. They only send no push. */
const preferencesSchema = z.object({ muted: z.array(notificationKindSchema) });
export type NotificationPreferences = z.infer<typeof preferencesSchema>;

export const notificationRoutes = {
  list: route({
    summary: "List the caller's notifications in their language, newest first",
    method: 'GET',
    path: '/notifications',
    access: EVERY_ROLE,
    query: z.object({ cursor: idSchema.optional() }),
    response: pageOf(notificationSchema),
  }),
  unread: route({
    summary: 'Count unread notifications',
    method: 'GET',
    path: '/notifications/unread',
    access: EVERY_ROLE,
    response: z.object({ count: z.int() }),
  }),
  markRead: route({
    summary: 'Mark one notification as read, or with no id, all of them',
    method: 'POST',
    path: '/notifications/read',
    access: EVERY_ROLE,
    body: z.object({ id: idSchema.optional() }),
  }),
  preferences: route({
    summary: 'Get the kinds of push that are switched off',
    method: 'GET',
    path: '/notifications/preferences',
    access: EVERY_ROLE,
    response: preferencesSchema,
  }),
  setPreference: route({
    summary: 'Switch one kind of push on or off',
    method: 'PUT',
    path: '/notifications/preferences/:kind',
    access: EVERY_ROLE,
    params: z.object({ kind: notificationKindSchema }),
    body: z.object({ enabled: z.boolean() }),
    response: preferencesSchema,
  }),
  registerDevice: route({
    summary: "Register this phone's Expo push token",
    method: 'POST',
    path: '/devices',
    access: EVERY_ROLE,
    body: deviceSchema,
  }),
};

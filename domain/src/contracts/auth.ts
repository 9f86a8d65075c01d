import { z } from 'zod';
import { parseIdentifier } from '../rules/identifier.ts';
import { EVERY_ROLE, idSchema, instantSchema, localeSchema, roleSchema, text } from './common.ts';
import { LIMITS } from './limits.ts';
import { route } from './route.ts';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 5;
export const DISPLAY_NAME_LENGTH = 30;

export const userSchema = z.object({
  id: idSchema,
  /** The e-mail address, or else the phone number. */
  authId: z.string(),
  role: roleSchema,
  /** Empty until the person chooses one. */
  displayName: z.string(),
  locale: localeSchema,
  district: z.string().nullable(),
  createdAt: instantSchema,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  shopId: idSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const displayNameSchema = text(DISPLAY_NAME_LENGTH).min(1);
export const homeDistrictSchema = text(LIMITS.nameLength);

export const identifierSchema = z
  .string()
  .max(300)
  .transform((typed, context) => {
    const identifier = parseIdentifier(typed);
    if (!identifier) context.addIssue('Expected an e-mail address or a mobile number');
    return identifier ?? z.NEVER;
  });

export const codeSchema = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

const codeSentSchema = z.object({ resendAfterSeconds: z.int() });
export type CodeSent = z.infer<typeof codeSentSchema>;

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const profileChangesSchema = z
  .object({ displayName: displayNameSchema, locale: localeSchema, district: homeDistrictSchema.nullable() })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const authRoutes = {
  methods: route({
    summary: 'Say whether codes can be sent by SMS',
    method: 'GET',
    path: '/auth/methods',
    access: 'public',
    response: z.object({ sms: z.boolean() }),
  }),
  requestCode: route({
    summary: 'Send a one-time code to an e-mail address or mobile number',
    method: 'POST',
    path: '/auth/request-code',
    access: 'public',
    body: z.object({ identifier: identifierSchema, locale: localeSchema.default('ko') }),
    response: codeSentSchema,
  }),
  verify: route({
    summary: 'Trade a code for a session, making the account if it is new',
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    body: z.object({ identifier: identifierSchema, code: codeSchema, locale: localeSchema.default('ko') }),
    response: signedInSchema,
  }),
  me: route({
    summary: 'Get the signed-in user',
    method: 'GET',
    path: '/account',
    access: EVERY_ROLE,
    response: userSchema,
  }),
  updateMe: route({
    summary: 'Change the display name, language or district',
    method: 'PATCH',
    path: '/account',
    access: EVERY_ROLE,
    body: profileChangesSchema,
    response: userSchema,
  }),
  setIdentifier: route({
    summary: 'Add or change the e-mail address or mobile number, with a code sent to the new one',
    method: 'PUT',
    path: '/account/identifier',
    access: EVERY_ROLE,
    body: z.object({ identifier: identifierSchema, code: codeSchema }),
    response: userSchema,
  }),
  signOut: route({ summary: 'End this session', method: 'POST', path: '/auth/sign-out', access: EVERY_ROLE }),
  signOutEverywhere: route({
    summary: 'End every session of the account',
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    access: EVERY_ROLE,
  }),
};

export const authErrors = {
  code_wrong: 400,
  code_expired: 400,
  sms_not_offered: 400,
  identifier_taken: 409,
  code_not_sent: 503,
} as const;

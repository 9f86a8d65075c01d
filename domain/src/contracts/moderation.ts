import { z } from 'zod';
import {
  idParamsSchema,
  idSchema,
  instantSchema,
  listOf,
  pageOf,
  pageQuerySchema,
  photoUrlsSchema,
  text,
} from './common.ts';
import { writingSchema } from './community.ts';
import { route } from './route.ts';

/** How many different people must report a post or comment to hide it. */
export const REPORTS_TO_HIDE = 5;

/** The reasons that the app offers. The API also takes a few words. */
export const FLAG_REASONS = ['spam', 'abuse', 'unsafe', 'privacy', 'other'] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

const writingKindSchema = z.enum(['post', 'comment']);
export type WritingKind = z.infer<typeof writingKindSchema>;

const flagSchema = z.object({ reason: text(500).optional() });

const caseSchema = writingSchema.extend({
  kind: writingKindSchema,
  /** For a comment, the title of its post. */
  title: z.string(),
  images: photoUrlsSchema,
  flaggedAt: instantSchema,
  /** One for each person who reported it since staff last restored it. */
  reasons: z.array(z.string()),
});
export type ModerationCase = z.infer<typeof caseSchema>;

const caseStateSchema = z.enum(['waiting', 'removed']);
export type CaseState = z.infer<typeof caseStateSchema>;

const casePageSchema = pageOf(caseSchema).extend({ waitingCount: z.int() });
export type CasePage = z.infer<typeof casePageSchema>;

const decisionSchema = z.enum(['restore', 'remove']);
export type Decision = z.infer<typeof decisionSchema>;

export const moderationRoutes = {
  flagPost: route({
    summary: "Report someone else's post",
    method: 'POST',
    path: '/posts/:id/reports',
    access: ['owner'],
    params: idParamsSchema,
    body: flagSchema,
  }),
  flagComment: route({
    summary: "Report someone else's comment",
    method: 'POST',
    path: '/comments/:id/reports',
    access: ['owner'],
    params: idParamsSchema,
    body: flagSchema,
  }),
  queue: route({
    summary: 'Reported posts and comments: waiting ones oldest first, or removed ones newest first',
    method: 'GET',
    path: '/moderation',
    access: ['engineer'],
    query: pageQuerySchema.extend({ state: caseStateSchema.default('waiting') }),
    response: casePageSchema,
  }),
  decide: route({
    summary: 'Restore or remove a reported post or comment',
    method: 'PUT',
    path: '/moderation/:kind/:id',
    access: ['engineer'],
    params: idParamsSchema.extend({ kind: writingKindSchema }),
    body: z.object({ decision: decisionSchema }),
  }),
};

const blockedUserSchema = z.object({ id: idSchema, displayName: z.string() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const memberRoutes = {
  rules: route({
    summary: 'Whether the caller has accepted the community rules',
    method: 'GET',
    path: '/community/rules',
    access: ['owner'],
    response: z.object({ accepted: z.boolean() }),
  }),
  acceptRules: route({
    summary: 'Accept the community rules',
    method: 'PUT',
    path: '/community/rules',
    access: ['owner'],
  }),
  blocked: route({
    summary: 'The people whom the caller has blocked',
    method: 'GET',
    path: '/blocks',
    access: ['owner'],
    response: listOf(blockedUserSchema),
  }),
  block: route({
    summary: "Stop seeing a member's posts and comments",
    method: 'PUT',
    path: '/blocks/:id',
    access: ['owner'],
    params: idParamsSchema,
  }),
  unblock: route({
    summary: 'Unblock a member',
    method: 'DELETE',
    path: '/blocks/:id',
    access: ['owner'],
    params: idParamsSchema,
  }),
};

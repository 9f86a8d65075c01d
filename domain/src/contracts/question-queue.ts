import { z } from 'zod';
import { idParamsSchema, idSchema, listOf, pageOf, pageQuerySchema, text } from './common.ts';
import { LIMITS } from './limits.ts';
import { diagnosisShape, questionSchema, questionSummarySchema } from './questions.ts';
import { route } from './route.ts';
import { questionCategorySchema } from './symptoms.ts';

/** A claim lapses this long after its engineer last worked on the question. */
export const CLAIM_MINUTES = 15;

/** Counting stops here, so that a flood of questions does not slow the queue. */
export const MOST_COUNTED = 100;

export const queueViewSchema = z.enum(['waiting', 'mine', 'done']);
export type QueueView = z.infer<typeof queueViewSchema>;

const queueQuerySchema = pageQuerySchema.extend({
  view: queueViewSchema.default('waiting'),
  category: questionCategorySchema.optional(),
  only: z.enum(['safety', 'answered_by_me']).optional(),
  search: text(LIMITS.nameLength).optional(),
});
export type QueueQuery = z.output<typeof queueQuerySchema>;

const queueCountsSchema = z.object({ waiting: z.int(), mine: z.int() });
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const newSavedReplySchema = z.object({ ...diagnosisShape, body: text().min(1) });
export type NewSavedReply = z.output<typeof newSavedReplySchema>;

const savedReplySchema = newSavedReplySchema.extend({ id: idSchema });
export type SavedReply = z.output<typeof savedReplySchema>;

export const queueRoutes = {
  list: route({
    summary: 'The queue: safety first, then the longest waiting. Done questions come newest first',
    method: 'GET',
    path: '/questions/queue',
    access: ['engineer'],
    query: queueQuerySchema,
    response: pageOf(questionSummarySchema),
  }),
  counts: route({
    summary: 'Count the questions that wait for anyone, and for the caller',
    method: 'GET',
    path: '/questions/queue/counts',
    access: ['engineer'],
    response: queueCountsSchema,
  }),
  earlier: route({
    summary: 'Earlier questions about the same car',
    method: 'GET',
    path: '/questions/:id/earlier',
    access: ['engineer'],
    params: idParamsSchema,
    response: listOf(questionSummarySchema),
  }),
  claim: route({
    summary: 'Claim a question, or renew the claim',
    method: 'PUT',
    path: '/questions/:id/claim',
    access: ['engineer'],
    params: idParamsSchema,
    response: questionSchema,
  }),
  release: route({
    summary: 'Give a question back to the queue',
    method: 'DELETE',
    path: '/questions/:id/claim',
    access: ['engineer'],
    params: idParamsSchema,
    response: questionSchema,
  }),
};

export const savedReplyRoutes = {
  list: route({
    summary: "The caller's saved replies",
    method: 'GET',
    path: '/saved-replies',
    access: ['engineer'],
    response: listOf(savedReplySchema),
  }),
  save: route({
    summary: 'Save a reply for later use, replacing one with the same words',
    method: 'POST',
    path: '/saved-replies',
    access: ['engineer'],
    body: newSavedReplySchema,
    response: savedReplySchema,
  }),
  remove: route({
    summary: 'Delete a saved reply',
    method: 'DELETE',
    path: '/saved-replies/:id',
    access: ['engineer'],
    params: idParamsSchema,
  }),
};

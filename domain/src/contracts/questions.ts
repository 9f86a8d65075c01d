import { z } from 'zod';
import { carSpecSchema } from './catalogue.ts';
import {
  calendarDateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
  photoUrlsSchema,
  roleSchema,
  text,
} from './common.ts';
import { expenseCategorySchema } from './log.ts';
import { serviceItemSchema } from './maintenance.ts';
import { messageSchema, newMessageSchema } from './messages.ts';
import { route } from './route.ts';
import {
  dangerSignSchema,
  lampSchema,
  occasionSchema,
  onsetSchema,
  questionCategorySchema,
} from './symptoms.ts';

export const QUESTION_LIMITS = {
  causeLength: 200,
  resolutionLength: 500,
  serviceItems: 20,
  messages: 200,
  savedReplies: 50,
} as const;

export const questionErrors = {
  question_claimed: 409,
  question_closed: 409,
  thread_full: 409,
  saved_replies_full: 409,
} as const;

const questionStatusSchema = z.enum(['open', 'answered', 'closed']);
export type QuestionStatus = z.infer<typeof questionStatusSchema>;

export const urgencySchema = z.enum(['stop', 'this_week', 'watch']);
export type Urgency = z.infer<typeof urgencySchema>;

const pastWorkSchema = z.object({
  date: calendarDateSchema,
  km: z.int().nullable(),
  category: expenseCategorySchema,
  items: z.array(serviceItemSchema.pick({ name: true, nameEn: true })),
});
export type PastWork = z.infer<typeof pastWorkSchema>;

/** All that engineers learn of a car, as it was when the question was asked: no plate, amounts, shops or notes. */
const carContextSchema = z.object({
  car: carSpecSchema,
  mileageKm: z.int(),
  /** Null when the owner left the history out. */
  recentWork: z.array(pastWorkSchema).nullable(),
});
export type CarContext = z.infer<typeof carContextSchema>;

export const suggestedItemSchema = serviceItemSchema.pick({
  id: true,
  key: true,
  name: true,
  nameEn: true,
  priceLowKrw: true,
  priceHighKrw: true,
});
export type SuggestedItem = z.infer<typeof suggestedItemSchema>;

const questionMessageSchema = messageSchema.extend({
  /** An engineer's name. Owners are not named. */
  authorName: z.string().nullable(),
  urgency: urgencySchema.nullable(),
  cause: z.string().nullable(),
  serviceItems: z.array(suggestedItemSchema),
  helpful: z.boolean(),
});
export type QuestionMessage = z.infer<typeof questionMessageSchema>;

export const questionSummarySchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  category: questionCategorySchema,
  status: questionStatusSchema,
  car: carSpecSchema,
  /** The start of the description. */
  excerpt: z.string(),
  dangerSigns: z.array(dangerSignSchema),
  /** From the latest answer that gave one, as is `cause`. */
  urgency: urgencySchema.nullable(),
  cause: z.string().nullable(),
  /** What fixed it. */
  resolution: z.string().nullable(),
  /** The owner has not seen the latest word from an engineer. */
  unread: z.boolean(),
  waitingSince: instantSchema,
  firstAnsweredAt: instantSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type QuestionSummary = z.infer<typeof questionSummarySchema>;

export const questionSchema = questionSummarySchema.extend({
  ...carContextSchema.shape,
  body: z.string(),
  images: photoUrlsSchema,
  occasions: z.array(occasionSchema),
  onset: onsetSchema.nullable(),
  lamps: z.array(lampSchema),
  messages: z.array(questionMessageSchema),
  claim: z.object({ engineerId: idSchema, engineerName: z.string(), until: instantSchema }).nullable(),
  closedBy: roleSchema.nullable(),
});
export type Question = z.infer<typeof questionSchema>;

function setOf<Choices extends z.ZodEnum>(choices: Choices): z.ZodArray<Choices> {
  return z
    .array(choices)
    .max(choices.options.length)
    .overwrite((chosen) => [...new Set(chosen)]);
}

export const newQuestionSchema = z.object({
  /** Made by the sender, so that sending again adds nothing. */
  id: idSchema.optional(),
  vehicleId: idSchema,
  category: questionCategorySchema,
  body: text().min(1),
  images: photoUrlsSchema.default([]),
  occasions: setOf(occasionSchema).default([]),
  onset: onsetSchema.nullable().default(null),
  lamps: setOf(lampSchema).default([]),
  includeHistory: z.boolean().default(true),
});
export type NewQuestion = z.output<typeof newQuestionSchema>;

export const diagnosisShape = {
  urgency: urgencySchema.nullable().default(null),
  cause: text(QUESTION_LIMITS.causeLength).default(''),
};

/** From an owner, only the words and photos count. */
const newReplySchema = newMessageSchema.safeExtend({
  ...diagnosisShape,
  serviceItemIds: z.array(idSchema).max(QUESTION_LIMITS.serviceItems).default([]),
});
export type NewReply = z.output<typeof newReplySchema>;

const ONE_QUESTION = { params: idParamsSchema, response: questionSchema };

export const questionRoutes = {
  preview: route({
    summary: 'What a question about this car would carry, and the usual wait',
    method: 'GET',
    path: '/questions/preview',
    access: ['owner'],
    query: z.object({ vehicleId: idSchema }),
    response: carContextSchema.extend({ usualWaitMinutes: z.int().nullable() }),
  }),
  create: route({
    summary: 'Ask the engineers',
    method: 'POST',
    path: '/questions',
    access: ['owner'],
    body: newQuestionSchema,
    response: questionSchema,
  }),
  list: route({
    summary: "The caller's questions, the latest to change first",
    method: 'GET',
    path: '/questions',
    access: ['owner'],
    query: pageQuerySchema,
    response: pageOf(questionSummarySchema),
  }),
  unread: route({
    summary: 'Count the questions with an unread answer',
    method: 'GET',
    path: '/questions/unread',
    access: ['owner'],
    response: z.object({ count: z.int() }),
  }),
  get: route({
    summary: 'A question with its thread',
    method: 'GET',
    path: '/questions/:id',
    access: ['owner', 'engineer'],
    ...ONE_QUESTION,
  }),
  reply: route({
    summary: 'Answer a question, which claims it, or follow one up, which opens it again',
    method: 'POST',
    path: '/questions/:id/messages',
    access: ['owner', 'engineer'],
    body: newReplySchema,
    ...ONE_QUESTION,
  }),
  markRead: route({
    summary: 'Mark a thread and its notifications as read',
    method: 'POST',
    path: '/questions/:id/read',
    access: ['owner'],
    ...ONE_QUESTION,
  }),
  markHelpful: route({
    summary: 'Say whether an answer helped',
    method: 'PUT',
    path: '/questions/:id/messages/:messageId/helpful',
    access: ['owner'],
    params: idParamsSchema.extend({ messageId: idSchema }),
    body: z.object({ helpful: z.boolean() }),
    response: questionSchema,
  }),
  close: route({
    summary: 'Close a question, with what fixed it',
    method: 'POST',
    path: '/questions/:id/close',
    access: ['owner', 'engineer'],
    body: z.object({ resolution: text(QUESTION_LIMITS.resolutionLength).default('') }),
    ...ONE_QUESTION,
  }),
  remove: route({
    summary: 'Delete a question with its thread and photos',
    method: 'DELETE',
    path: '/questions/:id',
    access: ['owner'],
    params: idParamsSchema,
  }),
};

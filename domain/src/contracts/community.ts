import { z } from 'zod';
import {
  idParamsSchema,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
  photoUrlsSchema,
  text,
} from './common.ts';
import { LIMITS } from './limits.ts';
import { route } from './route.ts';

export const communityErrors = { own_content: 403, content_closed: 409 } as const;

/** Reports hide a post or comment, and staff remove it. Either way only its author still sees it. */
const visibilitySchema = z.enum(['visible', 'hidden', 'removed']);
export type Visibility = z.infer<typeof visibilitySchema>;

export const writingSchema = z.object({
  id: idSchema,
  /** Null, like the name, once the author's account is deleted. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  body: z.string(),
  visibility: visibilitySchema,
  createdAt: instantSchema,
  edited: z.boolean(),
});
/** What a post and a comment have in common. */
export type Writing = z.infer<typeof writingSchema>;

const postSchema = writingSchema.extend({
  title: z.string(),
  model: z.string().nullable(),
  modelKey: z.string().nullable(),
  modelEn: z.string().nullable(),
  images: photoUrlsSchema,
  commentCount: z.int(),
  solved: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

const commentSchema = writingSchema.extend({ postId: idSchema, isSolution: z.boolean() });
export type Comment = z.infer<typeof commentSchema>;

export const commentDraftSchema = z.object({ body: text().min(1) });

export const postDraftSchema = commentDraftSchema.extend({
  title: text(LIMITS.nameLength).min(1),
  /** A catalogue key, name or alias, or the name of a model that is not listed. */
  model: text(LIMITS.nameLength).nullish(),
  images: photoUrlsSchema.optional(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

/** Made by the sender, so that sending again adds nothing. */
const senderMadeId = { id: idSchema.optional() };

const feedFilterSchema = z.object({
  model: text(LIMITS.nameLength).optional(),
  search: text(LIMITS.nameLength).optional(),
  author: z.literal('me').optional(),
});
export type FeedFilter = z.infer<typeof feedFilterSchema>;

const member = { access: ['owner'] } as const;
const memberWithId = { ...member, params: idParamsSchema } as const;

export const postRoutes = {
  list: route({
    ...member,
    summary: 'The feed, newest first',
    method: 'GET',
    path: '/posts',
    query: feedFilterSchema.extend(pageQuerySchema.shape),
    response: pageOf(postSchema),
  }),
  create: route({
    ...member,
    summary: 'Write a post',
    method: 'POST',
    path: '/posts',
    body: postDraftSchema.extend(senderMadeId),
    response: postSchema,
  }),
  get: route({
    ...memberWithId,
    summary: 'One post',
    method: 'GET',
    path: '/posts/:id',
    response: postSchema,
  }),
  update: route({
    ...memberWithId,
    summary: "Edit one's own post",
    method: 'PATCH',
    path: '/posts/:id',
    body: postDraftSchema.partial(),
    response: postSchema,
  }),
  remove: route({
    ...memberWithId,
    summary: "Delete one's own post with its photos and comments",
    method: 'DELETE',
    path: '/posts/:id',
  }),
};

export const commentRoutes = {
  list: route({
    ...memberWithId,
    summary: "A post's comments, newest first",
    method: 'GET',
    path: '/posts/:id/comments',
    query: pageQuerySchema,
    response: pageOf(commentSchema),
  }),
  create: route({
    ...memberWithId,
    summary: 'Comment on a post',
    method: 'POST',
    path: '/posts/:id/comments',
    body: commentDraftSchema.extend(senderMadeId),
    response: commentSchema,
  }),
  update: route({
    ...memberWithId,
    summary: "Edit one's own comment",
    method: 'PATCH',
    path: '/comments/:id',
    body: commentDraftSchema,
    response: commentSchema,
  }),
  remove: route({
    ...memberWithId,
    summary: "Delete one's own comment",
    method: 'DELETE',
    path: '/comments/:id',
  }),
  markSolution: route({
    ...memberWithId,
    summary: "Mark the comment that solved one's own post, or with null, none",
    method: 'PUT',
    path: '/posts/:id/solution',
    body: z.object({ commentId: idSchema.nullable() }),
  }),
};

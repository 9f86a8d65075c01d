import { randomUUID } from 'node:crypto';
import type { User } from '@chageun/domain/contracts/auth';
import {
  type Comment,
  commentRoutes,
  type Post,
  postRoutes,
  type Writing,
} from '@chageun/domain/contracts/community';
import {
  type BlockedUser,
  memberRoutes,
  type ModerationCase,
  moderationRoutes,
} from '@chageun/domain/contracts/moderation';
import { searchable, searchTerms } from '@chageun/domain/rules/word-search';
import { type MemoryApi, refuse } from './api.ts';

export function writingBy(
  author: Pick<User, 'id' | 'displayName'> | null,
  body: string,
  id: string = randomUUID(),
): Writing {
  const createdAt = new Date().toISOString();
  return {
    id,
    body,
    createdAt,
    authorId: author?.id ?? null,
    authorName: author?.displayName ?? null,
    visibility: 'visible',
    edited: false,
  };
}

export function addPost(api: MemoryApi, writing: Writing, title: string): Post {
  const post = {
    ...writing,
    title,
    model: null,
    modelKey: null,
    modelEn: null,
    images: [],
    commentCount: 0,
    solved: false,
  };
  api.table<Post>('posts').set(post.id, post);
  return post;
}

export function serve(api: MemoryApi): void {
  const posts = api.table<Post>('posts');
  const comments = api.table<Comment>('comments');
  const cases = api.table<ModerationCase>('cases');
  const blocked = api.table<BlockedUser>('blocked');
  const accepted = api.table<true>('rulesAccepted');
  const post = (id: string): Post => posts.get(id) ?? refuse('not_found');
  const comment = (id: string): Comment => comments.get(id) ?? refuse('not_found');
  const flag = (flagged: Omit<ModerationCase, 'flaggedAt' | 'reasons'>, reason = 'other'): void => {
    const reasons = [...(cases.get(flagged.id)?.reasons ?? []), reason];
    cases.set(flagged.id, { ...flagged, reasons, flaggedAt: new Date().toISOString() });
  };

  api.on(postRoutes.list, ({ query }) => {
    const terms = searchTerms(query.search ?? '');
    const found = [...posts.values()].filter(({ title, body }) =>
      terms.every((term) => searchable(title + body).includes(term)),
    );
    return { items: found.reverse(), nextCursor: null };
  });
  api.on(postRoutes.create, ({ body }, caller) =>
    addPost(api, writingBy(caller, body.body, body.id), body.title),
  );
  api.on(postRoutes.get, ({ params }) => post(params.id));
  api.on(postRoutes.update, ({ params, body }) => Object.assign(post(params.id), body, { edited: true }));
  api.on(postRoutes.remove, ({ params }) => void posts.delete(params.id));
  api.on(commentRoutes.list, ({ params }) => ({
    items: [...comments.values()].filter(({ postId }) => postId === params.id).reverse(),
    nextCursor: null,
  }));
  api.on(commentRoutes.create, ({ params, body }, caller) => {
    const added = { ...writingBy(caller, body.body, body.id), postId: params.id, isSolution: false };
    post(params.id).commentCount += 1;
    comments.set(added.id, added);
    return added;
  });
  api.on(commentRoutes.update, ({ params, body }) =>
    Object.assign(comment(params.id), body, { edited: true }),
  );
  api.on(commentRoutes.remove, ({ params }) => {
    post(comment(params.id).postId).commentCount -= 1;
    comments.delete(params.id);
  });
  api.on(commentRoutes.markSolution, ({ params, body }) => {
    post(params.id).solved = body.commentId !== null;
    for (const each of comments.values())
      if (each.postId === params.id) each.isSolution = each.id === body.commentId;
  });
  api.on(memberRoutes.rules, (_, caller) => ({ accepted: accepted.has(caller.id) }));
  api.on(memberRoutes.acceptRules, (_, caller) => void accepted.set(caller.id, true));
  api.on(memberRoutes.blocked, () => ({ items: [...blocked.values()] }));
  api.on(
    memberRoutes.block,
    ({ params: { id } }) => void blocked.set(id, api.table<User>('users').get(id) ?? refuse('not_found')),
  );
  api.on(memberRoutes.unblock, ({ params }) => void blocked.delete(params.id));
  api.on(moderationRoutes.flagPost, ({ params, body }) =>
    flag({ ...post(params.id), kind: 'post' }, body.reason),
  );
  api.on(moderationRoutes.flagComment, ({ params, body }) => {
    const flagged = comment(params.id);
    flag({ ...flagged, kind: 'comment', title: post(flagged.postId).title, images: [] }, body.reason);
  });
  api.on(moderationRoutes.queue, () => ({
    items: [...cases.values()],
    nextCursor: null,
    waitingCount: cases.size,
  }));
  api.on(moderationRoutes.decide, ({ params }) => void cases.delete(params.id));
}

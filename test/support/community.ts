import {
  commentRoutes,
  type FeedFilter,
  type PostDraft,
  postRoutes,
} from '@chageun/domain/contracts/community';
import { moderationRoutes } from '@chageun/domain/contracts/moderation';
import type { Person, TestServer } from './server.ts';

interface WithId {
  id: string;
}

export function addPost(author: Person, draft: Partial<PostDraft & WithId> = {}) {
  return author.call(postRoutes.create, {
    body: { title: '와이퍼 소리', body: '드르륵 소리가 나요', ...draft },
  });
}

export function addComment(author: Person, { id }: WithId, body = '유막을 닦아 보세요') {
  return author.call(commentRoutes.create, { params: { id }, body: { body } });
}

export async function feedOf(viewer: Person, query: FeedFilter = {}) {
  return (await viewer.call(postRoutes.list, { query })).items;
}

export async function commentsOn({ id }: WithId, viewer: Person) {
  return (await viewer.call(commentRoutes.list, { params: { id }, query: {} })).items;
}

/** Has that many new members report a post or comment, and returns them. */
export async function flagByMany(server: TestServer, writing: WithId, count: number) {
  const route = 'postId' in writing ? moderationRoutes.flagComment : moderationRoutes.flagPost;
  const reporters = await Promise.all(Array.from({ length: count }, () => server.signIn()));
  await Promise.all(
    reporters.map((reporter) =>
      reporter.call(route, { params: { id: writing.id }, body: { reason: 'spam' } }),
    ),
  );
  return reporters;
}

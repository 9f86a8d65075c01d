import type { Page } from '@chageun/domain/contracts/common';
import {
  type Comment,
  commentRoutes,
  type FeedFilter,
  type Post,
  type PostDraft,
  postRoutes,
} from '@chageun/domain/contracts/community';
import type { WritingKind } from '@chageun/domain/contracts/moderation';
import type { InfiniteData } from '@tanstack/react-query';
import { call } from './client';
import { failedWith } from './failure';
import { queryClient } from './queryCache';

const FEEDS = ['community', 'feed'] as const;

export const communityKeys = {
  feed: (filter: FeedFilter) => [...FEEDS, filter] as const,
  post: (id: string) => ['community', 'post', id] as const,
  comments: (postId: string) => ['community', 'comments', postId] as const,
};

/** One change can alter a post, its comments and every feed that lists it. */
export async function changingCommunity<Result>(request: Promise<Result>): Promise<Result> {
  const result = await request;
  void queryClient.invalidateQueries({ queryKey: ['community'] });
  return result;
}

export function fetchFeed(filter: FeedFilter, cursor?: string): Promise<Page<Post>> {
  return call(postRoutes.list, { query: { ...filter, cursor } });
}

/** Null once the post is deleted or hidden, so that a copy loaded earlier stops showing. */
export async function fetchPost(id: string): Promise<Post | null> {
  try {
    return await call(postRoutes.get, { params: { id } });
  } catch (failure) {
    if (failedWith(failure, 'not_found') || failedWith(failure, 'invalid_request')) return null;
    throw failure;
  }
}

export function postFromFeed(id: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: FEEDS })
    .flatMap(([, feed]) => feed?.pages.flatMap((page) => page.items) ?? [])
    .find((post) => post.id === id);
}

export async function savePost(id: string, draft: PostDraft, isNew: boolean): Promise<void> {
  const request = isNew
    ? call(postRoutes.create, { body: { ...draft, id } })
    : call(postRoutes.update, { params: { id }, body: draft });
  queryClient.setQueryData(communityKeys.post(id), await changingCommunity(request));
}

export function deleteWriting(kind: WritingKind, id: string): Promise<void> {
  return changingCommunity(
    call(kind === 'post' ? postRoutes.remove : commentRoutes.remove, { params: { id } }),
  );
}

export function fetchComments(postId: string, cursor?: string): Promise<Page<Comment>> {
  return call(commentRoutes.list, { params: { id: postId }, query: { cursor } });
}

export function addComment(postId: string, body: { id?: string; body: string }): Promise<Comment> {
  return changingCommunity(call(commentRoutes.create, { params: { id: postId }, body }));
}

export function editComment(id: string, body: { body: string }): Promise<Comment> {
  return changingCommunity(call(commentRoutes.update, { params: { id }, body }));
}

export function markSolution(postId: string, commentId: string | null): Promise<void> {
  return changingCommunity(call(commentRoutes.markSolution, { params: { id: postId }, body: { commentId } }));
}

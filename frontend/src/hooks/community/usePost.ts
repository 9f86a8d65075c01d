import type { Page } from '@chageun/domain/contracts/common';
import type { Comment, Post } from '@chageun/domain/contracts/community';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { communityKeys, fetchComments, fetchPost, postFromFeed } from '../../data/community';
import { joinPages, PAGED } from '../../data/paging';

const POLL_MS = 15_000;

/** Opens at once from the feed's copy. The data is null when the post is gone. */
export function usePost(id: string): UseQueryResult<Post | null> {
  return useQuery({
    queryKey: communityKeys.post(id),
    queryFn: () => fetchPost(id),
    initialData: () => postFromFeed(id),
    initialDataUpdatedAt: 0,
    refetchInterval: POLL_MS,
  });
}

export function useComments(postId: string): UseInfiniteQueryResult<Page<Comment>> {
  return useInfiniteQuery({
    queryKey: communityKeys.comments(postId),
    queryFn: ({ pageParam }) => fetchComments(postId, pageParam),
    ...PAGED,
    select: joinPages<Page<Comment>>,
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
}

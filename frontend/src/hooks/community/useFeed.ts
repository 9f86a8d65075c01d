import type { Page } from '@chageun/domain/contracts/common';
import type { FeedFilter, Post } from '@chageun/domain/contracts/community';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { communityKeys, fetchFeed } from '../../data/community';
import { joinPages, PAGED } from '../../data/paging';
import { useSettled } from '../common/useSettled';
import { type RulesGate, useRulesGate } from './useRulesGate';

type Scope = Pick<FeedFilter, 'model' | 'author'>;

interface FeedModel {
  posts: UseInfiniteQueryResult<Page<Post>>;
  filter: FeedFilter;
  setScope: (scope: Scope) => void;
  typed: string;
  setTyped: (typed: string) => void;
  rules: RulesGate;
  write: () => void;
}

export function useFeed(): FeedModel {
  const [scope, setScope] = useState<Scope>({});
  const [typed, setTyped] = useState('');
  const filter = { ...scope, search: useSettled(typed.trim()) || undefined };
  const rules = useRulesGate();
  const posts = useInfiniteQuery({
    queryKey: communityKeys.feed(filter),
    queryFn: ({ pageParam }) => fetchFeed(filter, pageParam),
    ...PAGED,
    select: joinPages<Page<Post>>,
    // It refreshes on coming back into view and never moves under the reader's thumb.
    subscribed: useIsFocused(),
  });
  const write = (): void =>
    rules.whenAccepted(() => router.push({ pathname: '/posts/new', params: { model: scope.model } }));
  return { posts, filter, setScope, typed, setTyped, rules, write };
}

import {
  type CasePage,
  type CaseState,
  type Decision,
  type FlagReason,
  memberRoutes,
  moderationRoutes,
  type WritingKind,
} from '@chageun/domain/contracts/moderation';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { changingCommunity } from './community';
import { queryClient } from './queryCache';

export const casesKey = (state: CaseState): string[] => ['moderation', state];

export const blockedQuery = queryOptions({
  queryKey: ['community', 'blocked'],
  queryFn: async () => (await call(memberRoutes.blocked, {})).items,
});

const rulesQuery = queryOptions({
  queryKey: ['community-rules'],
  queryFn: async () => (await call(memberRoutes.rules, {})).accepted,
  staleTime: Infinity,
  networkMode: 'always',
  retry: false,
});

export function hasAcceptedRules(): Promise<boolean> {
  return queryClient.fetchQuery(rulesQuery);
}

export async function acceptRules(): Promise<void> {
  await call(memberRoutes.acceptRules, {});
  queryClient.setQueryData(rulesQuery.queryKey, true);
}

export function flagWriting(kind: WritingKind, id: string, reason: FlagReason): Promise<void> {
  const route = kind === 'post' ? moderationRoutes.flagPost : moderationRoutes.flagComment;
  return changingCommunity(call(route, { params: { id }, body: { reason } }));
}

export function setBlocked(id: string, blocked: boolean): Promise<void> {
  return changingCommunity(call(blocked ? memberRoutes.block : memberRoutes.unblock, { params: { id } }));
}

export function fetchCases(state: CaseState, cursor?: string): Promise<CasePage> {
  return call(moderationRoutes.queue, { query: { state, cursor } });
}

/** The queue is refreshed after a refusal too, which may mean that another engineer decided first. */
export async function decideCase(kind: WritingKind, id: string, decision: Decision): Promise<void> {
  try {
    await call(moderationRoutes.decide, { params: { kind, id }, body: { decision } });
  } finally {
    void queryClient.invalidateQueries({ queryKey: ['moderation'] });
  }
}

import type { CasePage, CaseState, Decision, ModerationCase } from '@chageun/domain/contracts/moderation';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { casesKey, decideCase, fetchCases } from '../../data/moderation';
import { joinPages, PAGED } from '../../data/paging';
import { toast } from '../../stores/feedback';

const POLL_MS = 15_000;

export function useCases(state: CaseState): UseInfiniteQueryResult<CasePage> {
  return useInfiniteQuery({
    queryKey: casesKey(state),
    queryFn: ({ pageParam }) => fetchCases(state, pageParam),
    ...PAGED,
    select: joinPages<CasePage>,
    refetchInterval: POLL_MS,
  });
}

/** The badge of the engineers' tab. */
export function useWaitingCaseCount(): number {
  return useCases('waiting').data?.waitingCount ?? 0;
}

export function useCaseDecision({ kind, id }: ModerationCase): UseMutationResult<void, Error, Decision> {
  const { t } = useTranslation();
  return useMutation<void, Error, Decision>({
    mutationFn: (decision) => decideCase(kind, id, decision),
    onSuccess: (_, decision) => toast.success(t(`community.staff.decided.${decision}`)),
    onError: toast.failure,
  });
}

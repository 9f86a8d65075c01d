import type { QueueCounts } from '@chageun/domain/contracts/question-queue';
import { useQuery } from '@tanstack/react-query';
import { queueCountsQuery } from '../../data/questionQueue';

export const QUEUE_POLL_MS = 3_000;

export function useQueueCounts(): QueueCounts | undefined {
  return useQuery({ ...queueCountsQuery, refetchInterval: QUEUE_POLL_MS }).data;
}

export function useWaitingQuestionsBadge(): number {
  return useQueueCounts()?.waiting ?? 0;
}

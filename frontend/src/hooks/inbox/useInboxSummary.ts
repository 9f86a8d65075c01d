import type { InboxSummary } from '@chageun/domain/contracts/bookings';
import { useQuery } from '@tanstack/react-query';
import { inboxSummaryQuery } from '../../data/schedule';
import { INBOX_POLL_MS } from '../notifications/useUnreadCount';

export function useInboxSummary(): InboxSummary | undefined {
  return useQuery({ ...inboxSummaryQuery, refetchInterval: INBOX_POLL_MS }).data;
}

export function useWaitingRequests(): number {
  return useInboxSummary()?.waiting ?? 0;
}

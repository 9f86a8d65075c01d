import type { Page } from '@chageun/domain/contracts/common';
import type { EnquirySummary } from '@chageun/domain/contracts/enquiries';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { enquiriesQuery, unreadEnquiriesQuery } from '../../data/enquiries';
import { INBOX_POLL_MS } from '../notifications/useUnreadCount';

export type EnquiriesQuery = UseInfiniteQueryResult<Page<EnquirySummary>>;

export function useEnquiries(): EnquiriesQuery {
  return useInfiniteQuery({ ...enquiriesQuery, refetchInterval: INBOX_POLL_MS, subscribed: useIsFocused() });
}

export function useUnreadEnquiries(): number {
  return useQuery({ ...unreadEnquiriesQuery, refetchInterval: INBOX_POLL_MS }).data ?? 0;
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { unreadCountQuery } from '../../data/notifications';

export const INBOX_POLL_MS = 10_000;

export function useUnreadCount(): number {
  return (
    useQuery({ ...unreadCountQuery, refetchInterval: INBOX_POLL_MS, subscribed: useIsFocused() }).data ?? 0
  );
}

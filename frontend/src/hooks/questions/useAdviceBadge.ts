import { useQuery } from '@tanstack/react-query';
import { unreadAnswersQuery } from '../../data/questions';
import { INBOX_POLL_MS } from '../notifications/useUnreadCount';

export function useAdviceBadge(): number {
  return useQuery({ ...unreadAnswersQuery, refetchInterval: INBOX_POLL_MS }).data ?? 0;
}

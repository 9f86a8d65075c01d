import type { Page } from '@chageun/domain/contracts/common';
import type { Notification } from '@chageun/domain/contracts/notifications';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { markNotificationRead, notificationsQuery } from '../../data/notifications';
import { toast } from '../../stores/feedback';
import { openNotification } from './openNotification';
import { INBOX_POLL_MS } from './useUnreadCount';

interface NotificationList {
  query: UseInfiniteQueryResult<Page<Notification>>;
  hasUnread: boolean;
  open: (notification: Notification) => void;
  readAll: () => void;
}

export function useNotificationList(): NotificationList {
  const query = useInfiniteQuery({
    ...notificationsQuery,
    refetchInterval: INBOX_POLL_MS,
    subscribed: useIsFocused(),
  });
  return {
    query,
    hasUnread: query.data?.items.some(({ read }) => !read) ?? false,
    open: ({ id, link }) => openNotification({ notificationId: id, link }),
    readAll: () => void markNotificationRead().catch(toast.failure),
  };
}

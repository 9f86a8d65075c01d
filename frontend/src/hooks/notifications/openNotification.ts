import type { PushData } from '@chageun/domain/contracts/notifications';
import { router } from 'expo-router';
import { markNotificationRead } from '../../data/notifications';

export function openNotification({ notificationId, link }: PushData): void {
  router.navigate(link);
  // If this fails the notification only stays unread, which is not worth interrupting anyone for.
  markNotificationRead(notificationId).catch(() => undefined);
}

import type { PushData } from '@chageun/domain/contracts/notifications';
import { router } from 'expo-router';
import { markNotificationRead } from '../../data/notifications';
import { TABS_OF_ROLE } from '../../utils/tabs';

const TAB_PATHS = Object.values(TABS_OF_ROLE).flatMap((tabs) => tabs.map(({ name }) => `/${name}`));

export function openNotification({ notificationId, link }: PushData): void {
  // Navigating to a tab from above the tabs would stack a second set of them.
  if (TAB_PATHS.includes(link.replace(/\?.*/, '')) && router.canDismiss()) router.dismissTo(link);
  else router.navigate(link);
  // If this fails the notification only stays unread, which is not worth interrupting anyone for.
  markNotificationRead(notificationId).catch(() => undefined);
}

import type { NotificationKind } from '@chageun/domain/contracts/notifications';
import type { IconName } from '../../theme/icons';

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  answers: 'account-wrench-outline',
  quotes: 'file-document-check-outline',
  maintenance: 'wrench-clock-outline',
  bookings: 'calendar-check-outline',
  enquiries: 'message-text-outline',
  community: 'forum-outline',
  reports: 'car-search-outline',
};

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../hooks/notifications/useUnreadCount';
import { IconButton } from '../kit';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? t('notifications.bell', { unread }) : t('notifications.title')}
      badge={unread}
      onPress={() => router.push('/notifications')}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, IconButton, PagedRows, Screen } from '../components/kit';
import { NotificationRow } from '../components/notifications/NotificationRow';
import { useNotificationList } from '../hooks/notifications/useNotificationList';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, hasUnread, open, readAll } = useNotificationList();
  const settings = {
    label: t('notifications.choose'),
    onPress: () => router.push('/settings/notifications'),
  };
  return (
    <Screen
      title={t('notifications.title')}
      onRefresh={query.refetch}
      actions={
        <>
          {hasUnread && <IconButton icon="check-all" label={t('notifications.readAll')} onPress={readAll} />}
          {query.data?.items.length !== 0 && <IconButton icon="cog-outline" {...settings} />}
        </>
      }
    >
      <View className="grow gap-2">
        <PagedRows
          query={query}
          empty={<EmptyState icon="bell-outline" message={t('notifications.empty')} action={settings} />}
        >
          {(notification) => (
            <NotificationRow
              key={notification.id}
              notification={notification}
              onPress={() => open(notification)}
            />
          )}
        </PagedRows>
      </View>
    </Screen>
  );
}

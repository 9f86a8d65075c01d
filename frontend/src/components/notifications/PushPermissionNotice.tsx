import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { Notice } from '../kit';

/** Says why no push reaches this device, and offers the remedy. */
export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, ask } = usePushPermission();
  if (!permission || permission === 'granted') return null;
  const remedies = {
    unasked: { label: t('notifications.permission.allow'), onPress: ask },
    refused: { label: t('notifications.permission.openSettings'), onPress: () => void openSettings() },
    unsupported: undefined,
  };
  return (
    <Notice
      icon="bell-off-outline"
      message={t(`notifications.permission.${permission}`)}
      action={remedies[permission]}
    />
  );
}

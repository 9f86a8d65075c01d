import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { Push } from './push.types';

function expoPush(projectId: string): Push {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it throws in Expo Go on Android.
  const notifications = require('expo-notifications') as typeof ExpoNotifications;
  notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  async function openChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await notifications.setNotificationChannelAsync('default', {
      name: i18n.t('notifications.title'),
      importance: notifications.AndroidImportance.HIGH,
    });
  }

  return {
    async permission() {
      const { granted, canAskAgain } = await notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'unasked' : 'refused';
    },

    async askPermission() {
      // Android shows no prompt until the app has a channel.
      await openChannel();
      await notifications.requestPermissionsAsync();
    },

    async token() {
      await openChannel();
      return (await notifications.getExpoPushTokenAsync({ projectId })).data;
    },

    listen({ arrived, opened }) {
      const open = (response: ExpoNotifications.NotificationResponse | null): void => {
        if (!response) return;
        notifications.clearLastNotificationResponse();
        opened(response.notification.request.content.data);
      };
      open(notifications.getLastNotificationResponse());
      const subscriptions = [
        notifications.addNotificationReceivedListener(arrived),
        notifications.addNotificationResponseReceivedListener(open),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

const easProjectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;

/** Null where no push can arrive: in Expo Go, and in a build that belongs to no Expo project. */
export const push: Push | null =
  typeof easProjectId === 'string' && !isRunningInExpoGo() ? expoPush(easProjectId) : null;

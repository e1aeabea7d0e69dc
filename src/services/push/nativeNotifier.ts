import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushNotificationSchema } from '../../domain/api';
import { i18n } from '../../locales';
import { describeNotification } from '../../utils/describeNotification';
import type { SystemNotifier } from './types';

const ANDROID_CHANNEL_ID = 'activity';

export function createNativeNotifier(): SystemNotifier {
  // Closing Android's prompt foregrounds the app, which calls requestPermission again.
  let hasPrompted = false;

  return {
    async requestPermission() {
      // Android 13 shows its permission prompt only after a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: i18n.t('notifications:channelName'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      // Android 13 reports `status: 'denied'` before the first prompt, so `canAskAgain` decides.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted || !canAskAgain || hasPrompted) return granted;
      hasPrompted = true;
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async showNotification(notification) {
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: { ...describeNotification(notification), data: notification },
        trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
      });
    },

    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const parsed = pushNotificationSchema.safeParse(
          response?.notification.request.content.data,
        );
        if (!parsed.success) return;
        Notifications.clearLastNotificationResponse();
        listener(parsed.data);
      }
      // The tap that launched the app happened before any listener existed.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

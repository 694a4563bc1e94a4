import { ANDROID_CHANNEL_ID, NOTIFICATION_TITLE } from '@awake-now/protocol';
import * as Notifications from 'expo-notifications';

import type { NotificationPermission, PushChannel } from '../push-channel';
import { createSilentChannels, isChannelDisabled } from './notification-channels';
import { subscribeToOpenedNotifications } from './opened-notifications';
import { mapPermission } from './permission';

/** Not provisional: iOS keeps provisional notifications off the lock screen. */
const PERMISSION_REQUEST = { ios: { allowAlert: true, allowSound: false, allowBadge: false } };

export function createPushChannel(): PushChannel {
  // With no handler, nothing is presented in the foreground. A handler that declines is not enough:
  // if it does not answer within 3 s, the library shows a banner with sound.
  Notifications.setNotificationHandler(null);
  // No token may reach the server earlier: FCM plays a sound for a channel that does not exist.
  const channelCreation = createSilentChannels();

  return {
    getPermission: async () => {
      await channelCreation;
      return resolvePermission(await Notifications.getPermissionsAsync());
    },
    requestPermission: async () => {
      await channelCreation;
      return resolvePermission(await Notifications.requestPermissionsAsync(PERMISSION_REQUEST));
    },
    getPushToken: async () => {
      await channelCreation;
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },
    subscribeToTokenChanges: (listener) => {
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        void channelCreation.then(() => listener(String(data)));
      });
      return () => subscription.remove();
    },
    subscribeToOpenedNotifications,
    clearDeliveredNotifications: Notifications.dismissAllNotificationsAsync,
    scheduleTestNotification: async (delaySeconds) => {
      await channelCreation;
      await Notifications.scheduleNotificationAsync(buildTestNotification(delaySeconds));
    },
  };
}

async function resolvePermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  return (await isChannelDisabled()) ? 'denied' : mapPermission(response);
}

function buildTestNotification(delaySeconds: number): Notifications.NotificationRequestInput {
  return {
    // Unlike a push, a local notification has the default sound unless `sound` is false.
    content: { title: NOTIFICATION_TITLE, sound: false, interruptionLevel: 'passive' },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delaySeconds,
      channelId: ANDROID_CHANNEL_ID,
    },
  };
}

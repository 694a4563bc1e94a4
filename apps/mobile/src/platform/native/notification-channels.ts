import { ANDROID_CHANNEL_ID } from '@awake-now/protocol';
import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

/** expo-notifications creates this channel with sound and vibration unless it already exists. */
const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

/**
 * Android freezes these settings when it creates a channel, so changing one takes a new channel id.
 * It ignores an app's `lockscreenVisibility`: each push carries its own visibility.
 */
const SILENT_CHANNEL_SETTINGS = {
  // HIGH shows a banner, and LOW can be hidden from the lock screen.
  importance: AndroidImportance.DEFAULT,
  // Omitting `sound` selects the default sound.
  sound: null,
  enableVibrate: false,
  enableLights: false,
  showBadge: false,
};

export async function createSilentChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    ...SILENT_CHANNEL_SETTINGS,
    name: 'Friends who are up',
  });
  await setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
    ...SILENT_CHANNEL_SETTINGS,
    name: 'Other',
  });
}

/** Returns whether the user turned the channel off, which leaves the permission itself granted. */
export async function isChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

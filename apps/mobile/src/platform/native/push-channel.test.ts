import { ANDROID_CHANNEL_ID } from '@awake-now/protocol';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushChannel } from './push-channel';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addPushTokenListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const CHANNEL_IDS = [ANDROID_CHANNEL_ID, 'expo_notifications_fallback_notification_channel'];

function mockPermission(status: string, canAskAgain = true) {
  notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain } as never);
  notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain } as never);
}

/** Makes each channel's creation take one turn of the event loop. Returns the created channels. */
function mockChannelCreation() {
  const channels = new Map<string, Notifications.NotificationChannelInput>();
  notifications.setNotificationChannelAsync.mockImplementation(async (channelId, settings) => {
    await new Promise((resolve) => setTimeout(resolve));
    channels.set(channelId, settings);
    return null;
  });
  return channels;
}

function emitPushToken(pushToken: string) {
  notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'android', data: pushToken });
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  mockPermission('granted');
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'push-token' });
});

test('removes the handler that presents notifications in the foreground', () => {
  createPushChannel();

  expect(notifications.setNotificationHandler).toHaveBeenCalledWith(null);
});

test('requests permission for alerts only', async () => {
  const pushChannel = createPushChannel();

  await pushChannel.requestPermission();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: false, allowBadge: false },
  });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
  mockPermission(status, canAskAgain);

  const permission = await createPushChannel().getPermission();

  expect(permission).toBe(expectedPermission);
});

test('returns the push token of the device', async () => {
  const pushChannel = createPushChannel();

  const pushToken = await pushChannel.getPushToken();

  expect(pushToken).toBe('push-token');
});

test('reports a rotated push token', async () => {
  const reportedToken = new Promise(createPushChannel().subscribeToTokenChanges);

  emitPushToken('rotated-token');

  await expect(reportedToken).resolves.toBe('rotated-token');
});

test('schedules a silent, passive test notification', async () => {
  const pushChannel = createPushChannel();

  await pushChannel.scheduleTestNotification(10);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'A friend is up', sound: false, interruptionLevel: 'passive' },
    trigger: { type: 'timeInterval', seconds: 10, channelId: ANDROID_CHANNEL_ID },
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each(CHANNEL_IDS)('creates the channel %s as silent', async (channelId) => {
    const channels = mockChannelCreation();

    await createPushChannel().getPermission();

    expect(channels.get(channelId)).toMatchObject({
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
    });
  });

  test('creates the channels before the permission prompt', async () => {
    const channels = mockChannelCreation();
    let channelIdsAtPrompt;
    notifications.requestPermissionsAsync.mockImplementation(() => {
      channelIdsAtPrompt = [...channels.keys()];
      return notifications.getPermissionsAsync();
    });

    await createPushChannel().requestPermission();

    expect(channelIdsAtPrompt).toEqual(CHANNEL_IDS);
  });

  test('creates the channels before it returns a push token', async () => {
    const channels = mockChannelCreation();

    await createPushChannel().getPushToken();

    expect([...channels.keys()]).toEqual(CHANNEL_IDS);
  });

  test('creates the channels before it reports a rotated push token', async () => {
    const channels = mockChannelCreation();
    const reportedToken = new Promise(createPushChannel().subscribeToTokenChanges);

    emitPushToken('rotated-token');
    await reportedToken;

    expect([...channels.keys()]).toEqual(CHANNEL_IDS);
  });

  test('maps a grant with notifications switched off to denied', async () => {
    const response = { status: 'denied', granted: true, canAskAgain: true };
    notifications.getPermissionsAsync.mockResolvedValue(response as never);

    const permission = await createPushChannel().getPermission();

    expect(permission).toBe('denied');
  });

  test.each([
    ['NONE', 'denied'],
    ['DEFAULT', 'granted'],
  ] as const)('maps a grant with channel importance %s to %s', async (name, expectedPermission) => {
    const importance = Notifications.AndroidImportance[name];
    notifications.getNotificationChannelAsync.mockResolvedValue({ importance } as never);

    const permission = await createPushChannel().getPermission();

    expect(permission).toBe(expectedPermission);
  });
});

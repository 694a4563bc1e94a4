import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';

import { subscribeToOpenedNotifications } from './opened-notifications';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const responseListeners = new Set<(response: Notifications.NotificationResponse) => void>();
const listener = jest.fn();

/** Stores the response and then emits it, as the native module does. */
function openNotification(identifier: string, data: object | null) {
  const response = { notification: { request: { identifier, content: { data } } } } as never;
  notifications.getLastNotificationResponse.mockReturnValue(response);
  responseListeners.forEach((responseListener) => responseListener(response));
}

beforeEach(() => {
  jest.resetAllMocks();
  responseListeners.clear();
  notifications.addNotificationResponseReceivedListener.mockImplementation((responseListener) => {
    responseListeners.add(responseListener);
    return { remove: () => responseListeners.delete(responseListener) };
  });
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

test('reports each notification that is opened while the app runs', () => {
  subscribeToOpenedNotifications(listener);

  openNotification('apns-id', { session_id: 'first-session' });
  openNotification('fcm-id', { session_id: 'second-session', 'google.ttl': 1800 });

  expect(listener.mock.calls).toEqual([['first-session'], ['second-session']]);
});

test('reports the notification that launched the app', () => {
  openNotification('launch-id', { session_id: 'launch-session' });

  subscribeToOpenedNotifications(listener);

  expect(listener.mock.calls).toEqual([['launch-session']]);
});

test('ignores a late event for the notification that launched the app', () => {
  openNotification('launch-id', { session_id: 'launch-session' });
  subscribeToOpenedNotifications(listener);

  openNotification('launch-id', { session_id: 'launch-session' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not repeat a reported notification to a later subscriber', () => {
  const unsubscribe = subscribeToOpenedNotifications(jest.fn());
  openNotification('earlier-id', { session_id: 'earlier-session' });
  unsubscribe();

  subscribeToOpenedNotifications(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a notification that was opened between two subscriptions', () => {
  const unsubscribe = subscribeToOpenedNotifications(jest.fn());
  unsubscribe();
  openNotification('pending-id', { session_id: 'pending-session' });

  subscribeToOpenedNotifications(listener);

  expect(listener.mock.calls).toEqual([['pending-session']]);
});

test.each([null, {}, { session_id: 7 }])('ignores a notification whose data is %j', (data) => {
  subscribeToOpenedNotifications(listener);

  openNotification('other-id', data);

  expect(listener).not.toHaveBeenCalled();
});

import type {
  NotificationPermission,
  PushChannel,
} from '@awake-now/mobile/src/platform/push-channel';

import { createEventEmitter } from './event-emitter';

export interface FakePushChannel extends PushChannel {
  /** The session id of each notification on the lock screen. Add one to deliver it. */
  deliveredSessionIds: Set<string>;
  testNotifications: { delaySeconds: number }[];
  /** Changes the permission as system settings do: no event fires. */
  setPermission: (permission: NotificationPermission) => void;
  /** Sets the answer to the system prompt, which is `granted` by default. */
  setPromptAnswer: (answer: NotificationPermission) => void;
  rotatePushToken: () => void;
  /** While the app is closed, the notification is reported at its next launch. */
  openNotification: (sessionId: string) => void;
}

export function createFakePushChannel(permission: NotificationPermission): FakePushChannel {
  const tokenChanges = createEventEmitter<string>();
  const openedNotifications = createEventEmitter<string>();
  const deliveredSessionIds = new Set<string>();
  const testNotifications: FakePushChannel['testNotifications'] = [];
  const unreportedSessionIds: string[] = [];
  let promptAnswer: NotificationPermission = 'granted';
  let pushToken = crypto.randomUUID();

  return {
    deliveredSessionIds,
    testNotifications,
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      permission = permission === 'undetermined' ? promptAnswer : permission;
      return Promise.resolve(permission);
    },
    getPushToken: () => Promise.resolve(pushToken),
    subscribeToTokenChanges: tokenChanges.subscribe,
    subscribeToOpenedNotifications: (listener) => {
      unreportedSessionIds.splice(0).forEach((sessionId) => listener(sessionId));
      return openedNotifications.subscribe(listener);
    },
    clearDeliveredNotifications: () => {
      deliveredSessionIds.clear();
      return Promise.resolve();
    },
    scheduleTestNotification: (delaySeconds) => {
      testNotifications.push({ delaySeconds });
      return Promise.resolve();
    },
    setPermission: (nextPermission) => {
      permission = nextPermission;
    },
    setPromptAnswer: (answer) => {
      promptAnswer = answer;
    },
    rotatePushToken: () => {
      pushToken = crypto.randomUUID();
      tokenChanges.emitEvent(pushToken);
    },
    openNotification: (sessionId) => {
      deliveredSessionIds.delete(sessionId);
      if (openedNotifications.hasListeners()) {
        openedNotifications.emitEvent(sessionId);
      } else {
        unreportedSessionIds.push(sessionId);
      }
    },
  };
}

import { ANDROID_CHANNEL_ID, MS_PER_SECOND, NOTIFICATION_TITLE } from '@awake-now/protocol';

import type { PushMessage } from '../features/push/push-channel';

interface ApnsPayload {
  aps: { alert: { title: string }; 'interruption-level': 'passive'; 'thread-id': string };
  body: { session_id: string };
}

interface FcmMessage {
  token: string;
  notification: { title: string };
  data: { session_id: string };
  android: {
    priority: 'HIGH';
    ttl: string;
    notification: { channel_id: string; tag: string; visibility: 'PUBLIC' };
  };
}

/** Builds the body of an APNs request. A passive push with no `sound` leaves the screen dark. */
export function buildApnsPayload(message: PushMessage): ApnsPayload {
  return {
    aps: {
      alert: { title: NOTIFICATION_TITLE },
      'interruption-level': 'passive',
      'thread-id': 'awake',
    },
    // On iOS, expo-notifications reads custom data only from `body`.
    body: { session_id: message.sessionId },
  };
}

/** Builds the `message` of an FCM HTTP v1 request. The notification channel makes it silent. */
export function buildFcmMessage(message: PushMessage, currentTimeMs: number): FcmMessage {
  const remainingTimeMs = Math.max(0, message.expiresAt.getTime() - currentTimeMs);
  return {
    token: message.pushToken,
    notification: { title: NOTIFICATION_TITLE },
    data: { session_id: message.sessionId },
    android: {
      // This is the delivery priority, not the display priority: NORMAL is deferred during Doze.
      priority: 'HIGH',
      ttl: `${Math.floor(remainingTimeMs / MS_PER_SECOND)}s`,
      notification: {
        channel_id: ANDROID_CHANNEL_ID,
        // A retry has the same `tag`, so it replaces the first notification.
        tag: message.sessionId,
        // Android ignores the visibility that an app sets on a channel. The title names nobody.
        visibility: 'PUBLIC',
      },
    },
  };
}

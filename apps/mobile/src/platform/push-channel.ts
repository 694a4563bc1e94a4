import type { Unsubscribe } from './subscription';

/** `undetermined`: the system prompt can be shown. `denied`: only system settings can grant. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The phone's side of push notifications. Nothing that it shows makes a sound or vibrates. */
export interface PushChannel {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns the APNs or FCM token. It may stay pending for as long as the phone is offline. */
  getPushToken: () => Promise<string>;
  /** `listener` may also receive an unchanged token, in particular after `getPushToken`. */
  subscribeToTokenChanges: (listener: (pushToken: string) => void) => Unsubscribe;
  /** Reports each opened notification once, including the one that launched the app. */
  subscribeToOpenedNotifications: (listener: (sessionId: string) => void) => Unsubscribe;
  clearDeliveredNotifications: () => Promise<void>;
  /** Schedules a local notification that is presented exactly as a friend's push is. */
  scheduleTestNotification: (delaySeconds: number) => Promise<void>;
}

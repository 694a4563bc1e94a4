import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import { z } from 'zod';

import type { Unsubscribe } from '../subscription';

/** expo-notifications exposes both APNs' `body` and FCM's `data` as `content.data`. */
const pushDataSchema = z.object({ session_id: z.string() });

export function subscribeToOpenedNotifications(listener: (sessionId: string) => void): Unsubscribe {
  let lastNotificationId: string | undefined;

  function reportResponse({ notification: { request } }: NotificationResponse): void {
    clearLastNotificationResponse();
    const { data } = pushDataSchema.safeParse(request.content.data);
    // A tap during start-up arrives twice: as the last response, and as an event.
    if (data && request.identifier !== lastNotificationId) {
      lastNotificationId = request.identifier;
      listener(data.session_id);
    }
  }

  const subscription = addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    reportResponse(launchResponse);
  }
  return () => subscription.remove();
}

import { waitUntil } from '../wait-until';
import type { Deployment } from './deployment';

/** Returns the requests that the local APNs and FCM servers received for one session. */
export function listPushAttempts({ apns, fcm }: Deployment, sessionId: string) {
  const apnsAttempts = apns.requests
    .filter(({ body }) => JSON.parse(body).body.session_id === sessionId)
    .map(({ path }) => ({ platform: 'ios', pushToken: path.replace('/3/device/', '') }));
  const fcmAttempts = fcm.requests
    .map(({ body }) => JSON.parse(body).message)
    .filter(({ data }) => data.session_id === sessionId)
    .map(({ token }) => ({ platform: 'android', pushToken: token }));
  return [...apnsAttempts, ...fcmAttempts];
}

export async function waitForPushAttempts(deployment: Deployment, sessionId: string) {
  await waitUntil(() => listPushAttempts(deployment, sessionId).length > 0);
  return listPushAttempts(deployment, sessionId);
}

import type { Clock } from '@awake-now/protocol';
import { gaxios, JWT } from 'google-auth-library';

import type { PushChannel, PushMessage, PushResult } from '../features/push/push-channel';
import { classifyFcmResponse } from './fcm-response';
import { runPushAttempt } from './push-attempt';
import { buildFcmMessage } from './push-payloads';

/** The fields of a Google service account key file that the channel reads. */
interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: string;
  token_uri: string;
}

export interface FcmOptions {
  url: string;
  serviceAccount: ServiceAccount;
}

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export function createFcmPushChannel(
  { url, serviceAccount }: FcmOptions,
  timeoutMs: number,
  clock: Clock,
): PushChannel {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, url);
  const authClient = createAuthClient(serviceAccount, timeoutMs);

  async function postMessage(message: PushMessage, signal: AbortSignal): Promise<PushResult> {
    const headers = await authClient.getRequestHeaders();
    headers.set('content-type', 'application/json');
    const body = JSON.stringify({ message: buildFcmMessage(message, clock.getTimeMs()) });
    const response = await fetch(sendUrl, { method: 'POST', headers, body, signal });
    return classifyFcmResponse(response, clock.getTimeMs());
  }

  return {
    sendPush: (message) =>
      runPushAttempt((signal) => postMessage(message, signal).catch(classifyOauthError), timeoutMs),
  };
}

/** `JWT` caches and renews the access token. Unlike `GoogleAuth`, it probes no metadata server. */
function createAuthClient(serviceAccount: ServiceAccount, timeoutMs: number): JWT {
  return new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: {
      // The client's only request is the token request, for which it ignores `token_uri`.
      fetchImplementation: (_defaultUrl, request) => fetch(serviceAccount.token_uri, request),
      // Concurrent pushes share one token request, so it has a timeout of its own.
      timeout: timeoutMs,
      retryConfig: { retry: 0 },
    },
  });
}

/** Distinguishes an error response of the token endpoint, such as for a revoked key, in the log. */
function classifyOauthError(error: unknown): PushResult {
  if (error instanceof gaxios.GaxiosError && error.status !== undefined) {
    return { status: 'failed', reason: `OAUTH_HTTP_${error.status}` };
  }
  throw error;
}

import { once } from 'node:events';
import { get, type ClientRequest } from 'node:http';
import { text } from 'node:stream/consumers';

import { LIMITS, MS_PER_SECOND } from '@awake-now/protocol';

import { createApiClient } from '../../../apps/mobile/src/api/api-client';
import { buildAuthHeader } from '../server/requests';
import type { TestUser } from '../server/test-users';

/** A poll is aborted before the server's own timeout can complete it. */
const POLL_TIMEOUT_MS = LIMITS.minPollTimeoutMs - MS_PER_SECOND;

/** Returns the app's own API client, connected to `serverUrl`. */
export function createHttpApi(serverUrl: string, authToken?: string) {
  return createApiClient({ apiUrl: serverUrl, fetch, authToken });
}

/** Unlike the API client, this returns the status, and does not reject an error response. */
export function sendGetRequest(url: string, authToken?: string) {
  return readResponse(get(url, { headers: buildAuthHeader(authToken) }));
}

/** Polls with the user's current version, and returns once the server has received the request. */
export async function openHttpPoll(serverUrl: string, { authToken }: TestUser) {
  const api = createHttpApi(serverUrl, authToken);
  const { circleVersion } = await api.getCircle();
  const request = get(`${serverUrl}/circle?knownVersion=${circleVersion}`, {
    // The interim 100 response is the only acknowledgement that a waiting poll can produce.
    headers: { ...buildAuthHeader(authToken), expect: '100-continue' },
    signal: AbortSignal.timeout(POLL_TIMEOUT_MS),
  });
  const response = readResponse(request);
  await once(request, 'continue');
  // A round trip through the database lets the poll finish its first read.
  await api.getSettings();
  return { response };
}

async function readResponse(request: ClientRequest) {
  const [response] = await once(request, 'response');
  const bodyText = await text(response);
  return { status: response.statusCode, body: bodyText ? JSON.parse(bodyText) : undefined };
}

import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';

import { LIMITS, MS_PER_SECOND } from '@awake-now/protocol';

export interface Client {
  serverUrl: string;
  authToken?: string;
}

/** A poll is aborted before the server's own timeout can answer it. */
const POLL_TIMEOUT_MS = LIMITS.minPollTimeoutMs - MS_PER_SECOND;

/** `route` is a method and a path, such as `GET /circle`. */
export async function sendRequest(client: Client, route: string, body?: object) {
  const [method, path] = route.split(' ');
  const response = await fetch(client.serverUrl + path, {
    method,
    headers: { ...buildAuthHeader(client), ...(body && { 'content-type': 'application/json' }) },
    body: JSON.stringify(body),
  });
  return buildResponse(response.status, await response.text());
}

/** Opens a long poll, and resolves once the server has received it. */
export async function openCirclePoll(client: Client) {
  const { circleVersion } = (await sendRequest(client, 'GET /circle')).body;
  const query = new URLSearchParams({ knownVersion: circleVersion });
  const request = get(`${client.serverUrl}/circle?${query}`, {
    // The interim 100 response is the only acknowledgement that a waiting poll can produce.
    headers: { ...buildAuthHeader(client), expect: '100-continue' },
    signal: AbortSignal.timeout(POLL_TIMEOUT_MS),
  });
  const pendingResponse = once(request, 'response').then(async ([response]) =>
    buildResponse(response.statusCode, await text(response)),
  );
  await once(request, 'continue');
  // A round trip through the database lets the poll finish its first read.
  await sendRequest(client, 'GET /me/settings');

  return { waitForResponse: () => pendingResponse };
}

function buildAuthHeader({ authToken }: Client) {
  return authToken ? { authorization: `Bearer ${authToken}` } : {};
}

function buildResponse(status: number, bodyText: string) {
  return { status, body: bodyText ? JSON.parse(bodyText) : undefined };
}

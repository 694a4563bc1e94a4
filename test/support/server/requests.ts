import type { InjectOptions } from 'fastify';

import { createApiClient } from '../../../apps/mobile/src/api/api-client';
import type { TestServer } from './test-server';

/** Returns the app's own API client, connected to `server` through `inject`. */
export function createTestApi(server: TestServer, authToken?: string) {
  return createApiClient({
    apiUrl: '',
    authToken,
    fetch: async (url, { method, headers, body }) => {
      const response = await server.app.inject({ url, method, headers, body });
      return new Response(response.body || null, { status: response.statusCode });
    },
  });
}

export function buildAuthHeader(authToken?: string) {
  return authToken ? { authorization: `Bearer ${authToken}` } : {};
}

/** Sends any request, valid or not. The `date` header is omitted so that results are comparable. */
export async function sendRequest(
  server: TestServer,
  { authToken, ...options }: InjectOptions & { authToken?: string },
) {
  const response = await server.app.inject({
    ...options,
    headers: { ...buildAuthHeader(authToken), ...options.headers },
  });
  return {
    status: response.statusCode,
    headers: { ...response.headers, date: undefined },
    body: response.body ? response.json() : undefined,
  };
}

/** Awaits API calls and returns their sorted outcomes: `ok` or the error code. */
export async function collectOutcomes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.errorCode))
    .sort();
}

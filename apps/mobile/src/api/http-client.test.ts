import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import { sendRequest } from './http-client';

function sendTestRequest(fetch, request = {}, onError = undefined) {
  return sendRequest(
    { apiUrl: 'https://api.example.com', fetch, onError },
    { method: 'DELETE', path: '/me', responseSchema: z.undefined(), ...request },
  );
}

function fetchUntilAborted(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

test.each([200, 401, 511])('rejects an HTML reply with status %i', async (status) => {
  const request = sendTestRequest(async () => new Response('<html>Sign in</html>', { status }));

  await expect(request).rejects.toMatchObject({ errorCode: 'invalid_response' });
});

test('accepts a 204 reply', async () => {
  const request = sendTestRequest(async () => new Response(null, { status: 204 }));

  await expect(request).resolves.toBeUndefined();
});

test('rejects with the details of a protocol error', async () => {
  const body = { errorCode: 'rate_limited', message: 'Limit reached', retryAfterSeconds: 30 };

  const request = sendTestRequest(async () => Response.json(body, { status: 429 }));

  await expect(request).rejects.toMatchObject(body);
});

test('rejects with network_unreachable when fetch fails', async () => {
  const request = sendTestRequest(
    vi.fn().mockRejectedValue(new TypeError('Network request failed')),
  );

  await expect(request).rejects.toMatchObject({ errorCode: 'network_unreachable' });
});

test('reports a request that exceeds timeoutMs as network_timeout', async () => {
  const onError = vi.fn();

  await Promise.allSettled([sendTestRequest(fetchUntilAborted, { timeoutMs: 1 }, onError)]);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ errorCode: 'network_timeout' }));
});

test('does not report a request that the caller cancelled', async () => {
  const onError = vi.fn();
  const controller = new AbortController();
  const request = sendTestRequest(fetchUntilAborted, { signal: controller.signal }, onError);

  controller.abort();
  await Promise.allSettled([request]);

  expect(onError).not.toHaveBeenCalled();
});

import { expect, test, vi } from 'vitest';

import { createFakeNetwork } from './fake-network';

const CIRCLE_URL = 'https://api.example.com/circle?knownVersion=1';

function createNetwork() {
  const serverFetch = vi.fn(async (_url: string, { signal }: RequestInit) => {
    signal?.throwIfAborted();
    return new Response('server response');
  });
  return { network: createFakeNetwork(serverFetch), serverFetch };
}

test('fails a request in flight when the phone goes offline', async () => {
  const { network } = createNetwork();
  network.holdRequests('GET /circle');
  const response = network.fetch(CIRCLE_URL, {});

  network.setOnline(false);

  await expect(response).rejects.toThrow('Network request failed');
});

test('forwards a held request once it is released', async () => {
  const { network, serverFetch } = createNetwork();
  const releaseRequests = network.holdRequests('GET /circle');
  const response = network.fetch(CIRCLE_URL, {});
  expect(serverFetch).not.toHaveBeenCalled();

  releaseRequests();

  expect(await (await response).text()).toBe('server response');
});

test.each([
  { interceptor: 'failRequests', serverRequestCount: 0 },
  { interceptor: 'dropResponses', serverRequestCount: 1 },
] as const)(
  '$interceptor rejects after $serverRequestCount requests to the server',
  async ({ interceptor, serverRequestCount }) => {
    const { network, serverFetch } = createNetwork();
    network[interceptor](/^GET/);

    const response = network.fetch(CIRCLE_URL, {});

    await expect(response).rejects.toThrow('Network request failed');
    expect(serverFetch).toHaveBeenCalledTimes(serverRequestCount);
  },
);

test.each([
  { pattern: 'GET /circle', expectedText: '<html>' },
  { pattern: 'POST /circle', expectedText: 'server response' },
])('with a stub for $pattern, GET /circle returns $expectedText', async (testCase) => {
  const { network } = createNetwork();
  network.stubResponses(testCase.pattern, { status: 200, body: '<html>' });

  const response = await network.fetch(CIRCLE_URL, {});

  expect(await response.text()).toBe(testCase.expectedText);
});

import { expect } from 'vitest';

import {
  createUser,
  listOperations,
  openPoll,
  sendRequest,
  test,
} from '../../../test/support/server';

test('reports that it is healthy', async ({ server }) => {
  const response = await sendRequest(server, { url: '/health' });

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test.for(['/health', '/circle', '/unknown', '/links/%zz'])(
  'forbids caching the response to %s',
  async (url, { server }) => {
    const response = await sendRequest(server, { url });

    expect(response.headers['cache-control']).toBe('no-store');
  },
);

test.for([
  ['PHONE_HASH_PEPPER', { phoneHashPepper: 'changed' }],
  ['HMAC_SECRET', { hmacSecret: 'changed' }],
])('refuses to start with a changed %s', async ([variableName, overrides], { startServer }) => {
  await startServer();

  const restart = startServer(overrides);

  await expect(restart).rejects.toThrow(`${variableName} differs`);
});

test('releases a waiting poll when it stops', async ({ startServer }) => {
  const server = await startServer({
    limits: { minPollTimeoutMs: 600_000, maxPollTimeoutMs: 600_000 },
  });
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const poll = await openPoll(server, await createUser(server), origin);

  await server.stop();

  expect(await poll.response).toHaveProperty('status', 204);
});

test('describes every operation in the OpenAPI document', async ({ server }) => {
  const operations = await listOperations(server);

  expect(operations).toMatchObject(
    Array(19).fill({
      summary: expect.any(String),
      security: expect.any(Array),
      responses: { 503: { description: 'errorCode: service_unavailable' } },
    }),
  );
});

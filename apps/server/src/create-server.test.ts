import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { describe, expect, onTestFinished } from 'vitest';

import { openHttpPoll } from '../../../test/support/process/http-client';
import { createUser, sendRequest, test } from '../../../test/support/server';
import { waitUntil } from '../../../test/support/wait-until';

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

describe('stop', () => {
  const LISTEN_OPTIONS = { host: '127.0.0.1', port: 0 };

  async function openConnection({ app }) {
    await app.listen(LISTEN_OPTIONS);
    const clientSocket = connect(app.server.address().port, LISTEN_OPTIONS.host);
    onTestFinished(() => void clientSocket.destroy());
    const [serverSocket] = await once(app.server, 'connection');
    return { clientSocket, serverSocket };
  }

  test('releases a waiting poll', async ({ startServer }) => {
    const server = await startServer();
    const serverUrl = await server.app.listen(LISTEN_OPTIONS);
    const poll = await openHttpPoll(serverUrl, await createUser(server));

    await server.stop();

    expect(await poll.response).toHaveProperty('status', 204);
  });

  test('closes a connection that has sent no byte', async ({ startServer }) => {
    const server = await startServer();
    const { clientSocket } = await openConnection(server);

    await server.stop();

    expect(await text(clientSocket)).toBe('');
  });

  test('responds to a request that was partly received', async ({ startServer }) => {
    const server = await startServer();
    const { clientSocket, serverSocket } = await openConnection(server);
    clientSocket.write('GET /health HTTP/1.1\r\n');
    await waitUntil(() => serverSocket.bytesRead > 0);

    const shutdown = server.stop();
    await waitUntil(() => !server.app.server.listening);
    clientSocket.write('Host: api.example.com\r\n\r\n');
    await shutdown;

    expect(await text(clientSocket)).toMatch(/^HTTP\/1\.1 200 OK/);
  });
});

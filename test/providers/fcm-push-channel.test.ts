import { jwtVerify } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createFcmPushChannel } from '../../apps/server/src/providers/fcm-push-channel';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { CURRENT_TIME_MS, PUSH_MESSAGE } from '../support/providers/push-message';
import { FCM_ACCESS_TOKEN, startFcmServer } from '../support/providers/push-servers';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from '../support/providers/timeouts';
import { generateTlsCertificate, trustCertificate } from '../support/providers/tls-certificate';

const certificate = await generateTlsCertificate();

async function setUpChannel({ timeoutMs = LONG_TIMEOUT_MS } = {}) {
  trustCertificate(certificate);
  const fcm = await startFcmServer(certificate);
  onTestFinished(fcm.stop);
  onTestFinished(fcm.tokenServer.stop);
  const clock = createFakeClock(CURRENT_TIME_MS);
  return { fcm, clock, channel: createFcmPushChannel(fcm.options, timeoutMs, clock) };
}

function buildErrorReply(httpStatus, rpcStatus, errorCode) {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  const error = { code: httpStatus, message: 'Request failed.', status: rpcStatus, details };
  return { status: httpStatus, body: { error } };
}

describe('request', () => {
  test("is posted to the project's send method with the access token", async () => {
    const { fcm, channel } = await setUpChannel();

    await channel.sendPush(PUSH_MESSAGE);

    expect(fcm.requests[0]).toMatchObject({
      method: 'POST',
      path: '/v1/projects/example-project/messages:send',
      headers: { authorization: `Bearer ${FCM_ACCESS_TOKEN}`, 'content-type': 'application/json' },
    });
  });

  test('has exactly the message for the silent channel, with no sound', async () => {
    const { fcm, channel } = await setUpChannel();

    await channel.sendPush(PUSH_MESSAGE);

    expect(JSON.parse(fcm.requests[0].body)).toEqual({
      message: {
        token: PUSH_MESSAGE.pushToken,
        notification: { title: 'A friend is up' },
        data: { session_id: PUSH_MESSAGE.sessionId },
        android: {
          priority: 'HIGH',
          ttl: '1800s',
          notification: { channel_id: 'awake', tag: PUSH_MESSAGE.sessionId, visibility: 'PUBLIC' },
        },
      },
    });
  });

  test('has a TTL of zero once expiresAt has passed', async () => {
    const { fcm, clock, channel } = await setUpChannel();
    clock.setTime(PUSH_MESSAGE.expiresAt.getTime() + 1);

    await channel.sendPush(PUSH_MESSAGE);

    expect(JSON.parse(fcm.requests[0].body).message.android.ttl).toBe('0s');
  });
});

describe('access token', () => {
  test("is requested with an assertion signed with the service account's key", async () => {
    const { fcm, channel } = await setUpChannel();

    await channel.sendPush(PUSH_MESSAGE);

    const assertion = new URLSearchParams(fcm.tokenServer.requests[0].body).get('assertion');
    expect(await jwtVerify(assertion, fcm.publicKey)).toMatchObject({
      protectedHeader: { alg: 'RS256' },
      payload: {
        iss: 'push@example.com',
        scope: 'https://www.googleapis.com/auth/firebase.messaging',
      },
    });
  });

  test('is requested once for several pushes', async () => {
    const { fcm, channel } = await setUpChannel();

    await Promise.all([channel.sendPush(PUSH_MESSAGE), channel.sendPush(PUSH_MESSAGE)]);
    await channel.sendPush(PUSH_MESSAGE);

    expect(fcm.tokenServer.requests).toHaveLength(1);
  });

  test('is renewed shortly before it expires', async () => {
    const { fcm, channel } = await setUpChannel();
    fcm.tokenServer.enqueueReplies({ status: 200, body: { access_token: 'old', expires_in: 60 } });
    await channel.sendPush(PUSH_MESSAGE);

    await channel.sendPush(PUSH_MESSAGE);

    expect(fcm.requests[1].headers.authorization).toBe(`Bearer ${FCM_ACCESS_TOKEN}`);
  });

  test('refusal is reported with the status of the token endpoint', async () => {
    const { fcm, channel } = await setUpChannel();
    fcm.tokenServer.enqueueReplies({ status: 400, body: { error: 'invalid_grant' } });

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: 'OAUTH_HTTP_400' });
  });
});

describe('response', () => {
  test('200 is reported as sent', async () => {
    const { channel } = await setUpChannel();

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'sent' });
  });

  test('404 UNREGISTERED is reported as unregistered', async () => {
    const { fcm, channel } = await setUpChannel();
    fcm.enqueueReplies(buildErrorReply(404, 'NOT_FOUND', 'UNREGISTERED'));

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'unregistered' });
  });

  test.each([
    [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
    [401, 'UNAUTHENTICATED', 'THIRD_PARTY_AUTH_ERROR', 'rejected'],
    [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'rejected'],
    [403, 'PERMISSION_DENIED', undefined, 'rejected'],
    [404, 'NOT_FOUND', undefined, 'rejected'],
    [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'failed'],
    [500, 'INTERNAL', 'INTERNAL', 'failed'],
    [500, 'UNKNOWN', 'UNSPECIFIED_ERROR', 'failed'],
    [503, 'UNAVAILABLE', 'UNAVAILABLE', 'failed'],
  ])(
    '%i %s with errorCode %s is reported as %s',
    async (httpStatus, rpcStatus, errorCode, expectedStatus) => {
      const { fcm, channel } = await setUpChannel();
      fcm.enqueueReplies(buildErrorReply(httpStatus, rpcStatus, errorCode));

      const result = await channel.sendPush(PUSH_MESSAGE);

      expect(result).toMatchObject({ status: expectedStatus, reason: errorCode ?? rpcStatus });
    },
  );

  test('502 with an HTML body is reported as failed', async () => {
    const { fcm, channel } = await setUpChannel();
    fcm.enqueueReplies({ status: 502, body: '<html>Bad Gateway</html>' });

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: 'HTTP_502' });
  });

  test.each([
    [429, {}, 60],
    [429, { 'retry-after': '5' }, 60],
    [429, { 'retry-after': '90' }, 90],
    [500, { 'retry-after': '45' }, 45],
    [503, { 'retry-after': 'Sat, 09 Jan 2027 03:12:00 GMT' }, 120],
    [503, { 'retry-after': 'invalid' }, undefined],
    [503, {}, undefined],
  ])('%i with headers %j has retryAfterSeconds %s', async (status, headers, expectedSeconds) => {
    const { fcm, channel } = await setUpChannel();
    fcm.enqueueReplies({ status, headers });

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result.retryAfterSeconds).toBe(expectedSeconds);
  });
});

describe.each([
  ['send endpoint', (fcm) => fcm],
  ['token endpoint', (fcm) => fcm.tokenServer],
])('%s', (_endpointName, selectServer) => {
  test('receives no second request after a 503', async () => {
    const { fcm, channel } = await setUpChannel();
    selectServer(fcm).enqueueReplies({ status: 503 });

    await channel.sendPush(PUSH_MESSAGE);

    expect(selectServer(fcm).requests).toHaveLength(1);
  });

  test('fails the push after the timeout when it does not respond', async () => {
    const { fcm, channel } = await setUpChannel({ timeoutMs: SHORT_TIMEOUT_MS });
    selectServer(fcm).enqueueReplies('no-response');

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: 'ETIMEDOUT' });
  });

  test('fails the push when it disconnects', async () => {
    const { fcm, channel } = await setUpChannel();
    selectServer(fcm).enqueueReplies('disconnect');

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result.status).toBe('failed');
  });

  test('is used again after it disconnects', async () => {
    const { fcm, channel } = await setUpChannel();
    selectServer(fcm).enqueueReplies('disconnect');
    await channel.sendPush(PUSH_MESSAGE);

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'sent' });
  });

  test('fails the push when its port is closed', async () => {
    const { fcm, channel } = await setUpChannel();
    await selectServer(fcm).stop();

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: 'ECONNREFUSED' });
  });
});

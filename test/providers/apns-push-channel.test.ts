import { jwtVerify } from 'jose';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createApnsPushChannel } from '../../apps/server/src/providers/apns-push-channel';
import { PUSH_MESSAGE } from '../support/providers/push-message';
import { startApnsServer } from '../support/providers/push-servers';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from '../support/providers/timeouts';
import { generateTlsCertificate, trustCertificate } from '../support/providers/tls-certificate';
import { waitUntil } from '../support/wait-until';

const trustedCertificate = await generateTlsCertificate();

async function setUpChannel({
  timeoutMs = LONG_TIMEOUT_MS,
  certificate = trustedCertificate,
} = {}) {
  trustCertificate(trustedCertificate);
  const apns = await startApnsServer(certificate);
  onTestFinished(apns.stop);
  return { apns, channel: createApnsPushChannel(apns.options, timeoutMs) };
}

describe('request', () => {
  test('has exactly the headers of an alert that expires with the session', async () => {
    const { apns, channel } = await setUpChannel();

    await channel.sendPush(PUSH_MESSAGE);

    expect(apns.requests[0].headers).toEqual({
      ':method': 'POST',
      ':scheme': 'https',
      ':authority': '127.0.0.1',
      ':path': `/3/device/${PUSH_MESSAGE.pushToken}`,
      authorization: expect.stringMatching(/^bearer /),
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': String(Date.parse('2027-01-09T03:40:00Z') / 1000),
      'apns-collapse-id': PUSH_MESSAGE.sessionId,
      'apns-topic': 'com.example.awakenow',
    });
  });

  test('has exactly the passive payload, with no sound', async () => {
    const { apns, channel } = await setUpChannel();

    await channel.sendPush(PUSH_MESSAGE);

    expect(JSON.parse(apns.requests[0].body)).toEqual({
      aps: {
        alert: { title: 'A friend is up' },
        'interruption-level': 'passive',
        'thread-id': 'awake',
      },
      body: { session_id: PUSH_MESSAGE.sessionId },
    });
  });

  test('has a provider token signed with the configured key', async () => {
    const { apns, channel } = await setUpChannel();

    await channel.sendPush(PUSH_MESSAGE);

    const providerToken = apns.requests[0].headers.authorization.replace('bearer ', '');
    expect(await jwtVerify(providerToken, apns.publicKey, { maxTokenAge: '1h' })).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
      payload: { iss: 'TEAM123456' },
    });
  });

  test('reuses the provider token', async () => {
    const { apns, channel } = await setUpChannel();
    await channel.sendPush(PUSH_MESSAGE);

    await channel.sendPush(PUSH_MESSAGE);

    expect(apns.requests[1].headers.authorization).toBe(apns.requests[0].headers.authorization);
  });

  test('renews the provider token after ExpiredProviderToken', async () => {
    const { apns, channel } = await setUpChannel();
    apns.enqueueReplies({ status: 403, body: { reason: 'ExpiredProviderToken' } });
    await channel.sendPush(PUSH_MESSAGE);

    await channel.sendPush(PUSH_MESSAGE);

    expect(apns.requests[1].headers.authorization).not.toBe(apns.requests[0].headers.authorization);
  });

  test('shares one connection with concurrent requests', async () => {
    const { apns, channel } = await setUpChannel();

    await Promise.all(Array.from({ length: 25 }, () => channel.sendPush(PUSH_MESSAGE)));

    expect(apns.getConnectionCount()).toBe(1);
  });

  test('is not repeated after a 503', async () => {
    const { apns, channel } = await setUpChannel();
    apns.enqueueReplies({ status: 503, body: { reason: 'ServiceUnavailable' } });

    await channel.sendPush(PUSH_MESSAGE);

    expect(apns.requests).toHaveLength(1);
  });
});

describe('response', () => {
  test('200 is reported as sent', async () => {
    const { channel } = await setUpChannel();

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'sent' });
  });

  test.each(['Unregistered', 'ExpiredToken'])(
    '410 %s is reported with its timestamp',
    async (reason) => {
      const { apns, channel } = await setUpChannel();
      const unregisteredAt = new Date('2027-01-08T22:00:00Z');
      apns.enqueueReplies({ status: 410, body: { reason, timestamp: unregisteredAt.getTime() } });

      const result = await channel.sendPush(PUSH_MESSAGE);

      expect(result).toEqual({ status: 'unregistered', unregisteredAt });
    },
  );

  test.each([
    [400, 'BadCollapseId', 'rejected'],
    [400, 'BadDeviceToken', 'rejected'],
    [400, 'BadExpirationDate', 'rejected'],
    [400, 'BadMessageId', 'rejected'],
    [400, 'BadPriority', 'rejected'],
    [400, 'BadTopic', 'rejected'],
    [400, 'DeviceTokenNotForTopic', 'rejected'],
    [400, 'DuplicateHeaders', 'rejected'],
    [400, 'IdleTimeout', 'failed'],
    [400, 'InvalidPushType', 'rejected'],
    [400, 'MissingDeviceToken', 'rejected'],
    [400, 'MissingTopic', 'rejected'],
    [400, 'PayloadEmpty', 'rejected'],
    [400, 'TopicDisallowed', 'rejected'],
    [403, 'BadCertificate', 'rejected'],
    [403, 'BadCertificateEnvironment', 'rejected'],
    [403, 'ExpiredProviderToken', 'failed'],
    [403, 'Forbidden', 'rejected'],
    [403, 'InvalidProviderToken', 'rejected'],
    [403, 'MissingProviderToken', 'rejected'],
    [404, 'BadPath', 'rejected'],
    [405, 'MethodNotAllowed', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [429, 'TooManyProviderTokenUpdates', 'failed'],
    [429, 'TooManyRequests', 'failed'],
    [503, 'ServiceUnavailable', 'failed'],
    [503, 'Shutdown', 'failed'],
  ])('%i %s is reported as %s', async (httpStatus, reason, expectedStatus) => {
    const { apns, channel } = await setUpChannel();
    apns.enqueueReplies({ status: httpStatus, body: { reason } });

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: expectedStatus, reason });
  });

  test.each([
    [500, { reason: 'InternalServerError' }, '500'],
    [502, '<html>Bad Gateway</html>', 'TRANSPORT_ERROR'],
  ])('%i %j is reported as failed', async (status, body, expectedReason) => {
    const { apns, channel } = await setUpChannel();
    apns.enqueueReplies({ status, body });

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: expect.stringContaining(expectedReason) });
  });
});

describe('connection', () => {
  test('fails after the timeout when the server does not respond', async () => {
    const { apns, channel } = await setUpChannel({ timeoutMs: SHORT_TIMEOUT_MS });
    apns.enqueueReplies('no-response');

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: 'ETIMEDOUT' });
  });

  test('is replaced after a timeout', async () => {
    const { apns, channel } = await setUpChannel();
    apns.enqueueReplies('no-response');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const firstAttempt = channel.sendPush(PUSH_MESSAGE);
    await waitUntil(() => apns.requests.length === 1);
    vi.advanceTimersByTime(LONG_TIMEOUT_MS);
    await firstAttempt;

    await channel.sendPush(PUSH_MESSAGE);

    expect(apns.getConnectionCount()).toBe(2);
  });

  test('fails when the server disconnects', async () => {
    const { apns, channel } = await setUpChannel();
    apns.enqueueReplies('disconnect');

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result.status).toBe('failed');
  });

  test('is reopened after the server disconnects', async () => {
    const { apns, channel } = await setUpChannel();
    apns.enqueueReplies('disconnect');
    await channel.sendPush(PUSH_MESSAGE);

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'sent' });
  });

  test('fails when the port is closed', async () => {
    const { apns, channel } = await setUpChannel();
    await apns.stop();

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: 'ECONNREFUSED' });
  });

  test('fails when the certificate is not trusted', async () => {
    const { channel } = await setUpChannel({ certificate: await generateTlsCertificate() });

    const result = await channel.sendPush(PUSH_MESSAGE);

    expect(result).toEqual({ status: 'failed', reason: 'DEPTH_ZERO_SELF_SIGNED_CERT' });
  });
});

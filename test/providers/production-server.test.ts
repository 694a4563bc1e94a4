import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createDeployment } from '../support/process/deployment';
import { createHttpApi, openHttpPoll } from '../support/process/http-client';
import { waitForPushAttempts } from '../support/process/push-attempts';
import { findCodeMail, signInMutualUsers } from '../support/process/users';
import { buildStartRequest } from '../support/server/request-bodies';

// The suites share one process, which the last of them stops.
let deployment;
let server;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
});

afterAll(() => deployment.stop());

describe('a running server', () => {
  test.each(['ios', 'android'])('delivers a push to a signed-in user on %s', async (platform) => {
    const [sender, recipient] = await signInMutualUsers(deployment, server.url, platform);

    const session = await sender.api.startSession(buildStartRequest());

    expect(await waitForPushAttempts(deployment, session.id)).toEqual([
      { platform, pushToken: recipient.pushToken },
    ]);
  });

  test('logs a rejected push with no field that identifies a user', async () => {
    const [sender] = await signInMutualUsers(deployment, server.url, 'ios');
    deployment.apns.enqueueReplies({ status: 400, body: { reason: 'BadDeviceToken' } });

    await sender.api.startSession(buildStartRequest());

    expect(await server.waitForLogEntry('Push attempt failed')).toEqual({
      level: 'warn',
      time: expect.any(String),
      pid: expect.any(Number),
      hostname: expect.any(String),
      platform: 'ios',
      attemptCount: 1,
      status: 'rejected',
      reason: 'BadDeviceToken',
      msg: 'Push attempt failed',
    });
  });

  test.each([
    ['TRUSTED_PROXIES is required', () => ({ TRUSTED_PROXIES: '' })],
    ['HMAC_SECRET differs', () => ({ HMAC_SECRET: 'x'.repeat(32) })],
    ['Cannot listen on HOST', () => ({ PORT: new URL(server.url).port })],
  ])('a misconfigured second process exits with "%s"', async (expectedMessage, buildOverrides) => {
    const secondServer = deployment.spawnServer(buildOverrides());

    const exit = await secondServer.waitForExit();

    expect(exit).toEqual({ exitCode: 1, output: expect.stringContaining(expectedMessage) });
  });
});

describe('SIGTERM, with a poll, a mail and an APNs connection open,', () => {
  let poll;
  let phoneNumber;
  let exit;

  beforeAll(async () => {
    const [sender, recipient] = await signInMutualUsers(deployment, server.url, 'ios');
    const session = await sender.api.startSession(buildStartRequest());
    await waitForPushAttempts(deployment, session.id);
    poll = await openHttpPoll(server.url, recipient);
    deployment.smtp.pauseReplies();
    phoneNumber = deployment.allocatePhoneNumber();
    await createHttpApi(server.url).requestCode(phoneNumber);

    server.sendSignal('SIGTERM');
    await server.waitForLogEntry('Server stopped');
    deployment.smtp.resumeReplies();
    exit = await server.waitForExit();
  });

  test('releases the poll', async () => {
    expect(await poll.response).toEqual({ status: 204 });
  });

  test('lets the mail reach the SMTP server', () => {
    expect(findCodeMail(deployment, phoneNumber)).toBeDefined();
  });

  test('ends the process with exit code 0', () => {
    expect(exit).toMatchObject({ exitCode: 0 });
  });
});

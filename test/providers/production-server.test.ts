import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { createDeployment } from '../support/process/deployment';
import { openCirclePoll } from '../support/process/http-client';
import { PROCESS_TEST_TIMEOUTS } from '../support/process/npm-script';
import { waitForPushAttempts } from '../support/process/push-attempts';
import {
  findCodeMail,
  requestCode,
  signInMutualUsers,
  startSession,
} from '../support/process/users';

vi.setConfig(PROCESS_TEST_TIMEOUTS);

let deployment;

beforeAll(async () => {
  deployment = await createDeployment();
});

afterAll(() => deployment.stop());

describe('a running server', () => {
  let server;

  beforeAll(async () => {
    server = await deployment.startServer();
  });

  afterAll(() => server.kill());

  test.each(['ios', 'android'])('delivers a push to a signed-in user on %s', async (platform) => {
    const [sender, recipient] = await signInMutualUsers(deployment, server.url, platform);

    const session = await startSession(sender);

    expect(await waitForPushAttempts(deployment, session.id)).toEqual([
      { platform, pushToken: recipient.pushToken },
    ]);
  });

  test('logs a rejected push with no field that identifies a user', async () => {
    const [sender] = await signInMutualUsers(deployment, server.url, 'ios');
    deployment.apns.enqueueReplies({ status: 400, body: { reason: 'BadDeviceToken' } });

    await startSession(sender);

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
    const server = await deployment.startServer();
    const [sender, recipient] = await signInMutualUsers(deployment, server.url, 'ios');
    await waitForPushAttempts(deployment, (await startSession(sender)).id);
    poll = await openCirclePoll(recipient);
    deployment.smtp.pauseReplies();
    phoneNumber = await requestCode(deployment, server.url);

    server.sendSignal('SIGTERM');
    await server.waitForLogEntry('Server stopped');
    deployment.smtp.resumeReplies();
    exit = await server.waitForExit();
  });

  test('releases the poll', async () => {
    expect(await poll.waitForResponse()).toEqual({ status: 204 });
  });

  test('lets the mail reach the SMTP server', () => {
    expect(findCodeMail(deployment, phoneNumber)).toBeDefined();
  });

  test('ends the process with exit code 0', () => {
    expect(exit).toMatchObject({ exitCode: 0 });
  });
});

import { expect } from 'vitest';

import {
  buildPhoneNumber,
  createTestApi,
  createUser,
  requestCode,
  sendRequest,
  test,
  TEST_SECRETS,
} from '../../../../../test/support/server';
import { enrollPhoneNumber } from './enrollment-queries';

const phoneNumber = '+12025550142';
const mailAddress = 'reviewer@example.com';

function sendCodeRequest(server, options = {}) {
  return sendRequest(server, {
    method: 'POST',
    url: '/auth/request-code',
    body: { phoneNumber },
    ...options,
  });
}

test('mails a six-digit code to the address from the template', async ({ server }) => {
  await sendCodeRequest(server);

  expect(server.codeMailer.sentMessages).toEqual([
    {
      recipientAddress: '12025550142@sms.example.com',
      verificationCode: expect.stringMatching(/^\d{6}$/),
    },
  ]);
});

test('prefers the most recently enrolled address', async ({ server, database }) => {
  await enrollPhoneNumber(database.connection, TEST_SECRETS, {
    phoneNumber,
    mailAddress: 'previous@example.com',
  });
  await enrollPhoneNumber(database.connection, TEST_SECRETS, { phoneNumber, mailAddress });

  await sendCodeRequest(server);

  expect(server.codeMailer.sentMessages).toMatchObject([{ recipientAddress: mailAddress }]);
});

test('mails nothing for an unenrolled number without a template', async ({ startServer }) => {
  const server = await startServer({ codeRecipientTemplate: null });

  await sendCodeRequest(server);

  expect(server.codeMailer.sentMessages).toEqual([]);
});

test('responds identically for enrolled and unenrolled numbers', async ({
  startServer,
  database,
}) => {
  const server = await startServer({ codeRecipientTemplate: null });
  await enrollPhoneNumber(database.connection, TEST_SECRETS, { phoneNumber, mailAddress });
  const sendTwoRequests = async (body) => [
    await sendCodeRequest(server, { body }),
    await sendCodeRequest(server, { body }),
  ];

  const enrolledResponses = await sendTwoRequests({ phoneNumber });
  const unenrolledResponses = await sendTwoRequests({ phoneNumber: buildPhoneNumber(1) });

  expect(unenrolledResponses).toEqual(enrolledResponses);
});

test.for([
  ['fails', () => Promise.reject(new Error('ECONNREFUSED'))],
  ['never completes', () => new Promise(() => undefined)],
])('responds with 204 when the mailer %s', async ([, sendCode], { startServer }) => {
  const server = await startServer({ codeMailer: { sendCode } });

  const response = await sendCodeRequest(server);

  expect(response.status).toBe(204);
});

test('refuses a second request within 30 s', async ({ server }) => {
  await sendCodeRequest(server);
  server.clock.advanceTime(29_001);

  const response = await sendCodeRequest(server);

  expect(response).toMatchObject({
    status: 429,
    headers: { 'retry-after': '1' },
    body: { errorCode: 'rate_limited', retryAfterSeconds: 1 },
  });
});

test('accepts a request immediately after the previous code was used', async ({ server }) => {
  await createUser(server, { phoneNumber });

  const response = await sendCodeRequest(server);

  expect(response.status).toBe(204);
});

test('refuses the 11th code for one number in a day', async ({ server }) => {
  for (let index = 0; index < 10; index += 1) {
    await requestCode(server, phoneNumber);
    server.clock.advanceTime(30_000);
  }

  const response = await sendCodeRequest(server);

  expect(response.body.message).toContain('codeRequestsPerNumber exceeded; the maximum is 10');
});

test('keeps the current code valid when a request is refused', async ({ server }) => {
  const verificationCode = await requestCode(server, phoneNumber);

  await sendCodeRequest(server);

  await expect(
    createTestApi(server).verifyCode({ phoneNumber, verificationCode }),
  ).resolves.toHaveProperty('authToken');
});

test('refuses the 31st request from one IP address in an hour', async ({ server }) => {
  for (let index = 0; index < 30; index += 1) {
    await createTestApi(server).requestCode(buildPhoneNumber(index));
  }

  const response = await sendCodeRequest(server);

  expect(response.body.message).toContain('codeRequestsPerIpAddress exceeded; the maximum is 30');
});

test.for([
  ['counts clients behind a trusted proxy separately', ['127.0.0.0/8'], 204],
  ['ignores X-Forwarded-For from an untrusted peer', [], 429],
])('%s', async ([, trustedProxies, expectedStatus], { startServer }) => {
  const limits = {
    codeRequestsPerIpAddress: { maxCount: 1, windowSeconds: 3600 },
    codeResendIntervalSeconds: 0,
  };
  const server = await startServer({ trustedProxies, limits });
  await sendCodeRequest(server, { headers: { 'x-forwarded-for': '192.0.2.1' } });

  const response = await sendCodeRequest(server, { headers: { 'x-forwarded-for': '192.0.2.2' } });

  expect(response.status).toBe(expectedStatus);
});

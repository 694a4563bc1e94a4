import { MS_PER_HOUR } from '@awake-now/protocol';
import { vi } from 'vitest';

import {
  buildIncorrectCode,
  buildProblemReport,
  buildStartRequest,
  collectOutcomes,
  createTestApi,
  enqueueExpiryJob,
  requestCode,
  sendRequest,
  waitForLogMessage,
  type TestServer,
  type TestUser,
} from '../../support/server';

/** Makes requests, the mailer and both jobs fail. `user` is mutual with someone, with no session. */
export async function runErrorPaths(server: TestServer, database, user: TestUser) {
  await sendInvalidRequests(server, user);
  await failSignIn(server, user);
  await failRequests(database, user);
  await failJobs(server, database, user);
}

async function failSignIn(server: TestServer, { phoneNumber }: TestUser) {
  vi.spyOn(server.codeMailer, 'sendCode').mockImplementationOnce((message) => {
    server.codeMailer.sentMessages.push(message);
    return Promise.reject(new Error('SMTP delivery failed: EENVELOPE 550'));
  });
  const verificationCode = buildIncorrectCode(await requestCode(server, phoneNumber));
  await collectOutcomes([createTestApi(server).verifyCode({ phoneNumber, verificationCode })]);
}

async function failRequests(database, user: TestUser) {
  await failWrites(database, 'device_tokens', 'false', () =>
    collectOutcomes([user.api.registerDeviceToken({ platform: 'ios', pushToken: user.pushToken })]),
  );
  await failWrites(database, 'problem_reports', 'false', () =>
    collectOutcomes([user.api.sendProblemReport(buildProblemReport())]),
  );
}

async function failJobs(server: TestServer, database, user: TestUser) {
  await failWrites(database, 'push_deliveries', 'attempt_count = 0', async () => {
    await user.api.startSession(buildStartRequest());
    await waitForLogMessage(server, 'Push job failed');
  });
  await failWrites(database, 'awake_sessions', "state <> 'expired'", async () => {
    server.clock.advanceTime(MS_PER_HOUR);
    await enqueueExpiryJob(database);
    await waitForLogMessage(server, 'Expiry job failed');
    // Otherwise the next scheduled run would delete the unused codes before they are scanned.
    server.clock.advanceTime(-MS_PER_HOUR);
  });
}

async function sendInvalidRequests(server: TestServer, user: TestUser) {
  const { phoneNumber, phoneHash, authToken } = user;
  const headers = { 'content-type': 'application/json' };
  const requests = [
    { url: '/auth/request-code', headers, body: `{"phoneNumber":${phoneNumber}}` },
    { url: '/contacts/match', body: { phoneHashes: [phoneHash, phoneNumber] } },
    { url: '/links', body: { phoneHash } },
    { url: '/links', body: { phoneHash }, authToken: `${authToken}0` },
    { url: `/unknown/${phoneNumber}?authToken=${authToken}` },
    { url: `/sessions/${phoneHash}%zz/end` },
  ];
  for (const request of requests) {
    await sendRequest(server, { method: 'POST', authToken, ...request });
  }
}

/** During `performAction`, a write that violates `condition` fails with an error that quotes its row. */
async function failWrites(database, tableName: string, condition: string, performAction) {
  await database.queryRows(
    `ALTER TABLE ${tableName} ADD CONSTRAINT fault CHECK (${condition}) NOT VALID`,
  );
  await performAction();
  await database.queryRows(`ALTER TABLE ${tableName} DROP CONSTRAINT fault`);
}

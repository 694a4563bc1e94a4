import { MS_PER_HOUR } from '@awake-now/protocol';
import { vi } from 'vitest';

import {
  buildIncorrectCode,
  buildPhoneHash,
  buildPhoneNumber,
  buildProblemReport,
  buildStartRequest,
  collectOutcomes,
  createMutualUsers,
  createTestApi,
  createUser,
  enqueueExpiryJob,
  linkMutually,
  requestCode,
  sendRequest,
  type TestServer,
  type TestUser,
} from '../../support/server';

const WAIT_OPTIONS = { interval: 10, timeout: 20_000 };

/** Uses every feature, with the pg-boss workers running. */
export async function runScenario(server: TestServer, database) {
  await server.startJobs();
  const [user, member, blockedUser, blocker] = await createMutualUsers(server, 4);
  const androidMember = await createUser(server, { platform: 'android' });
  const users = [user, member, blockedUser, blocker, androidMember];
  const unregisteredNumber = buildPhoneNumber(999);
  const phoneNumbers = [...users.map(({ phoneNumber }) => phoneNumber), unregisteredNumber];
  await linkMutually(user, androidMember);
  await user.api.matchPhoneHashes(phoneNumbers.map(buildPhoneHash));
  await user.api.updateSettings({ defaultDurationMinutes: 60, timeZone: 'Europe/London' });
  await user.api.blockUser(blockedUser.id);
  await blocker.api.blockUser(user.id);
  await blocker.api.signOut();
  await user.api.sendProblemReport(buildProblemReport());
  await requestCode(server, unregisteredNumber);
  await requestCode(server, user.phoneNumber);
  await startSessionWithRetry(server, database, user);
  await startSessionWithRetry(server, database, member);
  return { users, phoneNumbers };
}

/** Starts a session whose pushes fail, and returns it once a worker has scheduled a retry. */
export async function startSessionWithRetry(server: TestServer, database, { api }: TestUser) {
  server.pushProvider.setResponder(() => ({ status: 'failed', reason: 'ECONNRESET' }));
  const session = await api.startSession(buildStartRequest());
  const statement = `SELECT FROM pgboss.job JOIN awake_sessions session ON session.key = job.id
    WHERE session.id = $1 AND job.state = 'retry'`;
  await vi.waitUntil(
    async () => (await database.queryRows(statement, [session.id])).length > 0,
    WAIT_OPTIONS,
  );
  return session;
}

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

/** During `action`, a write that violates `condition` fails with an error that quotes its row. */
async function failWrites(database, tableName: string, condition: string, action) {
  await database.queryRows(
    `ALTER TABLE ${tableName} ADD CONSTRAINT fault CHECK (${condition}) NOT VALID`,
  );
  await action();
  await database.queryRows(`ALTER TABLE ${tableName} DROP CONSTRAINT fault`);
}

async function waitForLogMessage({ logLines }: TestServer, message: string) {
  await vi.waitUntil(() => logLines.some((line) => line.includes(message)), WAIT_OPTIONS);
}

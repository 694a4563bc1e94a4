import {
  addMutualLinks,
  buildPhoneHash,
  buildPhoneNumber,
  buildProblemReport,
  buildStartRequest,
  createMutualUsers,
  createUser,
  requestCode,
  type TestServer,
  type TestUser,
} from '../../support/server';
import { waitUntil } from '../../support/wait-until';

/** Uses every feature, with the pg-boss workers running. */
export async function runScenario(server: TestServer, database) {
  await server.startJobs();
  const [user, member, blockedUser, blocker] = await createMutualUsers(server, 4);
  const androidMember = await createUser(server, { platform: 'android' });
  const users = [user, member, blockedUser, blocker, androidMember];
  const unregisteredNumber = buildPhoneNumber(999);
  const phoneNumbers = [...users.map(({ phoneNumber }) => phoneNumber), unregisteredNumber];
  await addMutualLinks(user, androidMember);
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
  await waitUntil(async () => (await database.queryRows(statement, [session.id])).length > 0);
  return session;
}

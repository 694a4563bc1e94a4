import { afterAll, beforeAll, describe, test } from 'vitest';

import { startDatabaseProxy } from '../support/process/database-proxy';
import { createDeployment } from '../support/process/deployment';
import { listPushAttempts, waitForPushAttempts } from '../support/process/push-attempts';
import { signInMutualUsers } from '../support/process/users';
import { buildStartRequest } from '../support/server/request-bodies';
import { CONNECTION_INTERVAL_MS, waitUntil } from '../support/wait-until';

/** Waits for `isFinished` while making every delivery due, as if its 30 s delay had elapsed. */
function skipRetryDelaysUntil(deployment, isFinished) {
  return waitUntil(async () => {
    await deployment.queryRows(`UPDATE push_deliveries SET next_attempt_at = 'epoch'`);
    return isFinished();
  }, CONNECTION_INTERVAL_MS);
}

/** Starts a session, and returns once APNs has received one attempt for each of `apnsReplies`. */
async function startPushDelivery(deployment, serverUrl, apnsReplies) {
  const [sender, { pushToken }] = await signInMutualUsers(deployment, serverUrl, 'ios');
  deployment.apns.enqueueReplies(...apnsReplies);
  const { id: sessionId } = await sender.api.startSession(buildStartRequest());
  await skipRetryDelaysUntil(
    deployment,
    () => listPushAttempts(deployment, sessionId).length === apnsReplies.length,
  );
  return { sessionId, pushToken };
}

async function hasCompletedPushJobs(deployment) {
  const jobs = await deployment.queryRows(`SELECT state FROM pgboss.job WHERE name = 'push-ios'`);
  return jobs.length > 0 && jobs.every(({ state }) => state === 'completed');
}

// Both suites wait for production timeouts, so they run concurrently.
describe.concurrent('after a process is killed', () => {
  let deployment;
  let firstAttempt;
  let secondAttempt;

  beforeAll(async () => {
    deployment = await createDeployment();
    const server = await deployment.startServer();
    secondAttempt = await startPushDelivery(deployment, server.url, ['disconnect', 'no-response']);
    firstAttempt = await startPushDelivery(deployment, server.url, ['no-response']);

    await server.kill();
    await deployment.startServer();
    await skipRetryDelaysUntil(deployment, () => hasCompletedPushJobs(deployment));
  });

  afterAll(() => deployment.stop());

  test('during a first push attempt, another process retries it', ({ expect }) => {
    const { sessionId, pushToken } = firstAttempt;

    expect(listPushAttempts(deployment, sessionId)).toMatchObject([{ pushToken }, { pushToken }]);
  });

  test('during a second push attempt, no process makes a third', ({ expect }) => {
    expect(listPushAttempts(deployment, secondAttempt.sessionId)).toHaveLength(2);
  });
});

describe.concurrent('after every database connection is dropped without a reset', () => {
  test('the workers deliver a push', async ({ expect, onTestFinished }) => {
    const deployment = await createDeployment();
    onTestFinished(deployment.stop);
    const proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
    onTestFinished(proxy.stop);
    const server = await deployment.startServer({ DATABASE_URL: proxy.proxyUrl });
    const [{ api }, { pushToken }] = await signInMutualUsers(deployment, server.url);

    proxy.dropConnectionsSilently();
    // The API also fails until its queries on the dropped connections have timed out.
    const session = await waitUntil(() => api.startSession(buildStartRequest()).catch(() => null));

    expect(await waitForPushAttempts(deployment, session.id)).toMatchObject([{ pushToken }]);
  });
});

import { describe, test, vi } from 'vitest';

import { startDatabaseProxy } from '../support/process/database-proxy';
import { createDeployment } from '../support/process/deployment';
import { PROCESS_TEST_TIMEOUTS } from '../support/process/npm-script';
import { listPushAttempts, waitForPushAttempts } from '../support/process/push-attempts';
import { signInMutualUsers, startSession } from '../support/process/users';
import { QUERY_INTERVAL_MS, waitUntil } from '../support/process/wait-until';

vi.setConfig(PROCESS_TEST_TIMEOUTS);

/** Starts a session on a new deployment, whose only process therefore makes the first attempt. */
async function startFirstAttempt(onTestFinished, apnsReplies) {
  const deployment = await createDeployment();
  onTestFinished(deployment.stop);
  deployment.apns.enqueueReplies(...apnsReplies);
  const server = await deployment.startServer();
  const [sender, { pushToken }] = await signInMutualUsers(deployment, server.url, 'ios');
  const { id: sessionId } = await startSession(sender);
  await waitForPushAttempts(deployment, sessionId);
  return { deployment, server, sessionId, pushToken };
}

/** Waits for `isFinished` while making every delivery due, as if its 30 s delay had elapsed. */
function skipRetryDelaysUntil(deployment, isFinished) {
  return waitUntil(async () => {
    await deployment.queryRows(`UPDATE push_deliveries SET next_attempt_at = 'epoch'`);
    return isFinished();
  }, QUERY_INTERVAL_MS);
}

async function runSecondProcessUntilJobCompletes(deployment) {
  await deployment.startServer();
  await skipRetryDelaysUntil(deployment, async () => {
    const [job] = await deployment.queryRows(
      `SELECT state FROM pgboss.job WHERE name = 'push-ios'`,
    );
    return job.state === 'completed';
  });
}

describe.concurrent('after a process is killed', () => {
  test('during a first push attempt, another process retries it', async ({
    expect,
    onTestFinished,
  }) => {
    const { deployment, server, sessionId, pushToken } = await startFirstAttempt(onTestFinished, [
      'no-response',
    ]);

    await server.kill();
    await runSecondProcessUntilJobCompletes(deployment);

    expect(listPushAttempts(deployment, sessionId)).toMatchObject([{ pushToken }, { pushToken }]);
  });

  test('during a second push attempt, no process makes a third', async ({
    expect,
    onTestFinished,
  }) => {
    const { deployment, server, sessionId } = await startFirstAttempt(onTestFinished, [
      'disconnect',
      'no-response',
    ]);
    await skipRetryDelaysUntil(
      deployment,
      () => listPushAttempts(deployment, sessionId).length === 2,
    );

    await server.kill();
    await runSecondProcessUntilJobCompletes(deployment);

    expect(listPushAttempts(deployment, sessionId)).toHaveLength(2);
  });
});

describe.concurrent('after every database connection is dropped without a reset', () => {
  test('the workers deliver a push', async ({ expect, onTestFinished }) => {
    const deployment = await createDeployment();
    onTestFinished(deployment.stop);
    const proxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);
    onTestFinished(proxy.stop);
    const server = await deployment.startServer({ DATABASE_URL: proxy.proxyUrl });
    const [sender, { pushToken }] = await signInMutualUsers(deployment, server.url);

    proxy.dropConnectionsSilently();
    // The API also fails until its queries on the dropped connections have timed out.
    const session = await waitUntil(() => startSession(sender).catch(() => null));

    expect(await waitForPushAttempts(deployment, session.id)).toMatchObject([{ pushToken }]);
  });
});

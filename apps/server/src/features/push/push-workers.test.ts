import { expect } from 'vitest';

import {
  addMutualLinks,
  buildStartRequest,
  createMutualUsers,
  createUser,
  test,
} from '../../../../../test/support/server';

test('completes the job of a session whose push was sent', async ({ startServer, database }) => {
  const server = await startServer();
  const [sender] = await createMutualUsers(server);
  await server.startJobs();

  await sender.api.startSession(buildStartRequest());

  await expect
    .poll(() => database.queryRows("SELECT state FROM pgboss.job WHERE name LIKE 'push-%'"))
    .toEqual([{ state: 'completed' }]);
  expect(server.pushProvider.sentPushes).toHaveLength(1);
});

test('runs the job again to retry a failed push', async ({ startServer, database }) => {
  const server = await startServer();
  const [sender] = await createMutualUsers(server);
  server.pushProvider.enqueueResults({ status: 'failed', reason: 'ECONNRESET' });
  await server.startJobs();
  await sender.api.startSession(buildStartRequest());
  await expect
    .poll(() => database.queryRows("SELECT FROM pgboss.job WHERE state = 'retry'"))
    .toHaveLength(1);

  server.clock.advanceTime(30_000);
  await database.queryRows('UPDATE pgboss.job SET start_after = now()');

  await expect.poll(() => server.pushProvider.sentPushes).toHaveLength(1);
});

test('delivers to Android while every iOS worker waits for the provider', async ({
  startServer,
}) => {
  const server = await startServer();
  const [sender] = await createMutualUsers(server);
  await addMutualLinks(sender, await createUser(server, { platform: 'android' }));
  let resolveIosResult;
  const iosResult = new Promise((resolve) => (resolveIosResult = resolve));
  server.pushProvider.setResponder(({ platform }) =>
    platform === 'ios' ? iosResult : { status: 'sent' },
  );
  await server.startJobs();

  for (let sessionCount = 1; sessionCount <= 8; sessionCount += 1) {
    const session = await sender.api.startSession(buildStartRequest());
    await expect.poll(() => server.pushProvider.sentPushes).toHaveLength(sessionCount);
    await sender.api.endSession(session.id);
  }
  const platforms = server.pushProvider.sentPushes.map((push) => push.platform);
  resolveIosResult({ status: 'sent' });

  expect(platforms).toEqual(Array(8).fill('android'));
});

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import migrationJournal from '../../apps/server/migrations/meta/_journal.json';
import { getDatabaseName } from '../../dev/database/database-url';
import { runMaintenanceQuery } from '../../dev/database/maintenance-query';
import { createDeployment } from '../support/process/deployment';
import { openCirclePoll, sendRequest } from '../support/process/http-client';
import { PROCESS_TEST_TIMEOUTS } from '../support/process/npm-script';
import { waitForPushAttempts } from '../support/process/push-attempts';
import { signInMutualUsers, signInUser, startSession } from '../support/process/users';
import { QUERY_INTERVAL_MS, waitUntil } from '../support/process/wait-until';
import { connectTestDatabase } from '../support/server/test-database';

vi.setConfig(PROCESS_TEST_TIMEOUTS);

let deployment;
let servers;
let startupLogEntries;

beforeAll(async () => {
  deployment = await createDeployment();
  servers = await startServersSimultaneously();
  startupLogEntries = servers.flatMap((server) => server.listLogEntries());
});

afterAll(() => deployment.stop());

/** An uncommitted `drizzle` schema blocks each process until both have begun to migrate. */
async function startServersSimultaneously() {
  const blockingConnection = await connectTestDatabase(deployment.environment.DATABASE_URL);
  await blockingConnection.queryRows('BEGIN; CREATE SCHEMA drizzle');
  const startups = Promise.all([deployment.startServer(), deployment.startServer()]);
  await waitUntil(async () => {
    const blockedConnections = await deployment.queryRows(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return blockedConnections.length === 2;
  }, QUERY_INTERVAL_MS);
  await blockingConnection.disconnect();
  return startups;
}

/** Returns mutual users, each a client of a different process. */
async function signInOnSeparateProcesses() {
  const [sender, recipient] = await signInMutualUsers(deployment, servers[0].url);
  return [sender, { ...recipient, serverUrl: servers[1].url }];
}

async function getHealthStatus(server) {
  return (await sendRequest({ serverUrl: server.url }, 'GET /health')).status;
}

function setConnectionsAllowed(isAllowed) {
  const databaseUrl = deployment.environment.DATABASE_URL;
  const statement = `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`;
  return runMaintenanceQuery(databaseUrl, statement);
}

/** Terminates every connection to the deployment's database, and refuses new ones. */
async function startDatabaseOutage() {
  const databaseUrl = deployment.environment.DATABASE_URL;
  await setConnectionsAllowed(false);
  await waitUntil(async () => {
    const { rowCount } = await runMaintenanceQuery(
      databaseUrl,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [getDatabaseName(databaseUrl)],
    );
    return rowCount === 0;
  });
}

async function endDatabaseOutage() {
  await setConnectionsAllowed(true);
  for (const server of servers) {
    await waitUntil(async () => (await getHealthStatus(server)) === 200);
  }
}

describe('two processes that start at once on an empty database', () => {
  test('apply each migration once', async () => {
    const migrationRows = await deployment.queryRows('SELECT FROM drizzle.__drizzle_migrations');

    expect(migrationRows).toHaveLength(migrationJournal.entries.length);
  });

  test('log only at the info level', () => {
    const levels = new Set(startupLogEntries.map((entry) => entry.level));

    expect(levels).toEqual(new Set(['info']));
  });
});

test('a session started on one process answers a poll on the other', async () => {
  const [sender, recipient] = await signInOnSeparateProcesses();
  const poll = await openCirclePoll(recipient);

  const session = await startSession(sender);

  expect(await poll.waitForResponse()).toMatchObject({ body: { members: [{ session }] } });
});

describe('during a database outage', () => {
  test('the health check of each process returns 503', async () => {
    onTestFinished(endDatabaseOutage);
    await startDatabaseOutage();

    const statuses = await Promise.all(servers.map(getHealthStatus));

    expect(statuses).toEqual([503, 503]);
  });

  test('an authenticated request fails with service_unavailable', async () => {
    const user = await signInUser(deployment, servers[0].url);
    onTestFinished(endDatabaseOutage);
    await startDatabaseOutage();

    const response = await sendRequest(user, 'GET /circle');

    expect(response).toMatchObject({ status: 503, body: { errorCode: 'service_unavailable' } });
  });
});

describe('after a database outage', () => {
  test('each process serves authenticated requests', async () => {
    const users = await signInOnSeparateProcesses();
    await startDatabaseOutage();
    await endDatabaseOutage();

    const responses = await Promise.all(users.map((user) => sendRequest(user, 'GET /circle')));

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  test('the workers deliver a push', async () => {
    const [sender, { pushToken }] = await signInOnSeparateProcesses();
    await startDatabaseOutage();
    await endDatabaseOutage();

    const session = await startSession(sender);

    expect(await waitForPushAttempts(deployment, session.id)).toMatchObject([{ pushToken }]);
  });

  test('a poll opened before the outage receives a session from the other process', async () => {
    const [sender, recipient] = await signInOnSeparateProcesses();
    const poll = await openCirclePoll(recipient);
    await startDatabaseOutage();
    await endDatabaseOutage();

    const session = await startSession(sender);

    expect(await poll.waitForResponse()).toMatchObject({ body: { members: [{ session }] } });
  });

  test('a poll opened after the listener reconnected receives a session', async () => {
    const [firstUser, secondUser] = await signInOnSeparateProcesses();
    await startDatabaseOutage();
    await endDatabaseOutage();
    const reconnectionPoll = await openCirclePoll(secondUser);
    await startSession(firstUser);
    await reconnectionPoll.waitForResponse();
    const poll = await openCirclePoll({ ...firstUser, serverUrl: secondUser.serverUrl });

    const session = await startSession({ ...secondUser, serverUrl: firstUser.serverUrl });

    expect(await poll.waitForResponse()).toMatchObject({ body: { members: [{ session }] } });
  });
});

import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import migrationJournal from '../../apps/server/migrations/meta/_journal.json';
import { getDatabaseName } from '../../dev/database/database-url';
import { runMaintenanceQuery } from '../../dev/database/maintenance-query';
import { createDeployment } from '../support/process/deployment';
import { openHttpPoll, sendGetRequest } from '../support/process/http-client';
import { waitForPushAttempts } from '../support/process/push-attempts';
import { signInMutualUsers, signInUser } from '../support/process/users';
import { buildStartRequest } from '../support/server/request-bodies';
import { connectTestDatabase } from '../support/server/test-database';
import { CONNECTION_INTERVAL_MS, waitUntil } from '../support/wait-until';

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
  }, CONNECTION_INTERVAL_MS);
  await blockingConnection.disconnect();
  return startups;
}

async function getHealthStatus(server) {
  const { status } = await sendGetRequest(`${server.url}/health`);
  return status;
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

test('a session started on one process completes a poll on the other', async () => {
  const [sender, recipient] = await signInMutualUsers(deployment, servers[0].url);
  const poll = await openHttpPoll(servers[1].url, recipient);

  const session = await sender.api.startSession(buildStartRequest());

  expect(await poll.response).toMatchObject({ body: { members: [{ session }] } });
});

describe('during a database outage', () => {
  test('the health check of each process returns 503', async () => {
    onTestFinished(endDatabaseOutage);
    await startDatabaseOutage();

    const statuses = await Promise.all(servers.map(getHealthStatus));

    expect(statuses).toEqual([503, 503]);
  });

  test('an authenticated request fails with service_unavailable', async () => {
    const { authToken } = await signInUser(deployment, servers[0].url);
    onTestFinished(endDatabaseOutage);
    await startDatabaseOutage();

    const response = await sendGetRequest(`${servers[0].url}/circle`, authToken);

    expect(response).toMatchObject({ status: 503, body: { errorCode: 'service_unavailable' } });
  });
});

describe('after a database outage', () => {
  test('each process serves authenticated requests', async () => {
    const { authToken } = await signInUser(deployment, servers[0].url);
    await startDatabaseOutage();
    await endDatabaseOutage();

    const responses = await Promise.all(
      servers.map(({ url }) => sendGetRequest(`${url}/circle`, authToken)),
    );

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  test('the workers deliver a push', async () => {
    const [sender, { pushToken }] = await signInMutualUsers(deployment, servers[0].url);
    await startDatabaseOutage();
    await endDatabaseOutage();

    const session = await sender.api.startSession(buildStartRequest());

    expect(await waitForPushAttempts(deployment, session.id)).toMatchObject([{ pushToken }]);
  });

  test('a poll opened before the outage receives a session from the other process', async () => {
    const [sender, recipient] = await signInMutualUsers(deployment, servers[0].url);
    const poll = await openHttpPoll(servers[1].url, recipient);
    await startDatabaseOutage();
    await endDatabaseOutage();

    const session = await sender.api.startSession(buildStartRequest());

    expect(await poll.response).toMatchObject({ body: { members: [{ session }] } });
  });

  test('a poll opened after the listener reconnected receives a session', async () => {
    const [firstUser, secondUser] = await signInMutualUsers(deployment, servers[0].url);
    await startDatabaseOutage();
    await endDatabaseOutage();
    const reconnectionPoll = await openHttpPoll(servers[1].url, secondUser);
    await firstUser.api.startSession(buildStartRequest());
    await reconnectionPoll.response;
    const poll = await openHttpPoll(servers[1].url, firstUser);

    const session = await secondUser.api.startSession(buildStartRequest());

    expect(await poll.response).toMatchObject({ body: { members: [{ session }] } });
  });
});

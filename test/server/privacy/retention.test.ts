import { MS_PER_MINUTE } from '@awake-now/protocol';
import { describe, expect } from 'vitest';

import { buildStartRequest, createMutualUsers, enqueueExpiryJob, test } from '../../support/server';
import { runScenario, startSessionWithRetry } from './scenario';

/** The job runs once a minute, so this is the earliest time of its last run within an hour. */
const LAST_RUN_DELAY_MS = 59 * MS_PER_MINUTE;
const TIME_OF_DAY_PATTERN = /\d{4}-\d\d-\d\dT(?!00:00:00\+)/;

/** These rows change on pg-boss's own schedule, whether or not anyone is awake. */
function isSchedulerRow({ tableName, json }) {
  return tableName.startsWith('pgboss.job')
    ? ['expiry', '__pgboss__send-it'].includes(JSON.parse(json).name)
    : ['pgboss.queue', 'pgboss.schedule', 'pgboss.version'].includes(tableName);
}

/** Returns the names of the tables that have a row, as JSON, for which `isMatch` is true. */
async function findTables(database, isMatch: (json: string) => boolean) {
  const rows = (await database.dumpRows()).filter(
    (row) => !isSchedulerRow(row) && isMatch(row.json),
  );
  return [...new Set(rows.map(({ tableName }) => tableName))];
}

describe("a user's id", () => {
  test('is found while the account exists', async ({ startServer, database }) => {
    const { users } = await runScenario(await startServer(), database);

    const tableNames = await database.findTablesContaining(users[0].id);

    expect(tableNames).toEqual([
      'public.awake_sessions',
      'public.blocks',
      'public.device_tokens',
      'public.links',
      'public.problem_reports',
      'public.push_deliveries',
      'public.users',
    ]);
  });

  test('is in no table after deletion', async ({ startServer, database }) => {
    const { users } = await runScenario(await startServer(), database);
    const idPattern = new RegExp(users[0].id.replaceAll('-', '-?'), 'i');

    await users[0].api.deleteAccount();

    expect(JSON.stringify(await database.dumpRows())).not.toMatch(idPattern);
  });
});

describe('a session', () => {
  /** Also returns a function that lists the tables with a row that was not there before. */
  async function startObservedSession(server, database) {
    const [user] = await createMutualUsers(server, 3);
    server.clock.advanceTime(LAST_RUN_DELAY_MS);
    await server.runExpiryJob();
    await server.startJobs();
    const earlierRows = new Set((await database.dumpRows()).map(({ json }) => json));
    return {
      session: await startSessionWithRetry(server, database, user),
      findChangedTables: () => findTables(database, (json) => !earlierRows.has(json)),
    };
  }

  test('leaves rows while it is active', async ({ startServer, database }) => {
    const server = await startServer();

    const { findChangedTables } = await startObservedSession(server, database);

    expect(await findChangedTables()).toEqual([
      'pgboss.job',
      'pgboss.job_common',
      'public.awake_sessions',
      'public.push_deliveries',
    ]);
  });

  test('leaves no new or changed row an hour past endsAt', async ({ startServer, database }) => {
    const server = await startServer();
    const { session, findChangedTables } = await startObservedSession(server, database);

    server.clock.setTime(Date.parse(session.endsAt) + LAST_RUN_DELAY_MS);
    await enqueueExpiryJob(database);

    await expect.poll(findChangedTables).toEqual([]);
  });

  test('leaves no finished job that was missed by its deletion', async ({
    startServer,
    database,
  }) => {
    const [user] = await createMutualUsers(await startServer());
    await user.api.startSession(buildStartRequest());
    await database.queryRows('DELETE FROM awake_sessions');

    await database.queryRows(
      `UPDATE pgboss.job SET state = 'completed', completed_on = now() - interval '30 minutes';
       UPDATE pgboss.queue SET maintain_on = now() - interval '30 minutes' WHERE name = 'push-ios'`,
    );

    await expect
      .poll(() => database.queryRows("SELECT FROM pgboss.job WHERE name = 'push-ios'"))
      .toEqual([]);
  });
});

describe('a time of day', () => {
  function findTablesWithTimeOfDay(database) {
    return findTables(database, (json) => TIME_OF_DAY_PATTERN.test(json));
  }

  test('is found just after the activity', async ({ startServer, database }) => {
    const server = await startServer();

    await runScenario(server, database);

    expect(await findTablesWithTimeOfDay(database)).toEqual([
      'pgboss.job',
      'pgboss.job_common',
      'public.awake_sessions',
      'public.device_tokens',
      'public.push_deliveries',
      'public.verification_codes',
    ]);
  });

  test('is in no table an hour past the last endsAt', async ({ startServer, database }) => {
    const server = await startServer();
    const { users } = await runScenario(server, database);
    const { ownSession } = await users[0].api.getCircle();

    server.clock.setTime(Date.parse(ownSession.endsAt) + LAST_RUN_DELAY_MS);
    await enqueueExpiryJob(database);

    await expect.poll(() => findTablesWithTimeOfDay(database)).toEqual([]);
  });
});

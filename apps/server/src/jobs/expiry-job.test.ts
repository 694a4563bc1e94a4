import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@awake-now/protocol';
import { describe, expect } from 'vitest';

import {
  buildProblemReport,
  buildStartRequest,
  createMutualUsers,
  createUser,
  enqueueExpiryJob,
  requestCode,
  START_DATE,
  START_TIME,
  test,
} from '../../../../test/support/server';

async function runExpiryJobAfter(server, delayMs) {
  server.clock.advanceTime(delayMs);
  await server.runExpiryJob();
}

test.for([
  ['active', 30 * MS_PER_MINUTE - 1],
  ['expired', 30 * MS_PER_MINUTE],
])('leaves a 30-minute session %s after %i ms', async ([state, delayMs], { server, database }) => {
  const { api } = await createUser(server);
  await api.startSession(buildStartRequest({ durationMinutes: 30 }));

  await runExpiryJobAfter(server, delayMs);

  expect(await database.queryRows('SELECT state FROM awake_sessions')).toEqual([{ state }]);
});

test('does not mark an ended session as expired', async ({ server, database }) => {
  const { api } = await createUser(server);
  const session = await api.startSession(buildStartRequest({ durationMinutes: 30 }));
  await api.endSession(session.id);

  await runExpiryJobAfter(server, 30 * MS_PER_MINUTE);

  expect(await database.queryRows('SELECT state FROM awake_sessions')).toEqual([
    { state: 'ended' },
  ]);
});

test.for([
  [
    'keeps the records of a session until 55 minutes past endsAt',
    -1,
    ['pgboss.job', 'pgboss.job_common', 'public.awake_sessions', 'public.push_deliveries'],
  ],
  ['deletes every record of a session 55 minutes past endsAt', 0, []],
])('%s', async ([, offsetMs, expectedTables], { server, database }) => {
  const [{ api }] = await createMutualUsers(server);
  await api.startSession(buildStartRequest({ durationMinutes: 60 }));
  const [{ key }] = await database.queryRows('SELECT key FROM awake_sessions');

  await runExpiryJobAfter(server, (60 + 55) * MS_PER_MINUTE + offsetMs);

  expect(await database.findTablesContaining(key)).toEqual(expectedTables);
});

test('deletes a backlog that exceeds one batch', async ({ server, database }) => {
  const user = await createUser(server);
  await database.queryRows(
    `INSERT INTO awake_sessions (user_id, id, state, started_at, ends_at, created_at)
     SELECT $1, gen_random_uuid(), 'ended', $2, $2, $2 FROM generate_series(1, 1001)`,
    [user.id, START_TIME],
  );

  await runExpiryJobAfter(server, MS_PER_HOUR);

  expect(await database.queryRows('SELECT FROM awake_sessions')).toEqual([]);
});

describe.for([
  {
    record: 'the end of an unknown session',
    tableName: 'awake_sessions',
    retentionMs: 55 * MS_PER_MINUTE,
    createRecord: ({ api }) => api.endSession(randomUUID()),
  },
  {
    record: 'a problem report',
    tableName: 'problem_reports',
    retentionMs: Date.parse(START_DATE) + 90 * MS_PER_DAY - Date.parse(START_TIME),
    createRecord: ({ api }) => api.sendProblemReport(buildProblemReport()),
  },
  {
    record: 'an unused code',
    tableName: 'verification_codes',
    retentionMs: 11 * MS_PER_MINUTE,
    createRecord: ({ phoneNumber }, server) => requestCode(server, phoneNumber),
  },
])('$record', ({ tableName, retentionMs, createRecord }) => {
  test('is kept until its retention period ends', async ({ server, database }) => {
    await createRecord(await createUser(server), server);

    await runExpiryJobAfter(server, retentionMs - 1);

    expect(await database.queryRows(`SELECT FROM ${tableName}`)).toHaveLength(1);
  });

  test('is deleted when its retention period ends', async ({ server, database }) => {
    await createRecord(await createUser(server), server);

    await runExpiryJobAfter(server, retentionMs);

    expect(await database.queryRows(`SELECT FROM ${tableName}`)).toEqual([]);
  });
});

test('deletes only the rate-limit counters whose window has ended', async ({
  server,
  database,
}) => {
  await database.queryRows(
    "INSERT INTO rate_limit_counters VALUES ('ended', 1, $1), ('current', 1, $2)",
    [Date.now() - MS_PER_HOUR, Date.now() + MS_PER_HOUR],
  );

  await server.runExpiryJob();

  expect(await database.queryRows('SELECT key FROM rate_limit_counters')).toEqual([
    { key: 'current' },
  ]);
});

test('schedules the expiry job for every minute', async ({ startServer, database }) => {
  const server = await startServer();

  await server.startJobs();

  expect(await database.queryRows('SELECT name, cron FROM pgboss.schedule')).toEqual([
    { name: 'expiry', cron: '* * * * *' },
  ]);
});

test('expires sessions when the scheduled job runs', async ({ startServer, database }) => {
  const server = await startServer();
  const user = await createUser(server);
  const session = await user.api.startSession(buildStartRequest());
  server.clock.setTime(Date.parse(session.endsAt));
  await server.startJobs();

  await enqueueExpiryJob(database);

  await expect
    .poll(() => database.queryRows('SELECT state FROM awake_sessions'))
    .toEqual([{ state: 'expired' }]);
});

import { pino } from 'pino';
import { expect, onTestFinished, vi } from 'vitest';

import { test, TEST_SECRETS } from '../../../../test/support/server';
import { isDatabaseUnavailableError, isDeadlockError } from './database-errors';
import { closeDatabase, openDatabase } from './open-database';
import { rateLimitCounters } from './schema';
import { runTransaction } from './transaction';

async function openPool({ databaseUrl }) {
  const logger = pino({ enabled: false });
  const pool = await openDatabase({ ...TEST_SECRETS, databaseUrl, logger });
  onTestFinished(() => closeDatabase(pool));
  return pool;
}

function raiseDeadlock(transaction) {
  return transaction.execute('DO $$ BEGIN RAISE deadlock_detected; END $$');
}

function terminateConnection(transaction) {
  return transaction.execute('SELECT pg_terminate_backend(pg_backend_pid())');
}

test('rolls back when the body throws', async ({ database }) => {
  const pool = await openPool(database);

  const result = runTransaction(pool, async (transaction) => {
    await transaction.insert(rateLimitCounters).values({ key: 'uncommitted' });
    throw new Error('Body failed');
  });

  await expect(result).rejects.toThrow('Body failed');
  expect(await pool.$count(rateLimitCounters)).toBe(0);
});

test('runs the body again after a deadlock', async ({ database }) => {
  const pool = await openPool(database);
  const body = vi.fn().mockImplementationOnce(raiseDeadlock).mockResolvedValue('committed');

  const result = await runTransaction(pool, body);

  expect(result).toBe('committed');
});

test('rejects after three deadlocks', async ({ database }) => {
  const pool = await openPool(database);
  const body = vi.fn(raiseDeadlock);

  const result = runTransaction(pool, body);

  await expect(result).rejects.toSatisfy(isDeadlockError);
  expect(body).toHaveBeenCalledTimes(3);
});

test('reports a terminated connection as unavailability', async ({ database }) => {
  const pool = await openPool(database);

  const result = runTransaction(pool, terminateConnection);

  await expect(result).rejects.toSatisfy(isDatabaseUnavailableError);
});

test('removes a terminated connection from the pool', async ({ database }) => {
  const pool = await openPool(database);

  await Promise.allSettled([runTransaction(pool, terminateConnection)]);

  expect(pool.$client.totalCount).toBe(0);
});

import { pino } from 'pino';
import { expect, vi } from 'vitest';

import { test as serverTest, TEST_SECRETS } from '../../../../test/support/server';
import { isDatabaseUnavailableError, isDeadlockError } from './database-errors';
import { closeDatabase, openDatabase } from './open-database';
import { rateLimitCounters } from './schema';
import { runTransaction } from './transaction';

const test = serverTest.extend('pool', async ({ database: { databaseUrl } }, { onCleanup }) => {
  const pool = await openDatabase({
    ...TEST_SECRETS,
    databaseUrl,
    logger: pino({ enabled: false }),
  });
  onCleanup(() => closeDatabase(pool));
  return pool;
});

function raiseDeadlock(transaction) {
  return transaction.execute('DO $$ BEGIN RAISE deadlock_detected; END $$');
}

function terminateConnection(transaction) {
  return transaction.execute('SELECT pg_terminate_backend(pg_backend_pid())');
}

test('rolls back when the body throws', async ({ pool }) => {
  const result = runTransaction(pool, async (transaction) => {
    await transaction.insert(rateLimitCounters).values({ key: 'uncommitted' });
    throw new Error('Body failed');
  });

  await expect(result).rejects.toThrow('Body failed');
  expect(await pool.$count(rateLimitCounters)).toBe(0);
});

test('runs the body again after a deadlock', async ({ pool }) => {
  const body = vi.fn().mockImplementationOnce(raiseDeadlock).mockResolvedValue('committed');

  const result = await runTransaction(pool, body);

  expect(result).toBe('committed');
});

test('rejects after three deadlocks', async ({ pool }) => {
  const body = vi.fn(raiseDeadlock);

  const result = runTransaction(pool, body);

  await expect(result).rejects.toSatisfy(isDeadlockError);
  expect(body).toHaveBeenCalledTimes(3);
});

test('reports a terminated connection as unavailability', async ({ pool }) => {
  const result = runTransaction(pool, terminateConnection);

  await expect(result).rejects.toSatisfy(isDatabaseUnavailableError);
});

test('removes a terminated connection from the pool', async ({ pool }) => {
  await Promise.allSettled([runTransaction(pool, terminateConnection)]);

  expect(pool.$client.totalCount).toBe(0);
});

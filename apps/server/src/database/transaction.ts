import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import type { Database, Transaction } from './database';
import { isDeadlockError } from './database-errors';

const MAX_ATTEMPT_COUNT = 3;

type TransactionBody<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * Runs `body` in a transaction, and again if PostgreSQL aborts it to resolve a deadlock: a
 * cascading delete locks rows in no defined order. `body` must query only through its parameter,
 * because waiting for a second connection could exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  body: TransactionBody<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(database, body);
    } catch (error) {
      if (!isDeadlockError(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}

/** Drizzle's `transaction` hides the client from prepared statements and leaks it if BEGIN fails. */
async function attemptTransaction<Result>(
  database: Database,
  body: TransactionBody<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('BEGIN');
    const result = await body(drizzle(client));
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/** Serializes the transactions that pass the same `lockName`, where no row exists to lock. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

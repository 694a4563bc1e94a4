import { waitUntil } from '../wait-until';
import { collectOutcomes } from './requests';
import type { TestDatabase } from './test-database';

/**
 * Forces API calls to overlap. Writes to `tableName` are suspended while the calls start in order,
 * each once the previous one has finished or waits for a lock. Returns the outcomes in that order.
 */
export async function interleaveCalls(
  database: TestDatabase,
  tableName: string,
  calls: (() => Promise<unknown>)[],
) {
  const outcomes: Promise<string[]>[] = [];
  let runningCallCount = 0;
  await database.queryRows(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  try {
    for (const startCall of calls) {
      runningCallCount += 1;
      outcomes.push(collectOutcomes([startCall()]).finally(() => (runningCallCount -= 1)));
      await waitUntil(async () => (await countBlockedConnections(database)) >= runningCallCount);
    }
  } finally {
    await database.queryRows('COMMIT');
  }
  return (await Promise.all(outcomes)).flat();
}

async function countBlockedConnections({ queryRows }: TestDatabase) {
  // Within a transaction, PostgreSQL would otherwise keep returning its first snapshot.
  await queryRows('SELECT pg_stat_clear_snapshot()');
  const rows = await queryRows(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0`,
  );
  return rows.length;
}

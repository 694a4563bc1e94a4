import { MS_PER_HOUR } from '@awake-now/protocol';

import type { Database, Transaction } from '../../database/database';
import { runTransaction } from '../../database/transaction';
import { getCurrentTime, type ServerContext } from '../../server-context';
import { notifyUserAndMutuals } from '../circle/circle-changes';
import { deletePushJobs } from '../push/push-queues';
import { deleteSessionBatch, EXPIRY_BATCH_SIZE, markBatchExpired } from './session-queries';

/** Long enough to detect replays and count starts. A longer history would be a sleep log. */
const RETENTION_MS = MS_PER_HOUR;

export function expireSessions(context: ServerContext): Promise<void> {
  return processBatches(context.database, async (transaction) => {
    const userIds = await markBatchExpired(transaction, getCurrentTime(context));
    for (const userId of userIds) {
      await notifyUserAndMutuals(transaction, userId);
    }
    return userIds.length;
  });
}

/** Deletes the sessions that are past retention, with their push deliveries and jobs. */
export function deleteFinishedSessions({
  database,
  jobQueue,
  clock,
}: ServerContext): Promise<void> {
  const cutoffTime = new Date(clock.getTimeMs() - RETENTION_MS);
  return processBatches(database, async (transaction) => {
    const sessionKeys = await deleteSessionBatch(transaction, cutoffTime);
    await deletePushJobs(jobQueue, transaction, sessionKeys);
    return sessionKeys.length;
  });
}

async function processBatches(
  database: Database,
  processBatch: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  let rowCount: number;
  do {
    rowCount = await runTransaction(database, processBatch);
  } while (rowCount >= EXPIRY_BATCH_SIZE);
}

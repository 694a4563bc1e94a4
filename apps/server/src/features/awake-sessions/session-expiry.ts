import type { Database, Transaction } from '../../database/database';
import { runTransaction } from '../../database/transaction';
import { getCurrentTime, type ServerContext } from '../../server-context';
import { notifyUserAndMutuals } from '../circle/circle-changes';
import { deletePushJobs } from '../push/push-queues';
import { deleteSessionBatch, EXPIRY_BATCH_SIZE, markBatchExpired } from './session-queries';

export function expireSessions(context: ServerContext): Promise<void> {
  return processBatches(context.database, async (transaction) => {
    const userIds = await markBatchExpired(transaction, getCurrentTime(context));
    for (const userId of userIds) {
      await notifyUserAndMutuals(transaction, userId);
    }
    return userIds.length;
  });
}

/** Deletes the sessions with `endsAt` <= `cutoffTime`, and their push deliveries and jobs. */
export function deleteFinishedSessions(
  { database, jobQueue }: ServerContext,
  cutoffTime: Date,
): Promise<void> {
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

import { and, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { awakeSessions } from '../../database/schema';

/** Bounds the duration of each expiry transaction, however large the backlog. */
export const EXPIRY_BATCH_SIZE = 1000;

/** Ends the user's active session, if `id` is omitted or identifies it. Returns whether it did. */
export async function markSessionEnded(
  transaction: Transaction,
  { userId, id, now }: { userId: string; id?: string; now: Date },
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(awakeSessions)
    .set({ state: 'ended' })
    .where(
      and(
        eq(awakeSessions.userId, userId),
        id === undefined ? undefined : eq(awakeSessions.id, id),
        eq(awakeSessions.state, 'active'),
        gt(awakeSessions.endsAt, now),
      ),
    );
  return rowCount === 1;
}

/** Records `id` as an ended session of zero duration, unless the user already has that id. */
export async function insertTombstone(
  transaction: Transaction,
  { userId, id, now }: { userId: string; id: string; now: Date },
): Promise<void> {
  await transaction
    .insert(awakeSessions)
    .values({ userId, id, state: 'ended', startedAt: now, endsAt: now, createdAt: now })
    .onConflictDoNothing();
}

/** Expires one batch of elapsed sessions and returns their users' ids. */
export async function markBatchExpired(transaction: Transaction, now: Date): Promise<string[]> {
  const isElapsed = and(eq(awakeSessions.state, 'active'), lte(awakeSessions.endsAt, now));
  const rows = await transaction
    .update(awakeSessions)
    .set({ state: 'expired' })
    .where(buildBatchCondition(transaction, isElapsed))
    .returning({ userId: awakeSessions.userId });
  return rows.map((row) => row.userId);
}

/** Deletes one batch of the sessions with `endsAt` <= `cutoffTime`, and returns their keys. */
export function deleteSessionBatch(transaction: Transaction, cutoffTime: Date): Promise<string[]> {
  return deleteSessions(
    transaction,
    buildBatchCondition(transaction, lte(awakeSessions.endsAt, cutoffTime)),
  );
}

/** Returns the keys of the deleted sessions. */
export function deleteUserSessions(transaction: Transaction, userId: string): Promise<string[]> {
  return deleteSessions(transaction, eq(awakeSessions.userId, userId));
}

async function deleteSessions(transaction: Transaction, condition: SQL): Promise<string[]> {
  const rows = await transaction
    .delete(awakeSessions)
    .where(condition)
    .returning({ key: awakeSessions.key });
  return rows.map((row) => row.key);
}

function buildBatchCondition(transaction: Transaction, condition: SQL | undefined): SQL {
  const batchKeys = transaction
    .select({ key: awakeSessions.key })
    .from(awakeSessions)
    .where(condition)
    .limit(EXPIRY_BATCH_SIZE)
    .for('update', { skipLocked: true });
  return inArray(awakeSessions.key, batchKeys);
}

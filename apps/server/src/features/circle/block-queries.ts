import type { Block } from '@awake-now/protocol';
import { and, desc, eq, not, or, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/database';
import { blocks } from '../../database/schema';

/** Returns the blocks that are in effect, newest date first. `createdAt` is midnight UTC. */
export async function listBlocks(database: Queryable, blockerId: string): Promise<Block[]> {
  const rows = await database
    .select()
    .from(blocks)
    .where(and(eq(blocks.blockerId, blockerId), not(blocks.isDeferred)))
    .orderBy(desc(blocks.createdOn), blocks.blockedUserId);
  return rows.map((row) => ({ userId: row.blockedUserId, createdAt: row.createdOn.toISOString() }));
}

export async function hasBlock(
  transaction: Transaction,
  blockerId: string,
  blockedUserId: string,
): Promise<boolean> {
  return (await transaction.$count(blocks, buildBlockCondition(blockerId, blockedUserId))) > 0;
}

export async function hasBlockBetween(
  transaction: Transaction,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const condition = or(
    buildBlockCondition(userId, otherUserId),
    buildBlockCondition(otherUserId, userId),
  );
  return (await transaction.$count(blocks, condition)) > 0;
}

/** Leaves an existing block unchanged. */
export async function insertBlock(
  transaction: Transaction,
  block: typeof blocks.$inferInsert,
): Promise<void> {
  await transaction.insert(blocks).values(block).onConflictDoNothing();
}

export async function activateBlock(
  transaction: Transaction,
  blockerId: string,
  blockedUserId: string,
): Promise<void> {
  await transaction
    .update(blocks)
    .set({ isDeferred: false })
    .where(buildBlockCondition(blockerId, blockedUserId));
}

export async function deleteBlock(
  transaction: Transaction,
  blockerId: string,
  blockedUserId: string,
): Promise<void> {
  await transaction.delete(blocks).where(buildBlockCondition(blockerId, blockedUserId));
}

function buildBlockCondition(blockerId: string, blockedUserId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedUserId, blockedUserId));
}

import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { links } from '../../database/schema';

export async function listLinkTargetIds(
  transaction: Transaction,
  ownerId: string,
): Promise<string[]> {
  const rows = await transaction.select().from(links).where(eq(links.ownerId, ownerId));
  return rows.map((link) => link.targetUserId);
}

export async function listLinkOwnerIds(
  transaction: Transaction,
  targetUserId: string,
): Promise<string[]> {
  const rows = await transaction.select().from(links).where(eq(links.targetUserId, targetUserId));
  return rows.map((link) => link.ownerId);
}

export async function insertLink(
  transaction: Transaction,
  link: typeof links.$inferInsert,
): Promise<void> {
  await transaction.insert(links).values(link);
}

export async function deleteLink(
  transaction: Transaction,
  ownerId: string,
  targetUserId: string,
): Promise<void> {
  await transaction
    .delete(links)
    .where(and(eq(links.ownerId, ownerId), eq(links.targetUserId, targetUserId)));
}

import { eq, lte } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/database';
import { verificationCodes } from '../../database/schema';
import { acquireAdvisoryLock } from '../../database/transaction';

export type StoredCode = typeof verificationCodes.$inferSelect;

/** Serializes the requests and verifications of one number, and returns its code if it has one. */
export async function lockStoredCode(
  transaction: Transaction,
  phoneHmac: Buffer,
): Promise<StoredCode | undefined> {
  await acquireAdvisoryLock(transaction, `code:${phoneHmac.toString('hex')}`);
  const [storedCode] = await transaction
    .select()
    .from(verificationCodes)
    .where(eq(verificationCodes.phoneHmac, phoneHmac));
  return storedCode;
}

export async function upsertStoredCode(
  transaction: Transaction,
  storedCode: StoredCode,
): Promise<void> {
  await transaction
    .insert(verificationCodes)
    .values(storedCode)
    .onConflictDoUpdate({ target: verificationCodes.phoneHmac, set: storedCode });
}

export async function deleteStoredCode(transaction: Transaction, phoneHmac: Buffer): Promise<void> {
  await transaction.delete(verificationCodes).where(eq(verificationCodes.phoneHmac, phoneHmac));
}

export async function deleteCodesUpTo(database: Queryable, cutoffTime: Date): Promise<void> {
  await database.delete(verificationCodes).where(lte(verificationCodes.issuedAt, cutoffTime));
}

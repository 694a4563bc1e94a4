import type { Transaction } from '../../database/database';
import { defineStatement } from '../../database/prepared-statement';
import { createInvalidAuthTokenError, type Caller } from './caller';

/** The fixed order prevents a deadlock between two users who act on each other. */
const lockUsersStatement = defineStatement<
  { userId: string; otherUserId: string },
  { id: string; authTokenHash: Buffer | null }
>(
  'lock_users',
  `SELECT id, auth_token_hash AS "authTokenHash"
   FROM users
   WHERE id IN (:userId, :otherUserId)
   ORDER BY id
   FOR NO KEY UPDATE`,
);

/**
 * Serializes the writes that involve either user, and must be the transaction's first statement.
 * Throws if the caller's account or auth token was deleted after authentication.
 */
export async function lockUserPair(
  transaction: Transaction,
  caller: Caller,
  otherUserId: string,
): Promise<{ hasOtherUser: boolean }> {
  const rows = await lockUsersStatement.execute(transaction, {
    userId: caller.userId,
    otherUserId,
  });
  if (!rows.some((row) => row.authTokenHash?.equals(caller.authTokenHash))) {
    throw createInvalidAuthTokenError();
  }
  return { hasOtherUser: rows.some((row) => row.id === otherUserId) };
}

/** As `lockUserPair`, for a write that involves only the caller. */
export async function lockCaller(transaction: Transaction, caller: Caller): Promise<void> {
  await lockUserPair(transaction, caller, caller.userId);
}

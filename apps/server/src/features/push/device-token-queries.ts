import { and, eq, lte, ne } from 'drizzle-orm';

import type { Transaction } from '../../database/database';
import { deviceTokens } from '../../database/schema';
import { acquireAdvisoryLock } from '../../database/transaction';

/** Replaces the user's device token, and takes `pushToken` from any other user who holds it. */
export async function assignDeviceToken(
  transaction: Transaction,
  deviceToken: typeof deviceTokens.$inferInsert,
): Promise<void> {
  const { userId, ...values } = deviceToken;
  await acquireAdvisoryLock(transaction, `push-token:${values.pushToken}`);
  await transaction
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.pushToken, values.pushToken), ne(deviceTokens.userId, userId)));
  await transaction
    .insert(deviceTokens)
    .values(deviceToken)
    .onConflictDoUpdate({ target: deviceTokens.userId, set: values });
}

export async function deleteDeviceToken(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(deviceTokens).where(eq(deviceTokens.userId, userId));
}

/** Keeps a token that the app registered again after `unregisteredAt`. */
export async function deleteUnregisteredToken(
  transaction: Transaction,
  pushToken: string,
  unregisteredAt: Date,
): Promise<void> {
  await transaction
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.pushToken, pushToken), lte(deviceTokens.updatedAt, unregisteredAt)));
}

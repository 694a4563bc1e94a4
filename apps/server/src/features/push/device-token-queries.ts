import { and, eq, lte, ne, sql } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/database';
import { deviceTokens, hasRegistrationTime } from '../../database/schema';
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

/**
 * Reduces the registration times up to `cutoffTime` to dates, because the app registers at every
 * launch. The exact time matters only while a provider's reply can predate the registration.
 */
export async function truncateRegistrationTimes(
  database: Queryable,
  cutoffTime: Date,
): Promise<void> {
  await database
    .update(deviceTokens)
    .set({ updatedAt: sql`date_trunc('day', ${deviceTokens.updatedAt}, 'UTC')` })
    .where(and(hasRegistrationTime, lte(deviceTokens.updatedAt, cutoffTime)));
}

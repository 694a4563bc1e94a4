import type { Settings, SettingsPatch } from '@awake-now/protocol';
import { eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/database';
import { users } from '../../database/schema';
import { createInvalidAuthTokenError, type Caller } from '../auth/caller';

export async function getSettings(database: Queryable, caller: Caller): Promise<Settings> {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.authTokenHash, caller.authTokenHash));
  return formatSettings(user);
}

export async function updateSettings(
  database: Queryable,
  caller: Caller,
  patch: SettingsPatch,
): Promise<Settings> {
  if (Object.keys(patch).length === 0) {
    return getSettings(database, caller);
  }
  const [user] = await database
    .update(users)
    .set({
      defaultDurationMinutes: patch.defaultDurationMinutes,
      timeZone: patch.timeZone,
      isQuietEnabled: patch.quietHours?.isEnabled,
      quietStartTime: patch.quietHours?.startTime,
      quietEndTime: patch.quietHours?.endTime,
    })
    .where(eq(users.authTokenHash, caller.authTokenHash))
    .returning();
  return formatSettings(user);
}

/** The foreign keys cascade to every row that holds `userId`. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(users).where(eq(users.id, userId));
}

/** `user` is undefined if the account or its auth token was deleted after authentication. */
function formatSettings(user: typeof users.$inferSelect | undefined): Settings {
  if (!user) {
    throw createInvalidAuthTokenError();
  }
  return {
    defaultDurationMinutes: user.defaultDurationMinutes,
    timeZone: user.timeZone,
    quietHours: {
      isEnabled: user.isQuietEnabled,
      startTime: user.quietStartTime.slice(0, 'HH:mm'.length),
      endTime: user.quietEndTime.slice(0, 'HH:mm'.length),
    },
  };
}

import { eq } from 'drizzle-orm';

import type { Queryable } from '../../database/database';
import { defineStatement } from '../../database/prepared-statement';
import { users } from '../../database/schema';
import { getSingleRow } from '../../database/single-row';

export interface AuthTokenOwner {
  userId: string;
  /** A UTC date as `YYYY-MM-DD`. */
  authTokenLastUsedOn: string;
}

export const findAuthTokenOwnerStatement = defineStatement<
  { authTokenHash: Buffer },
  AuthTokenOwner & { phoneHmac: Buffer }
>(
  'find_auth_token_owner',
  `SELECT id AS "userId", phone_hmac AS "phoneHmac",
     auth_token_last_used_on::text AS "authTokenLastUsedOn"
   FROM users
   WHERE auth_token_hash = :authTokenHash`,
);

/** Creates the account or replaces its auth token. Returns the user id. */
export async function upsertUser(
  database: Queryable,
  user: typeof users.$inferInsert,
): Promise<string> {
  const { authTokenHash, authTokenLastUsedOn } = user;
  const rows = await database
    .insert(users)
    .values(user)
    .onConflictDoUpdate({ target: users.phoneHmac, set: { authTokenHash, authTokenLastUsedOn } })
    .returning({ id: users.id });
  return getSingleRow(rows).id;
}

export async function updateLastUsedDate(
  database: Queryable,
  userId: string,
  authTokenLastUsedOn: string,
): Promise<void> {
  await database.update(users).set({ authTokenLastUsedOn }).where(eq(users.id, userId));
}

export async function deleteAuthToken(database: Queryable, userId: string): Promise<void> {
  await database.update(users).set({ authTokenHash: null }).where(eq(users.id, userId));
}

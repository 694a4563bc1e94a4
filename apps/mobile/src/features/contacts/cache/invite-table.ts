import type { LocalDatabase, SqlStatement } from '../../../platform/database-provider';
import type { Person } from '../contact-directory';

/** The ids of the invited people, by the phone hash of each of their numbers. */
export type Invites = ReadonlyMap<string, string[]>;

const SELECT_INVITES = 'SELECT person_id AS personId, phone_hash AS phoneHash FROM invite';

export function readInvites(database: LocalDatabase): Promise<Invites> {
  return queryInvites(database, SELECT_INVITES);
}

export function readMatchedInvites(database: LocalDatabase): Promise<Invites> {
  return queryInvites(database, `${SELECT_INVITES} JOIN contact_cache USING (phone_hash)`);
}

async function queryInvites(database: LocalDatabase, sql: string): Promise<Invites> {
  const rows = await database.queryRows<{ personId: string; phoneHash: string }>(sql);
  const invites = new Map<string, string[]>();
  for (const { personId, phoneHash } of rows) {
    invites.set(phoneHash, [...(invites.get(phoneHash) ?? []), personId]);
  }
  return invites;
}

export function buildInsertInviteStatement({ id, phoneHashes }: Person): SqlStatement {
  return {
    sql: 'INSERT OR IGNORE INTO invite (person_id, phone_hash) SELECT ?, value FROM json_each(?)',
    parameters: [id, JSON.stringify(phoneHashes)],
  };
}

/** Deletes the rows of all numbers of the invited person, not only of the one that matched. */
export function buildDeleteInviteStatement(userId: string): SqlStatement {
  return {
    sql: `DELETE FROM invite WHERE person_id IN (
            SELECT person_id FROM invite JOIN contact_cache USING (phone_hash)
            WHERE matched_user_id = ?
          )`,
    parameters: [userId],
  };
}

import type { LocalDatabase } from '../platform/database-provider';

/** Entry N upgrades format version N to N + 1. A released entry is never edited. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE stored_value (key TEXT PRIMARY KEY, json TEXT NOT NULL)`,
    // A change to `normalizePhoneNumber` needs a migration that empties this table.
    `CREATE TABLE number_cache (
      saved_number TEXT PRIMARY KEY,
      dial_number TEXT NOT NULL,
      phone_hash TEXT NOT NULL,
      matched_at_ms INTEGER
    )`,
    `CREATE INDEX number_cache_phone_hash ON number_cache (phone_hash)`,
    `CREATE TABLE contact_cache (
      phone_hash TEXT PRIMARY KEY,
      matched_user_id TEXT NOT NULL,
      display_name TEXT NOT NULL,
      dial_number TEXT NOT NULL,
      is_in_address_book INTEGER NOT NULL,
      source_contacts_json TEXT NOT NULL
    )`,
    `CREATE TABLE invite (
      person_id TEXT NOT NULL,
      phone_hash TEXT NOT NULL,
      PRIMARY KEY (person_id, phone_hash)
    )`,
  ],
];

/** Upgrades `database` to the current format version, which SQLite keeps in `user_version`. */
export async function migrateDatabase(database: LocalDatabase): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const statements = MIGRATIONS.slice(row?.user_version).flat();
  if (statements.length > 0) {
    statements.push(`PRAGMA user_version = ${MIGRATIONS.length}`);
    await database.runTransaction(statements.map((sql) => ({ sql })));
  }
}

import type { LocalDatabase } from '../../../platform/database-provider';
import type { MatchedContact } from '../contact-directory';
import type { CachedMatch, SourceContact } from './cached-match';

interface MatchRow extends MatchedContact {
  isInAddressBook: number;
  sourceContactsJson: string;
}

export async function readMatches(database: LocalDatabase): Promise<CachedMatch[]> {
  const rows = await database.queryRows<MatchRow>(
    `SELECT matched_user_id AS userId, display_name AS displayName, dial_number AS dialNumber,
       phone_hash AS phoneHash, is_in_address_book AS isInAddressBook,
       source_contacts_json AS sourceContactsJson
     FROM contact_cache`,
  );
  return rows.map(({ isInAddressBook, sourceContactsJson, ...contact }) => ({
    contact,
    isInAddressBook: isInAddressBook === 1,
    sourceContacts: JSON.parse(sourceContactsJson) as SourceContact[],
  }));
}

export function writeMatches(
  database: LocalDatabase,
  changedMatches: CachedMatch[],
  deletedPhoneHashes: string[],
): Promise<void> {
  return database.runTransaction([
    {
      sql: `INSERT OR REPLACE INTO contact_cache (phone_hash, matched_user_id, display_name,
              dial_number, is_in_address_book, source_contacts_json)
            SELECT value ->> '$.contact.phoneHash', value ->> '$.contact.userId',
              value ->> '$.contact.displayName', value ->> '$.contact.dialNumber',
              value ->> 'isInAddressBook', value -> 'sourceContacts'
            FROM json_each(?)`,
      parameters: [JSON.stringify(changedMatches)],
    },
    {
      sql: 'DELETE FROM contact_cache WHERE phone_hash IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(deletedPhoneHashes)],
    },
  ]);
}

import type { LocalDatabase, SqlStatement } from '../../../platform/database-provider';
import type { HashedNumber } from '../address-book/address-book';

/** Bounds the time that the JavaScript thread spends converting one query's result. */
const PAGE_ROW_COUNT = 1000;

export interface NumberRow extends HashedNumber {
  savedNumber: string;
  /** When the server last answered for `phoneHash`, or null if it never has. */
  matchedAtMs: number | null;
}

export async function readNumberRows(database: LocalDatabase): Promise<NumberRow[]> {
  const rows: NumberRow[] = [];
  let page: NumberRow[];
  do {
    page = await database.queryRows<NumberRow>(
      `SELECT saved_number AS savedNumber, dial_number AS dialNumber, phone_hash AS phoneHash,
         matched_at_ms AS matchedAtMs
       FROM number_cache WHERE saved_number > ? ORDER BY saved_number LIMIT ?`,
      [rows[rows.length - 1]?.savedNumber ?? '', PAGE_ROW_COUNT],
    );
    rows.push(...page);
  } while (page.length === PAGE_ROW_COUNT);
  return rows;
}

/** The rows are passed as one JSON parameter, so a batch costs one native call. */
export function buildInsertNumbersStatement(rows: NumberRow[]): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO number_cache (saved_number, dial_number, phone_hash, matched_at_ms)
          SELECT value ->> 'savedNumber', value ->> 'dialNumber', value ->> 'phoneHash',
            value ->> 'matchedAtMs'
          FROM json_each(?)`,
    parameters: [JSON.stringify(rows)],
  };
}

export function buildDeleteNumbersStatement(savedNumbers: string[]): SqlStatement {
  return {
    sql: 'DELETE FROM number_cache WHERE saved_number IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(savedNumbers)],
  };
}

export function buildMatchTimeStatement(phoneHashes: string[], matchedAtMs: number): SqlStatement {
  return {
    sql: `UPDATE number_cache SET matched_at_ms = ?
          WHERE phone_hash IN (SELECT value FROM json_each(?))`,
    parameters: [matchedAtMs, JSON.stringify(phoneHashes)],
  };
}

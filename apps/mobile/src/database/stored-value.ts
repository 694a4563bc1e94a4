import type { z } from 'zod';

import type { LocalDatabase } from '../platform/database-provider';

/** A single JSON value in the `stored_value` table. Its key and schema are part of the format. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export async function readValue<Value>(
  database: LocalDatabase,
  { key, schema, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const [row] = await database.queryRows<{ json: string }>(
    'SELECT json FROM stored_value WHERE key = ?',
    [key],
  );
  return row ? schema.parse(JSON.parse(row.json)) : defaultValue;
}

export function writeValue<Value>(
  database: LocalDatabase,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO stored_value (key, json) VALUES (?, ?)';
  return database.runTransaction([{ sql, parameters: [key, JSON.stringify(value)] }]);
}

import pg from 'pg';

import type { AppHarness } from './app-harness';

export async function queryServerRows(harness: AppHarness, sql: string) {
  const pool = new pg.Pool({ connectionString: harness.getDatabaseUrl() });
  const { rows } = await pool.query(sql).finally(() => pool.end());
  return rows;
}

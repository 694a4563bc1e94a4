import pg from 'pg';

import { getDatabaseName } from './database-url';
import { runMaintenanceQuery } from './maintenance-query';

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

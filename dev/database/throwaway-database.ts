import { randomBytes } from 'node:crypto';

import { getDatabaseUrl, replaceDatabaseName } from './database-url';
import { runMaintenanceQuery } from './maintenance-query';

export interface ThrowawayDatabase {
  databaseUrl: string;
  /** Also terminates the connections that are still open. */
  dropDatabase: () => Promise<void>;
}

/** Creates an empty, uniquely named database on the server at `DATABASE_URL`. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const serverUrl = getDatabaseUrl();
  const databaseName = `awake_now_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceQuery(serverUrl, `CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: replaceDatabaseName(serverUrl, databaseName),
    dropDatabase: async () => {
      await runMaintenanceQuery(serverUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    },
  };
}

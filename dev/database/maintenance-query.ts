import pg from 'pg';

import { replaceDatabaseName } from './database-url';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs one statement in the `postgres` database of the server at `databaseUrl`. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  parameters?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || String(code)}). ` +
        'Start the server or set DATABASE_URL.',
      { cause },
    );
  }
  try {
    return await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Secrets } from '../crypto/digests';
import { describeError } from '../errors/describe-error';
import type { ServerDependencies } from '../server-dependencies';
import type { Database } from './database';
import { verifySecretFingerprints } from './secret-fingerprints';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5000;
export const QUERY_TIMEOUT_MS = 15_000;

type DatabaseOptions = Secrets & Pick<ServerDependencies, 'databaseUrl' | 'logger'>;

/** Applies the migrations, verifies the secrets' fingerprints and returns a connection pool. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  await migrateDatabase(options);
  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of a process that became unreachable during a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener terminates the process. A client emits it whether it is
  // idle or checked out, and the pool repeats it for an idle one.
  pool.on('connect', (client) => logConnectionErrors(client, options));
  pool.on('error', () => options.logger.debug('Idle database connection discarded'));
  return drizzle(pool);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}

/** Drizzle's migrator takes no lock, so processes that start together would all run it. */
async function migrateDatabase(options: DatabaseOptions): Promise<void> {
  const client = new pg.Client({
    connectionString: options.databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  logConnectionErrors(client, options);
  await client.connect();
  try {
    // Closing the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtextextended('migrations', 0))`);
    const database = drizzle(client);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await verifySecretFingerprints(database, options);
  } finally {
    await client.end();
  }
}

function logConnectionErrors(client: pg.ClientBase, { logger }: DatabaseOptions): void {
  client.on('error', (error) => logger.warn(describeError(error), 'Database connection lost'));
}

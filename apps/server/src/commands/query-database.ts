import { loadEnvironment, parseEnvironment } from '../configuration/environment';
import { databaseVariablesSchema } from '../configuration/server-configuration';
import type { Secrets } from '../crypto/digests';
import type { Database } from '../database/database';
import { closeDatabase, openDatabase } from '../database/open-database';
import { createLogger } from '../logger';

/** Runs `query` on the configured database. Like the server, it refuses a changed secret. */
export async function queryDatabase<Result>(
  query: (database: Database, secrets: Secrets) => Promise<Result>,
): Promise<Result> {
  const variables = parseEnvironment(databaseVariablesSchema, loadEnvironment());
  const secrets = {
    phoneHashPepper: variables.PHONE_HASH_PEPPER,
    hmacSecret: variables.HMAC_SECRET,
  };
  const logger = createLogger(process.stderr);
  const database = await openDatabase({ ...secrets, databaseUrl: variables.DATABASE_URL, logger });
  try {
    return await query(database, secrets);
  } finally {
    await closeDatabase(database);
  }
}

import type { TestDatabase } from './test-database';

/** Makes the expiry worker run without waiting for its schedule. */
export async function enqueueExpiryJob(database: TestDatabase) {
  await database.queryRows("INSERT INTO pgboss.job (name) VALUES ('expiry')");
}

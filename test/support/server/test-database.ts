import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** The foreign keys cascade to the other tables. */
const ROOT_TABLES = [
  'users',
  'verification_codes',
  'enrolled_phone_numbers',
  'rate_limit_counters',
  'pgboss.schedule',
  'pgboss.job',
];

export type TestDatabase = Awaited<ReturnType<typeof connectTestDatabase>>;

/** Opens a connection through which a test inspects the database. */
export async function connectTestDatabase(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  // No test outlives a crash of PostgreSQL, so no commit needs to wait for the disk.
  await client.query(`ALTER DATABASE ${client.database} SET synchronous_commit = off`);
  await client.query("SET TIME ZONE 'UTC'");

  async function queryRows(statement: string, values?: unknown[]) {
    const { rows } = await client.query(statement, values);
    return rows;
  }

  /** Returns every row outside PostgreSQL's own catalogs as JSON, with `bytea` in hexadecimal. */
  async function dumpRows() {
    const tables = await queryRows(
      `SELECT format('%I.%I', schemaname, tablename) AS name
       FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
    );
    const selections = tables.map(
      ({ name }) =>
        `SELECT '${name}' AS "tableName", to_json(entry)::text AS json FROM ${name} entry`,
    );
    return queryRows(`${selections.join(' UNION ALL ')} ORDER BY "tableName", json`);
  }

  /** Returns the names of the tables, pg-boss's included, that contain `text` in any column. */
  async function findTablesContaining(text: string) {
    const matchingRows = (await dumpRows()).filter(({ json }) => json.includes(text));
    return [...new Set(matchingRows.map(({ tableName }) => tableName))];
  }

  return {
    databaseUrl,
    /** For the server's query functions. */
    connection: drizzle(client),
    queryRows,
    dumpRows,
    findTablesContaining,
    deleteAllRows: () => client.query(ROOT_TABLES.map((name) => `DELETE FROM ${name}`).join(';')),
    disconnect: () => client.end(),
  };
}

import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** The foreign keys cascade to the other tables. */
const ROOT_TABLES = [
  'users',
  'verification_codes',
  'enrolled_phone_numbers',
  'rate_limit_counters',
  'pgboss.job',
];

export type TestDatabase = Awaited<ReturnType<typeof connectTestDatabase>>;

/** Opens a connection through which a test inspects the database. */
export async function connectTestDatabase(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`ALTER DATABASE ${client.database} SET synchronous_commit = off`);

  async function queryRows(statement: string, values?: unknown[]) {
    const { rows } = await client.query(statement, values);
    return rows;
  }

  /** Returns the names of the tables, pg-boss's included, that contain `text` in any column. */
  async function findTablesContaining(text: string) {
    const tables = await queryRows(
      `SELECT format('%I.%I', schemaname, tablename) AS name
       FROM pg_tables WHERE schemaname IN ('public', 'pgboss') ORDER BY name`,
    );
    const tableNames: string[] = [];
    for (const { name } of tables) {
      const statement = `SELECT FROM ${name} AS entry WHERE strpos(entry::text, $1) > 0`;
      if ((await queryRows(statement, [text])).length > 0) {
        tableNames.push(name);
      }
    }
    return tableNames;
  }

  return {
    databaseUrl,
    /** For the server's query functions. */
    connection: drizzle(client),
    queryRows,
    findTablesContaining,
    deleteAllRows: () => client.query(ROOT_TABLES.map((name) => `DELETE FROM ${name}`).join(';')),
    disconnect: () => client.end(),
  };
}

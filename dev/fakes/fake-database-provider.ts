import type { Database, SqlJsStatic } from 'sql.js';

import type {
  DatabaseProvider,
  LocalDatabase,
  SqlStatement,
  SqlValue,
} from '@awake-now/mobile/src/platform/database-provider';

/** Real SQLite in memory. Its data survives a second `openDatabase`, as it does an app restart. */
export function createFakeDatabaseProvider(sqlJs: SqlJsStatic): DatabaseProvider {
  let currentDatabase: Database | undefined;

  function createConnection(database: Database): LocalDatabase {
    function runOperation<Result>(operation: () => Result): Promise<Result> {
      return new Promise((resolve) => {
        if (database !== currentDatabase) {
          throw new Error('The connection is closed: its database was deleted');
        }
        resolve(operation());
      });
    }

    return {
      queryRows: (sql, parameters) => runOperation(() => queryRows(database, sql, parameters)),
      runTransaction: (statements) => runOperation(() => runTransaction(database, statements)),
    };
  }

  return {
    openDatabase: () => {
      currentDatabase ??= new sqlJs.Database();
      return Promise.resolve(createConnection(currentDatabase));
    },
    deleteDatabase: () => {
      currentDatabase?.close();
      currentDatabase = undefined;
      return Promise.resolve();
    },
  };
}

function queryRows<Row>(database: Database, sql: string, parameters?: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(database: Database, statements: SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const { sql, parameters } of statements) {
      database.run(sql, parameters);
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

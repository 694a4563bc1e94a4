import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseProvider, LocalDatabase, SqlStatement } from '../database-provider';

/** The file holds contact names, so it lives in the cache directory, which no backup includes. */
const DATABASE_NAME = 'awake-now.db';

export function createDatabaseProvider(): DatabaseProvider {
  let currentConnection: SQLiteDatabase | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** expo-sqlite runs calls concurrently, and includes any of them in an open transaction. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  function wrapConnection(connection: SQLiteDatabase): LocalDatabase {
    return {
      queryRows: (sql, parameters = []) =>
        enqueueOperation(() => connection.getAllAsync(sql, parameters)),
      runTransaction: (statements) =>
        enqueueOperation(() => runTransaction(connection, statements)),
    };
  }

  return {
    openDatabase: () =>
      enqueueOperation(async () => {
        currentConnection ??= await openConnection();
        return wrapConnection(currentConnection);
      }),
    deleteDatabase: () =>
      enqueueOperation(async () => {
        // `deleteDatabaseAsync` rejects a database that is open or missing.
        await currentConnection?.closeAsync();
        currentConnection = undefined;
        if (new File(Paths.cache, DATABASE_NAME).exists) {
          await deleteDatabaseAsync(DATABASE_NAME, Paths.cache.uri);
        }
      }),
  };
}

async function openConnection(): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(DATABASE_NAME, {}, Paths.cache.uri);
  // Android can purge the cache of a running app. SQLite then refuses writes, except in WAL mode.
  await connection.execAsync('PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL');
  return connection;
}

async function runTransaction(
  connection: SQLiteDatabase,
  statements: SqlStatement[],
): Promise<void> {
  await connection.withTransactionAsync(async () => {
    for (const { sql, parameters = [] } of statements) {
      await connection.runAsync(sql, parameters);
    }
  });
  // `secure_delete` does not erase the earlier copies of a row in the write-ahead log.
  await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

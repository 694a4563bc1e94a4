import { beforeEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseProvider } from './database-provider';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Paths: { cache: { uri: 'file:///cache/' } },
}));
jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

const FAILING_SQL = 'INSERT duplicate';

/** Mocks a connection whose calls each take one turn of the event loop, and returns their log. */
function mockSqlite({ hasFile = true } = {}) {
  const callLog: string[] = [];
  async function logCall(description: string) {
    await new Promise((resolve) => setTimeout(resolve));
    if (description === FAILING_SQL) {
      throw new Error('UNIQUE constraint failed');
    }
    callLog.push(description);
  }
  const connection = {
    execAsync: logCall,
    closeAsync: () => logCall('close'),
    getAllAsync: (sql: string) => logCall(sql).then(() => [{ value: 1 }]),
    runAsync: (sql: string, parameters: unknown[]) => logCall([sql, ...parameters].join(' ')),
    withTransactionAsync: (task: () => Promise<void>) =>
      logCall('BEGIN')
        .then(task)
        .then(() => logCall('COMMIT')),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as never);
  jest.mocked(deleteDatabaseAsync).mockImplementation(() => logCall('delete'));
  jest.mocked(File).mockImplementation(() => ({ exists: hasFile }) as never);
  return callLog;
}

beforeEach(() => {
  jest.resetAllMocks();
});

test('opens the database in the cache directory', async () => {
  mockSqlite();

  await createDatabaseProvider().openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('awake-now.db', {}, 'file:///cache/');
});

test('enables secure_delete when it opens the database', async () => {
  const callLog = mockSqlite();

  await createDatabaseProvider().openDatabase();

  expect(callLog).toEqual([expect.stringContaining('PRAGMA secure_delete = ON')]);
});

test('runs concurrent operations one at a time in call order', async () => {
  const callLog = mockSqlite();
  const database = await createDatabaseProvider().openDatabase();

  await Promise.all([
    database.runTransaction([{ sql: 'INSERT', parameters: ['Maya'] }]),
    database.queryRows('SELECT'),
  ]);

  expect(callLog.slice(1)).toEqual([
    'BEGIN',
    'INSERT Maya',
    'COMMIT',
    'PRAGMA wal_checkpoint(TRUNCATE)',
    'SELECT',
  ]);
});

test('stops a transaction at its first failed statement', async () => {
  const callLog = mockSqlite();
  const database = await createDatabaseProvider().openDatabase();

  const transaction = database.runTransaction([{ sql: FAILING_SQL }, { sql: 'DELETE' }]);

  await expect(transaction).rejects.toThrow('UNIQUE constraint failed');
  expect(callLog.slice(1)).toEqual(['BEGIN']);
});

test('runs the operation that follows a failed one', async () => {
  mockSqlite();
  const database = await createDatabaseProvider().openDatabase();

  const results = await Promise.allSettled([
    database.runTransaction([{ sql: FAILING_SQL }]),
    database.queryRows('SELECT'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: [{ value: 1 }] }]);
});

test('closes the connection before it deletes the file', async () => {
  const callLog = mockSqlite();
  const provider = createDatabaseProvider();
  await provider.openDatabase();

  await provider.deleteDatabase();

  expect(callLog.slice(1)).toEqual(['close', 'delete']);
});

test('deletes a file that an earlier run left in the cache directory', async () => {
  mockSqlite();

  await createDatabaseProvider().deleteDatabase();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('awake-now.db', 'file:///cache/');
});

test('deletes nothing when the file is missing', async () => {
  mockSqlite({ hasFile: false });

  await createDatabaseProvider().deleteDatabase();

  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});

test('reuses the open connection', async () => {
  mockSqlite();
  const provider = createDatabaseProvider();

  await Promise.all([provider.openDatabase(), provider.openDatabase()]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('opens a new connection after a deletion', async () => {
  mockSqlite();
  const provider = createDatabaseProvider();
  await provider.openDatabase();
  await provider.deleteDatabase();

  await provider.openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

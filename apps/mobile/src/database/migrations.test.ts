import initSqlJs from 'sql.js';
import { expect, test } from 'vitest';

import { createFakeDatabaseProvider } from '../../../../dev/fakes/fake-database-provider';
import { migrateDatabase } from './migrations';

const sqlJs = await initSqlJs();

async function listTableNames(database) {
  const rows = await database.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
  );
  return rows.map(({ name }) => name);
}

test('creates every table in an empty database', async () => {
  const database = await createFakeDatabaseProvider(sqlJs).openDatabase();

  await migrateDatabase(database);

  expect(await listTableNames(database)).toEqual([
    'contact_cache',
    'invite',
    'number_cache',
    'stored_value',
  ]);
});

test('keeps the rows of a database that is already current', async () => {
  const database = await createFakeDatabaseProvider(sqlJs).openDatabase();
  await migrateDatabase(database);
  await database.runTransaction([{ sql: "INSERT INTO stored_value VALUES ('count', '1')" }]);

  await migrateDatabase(database);

  expect(await database.queryRows('SELECT key FROM stored_value')).toEqual([{ key: 'count' }]);
});

test('applies no statement of a migration that fails', async () => {
  const database = await createFakeDatabaseProvider(sqlJs).openDatabase();
  await database.runTransaction([{ sql: 'CREATE TABLE invite (id TEXT)' }]);

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(await listTableNames(database)).toEqual(['invite']);
});

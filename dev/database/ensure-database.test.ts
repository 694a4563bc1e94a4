import { createServer } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createThrowawayDatabase, ensureDatabase, getDatabaseUrl } from '.';
import { listenOnLoopback } from '../../test/support/providers/loopback-listener';
import { getDatabaseName } from './database-url';
import { runMaintenanceQuery } from './maintenance-query';

async function createDatabase() {
  const database = await createThrowawayDatabase();
  onTestFinished(database.dropDatabase);
  return database;
}

test('creates a missing database', async () => {
  const { databaseUrl, dropDatabase } = await createDatabase();
  await dropDatabase();

  await ensureDatabase(databaseUrl);

  const { rows } = await runMaintenanceQuery(databaseUrl, 'SELECT datname FROM pg_database');
  expect(rows).toContainEqual({ datname: getDatabaseName(databaseUrl) });
});

test('accepts an existing database', async () => {
  const { databaseUrl } = await createDatabase();

  const result = ensureDatabase(databaseUrl);

  await expect(result).resolves.toBeUndefined();
});

test('names DATABASE_URL when the connection fails', async () => {
  const listener = await listenOnLoopback(createServer((socket) => socket.resume().end()));
  onTestFinished(listener.stop);
  const address = `127.0.0.1:${listener.port}`;

  const result = ensureDatabase(`postgres://user:secret@${address}/awake_now`);

  await expect(result).rejects.toHaveProperty(
    'message',
    `Cannot connect to PostgreSQL at ${address} (Connection terminated unexpectedly). Start the server or set DATABASE_URL.`,
  );
});

test.each(['localhost:5432', 'postgres://localhost'])('refuses the DATABASE_URL %s', (value) => {
  vi.stubEnv('DATABASE_URL', value);

  expect(getDatabaseUrl).toThrow('DATABASE_URL must have the form');
});

import { test as baseTest } from 'vitest';

import { createThrowawayDatabase } from '../../../dev/database';
import { connectTestDatabase } from './test-database';
import { createTestServer, START_TIME, type ServerOverrides, type TestServer } from './test-server';

/**
 * Vitest's `test`, with these fixtures:
 * - `server`: the worker's server, whose data, clock, fakes and log are reset after each test.
 * - `startServer(overrides)`: a server for one test. Use it to change a dependency, to run a second
 *   server, or to call `startJobs`, `listen` or `stop`.
 * - `database`: a connection to the worker's throwaway database, which all these servers use.
 */
export const test = baseTest
  .extend('throwawayDatabase', { scope: 'worker' }, () => createThrowawayDatabase())
  .extend('database', { scope: 'worker' }, async ({ throwawayDatabase }, { onCleanup }) => {
    const database = await connectTestDatabase(throwawayDatabase.databaseUrl);
    onCleanup(async () => {
      await database.disconnect();
      await throwawayDatabase.dropDatabase();
    });
    return database;
  })
  .extend('sharedServer', { scope: 'worker' }, async ({ database }, { onCleanup }) => {
    const server = await createTestServer(database.databaseUrl);
    onCleanup(() => server.stop());
    return server;
  })
  .extend('server', ({ sharedServer, database }, { onCleanup }) => {
    onCleanup(async () => {
      sharedServer.clock.setTime(Date.parse(START_TIME));
      sharedServer.pushProvider.resetState();
      sharedServer.codeMailer.sentMessages.length = 0;
      sharedServer.logLines.length = 0;
      await database.deleteAllRows();
    });
    return sharedServer;
  })
  .extend('startServer', ({ database }, { onCleanup }) => {
    const servers: TestServer[] = [];
    onCleanup(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await database.deleteAllRows();
    });
    return async (overrides?: ServerOverrides) => {
      const server = await createTestServer(database.databaseUrl, overrides);
      servers.push(server);
      return server;
    };
  });

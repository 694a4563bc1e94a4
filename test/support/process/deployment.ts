import { createThrowawayDatabase } from '../../../dev/database';
import { startLocalProviders } from '../providers/local-providers';
import { connectTestDatabase } from '../server/test-database';
import { buildPhoneNumber } from '../server/test-users';
import { spawnServerProcess, type ServerProcess } from './server-process';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** Creates an empty database and local providers, on which `npm start` can run several times. */
export async function createDeployment() {
  const { databaseUrl, dropDatabase } = await createThrowawayDatabase();
  const providers = await startLocalProviders();
  const environment = { ...providers.environment, DATABASE_URL: databaseUrl };
  const serverProcesses: ServerProcess[] = [];
  let phoneNumberCount = 0;

  function spawnServer(overrides = {}) {
    const server = spawnServerProcess({ ...environment, ...overrides });
    serverProcesses.push(server);
    return server;
  }

  async function startServer(overrides = {}) {
    const server = spawnServer(overrides);
    const { url } = await server.waitForLogEntry('Server started');
    return { ...server, url };
  }

  /** Uses a new connection, since a test may have terminated the earlier ones. */
  async function queryRows(statement: string) {
    const database = await connectTestDatabase(databaseUrl);
    return database.queryRows(statement).finally(database.disconnect);
  }

  return {
    ...providers,
    environment,
    spawnServer,
    startServer,
    queryRows,
    allocatePhoneNumber: () => buildPhoneNumber(phoneNumberCount++),
    stop: async () => {
      await Promise.all(serverProcesses.map((server) => server.kill()));
      await Promise.all([providers.stop(), dropDatabase()]);
    },
  };
}

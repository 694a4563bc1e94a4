import { createThrowawayDatabase } from '../database';
import { startDevServer, type DevServer } from './dev-server';

/** Starts a dev server on a free port and an empty database, which `stop` drops. */
export async function startThrowawayServer(): Promise<DevServer> {
  const { databaseUrl, dropDatabase } = await createThrowawayDatabase();
  try {
    const server = await startDevServer({ databaseUrl });
    return { ...server, stop: () => server.stop().finally(dropDatabase) };
  } catch (error) {
    await dropDatabase();
    throw error;
  }
}

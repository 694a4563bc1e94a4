import { once } from 'node:events';
import { connect } from 'node:net';

import type { DevServerUrls } from '../../../dev/server/control-protocol';

export interface TestServer {
  urls: DevServerUrls;
  databaseUrl: string;
  /** Resolves once the database has been dropped. */
  stop: () => Promise<unknown>;
}

/** Connects to `server-entry.ts`, which runs one server for the lifetime of each connection. */
export async function startTestServer(): Promise<TestServer> {
  const socket = connect(JSON.parse(process.env.TEST_SERVER_PROCESS_ADDRESS ?? ''));
  const [json] = await once(socket.setEncoding('utf8'), 'data');
  return { ...JSON.parse(json), stop: () => once(socket.resume().end(), 'close') };
}

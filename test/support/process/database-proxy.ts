import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback } from '../providers/loopback-listener';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy to the test database at `databaseUrl`. `proxyUrl` connects through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const databaseSockets: Socket[] = [];
  const listener = await listenOnLoopback(
    createServer((clientSocket) => {
      const databaseSocket = connect(Number(port) || DEFAULT_POSTGRES_PORT, hostname);
      databaseSockets.push(databaseSocket);
      databaseSocket.on('error', () => clientSocket.destroy());
      clientSocket.on('error', () => databaseSocket.destroy());
      clientSocket.on('close', () => databaseSocket.destroy());
      clientSocket.pipe(databaseSocket).pipe(clientSocket);
    }),
  );
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${listener.port}`;

  return {
    proxyUrl: proxyUrl.href,
    /** As in a failover, the clients receive neither a response nor a TCP reset. */
    dropConnectionsSilently: () => databaseSockets.forEach((socket) => socket.destroy()),
    stop: listener.stop,
  };
}

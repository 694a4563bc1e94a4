import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

/** Listens on a loopback port that the OS chooses, and tracks the accepted connections. */
export async function listenOnLoopback(server: Server) {
  const sockets: Socket[] = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function destroyConnections() {
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    getConnectionCount: () => sockets.length,
    destroyConnections,
    /** Afterwards the port refuses connections. A second call has no effect. */
    stop: async () => {
      destroyConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

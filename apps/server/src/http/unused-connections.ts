import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close` end the connections that have sent no byte, such as those that a proxy opens in
 * advance. `http.Server.close` does not count them as idle, and would wait for them.
 */
export function closeUnusedConnectionsOnStop(app: FastifyInstance): void {
  const openSockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    openSockets.add(socket);
    socket.once('close', () => openSockets.delete(socket));
  });
  app.addHook('preClose', (done) => {
    for (const socket of openSockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
    done();
  });
}

import Fastify, { type FastifyInstance } from 'fastify';

import { clockOffsetSchema } from './control-protocol';
import type { ServerFakes } from './server-fakes';

/**
 * Exposes the server's fakes over HTTP. Every route responds with the resulting `ServerState`.
 * It is a separate Fastify instance, so the API keeps exactly its production routes.
 */
export function createControlApi(
  fakes: ServerFakes,
  runJobs: () => Promise<void>,
): FastifyInstance {
  // Otherwise a connection that the browser opened in advance would delay `close`.
  return Fastify({ forceCloseConnections: true })
    .get('/state', () => fakes.getState())
    .put('/clock', (request) => {
      fakes.clock.setOffsetMs(clockOffsetSchema.parse(request.body).clockOffsetMs);
      return fakes.getState();
    })
    .post('/jobs', async () => {
      await runJobs();
      return fakes.getState();
    });
}

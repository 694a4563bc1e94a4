import { z } from 'zod';

import type { ServerContext } from '../server-context';
import type { Api } from './api';

export function registerHealthRoute(api: Api, { database }: ServerContext): void {
  api.route({
    method: 'GET',
    url: '/health',
    config: { authentication: 'none' },
    schema: {
      summary: 'Check that the server can reach its database',
      response: { 200: z.object({ status: z.literal('ok') }).describe('The server is healthy') },
    },
    handler: async () => {
      await database.execute('SELECT 1');
      return { status: 'ok' } as const;
    },
  });
}

import {
  awakeSessionSchema,
  sessionIdParamsSchema,
  startSessionRequestSchema,
} from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { endSession } from './end-session';
import { startSession } from './start-session';

export function registerSessionRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'POST',
    url: '/sessions',
    config: { errorCodes: ['session_finished'] },
    schema: {
      summary: 'Start an awake session',
      description: 'If a session is already active, it is returned unchanged, with its own `id`.',
      body: startSessionRequestSchema,
      response: { 200: awakeSessionSchema.describe('The active session') },
    },
    handler: ({ caller, body }) => startSession(context, caller, body),
  });

  api.route({
    method: 'POST',
    url: '/sessions/:id/end',
    schema: {
      summary: 'End an awake session',
      description: 'An unknown `id` is recorded as ended, so a delayed start with it is refused.',
      params: sessionIdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, params }, reply) => {
      await endSession(context, caller, params.id);
      return reply.code(204).send();
    },
  });
}

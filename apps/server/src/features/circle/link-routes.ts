import {
  addLinkRequestSchema,
  addLinkResponseSchema,
  userIdParamsSchema,
} from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { addLink, removeLink } from './links';

export function registerLinkRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'POST',
    url: '/links',
    config: { errorCodes: ['user_not_found', 'circle_full'] },
    schema: {
      summary: 'Add a user to the circle',
      body: addLinkRequestSchema,
      response: { 200: addLinkResponseSchema.describe('The added user') },
    },
    handler: async ({ caller, body }) => ({
      userId: await addLink(context, caller, body.phoneHash),
    }),
  });

  api.route({
    method: 'DELETE',
    url: '/links/:userId',
    schema: {
      summary: 'Remove a user from the circle',
      params: userIdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, params }, reply) => {
      await removeLink(context, caller, params.userId);
      return reply.code(204).send();
    },
  });
}

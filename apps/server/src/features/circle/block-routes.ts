import { blocksResponseSchema, userIdParamsSchema } from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { listBlocks } from './block-queries';
import { blockUser, unblockUser } from './blocks';

export function registerBlockRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'GET',
    url: '/blocks',
    schema: {
      summary: 'List the blocked users',
      response: { 200: blocksResponseSchema.describe('The blocks, newest first') },
    },
    handler: async ({ caller }) => ({ blocks: await listBlocks(context.database, caller.userId) }),
  });

  api.route({
    method: 'PUT',
    url: '/blocks/:userId',
    schema: {
      summary: 'Block a user',
      description: 'Deletes the links and the pending pushes in both directions.',
      params: userIdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, params }, reply) => {
      await blockUser(context, caller, params.userId);
      return reply.code(204).send();
    },
  });

  api.route({
    method: 'DELETE',
    url: '/blocks/:userId',
    schema: {
      summary: 'Unblock a user',
      params: userIdParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, params }, reply) => {
      await unblockUser(context, caller, params.userId);
      return reply.code(204).send();
    },
  });
}

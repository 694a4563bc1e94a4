import { matchRequestSchema, matchResponseSchema, pepperResponseSchema } from '@awake-now/protocol';

import type { Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { matchContacts } from './match-contacts';

export function registerContactRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'GET',
    url: '/contacts/pepper',
    schema: {
      summary: 'Get the pepper for phone hashes',
      response: { 200: pepperResponseSchema.describe('The pepper') },
    },
    handler: () => ({ pepper: context.phoneHashPepper }),
  });

  api.route({
    method: 'POST',
    url: '/contacts/match',
    schema: {
      summary: 'Find the users among a list of phone hashes',
      description: 'A phone hash is SHA-256 of the pepper followed by the E.164 number.',
      body: matchRequestSchema,
      response: { 200: matchResponseSchema.describe('The hashes that belong to other users') },
    },
    handler: async ({ caller, body }) => ({
      matches: await matchContacts(context, caller, body.phoneHashes),
    }),
  });
}

import { circleQuerySchema, circleResponseSchema } from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { pollCircle } from './poll-circle';
import { readCircle } from './read-circle';

export function registerCircleRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'GET',
    url: '/circle',
    config: { authentication: 'handler' },
    schema: {
      summary: 'Read the circle, or wait for it to change',
      description:
        'With `knownVersion`, the response is delayed until `circleVersion` differs from it. ' +
        'If the poll times out first, the status is 204.',
      querystring: circleQuerySchema,
      response: { 200: circleResponseSchema.describe('The circle'), ...NO_CONTENT_RESPONSE },
    },
    handler: async ({ headers, query: { knownVersion } }, reply) => {
      if (knownVersion === undefined) {
        return readCircle(context, headers.authorization);
      }
      const circle = await pollCircle(context, {
        authorizationHeader: headers.authorization,
        knownVersion,
        onDisconnect: (listener) => reply.raw.on('close', listener),
      });
      return circle ?? reply.code(204).send(undefined);
    },
  });
}

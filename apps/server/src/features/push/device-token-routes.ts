import { deviceTokenRequestSchema } from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { registerDeviceToken } from './register-device-token';

export function registerDeviceTokenRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'PUT',
    url: '/me/device-token',
    schema: {
      summary: 'Register the push token of this phone',
      body: deviceTokenRequestSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller, body }, reply) => {
      await registerDeviceToken(context, caller, body);
      return reply.code(204).send();
    },
  });
}

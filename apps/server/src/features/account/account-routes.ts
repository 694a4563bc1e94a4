import { settingsPatchSchema, settingsSchema } from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { getSettings, updateSettings } from './account-queries';
import { deleteAccount } from './delete-account';

export function registerAccountRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'GET',
    url: '/me/settings',
    schema: {
      summary: 'Read the settings',
      response: { 200: settingsSchema.describe('The settings') },
    },
    handler: ({ caller }) => getSettings(context.database, caller),
  });

  api.route({
    method: 'PATCH',
    url: '/me/settings',
    schema: {
      summary: 'Change one or more settings',
      body: settingsPatchSchema,
      response: { 200: settingsSchema.describe('The settings after the change') },
    },
    handler: ({ caller, body }) => updateSettings(context.database, caller, body),
  });

  api.route({
    method: 'DELETE',
    url: '/me',
    schema: { summary: 'Delete the account and its data', response: NO_CONTENT_RESPONSE },
    handler: async ({ caller }, reply) => {
      await deleteAccount(context, caller);
      return reply.code(204).send();
    },
  });
}

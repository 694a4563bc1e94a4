import {
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from '@awake-now/protocol';

import { NO_CONTENT_RESPONSE, type Api } from '../../http/api';
import type { ServerContext } from '../../server-context';
import { dispatchCodeMessage, requestCode } from './request-code';
import { signIn } from './sign-in';
import { signOut } from './sign-out';

export function registerAuthRoutes(api: Api, context: ServerContext): void {
  api.route({
    method: 'POST',
    url: '/auth/request-code',
    config: { authentication: 'none', errorCodes: ['code_locked', 'rate_limited'] },
    schema: {
      summary: 'Send a verification code',
      description: 'The response is the same for known, unknown and unenrolled numbers.',
      body: requestCodeRequestSchema,
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ body, ip }, reply) => {
      const message = await requestCode(context, body.phoneNumber, ip);
      // The response comes first, so that neither its status nor its timing depends on the mail.
      reply.code(204).send();
      if (message) {
        dispatchCodeMessage(context, message);
      }
      return reply;
    },
  });

  api.route({
    method: 'POST',
    url: '/auth/verify',
    config: { authentication: 'none', errorCodes: ['code_invalid', 'code_expired', 'code_locked'] },
    schema: {
      summary: 'Exchange a verification code for an auth token',
      description:
        'Creates the account on first use, and revokes the tokens of its previous phone.',
      body: verifyCodeRequestSchema,
      response: { 200: verifyCodeResponseSchema.describe('The credentials') },
    },
    handler: ({ body }) => signIn(context, body),
  });

  api.route({
    method: 'POST',
    url: '/auth/sign-out',
    schema: {
      summary: 'Revoke the auth and device tokens, and end the active session',
      response: NO_CONTENT_RESPONSE,
    },
    handler: async ({ caller }, reply) => {
      await signOut(context, caller);
      return reply.code(204).send();
    },
  });
}

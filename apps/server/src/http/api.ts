import type { ServerErrorCode } from '@awake-now/protocol';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Caller } from '../features/auth/caller';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before validation, unless the route configures `authentication`. */
    caller: Caller;
  }

  interface FastifyContextConfig {
    /** `none` makes the route public. With `handler`, the handler verifies the auth token. */
    authentication?: 'none' | 'handler';
    /** The codes that this route returns besides the common ones, for the OpenAPI document. */
    errorCodes?: ServerErrorCode[];
  }
}

/** A Fastify instance that infers request and response types from zod schemas. */
export type Api = Parameters<FastifyPluginCallbackZod>[0];

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };

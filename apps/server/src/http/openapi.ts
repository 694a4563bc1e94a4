import { errorResponseSchema, type ServerErrorCode } from '@awake-now/protocol';
import fastifySwagger from '@fastify/swagger';
import type { FastifyContextConfig, FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import packageJson from '../../package.json';
import { STATUS_BY_ERROR_CODE } from './error-responses';

/** The `id` makes this one shared component instead of a copy in every response. */
const errorComponentSchema = errorResponseSchema.meta({ id: 'ErrorResponse' });

/** Makes `app.swagger()` describe every route that is registered afterwards. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Awake Now API', version: packageJson.version },
      components: { securitySchemes: { authToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) =>
      jsonSchemaTransform({ ...input, schema: extendSchema(input.schema, input.route.config) }),
    transformObject: jsonSchemaTransformObject,
  });
}

function extendSchema(schema: FastifySchema, config: FastifyContextConfig = {}): FastifySchema {
  return {
    ...schema,
    security: config.authentication === 'none' ? [] : [{ authToken: [] }],
    response: {
      ...(schema.response as object),
      ...buildErrorResponses(listErrorCodes(schema, config)),
    },
  };
}

function listErrorCodes(schema: FastifySchema, config: FastifyContextConfig): ServerErrorCode[] {
  return [
    'invalid_request',
    ...(config.errorCodes ?? []),
    ...(config.authentication === 'none' ? [] : (['invalid_auth_token', 'rate_limited'] as const)),
    ...(schema.body ? (['request_too_large'] as const) : []),
    'internal_error',
    'service_unavailable',
  ];
}

function buildErrorResponses(errorCodes: ServerErrorCode[]): Record<number, object> {
  const content = { 'application/json': { schema: errorComponentSchema } };
  return Object.fromEntries(
    errorCodes.map((errorCode) => {
      const status = STATUS_BY_ERROR_CODE[errorCode];
      const codesOfStatus = errorCodes.filter((code) => STATUS_BY_ERROR_CODE[code] === status);
      return [status, { description: `errorCode: ${codesOfStatus.join(', ')}`, content }];
    }),
  );
}

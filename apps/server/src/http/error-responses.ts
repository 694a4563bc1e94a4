import type { ErrorResponse, ServerErrorCode } from '@awake-now/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailableError } from '../database/database-errors';
import { ApiError } from '../errors/api-error';
import { describeError } from '../errors/describe-error';

export const STATUS_BY_ERROR_CODE: Record<ServerErrorCode, number> = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  invalid_auth_token: 401,
  route_not_found: 404,
  user_not_found: 404,
  circle_full: 409,
  session_finished: 409,
  request_too_large: 413,
  code_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Replaces Fastify's messages, some of which quote the request. */
const MESSAGE_BY_FASTIFY_CODE: Partial<Record<string, string>> = {
  FST_ERR_BAD_URL: 'URL path has invalid percent-encoding',
  FST_ERR_MAX_PARAM_LENGTH: 'URL path parameter is too long; it must be a UUID',
  FST_ERR_CTP_EMPTY_JSON_BODY: 'body is empty although Content-Type is application/json',
  FST_ERR_CTP_INVALID_JSON_BODY: 'body is not valid JSON',
  FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Content-Type must be application/json',
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: 'body size differs from Content-Length',
};

/** The only place where an error becomes an HTTP response. */
export function sendErrorResponse(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = mapError(error, request);
  const status = STATUS_BY_ERROR_CODE[response.errorCode];
  if (status >= 500) {
    const route = `${request.method} ${request.routeOptions.url ?? ''}`;
    request.log.error({ ...describeError(error), route, status }, 'Request failed');
  }
  if (response.retryAfterSeconds !== undefined) {
    reply.header('retry-after', response.retryAfterSeconds);
  }
  reply.code(status).send(response);
}

export function sendRouteNotFound(request: FastifyRequest, reply: FastifyReply): void {
  const message = `No ${request.method} route matches the URL path`;
  sendErrorResponse(new ApiError('route_not_found', message), request, reply);
}

function mapError(error: Partial<FastifyError>, request: FastifyRequest): ErrorResponse {
  if (error instanceof ApiError) {
    return error.response;
  }
  const { code = '', statusCode = 500 } = error;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `body is too large; the maximum is ${request.routeOptions.bodyLimit} bytes`;
    return { errorCode: 'request_too_large', message };
  }
  if (statusCode < 500) {
    return {
      errorCode: 'invalid_request',
      message: MESSAGE_BY_FASTIFY_CODE[code] ?? 'HTTP request is malformed',
    };
  }
  if (isDatabaseUnavailableError(error)) {
    return { errorCode: 'service_unavailable', message: 'The database is unavailable' };
  }
  return { errorCode: 'internal_error', message: 'The server failed to process the request' };
}

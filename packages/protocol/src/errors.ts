import { z } from 'zod';

const serverErrorCodeSchema = z.enum([
  'invalid_request',
  'request_too_large',
  'route_not_found',
  'invalid_auth_token',
  'code_invalid',
  'code_expired',
  'code_locked',
  'rate_limited',
  'user_not_found',
  'circle_full',
  'session_finished',
  'service_unavailable',
  'internal_error',
]);
export type ServerErrorCode = z.infer<typeof serverErrorCodeSchema>;

/** The server's codes, and those that arise on the phone and appear only in problem reports. */
export const errorCodeSchema = z.enum([
  ...serverErrorCodeSchema.options,
  'network_unreachable',
  'network_timeout',
  'invalid_response',
  'contacts_read_failed',
  'address_book_too_large',
  'push_registration_failed',
  'unexpected_error',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  errorCode: serverErrorCodeSchema,
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
  remainingAttemptCount: z.int().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

import type { ErrorCode, ErrorResponse } from '@awake-now/protocol';

type AppErrorDetails = Omit<ErrorResponse, 'errorCode'> & { errorCode: ErrorCode };

/** A failure with one of the protocol's codes, whether it arose on the server or on the phone. */
export class AppError extends Error {
  readonly errorCode: ErrorCode;
  readonly retryAfterSeconds: number | undefined;
  readonly remainingAttemptCount: number | undefined;

  constructor(details: AppErrorDetails, options?: ErrorOptions) {
    super(details.message, options);
    this.name = 'AppError';
    this.errorCode = details.errorCode;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.remainingAttemptCount = details.remainingAttemptCount;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.errorCode : 'unexpected_error';
}

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'network_unreachable',
  'network_timeout',
  'invalid_response',
  'service_unavailable',
  'internal_error',
  'rate_limited',
];

/** Returns whether the operation that raised `error` may succeed if it is repeated unchanged. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}

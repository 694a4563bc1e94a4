import { MS_PER_SECOND, type ErrorResponse, type ServerErrorCode } from '@awake-now/protocol';

type ErrorDetails = Omit<ErrorResponse, 'errorCode' | 'message'>;

/** A refusal that is sent to the client. `message` never holds a number, hash, code or token. */
export class ApiError extends Error {
  readonly response: ErrorResponse;

  constructor(errorCode: ServerErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.response = { errorCode, message, ...details };
  }
}

/** Returns a refusal that stops applying after `delayMs`. */
export function createRetryAfterError(
  errorCode: 'rate_limited' | 'code_locked',
  reason: string,
  delayMs: number,
): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(delayMs / MS_PER_SECOND));
  const message = `${reason}; retry after ${retryAfterSeconds} s`;
  return new ApiError(errorCode, message, { retryAfterSeconds });
}

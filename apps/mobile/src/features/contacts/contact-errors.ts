import type { ErrorCode } from '@awake-now/protocol';

import { AppError } from '../../errors/app-error';

/** Returns `cause` if it is an `AppError`; otherwise wraps it in one with `errorCode`. */
export function convertToAppError(
  cause: unknown,
  errorCode: ErrorCode = 'unexpected_error',
): AppError {
  return cause instanceof AppError
    ? cause
    : new AppError({ errorCode, message: `Contact operation failed: ${errorCode}` }, { cause });
}

export function throwAppError(cause: unknown): never {
  throw convertToAppError(cause);
}

export function throwReadError(cause: unknown): never {
  throw convertToAppError(cause, 'contacts_read_failed');
}

import { DrizzleQueryError } from 'drizzle-orm/errors';
import pg from 'pg';

const DEADLOCK_SQLSTATE = '40P01';

/** Connection exception, insufficient resources, operator intervention, or connections refused. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|55000|3D000)/;

/** node-postgres gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDeadlockError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === DEADLOCK_SQLSTATE;
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '');
  }
  if (cause instanceof AggregateError) {
    return cause.errors.some(isDatabaseUnavailableError);
  }
  return (
    cause instanceof Error && ('syscall' in cause || CONNECTION_MESSAGE_PATTERN.test(cause.message))
  );
}

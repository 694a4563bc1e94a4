import pg from 'pg';

import { isDatabaseUnavailableError, unwrapQueryError } from '../database/database-errors';

/** Returns one line that tells the operator why the server or a command could not run. */
export function formatStartupError(error: unknown): string {
  const cause = unwrapQueryError(error);
  // A host with several addresses fails with an AggregateError, whose message is empty.
  const { message, code } = cause as NodeJS.ErrnoException;
  const reason = message || String(code);
  const isDatabaseError = cause instanceof pg.DatabaseError || isDatabaseUnavailableError(cause);
  return isDatabaseError ? `Cannot use the database at DATABASE_URL: ${reason}` : reason;
}

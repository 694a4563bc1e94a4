import type { AwakeSession } from '@awake-now/protocol';

export interface SessionRow {
  id: string;
  startedAtMs: number;
  endsAtMs: number;
}

/**
 * Returns SQL for the user's session that is active at `:now`, as a `SessionRow` or null. It
 * compares `ends_at` so that the result does not depend on the expiry job.
 */
export function buildActiveSessionSubquery(userIdExpression: string): string {
  return `(
    SELECT json_build_object(
      'id', id,
      'startedAtMs', (date_part('epoch', started_at) * 1000)::bigint,
      'endsAtMs', (date_part('epoch', ends_at) * 1000)::bigint
    )
    FROM awake_sessions
    WHERE user_id = ${userIdExpression} AND state = 'active' AND ends_at > :now
  )`;
}

export function formatSession({ id, startedAtMs, endsAtMs }: SessionRow): AwakeSession {
  return {
    id,
    startedAt: new Date(startedAtMs).toISOString(),
    endsAt: new Date(endsAtMs).toISOString(),
  };
}

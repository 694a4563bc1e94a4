import type { DevicePlatform } from '@awake-now/protocol';

import { defineStatement } from '../../database/prepared-statement';
import { buildActiveSessionSubquery, type SessionRow } from './session-row';

interface StartPreconditions {
  activeSession: SessionRow | null;
  isKnownId: boolean;
  /** The starts received after `windowStart`. */
  recentStartCount: number;
  oldestRecentStartAt: Date;
}

/**
 * Reads the preconditions of a start. It also expires the user's elapsed session, which would
 * otherwise occupy the unique index on active sessions until the expiry job runs.
 */
export const prepareStartStatement = defineStatement<
  { userId: string; id: string; now: Date; windowStart: Date },
  StartPreconditions
>(
  'prepare_start',
  `WITH expired_session AS (
     UPDATE awake_sessions SET state = 'expired'
     WHERE user_id = :userId AND state = 'active' AND ends_at <= :now
   )
   SELECT ${buildActiveSessionSubquery(':userId')} AS "activeSession",
     EXISTS (SELECT FROM awake_sessions WHERE user_id = :userId AND id = :id) AS "isKnownId",
     count(*)::integer AS "recentStartCount",
     coalesce(min(created_at), :now) AS "oldestRecentStartAt"
   FROM awake_sessions
   WHERE user_id = :userId AND created_at > :windowStart AND started_at < ends_at`,
);

/** Inserts the session and one push delivery per mutual member with a token on `platforms`. */
export const insertSessionStatement = defineStatement<
  {
    userId: string;
    id: string;
    startedAt: Date;
    endsAt: Date;
    now: Date;
    platforms: DevicePlatform[];
  },
  { sessionKey: string; platforms: DevicePlatform[] }
>(
  'insert_session',
  // The row lock makes this skip a token that is being deleted, instead of violating a foreign key.
  `WITH session AS (
     INSERT INTO awake_sessions (user_id, id, state, started_at, ends_at, created_at)
     VALUES (:userId, :id, 'active', :startedAt, :endsAt, :now)
     RETURNING key
   ), recipient AS (
     SELECT token.user_id, token.platform
     FROM mutual_links link
     JOIN device_tokens token ON token.user_id = link.target_user_id
     WHERE link.owner_id = :userId AND token.platform = ANY (:platforms::device_platform[])
     FOR KEY SHARE OF token
   ), delivery AS (
     INSERT INTO push_deliveries (session_key, recipient_id, next_attempt_at)
     SELECT session.key, recipient.user_id, '-infinity' FROM session, recipient
   )
   SELECT key AS "sessionKey", ARRAY(SELECT DISTINCT platform::text FROM recipient) AS platforms
   FROM session`,
);

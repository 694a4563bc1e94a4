import { defineStatement } from '../../database/prepared-statement';
import type { AuthTokenOwner } from '../auth/auth-token-queries';
import { buildActiveSessionSubquery, type SessionRow } from '../awake-sessions/session-row';

export interface CircleRow extends AuthTokenOwner {
  ownSession: SessionRow | null;
  members: { userId: string; isMutual: boolean; session: SessionRow | null }[];
}

/** Authenticates and reads the circle in one round trip. An unknown auth token yields no row. */
export const readCircleStatement = defineStatement<{ authTokenHash: Buffer; now: Date }, CircleRow>(
  'read_circle',
  `SELECT users.id AS "userId", users.auth_token_last_used_on::text AS "authTokenLastUsedOn",
     ${buildActiveSessionSubquery('users.id')} AS "ownSession",
     (
       SELECT coalesce(json_agg(member ORDER BY member."userId"), '[]')
       FROM (
         SELECT link.target_user_id AS "userId", reverse_link.owner_id IS NOT NULL AS "isMutual",
           ${buildActiveSessionSubquery('reverse_link.owner_id')} AS session
         FROM links link
         LEFT JOIN links reverse_link
           ON reverse_link.owner_id = link.target_user_id AND reverse_link.target_user_id = users.id
         WHERE link.owner_id = users.id
       ) AS member
     ) AS members
   FROM users
   WHERE users.auth_token_hash = :authTokenHash`,
);

import type { DevicePlatform } from '@awake-now/protocol';
import { and, eq, inArray, lt } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/database';
import { defineStatement } from '../../database/prepared-statement';
import { awakeSessions, deviceTokens, pushDeliveries } from '../../database/schema';
import type { QuietWindow } from './quiet-hours';

export const MAX_ATTEMPT_COUNT = 2;

export interface ClaimedDelivery {
  id: string;
  /** Includes the attempt that was just claimed. */
  attemptCount: number;
  sessionId: string;
  endsAt: Date;
  /** Whether the session is still active and the two users are still mutual. */
  isDeliverable: boolean;
  pushToken: string;
  /** Null if the recipient's quiet hours are off. */
  quietWindow: QuietWindow | null;
}

/**
 * Claims the due deliveries. It counts the attempt and schedules the retry before anything is sent,
 * so a crash during the attempt neither loses the delivery nor exceeds the maximum.
 */
export const claimDeliveriesStatement = defineStatement<
  { sessionKeys: string[]; platform: DevicePlatform; now: Date; retryAt: Date },
  ClaimedDelivery
>(
  'claim_deliveries',
  `WITH due AS MATERIALIZED (
     SELECT delivery.id, token.push_token
     FROM push_deliveries delivery
     JOIN device_tokens token ON token.user_id = delivery.recipient_id
     WHERE delivery.session_key = ANY (:sessionKeys::uuid[]) AND token.platform = :platform
       AND delivery.attempt_count < ${MAX_ATTEMPT_COUNT} AND delivery.next_attempt_at <= :now
     FOR UPDATE OF delivery SKIP LOCKED
   )
   UPDATE push_deliveries delivery
   SET attempt_count = delivery.attempt_count + 1, next_attempt_at = :retryAt
   FROM due, awake_sessions session, users recipient
   WHERE delivery.id = due.id
     AND session.key = delivery.session_key AND recipient.id = delivery.recipient_id
   RETURNING delivery.id, delivery.attempt_count AS "attemptCount", due.push_token AS "pushToken",
     session.id AS "sessionId", session.ends_at AS "endsAt",
     session.state = 'active' AND session.ends_at > :now AND EXISTS (
       SELECT FROM mutual_links WHERE owner_id = session.user_id AND target_user_id = recipient.id
     ) AS "isDeliverable",
     CASE WHEN recipient.is_quiet_enabled THEN json_build_object(
       'timeZone', recipient.time_zone,
       'startMinute', date_part('epoch', recipient.quiet_start_time) / 60,
       'endMinute', date_part('epoch', recipient.quiet_end_time) / 60
     ) END AS "quietWindow"`,
);

/** Schedules each delivery for its entry in `retryTimes`, or deletes it if that entry is null. */
export const settleDeliveriesStatement = defineStatement<{
  deliveryIds: string[];
  retryTimes: (Date | null)[];
}>(
  'settle_deliveries',
  `WITH outcome (id, retry_at) AS (
     SELECT * FROM unnest(:deliveryIds::bigint[], :retryTimes::timestamptz[])
   ), retried_delivery AS (
     UPDATE push_deliveries delivery SET next_attempt_at = outcome.retry_at
     FROM outcome
     WHERE delivery.id = outcome.id AND outcome.retry_at IS NOT NULL
   )
   DELETE FROM push_deliveries
   WHERE id = ANY (ARRAY(SELECT id FROM outcome WHERE retry_at IS NULL))`,
);

/** Returns the sessions, optionally among `sessionKeys`, that have a delivery left to attempt. */
export async function listPendingSessionKeys(
  database: Queryable,
  platform: DevicePlatform,
  sessionKeys?: string[],
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ sessionKey: pushDeliveries.sessionKey })
    .from(pushDeliveries)
    .innerJoin(deviceTokens, eq(deviceTokens.userId, pushDeliveries.recipientId))
    .where(
      and(
        eq(deviceTokens.platform, platform),
        lt(pushDeliveries.attemptCount, MAX_ATTEMPT_COUNT),
        sessionKeys && inArray(pushDeliveries.sessionKey, sessionKeys),
      ),
    );
  return rows.map((row) => row.sessionKey);
}

/** Deletes the deliveries from each of the two users to the other. */
export async function cancelDeliveries(
  transaction: Transaction,
  userIds: [string, string],
): Promise<void> {
  const sessionKeys = transaction
    .select({ key: awakeSessions.key })
    .from(awakeSessions)
    .where(inArray(awakeSessions.userId, userIds));
  await transaction
    .delete(pushDeliveries)
    .where(
      and(
        inArray(pushDeliveries.sessionKey, sessionKeys),
        inArray(pushDeliveries.recipientId, userIds),
      ),
    );
}

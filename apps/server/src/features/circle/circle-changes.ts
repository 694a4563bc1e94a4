import type { PgBoss } from 'pg-boss';

import type { Transaction } from '../../database/database';
import { defineStatement } from '../../database/prepared-statement';
import type { CircleSubscriptions } from './circle-subscriptions';

/** Each payload is the id of a user whose circle may have changed. It is delivered on commit. */
const CHANNEL_NAME = 'circle_changes';

const notifyUsersStatement = defineStatement<{ userIds: string[] }>(
  'notify_users',
  `SELECT count(pg_notify('${CHANNEL_NAME}', user_id)) FROM unnest(:userIds::text[]) AS user_id`,
);

const notifyUserAndMutualsStatement = defineStatement<{ userId: string }>(
  'notify_user_and_mutuals',
  `SELECT count(pg_notify('${CHANNEL_NAME}', recipient.id::text))
   FROM (
     SELECT target_user_id FROM mutual_links WHERE owner_id = :userId
     UNION ALL
     SELECT :userId::uuid
   ) AS recipient (id)`,
);

/** Makes these users' open polls, in every process, read their circles again. */
export async function notifyUsers(transaction: Transaction, userIds: string[]): Promise<void> {
  await notifyUsersStatement.execute(transaction, { userIds });
}

/** As `notifyUsers`, for everyone who can see the session of `userId`. */
export async function notifyUserAndMutuals(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await notifyUserAndMutualsStatement.execute(transaction, { userId });
}

/**
 * Forwards the notifications to `subscriptions` over pg-boss's LISTEN client, which has a heartbeat
 * and reconnects. Notifications are lost while it is disconnected, so every poll then reads again.
 */
export function listenForCircleChanges(
  jobQueue: PgBoss,
  subscriptions: CircleSubscriptions,
): Promise<{ close: () => Promise<void> }> {
  const adapter = jobQueue.getDb();
  if (!adapter.listen) {
    throw new Error('The pg-boss database adapter does not implement listen');
  }
  return adapter.listen(
    CHANNEL_NAME,
    subscriptions.publishChange,
    subscriptions.publishChangeToAll,
  );
}

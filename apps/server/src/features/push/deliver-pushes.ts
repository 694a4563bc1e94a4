import { MS_PER_SECOND } from '@awake-now/protocol';

import { runTransaction } from '../../database/transaction';
import { getCurrentTime, type ServerContext } from '../../server-context';
import {
  claimDeliveriesStatement,
  MAX_ATTEMPT_COUNT,
  settleDeliveriesStatement,
  type ClaimedDelivery,
} from './delivery-queries';
import { deleteUnregisteredToken } from './device-token-queries';
import type { PlatformChannel } from './platform-channels';
import type { PushResult } from './push-channel';
import { getPushDeadline } from './quiet-hours';

const RETRY_DELAY_SECONDS = 30;

interface Attempt {
  delivery: ClaimedDelivery;
  result: PushResult | { status: 'skipped' };
}

/** Makes one attempt at each due delivery of these sessions on one platform. */
export async function deliverPushes(
  context: ServerContext,
  platformChannel: PlatformChannel,
  sessionKeys: string[],
): Promise<void> {
  const now = getCurrentTime(context);
  const deliveries = await claimDeliveriesStatement.execute(context.database, {
    sessionKeys,
    platform: platformChannel.platform,
    now,
    retryAt: new Date(now.getTime() + RETRY_DELAY_SECONDS * MS_PER_SECOND),
  });
  if (deliveries.length === 0) {
    return;
  }
  const attempts = await Promise.all(
    deliveries.map((delivery) => attemptDelivery(context, platformChannel, delivery)),
  );
  await recordAttempts(context, attempts, now);
}

async function attemptDelivery(
  context: ServerContext,
  { platform, channel }: PlatformChannel,
  delivery: ClaimedDelivery,
): Promise<Attempt> {
  const { pushToken, sessionId, endsAt, quietWindow, attemptCount } = delivery;
  const now = getCurrentTime(context);
  const expiresAt = getPushDeadline(context.getLocalMinute, quietWindow, { now, endsAt });
  if (!delivery.isDeliverable || expiresAt <= now) {
    return { delivery, result: { status: 'skipped' } };
  }
  const result = await channel.sendPush({ pushToken, sessionId, expiresAt });
  if ('reason' in result) {
    context.logger.warn({ platform, attemptCount, ...result }, 'Push attempt failed');
  }
  return { delivery, result };
}

function recordAttempts(
  { database, clock }: ServerContext,
  attempts: Attempt[],
  claimedAt: Date,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const { delivery, result } of attempts) {
      if (result.status === 'unregistered') {
        const unregisteredAt = result.unregisteredAt ?? claimedAt;
        await deleteUnregisteredToken(transaction, delivery.pushToken, unregisteredAt);
      }
    }
    await settleDeliveriesStatement.execute(transaction, {
      deliveryIds: attempts.map(({ delivery }) => delivery.id),
      retryTimes: attempts.map((attempt) => getRetryTime(attempt, clock.getTimeMs())),
    });
  });
}

/** Returns null if the delivery is finished. */
function getRetryTime({ delivery, result }: Attempt, nowMs: number): Date | null {
  if (result.status !== 'failed' || delivery.attemptCount >= MAX_ATTEMPT_COUNT) {
    return null;
  }
  const delaySeconds = Math.max(RETRY_DELAY_SECONDS, result.retryAfterSeconds ?? 0);
  const retryTimeMs = nowMs + delaySeconds * MS_PER_SECOND;
  return retryTimeMs < delivery.endsAt.getTime() ? new Date(retryTimeMs) : null;
}

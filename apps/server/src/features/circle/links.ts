import type { Transaction } from '../../database/database';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../errors/api-error';
import { consumeRateLimit } from '../../rate-limits/rate-limits';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { lockUserPair } from '../auth/user-locks';
import { findVisibleUsers } from '../contacts/match-contacts';
import { hasBlockBetween } from './block-queries';
import { notifyUsers } from './circle-changes';
import { deleteLink, insertLink, listLinkTargetIds } from './link-queries';

/** Links the caller to the user with `phoneHash`, and returns that user's id. */
export async function addLink(
  context: ServerContext,
  caller: Caller,
  phoneHash: string,
): Promise<string> {
  await consumeRateLimit(context, context.database, {
    limitName: 'linkAttemptsPerNumber',
    subjectHmac: caller.phoneHmac,
  });
  const [target] = await findVisibleUsers(context, caller, [phoneHash]);
  if (!target) {
    throw createUserNotFoundError();
  }
  await runTransaction(context.database, async (transaction) => {
    const { hasOtherUser } = await lockUserPair(transaction, caller, target.userId);
    if (!hasOtherUser || (await hasBlockBetween(transaction, caller.userId, target.userId))) {
      throw createUserNotFoundError();
    }
    await ensureLink(context, transaction, caller.userId, target.userId);
  });
  return target.userId;
}

/** Deletes the caller's link. The reverse link remains, and is no longer mutual. */
export function removeLink(
  context: ServerContext,
  caller: Caller,
  targetUserId: string,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockUserPair(transaction, caller, targetUserId);
    await deleteLink(transaction, caller.userId, targetUserId);
    await notifyUsers(transaction, [caller.userId, targetUserId]);
  });
}

async function ensureLink(
  context: ServerContext,
  transaction: Transaction,
  ownerId: string,
  targetUserId: string,
): Promise<void> {
  const targetIds = await listLinkTargetIds(transaction, ownerId);
  if (targetIds.includes(targetUserId)) {
    return;
  }
  const { maxLinkCount } = context.limits;
  if (targetIds.length >= maxLinkCount) {
    const message = `The circle has ${targetIds.length} links; the maximum is ${maxLinkCount}`;
    throw new ApiError('circle_full', message);
  }
  await insertLink(transaction, { ownerId, targetUserId });
  await notifyUsers(transaction, [ownerId, targetUserId]);
}

function createUserNotFoundError(): ApiError {
  return new ApiError('user_not_found', 'phoneHash matches no user that can be added');
}

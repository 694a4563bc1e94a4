import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../errors/api-error';
import { getCurrentTime, type ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { lockUserPair } from '../auth/user-locks';
import { cancelDeliveries } from '../push/delivery-queries';
import { activateBlock, deleteBlock, hasBlock, insertBlock } from './block-queries';
import { notifyUsers } from './circle-changes';
import { deleteLink } from './link-queries';

/**
 * Deletes both links and the pending pushes. To the blocked user, the caller then looks deleted.
 *
 * If that user blocked the caller first, listing this block would reveal that the account still
 * exists. It is therefore deferred: invisible to both, and in effect once the first is removed.
 */
export async function blockUser(
  context: ServerContext,
  caller: Caller,
  blockedUserId: string,
): Promise<void> {
  const blockerId = caller.userId;
  if (blockedUserId === blockerId) {
    throw new ApiError('invalid_request', "userId must differ from the caller's user id");
  }
  await runTransaction(context.database, async (transaction) => {
    const { hasOtherUser } = await lockUserPair(transaction, caller, blockedUserId);
    if (!hasOtherUser) {
      return;
    }
    const isDeferred = await hasBlock(transaction, blockedUserId, blockerId);
    const createdOn = getCurrentTime(context);
    await insertBlock(transaction, { blockerId, blockedUserId, isDeferred, createdOn });
    await deleteLink(transaction, blockerId, blockedUserId);
    await deleteLink(transaction, blockedUserId, blockerId);
    await cancelDeliveries(transaction, [blockerId, blockedUserId]);
    await notifyUsers(transaction, [blockerId, blockedUserId]);
  });
}

/** Restores no link: both users must add each other again. */
export function unblockUser(
  context: ServerContext,
  caller: Caller,
  blockedUserId: string,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockUserPair(transaction, caller, blockedUserId);
    await deleteBlock(transaction, caller.userId, blockedUserId);
    await activateBlock(transaction, blockedUserId, caller.userId);
  });
}

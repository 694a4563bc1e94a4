import { runTransaction } from '../../database/transaction';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { lockCaller } from '../auth/user-locks';
import { deleteStoredCode } from '../auth/verification-code-queries';
import { deleteUserSessions } from '../awake-sessions/session-queries';
import { notifyUsers } from '../circle/circle-changes';
import { listLinkOwnerIds } from '../circle/link-queries';
import { deletePushJobs } from '../push/push-queues';
import { deleteUser } from './account-queries';

/** Only the rate-limit counters and the operator's enrollment remain, both keyed by phone HMAC. */
export function deleteAccount(
  { database, jobQueue }: ServerContext,
  caller: Caller,
): Promise<void> {
  const { userId, phoneHmac } = caller;
  return runTransaction(database, async (transaction) => {
    await lockCaller(transaction, caller);
    const linkOwnerIds = await listLinkOwnerIds(transaction, userId);
    const sessionKeys = await deleteUserSessions(transaction, userId);
    await deletePushJobs(jobQueue, transaction, sessionKeys);
    await deleteStoredCode(transaction, phoneHmac);
    await deleteUser(transaction, userId);
    await notifyUsers(transaction, [userId, ...linkOwnerIds]);
  });
}

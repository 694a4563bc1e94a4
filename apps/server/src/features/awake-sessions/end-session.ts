import { runTransaction } from '../../database/transaction';
import { getCurrentTime, type ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { lockCaller } from '../auth/user-locks';
import { notifyUserAndMutuals } from '../circle/circle-changes';
import { insertTombstone, markSessionEnded } from './session-queries';

/** An unknown `id` is recorded as ended, because its start request may still be in transit. */
export function endSession(context: ServerContext, caller: Caller, id: string): Promise<void> {
  const session = { userId: caller.userId, id, now: getCurrentTime(context) };
  return runTransaction(context.database, async (transaction) => {
    await lockCaller(transaction, caller);
    if (await markSessionEnded(transaction, session)) {
      await notifyUserAndMutuals(transaction, caller.userId);
    } else {
      await insertTombstone(transaction, session);
    }
  });
}

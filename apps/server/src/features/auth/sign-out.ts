import { runTransaction } from '../../database/transaction';
import { getCurrentTime, type ServerContext } from '../../server-context';
import { markSessionEnded } from '../awake-sessions/session-queries';
import { notifyUserAndMutuals } from '../circle/circle-changes';
import { deleteDeviceToken } from '../push/device-token-queries';
import { deleteAuthToken } from './auth-token-queries';
import type { Caller } from './caller';
import { lockCaller } from './user-locks';

/** Revokes the auth token and the device token, and ends the active session. */
export function signOut(context: ServerContext, caller: Caller): Promise<void> {
  const { userId } = caller;
  return runTransaction(context.database, async (transaction) => {
    await lockCaller(transaction, caller);
    await deleteAuthToken(transaction, userId);
    await deleteDeviceToken(transaction, userId);
    await markSessionEnded(transaction, { userId, now: getCurrentTime(context) });
    await notifyUserAndMutuals(transaction, userId);
  });
}

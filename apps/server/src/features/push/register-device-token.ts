import type { DeviceTokenRequest } from '@awake-now/protocol';

import { runTransaction } from '../../database/transaction';
import { getCurrentTime, type ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { lockCaller } from '../auth/user-locks';
import { assignDeviceToken } from './device-token-queries';

export function registerDeviceToken(
  context: ServerContext,
  caller: Caller,
  request: DeviceTokenRequest,
): Promise<void> {
  const deviceToken = { ...request, userId: caller.userId, updatedAt: getCurrentTime(context) };
  return runTransaction(context.database, async (transaction) => {
    await lockCaller(transaction, caller);
    await assignDeviceToken(transaction, deviceToken);
  });
}

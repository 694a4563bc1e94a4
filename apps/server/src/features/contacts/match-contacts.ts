import type { ContactMatch } from '@awake-now/protocol';

import { computeHexPhoneHmacs } from '../../crypto/phone-hmac';
import { consumeRateLimit } from '../../rate-limits/rate-limits';
import type { ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { matchPhoneHmacsStatement } from './contact-queries';

export async function matchContacts(
  context: ServerContext,
  caller: Caller,
  phoneHashes: string[],
): Promise<ContactMatch[]> {
  const distinctHashes = [...new Set(phoneHashes)];
  await consumeRateLimit(context, context.database, {
    limitName: 'phoneHashesPerNumber',
    subjectHmac: caller.phoneHmac,
    unitCount: distinctHashes.length,
  });
  return findVisibleUsers(context, caller, distinctHashes);
}

/** Applies no rate limit. The result is in the order of `phoneHashes`. */
export async function findVisibleUsers(
  context: ServerContext,
  caller: Caller,
  phoneHashes: string[],
): Promise<ContactMatch[]> {
  const rows = await matchPhoneHmacsStatement.execute(context.database, {
    userId: caller.userId,
    hexPhoneHmacs: computeHexPhoneHmacs(context, phoneHashes),
  });
  const userIdByIndex = new Map(rows.map((row) => [row.inputIndex, row.userId]));
  return phoneHashes.flatMap((phoneHash, index) => {
    const userId = userIdByIndex.get(index);
    return userId ? [{ phoneHash, userId }] : [];
  });
}

import { MS_PER_DAY } from '@awake-now/protocol';

import { computeSha256 } from '../../crypto/digests';
import { consumeRequestLimit } from '../../rate-limits/rate-limits';
import { getCurrentTime, type ServerContext } from '../../server-context';
import { formatUtcDate } from '../../utc-date';
import {
  findAuthTokenOwnerStatement,
  updateLastUsedDate,
  type AuthTokenOwner,
} from './auth-token-queries';
import { createInvalidAuthTokenError, type Caller } from './caller';

const MAX_UNUSED_DURATION_MS = 180 * MS_PER_DAY;

export async function authenticateCaller(
  context: ServerContext,
  authorizationHeader: string | undefined,
): Promise<Caller> {
  const authTokenHash = hashBearerToken(authorizationHeader);
  const [row] = await findAuthTokenOwnerStatement.execute(context.database, { authTokenHash });
  const { userId, phoneHmac } = await authorizeRequest(context, row);
  return { userId, phoneHmac, authTokenHash };
}

export function hashBearerToken(authorizationHeader = ''): Buffer {
  const authToken = /^Bearer +(\S+)$/i.exec(authorizationHeader)?.[1];
  if (!authToken) {
    throw createInvalidAuthTokenError();
  }
  return computeSha256(authToken);
}

/** Returns `owner` unless the auth token is unknown, has expired or exceeds the request limit. */
export async function authorizeRequest<Owner extends AuthTokenOwner>(
  context: ServerContext,
  owner: Owner | undefined,
): Promise<Owner> {
  const currentDate = formatUtcDate(getCurrentTime(context));
  if (!owner || isExpired(owner, currentDate)) {
    throw createInvalidAuthTokenError();
  }
  await consumeRequestLimit(context.requestLimiter, context.limits, owner.userId);
  if (owner.authTokenLastUsedOn < currentDate) {
    await updateLastUsedDate(context.database, owner.userId, currentDate);
  }
  return owner;
}

function isExpired({ authTokenLastUsedOn }: AuthTokenOwner, currentDate: string): boolean {
  return Date.parse(currentDate) - Date.parse(authTokenLastUsedOn) > MAX_UNUSED_DURATION_MS;
}

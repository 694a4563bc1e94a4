import type { CircleResponse } from '@awake-now/protocol';

import { computeSha256 } from '../../crypto/digests';
import { getCurrentTime, type ServerContext } from '../../server-context';
import { authorizeRequest, hashBearerToken } from '../auth/authentication';
import { createInvalidAuthTokenError, type Caller } from '../auth/caller';
import { formatSession } from '../awake-sessions/session-row';
import { readCircleStatement, type CircleRow } from './circle-queries';

/** Authenticates the request with the same statement that reads the circle. */
export async function readCircle(
  context: ServerContext,
  authorizationHeader: string | undefined,
): Promise<CircleResponse> {
  const now = getCurrentTime(context);
  const authTokenHash = hashBearerToken(authorizationHeader);
  const [row] = await readCircleStatement.execute(context.database, { authTokenHash, now });
  return buildCircleResponse(await authorizeRequest(context, row), now);
}

/** Verifies that the auth token has not been revoked, but does not count as another request. */
export async function readCallerCircle(
  context: ServerContext,
  { authTokenHash }: Caller,
): Promise<CircleResponse> {
  const now = getCurrentTime(context);
  const [row] = await readCircleStatement.execute(context.database, { authTokenHash, now });
  if (!row) {
    throw createInvalidAuthTokenError();
  }
  return buildCircleResponse(row, now);
}

/** The version is a digest of the visible content alone, so it reveals no other change. */
function buildCircleResponse(row: CircleRow, now: Date): CircleResponse {
  const content = {
    ownSession: row.ownSession && formatSession(row.ownSession),
    members: row.members.map(({ userId, isMutual, session }) => ({
      userId,
      isMutual,
      session: session && formatSession(session),
    })),
  };
  const circleVersion = computeSha256(JSON.stringify(content)).toString('base64url');
  return { circleVersion, serverTime: now.toISOString(), ...content };
}

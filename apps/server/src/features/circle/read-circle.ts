import type { CircleResponse } from '@awake-now/protocol';

import { getCurrentTime, type ServerContext } from '../../server-context';
import { authorizeRequest, hashBearerToken } from '../auth/authentication';
import { createInvalidAuthTokenError } from '../auth/caller';
import { formatSession } from '../awake-sessions/session-row';
import { readCircleStatement, type CircleRow } from './circle-queries';
import { computeCircleVersion } from './circle-version';

/** Authenticates the request with the same statement that reads the circle. */
export async function readCircle(
  context: ServerContext,
  authorizationHeader: string | undefined,
): Promise<CircleResponse> {
  const now = getCurrentTime(context);
  const row = await findCircleRow(context, authorizationHeader, now);
  return buildCircleResponse(await authorizeRequest(context, row), now);
}

/** Verifies that the auth token has not been revoked, but does not count as another request. */
export async function rereadCircle(
  context: ServerContext,
  authorizationHeader: string | undefined,
): Promise<CircleResponse> {
  const now = getCurrentTime(context);
  const row = await findCircleRow(context, authorizationHeader, now);
  if (!row) {
    throw createInvalidAuthTokenError();
  }
  return buildCircleResponse(row, now);
}

async function findCircleRow(
  { database }: ServerContext,
  authorizationHeader: string | undefined,
  now: Date,
): Promise<CircleRow | undefined> {
  const authTokenHash = hashBearerToken(authorizationHeader);
  const [row] = await readCircleStatement.execute(database, { authTokenHash, now });
  return row;
}

function buildCircleResponse(row: CircleRow, now: Date): CircleResponse {
  const content = {
    ownSession: row.ownSession && formatSession(row.ownSession),
    members: row.members.map(({ userId, isMutual, session }) => ({
      userId,
      isMutual,
      session: session && formatSession(session),
    })),
  };
  const circleVersion = computeCircleVersion(row.userId, content);
  return { circleVersion, serverTime: now.toISOString(), ...content };
}

import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  type AwakeSession,
  type StartSessionRequest,
} from '@awake-now/protocol';

import type { Transaction } from '../../database/database';
import { getSingleRow } from '../../database/single-row';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../errors/api-error';
import { createRateLimitError } from '../../rate-limits/rate-limits';
import { getCurrentTime, type ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { lockCaller } from '../auth/user-locks';
import { notifyUserAndMutuals } from '../circle/circle-changes';
import { listPlatformChannels } from '../push/platform-channels';
import { enqueuePushJobs } from '../push/push-queues';
import { formatSession, type SessionRow } from './session-row';
import { insertSessionStatement, prepareStartStatement } from './start-session-queries';

/** A `tappedAt` in the future is clamped, unless it is too distant to be clock error. */
const MAX_CLOCK_ERROR_DAYS = 366;

interface NewSession {
  userId: string;
  id: string;
  startedAt: Date;
  endsAt: Date;
  now: Date;
}

/** Starts a session and queues its pushes. If one is already active, returns it unchanged. */
export async function startSession(
  context: ServerContext,
  caller: Caller,
  request: StartSessionRequest,
): Promise<AwakeSession> {
  const newSession = buildNewSession(caller, request, getCurrentTime(context));
  const session = await runTransaction(context.database, async (transaction) => {
    await lockCaller(transaction, caller);
    const activeSession = await checkPreconditions(context, transaction, newSession);
    return activeSession ?? createSession(context, transaction, newSession);
  });
  return formatSession(session);
}

function buildNewSession(
  { userId }: Caller,
  { id, durationMinutes, tappedAt }: StartSessionRequest,
  now: Date,
): NewSession {
  const tapTime = tappedAt === undefined ? now : new Date(tappedAt);
  if (tapTime.getTime() - now.getTime() > MAX_CLOCK_ERROR_DAYS * MS_PER_DAY) {
    const message = `tappedAt is more than ${MAX_CLOCK_ERROR_DAYS} days after the server time`;
    throw new ApiError('invalid_request', message);
  }
  const startedAt = tapTime < now ? tapTime : now;
  const endsAt = new Date(startedAt.getTime() + durationMinutes * MS_PER_MINUTE);
  if (endsAt <= now) {
    const message = `durationMinutes (${durationMinutes}) has elapsed since tappedAt`;
    throw new ApiError('session_finished', message);
  }
  return { userId, id, startedAt, endsAt, now };
}

/** Returns the active session, or null if the new one may start. Otherwise it throws. */
async function checkPreconditions(
  { limits }: ServerContext,
  transaction: Transaction,
  newSession: NewSession,
): Promise<SessionRow | null> {
  const { maxCount, windowSeconds } = limits.sessionStartsPerUser;
  const windowStart = new Date(newSession.now.getTime() - windowSeconds * MS_PER_SECOND);
  const { activeSession, isKnownId, recentStartCount, oldestRecentStartAt } = getSingleRow(
    await prepareStartStatement.execute(transaction, { ...newSession, windowStart }),
  );
  if (activeSession) {
    return activeSession;
  }
  if (isKnownId) {
    throw new ApiError('session_finished', 'id belongs to a session that has finished');
  }
  if (recentStartCount >= maxCount) {
    const delayMs = oldestRecentStartAt.getTime() - windowStart.getTime();
    throw createRateLimitError(limits, 'sessionStartsPerUser', delayMs);
  }
  return null;
}

async function createSession(
  { jobQueue, pushChannels }: ServerContext,
  transaction: Transaction,
  newSession: NewSession,
): Promise<SessionRow> {
  const { userId, id, startedAt, endsAt } = newSession;
  const platforms = listPlatformChannels(pushChannels).map(({ platform }) => platform);
  const rows = await insertSessionStatement.execute(transaction, { ...newSession, platforms });
  await enqueuePushJobs(jobQueue, transaction, getSingleRow(rows));
  await notifyUserAndMutuals(transaction, userId);
  return { id, startedAtMs: startedAt.getTime(), endsAtMs: endsAt.getTime() };
}

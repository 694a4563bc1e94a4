import { MS_PER_MINUTE } from '@awake-now/protocol';

import { describeError } from '../errors/describe-error';
import { deleteExpiredCodes } from '../features/auth/verification-codes';
import { deleteFinishedSessions, expireSessions } from '../features/awake-sessions/session-expiry';
import { deleteExpiredReports } from '../features/problem-reports/problem-reports';
import { truncateRegistrationTimes } from '../features/push/device-token-queries';
import { deleteExpiredCounters } from '../rate-limits/rate-limits';
import type { ServerContext } from '../server-context';

const QUEUE_NAME = 'expiry';
const EVERY_MINUTE_CRON = '* * * * *';
const JOB_TIMEOUT_SECONDS = 60;

/**
 * How long a record that a user was awake is kept, to detect replays and count starts. It must be
 * gone within an hour, so this leaves five minutes for the job's interval and for failed runs.
 */
const ACTIVITY_RETENTION_MS = 55 * MS_PER_MINUTE;

/** Marks elapsed sessions as expired and deletes every record that is past its retention period. */
export async function runExpiryJob(context: ServerContext): Promise<void> {
  const cutoffTime = new Date(context.clock.getTimeMs() - ACTIVITY_RETENTION_MS);
  await expireSessions(context);
  await deleteFinishedSessions(context, cutoffTime);
  await truncateRegistrationTimes(context.database, cutoffTime);
  await deleteExpiredCodes(context);
  await deleteExpiredReports(context);
  await deleteExpiredCounters(context.database);
}

/** However many processes call this, one of them runs the job each minute. */
export async function scheduleExpiryJob(context: ServerContext): Promise<void> {
  const { jobQueue, logger } = context;
  await jobQueue.createQueue(QUEUE_NAME, {
    policy: 'stately',
    retryLimit: 0,
    expireInSeconds: JOB_TIMEOUT_SECONDS,
  });
  await jobQueue.schedule(QUEUE_NAME, EVERY_MINUTE_CRON);
  await jobQueue.work(QUEUE_NAME, () =>
    // pg-boss would store a thrown error, whose message may quote query parameters.
    runExpiryJob(context).catch((error: unknown) => {
      logger.error(describeError(error), 'Expiry job failed');
    }),
  );
}

import { MS_PER_DAY, type ProblemReport } from '@awake-now/protocol';

import { runTransaction } from '../../database/transaction';
import { consumeRateLimit } from '../../rate-limits/rate-limits';
import { getCurrentTime, type ServerContext } from '../../server-context';
import type { Caller } from '../auth/caller';
import { lockCaller } from '../auth/user-locks';
import { deleteReportsUpTo, insertProblemReport } from './problem-report-queries';

const RETENTION_MS = 90 * MS_PER_DAY;

/** A repeated id stores nothing and does not count against the limit. */
export function submitProblemReport(
  context: ServerContext,
  caller: Caller,
  report: ProblemReport,
): Promise<void> {
  const row = { ...report, userId: caller.userId, createdOn: getCurrentTime(context) };
  return runTransaction(context.database, async (transaction) => {
    await lockCaller(transaction, caller);
    if (await insertProblemReport(transaction, row)) {
      await consumeRateLimit(context, transaction, {
        limitName: 'problemReportsPerNumber',
        subjectHmac: caller.phoneHmac,
      });
    }
  });
}

export function deleteExpiredReports({ database, clock }: ServerContext): Promise<void> {
  return deleteReportsUpTo(database, new Date(clock.getTimeMs() - RETENTION_MS));
}

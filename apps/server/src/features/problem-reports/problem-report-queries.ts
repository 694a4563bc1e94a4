import type { ProblemReport } from '@awake-now/protocol';
import { desc, lte } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../database/database';
import { problemReports } from '../../database/schema';

/** Only the date is stored, so `createdOn` is midnight UTC. */
export type StoredProblemReport = ProblemReport & { createdOn: Date };

/** Returns every report, newest first, without the id of its sender. */
export function listProblemReports(database: Queryable): Promise<StoredProblemReport[]> {
  const { id, createdOn, appVersion, osVersion, deviceModel, errorCodes, note } = problemReports;
  return database
    .select({ id, createdOn, appVersion, osVersion, deviceModel, errorCodes, note })
    .from(problemReports)
    .orderBy(desc(createdOn), id);
}

/** Returns false if the user has already sent a report with this id. */
export async function insertProblemReport(
  transaction: Transaction,
  report: typeof problemReports.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(problemReports)
    .values(report)
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function deleteReportsUpTo(database: Queryable, cutoffTime: Date): Promise<void> {
  await database.delete(problemReports).where(lte(problemReports.createdOn, cutoffTime));
}

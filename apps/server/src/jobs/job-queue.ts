import { PgBoss, type Db } from 'pg-boss';

import { computeSha256 } from '../crypto/digests';
import type { Transaction } from '../database/database';
import { describeError } from '../errors/describe-error';
import type { ServerDependencies } from '../server-dependencies';

const MAX_CONNECTION_COUNT = 4;
const STOP_TIMEOUT_MS = 15_000;
/** How often pg-boss looks for the jobs of a process that has died. */
const SUPERVISE_INTERVAL_SECONDS = 5;
/** How often pg-boss deletes the finished jobs that are past their queue's `deleteAfterSeconds`. */
const MAINTENANCE_INTERVAL_SECONDS = 60;

export function createJobQueue({ databaseUrl, logger }: ServerDependencies): PgBoss {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    registerInstance: false,
  });
  jobQueue.on('error', (error) => logger.error(describeError(error), 'Job queue operation failed'));
  return jobQueue;
}

export function stopJobQueue(jobQueue: PgBoss): Promise<void> {
  return jobQueue.stop({ timeout: STOP_TIMEOUT_MS });
}

/** Returns pg-boss's `db` option, which runs its statements, prepared, in `transaction`. */
export function createJobQueueAdapter({ $client }: Transaction): Db {
  return {
    executeSql: (text, values) =>
      $client.query({ name: computeSha256(text).toString('base64url'), text, values }),
  };
}

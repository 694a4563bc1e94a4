import type { PoolConfig } from 'pg';
import { PgBoss, type ConstructorOptions, type Db } from 'pg-boss';

import { computeSha256 } from '../crypto/digests';
import type { Transaction } from '../database/database';
import { QUERY_TIMEOUT_MS } from '../database/open-database';
import { describeError } from '../errors/describe-error';
import type { ServerDependencies } from '../server-dependencies';

const MAX_CONNECTION_COUNT = 4;
const STOP_TIMEOUT_MS = 15_000;
/** How often pg-boss looks for the jobs of a terminated process. */
const SUPERVISE_INTERVAL_SECONDS = 5;
/** How often pg-boss deletes the finished jobs that are past their queue's `deleteAfterSeconds`. */
const MAINTENANCE_INTERVAL_SECONDS = 60;

export function createJobQueue({ databaseUrl, logger }: ServerDependencies): PgBoss {
  // pg-boss passes its options on to its connection pool.
  const options: ConstructorOptions & PoolConfig = {
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    // Otherwise a connection that is dropped without a TCP reset blocks its worker indefinitely.
    query_timeout: QUERY_TIMEOUT_MS,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISE_INTERVAL_SECONDS,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    registerInstance: false,
  };
  const jobQueue = new PgBoss(options);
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

import {
  devicePlatformSchema,
  DURATION_OPTIONS_MINUTES,
  type DevicePlatform,
} from '@awake-now/protocol';
import type { PgBoss } from 'pg-boss';

import type { Transaction } from '../../database/database';
import { createJobQueueAdapter } from '../../jobs/job-queue';

const MAX_SESSION_DURATION_SECONDS = Math.max(...DURATION_OPTIONS_MINUTES) * 60;
const JOB_RETRY_DELAY_SECONDS = 5;

/**
 * A job has no payload: its id is a session key. It is retried for as long as that session has
 * pending deliveries, whose rows decide when and how often a push is attempted.
 */
const QUEUE_OPTIONS = {
  notify: true,
  heartbeatSeconds: 10,
  // A retry replaces the job's row, so a concurrent `deletePushJobs` can miss it. By default that
  // row, which holds the session's start time, would then be kept for a week.
  deleteAfterSeconds: 600,
  retryDelay: JOB_RETRY_DELAY_SECONDS,
  retryLimit: MAX_SESSION_DURATION_SECONDS / JOB_RETRY_DELAY_SECONDS,
};

/** Each platform has its own queue and workers, so that a slow provider cannot delay the other. */
export function getPushQueueName(platform: DevicePlatform): string {
  return `push-${platform}`;
}

export async function createPushQueues(jobQueue: PgBoss): Promise<void> {
  for (const platform of devicePlatformSchema.options) {
    await jobQueue.createQueue(getPushQueueName(platform), QUEUE_OPTIONS);
  }
}

export async function enqueuePushJobs(
  jobQueue: PgBoss,
  transaction: Transaction,
  { sessionKey, platforms }: { sessionKey: string; platforms: DevicePlatform[] },
): Promise<void> {
  const options = { id: sessionKey, db: createJobQueueAdapter(transaction) };
  for (const platform of platforms) {
    await jobQueue.send(getPushQueueName(platform), null, options);
  }
}

export async function deletePushJobs(
  jobQueue: PgBoss,
  transaction: Transaction,
  sessionKeys: string[],
): Promise<void> {
  if (sessionKeys.length === 0) {
    return;
  }
  const options = { db: createJobQueueAdapter(transaction) };
  for (const platform of devicePlatformSchema.options) {
    await jobQueue.deleteJob(getPushQueueName(platform), sessionKeys, options);
  }
}

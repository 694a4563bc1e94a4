import type { Job, JobResult } from 'pg-boss';

import { describeError } from '../../errors/describe-error';
import type { ServerContext } from '../../server-context';
import { deliverPushes } from './deliver-pushes';
import { listPendingSessionKeys } from './delivery-queries';
import { listPlatformChannels, type PlatformChannel } from './platform-channels';
import { getPushQueueName } from './push-queues';

/** A new job wakes every worker of every process, so few workers take large batches. */
export const WORKER_OPTIONS = {
  localConcurrency: 2,
  batchSize: 100,
  burstWhenBatchFull: true,
  pollingIntervalSeconds: 0.5,
  notifyPollingIntervalSeconds: 1,
  perJobResults: true,
} as const;

export async function startPushWorkers(context: ServerContext): Promise<void> {
  for (const platformChannel of listPlatformChannels(context.pushChannels)) {
    const queueName = getPushQueueName(platformChannel.platform);
    await context.jobQueue.work(queueName, WORKER_OPTIONS, (jobs) =>
      handleJobs(context, platformChannel, jobs),
    );
  }
}

/** Does the workers' job once, without pg-boss's schedule, which follows the database's clock. */
export async function runPushJobs(context: ServerContext): Promise<void> {
  await Promise.all(
    listPlatformChannels(context.pushChannels).map(async (platformChannel) => {
      const sessionKeys = await listPendingSessionKeys(context.database, platformChannel.platform);
      await deliverPushes(context, platformChannel, sessionKeys);
    }),
  );
}

/** Reports a job as failed, so that pg-boss retries it, while its session has pending deliveries. */
async function handleJobs(
  context: ServerContext,
  platformChannel: PlatformChannel,
  jobs: Job<unknown>[],
): Promise<JobResult[]> {
  const sessionKeys = jobs.map((job) => job.id);
  const { platform } = platformChannel;
  try {
    await deliverPushes(context, platformChannel, sessionKeys);
    const pendingKeys = await listPendingSessionKeys(context.database, platform, sessionKeys);
    return sessionKeys.map((id) => ({
      id,
      status: pendingKeys.includes(id) ? 'failed' : 'completed',
    }));
  } catch (error) {
    // pg-boss would store a thrown error, whose message may quote query parameters.
    context.logger.error({ ...describeError(error), platform }, 'Push job failed');
    return sessionKeys.map((id) => ({ id, status: 'failed' }));
  }
}

import type { FastifyInstance } from 'fastify';

import { closeDatabase, openDatabase } from './database/open-database';
import { listenForCircleChanges } from './features/circle/circle-changes';
import { createCircleSubscriptions } from './features/circle/circle-subscriptions';
import { createLocalMinuteResolver } from './features/push/local-minute';
import { createPushQueues } from './features/push/push-queues';
import { runPushJobs, startPushWorkers } from './features/push/push-workers';
import { createApp } from './http/create-app';
import { runExpiryJob, scheduleExpiryJob } from './jobs/expiry-job';
import { createJobQueue, stopJobQueue } from './jobs/job-queue';
import { createRequestLimiter } from './rate-limits/rate-limits';
import type { ServerContext } from './server-context';
import type { ServerDependencies } from './server-dependencies';

export interface Server {
  /** Neither ready nor listening, so the caller can still register plugins. */
  app: FastifyInstance;
  /** Starts the push workers and the scheduled expiry job. */
  startJobs: () => Promise<void>;
  /** Attempts every push delivery that is due at the clock's time. */
  runPushJobs: () => Promise<void>;
  runExpiryJob: () => Promise<void>;
  /** Releases waiting polls, finishes requests and jobs in progress, and closes all connections. */
  stop: () => Promise<void>;
}

/** Migrates the database and assembles the server. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const context = await createContext(dependencies);
  try {
    return await assembleServer(context);
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}

async function createContext(dependencies: ServerDependencies): Promise<ServerContext> {
  return {
    ...dependencies,
    database: await openDatabase(dependencies),
    jobQueue: createJobQueue(dependencies),
    circleSubscriptions: createCircleSubscriptions(),
    requestLimiter: createRequestLimiter(dependencies.limits),
    getLocalMinute: createLocalMinuteResolver(),
  };
}

async function closeContext({ jobQueue, database }: ServerContext): Promise<void> {
  await stopJobQueue(jobQueue);
  await closeDatabase(database);
}

async function assembleServer(context: ServerContext): Promise<Server> {
  const { jobQueue, circleSubscriptions } = context;
  const app = await createApp(context);
  await jobQueue.start();
  await createPushQueues(jobQueue);
  const listener = await listenForCircleChanges(jobQueue, circleSubscriptions);
  app.addHook('preClose', (done) => {
    circleSubscriptions.closeAll();
    done();
  });
  app.addHook('onClose', async () => {
    await listener.close();
    await closeContext(context);
  });
  return {
    app,
    startJobs: async () => {
      await startPushWorkers(context);
      await scheduleExpiryJob(context);
    },
    runPushJobs: () => runPushJobs(context),
    runExpiryJob: () => runExpiryJob(context),
    stop: () => app.close(),
  };
}

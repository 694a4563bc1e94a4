import type { PgBoss } from 'pg-boss';
import type { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Database } from './database/database';
import type { CircleSubscriptions } from './features/circle/circle-subscriptions';
import type { LocalMinuteResolver } from './features/push/local-minute';
import type { ServerDependencies } from './server-dependencies';

/** The dependencies, plus the resources that `createServer` creates once per process. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  jobQueue: PgBoss;
  circleSubscriptions: CircleSubscriptions;
  requestLimiter: RateLimiterMemory;
  getLocalMinute: LocalMinuteResolver;
}

export function getCurrentTime({ clock }: ServerContext): Date {
  return new Date(clock.getTimeMs());
}

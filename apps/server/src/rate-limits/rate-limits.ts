import { MS_PER_SECOND, systemClock, type Limits, type RateLimit } from '@awake-now/protocol';
import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Queryable } from '../database/database';
import { rateLimitCounters } from '../database/schema';
import { createRetryAfterError, type ApiError } from '../errors/api-error';
import type { ServerDependencies } from '../server-dependencies';

type RateLimitName = {
  [Name in keyof Limits]: Limits[Name] extends RateLimit ? Name : never;
}[keyof Limits];

interface Consumption {
  limitName: RateLimitName;
  /** The HMAC of the phone number or IP address that the limit applies to. */
  subjectHmac: Buffer;
  unitCount?: number;
}

/**
 * Adds to a counter that all processes share, and throws `rate_limited` past its limit. Windows end
 * on the UTC hour or day: one that began with the first request would record that request's time.
 */
export async function consumeRateLimit(
  { limits, clock }: Pick<ServerDependencies, 'limits' | 'clock'>,
  database: Queryable,
  { limitName, subjectHmac, unitCount = 1 }: Consumption,
): Promise<void> {
  const { maxCount, windowSeconds } = limits[limitName];
  const elapsedSeconds = Math.floor(clock.getTimeMs() / MS_PER_SECOND) % windowSeconds;
  // The limiter is stateless. Creating it per call lets it join the caller's transaction.
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: maxCount,
    duration: windowSeconds - elapsedSeconds,
  });
  await mapRejection(
    limiter.consume(subjectHmac.toString('base64url'), unitCount),
    limits,
    limitName,
  );
}

export function createRequestLimiter({ requestsPerUser }: Limits): RateLimiterMemory {
  return new RateLimiterMemory({
    points: requestsPerUser.maxCount,
    duration: requestsPerUser.windowSeconds,
  });
}

/** Counts one authenticated request in this process's memory. */
export function consumeRequestLimit(
  requestLimiter: RateLimiterMemory,
  limits: Limits,
  userId: string,
): Promise<void> {
  return mapRejection(requestLimiter.consume(userId), limits, 'requestsPerUser');
}

export function createRateLimitError(
  limits: Limits,
  limitName: RateLimitName,
  delayMs: number,
): ApiError {
  const { maxCount, windowSeconds } = limits[limitName];
  const reason = `${limitName} exceeded; the maximum is ${maxCount} in ${windowSeconds} s`;
  return createRetryAfterError('rate_limited', reason, delayMs);
}

/** rate-limiter-flexible takes no clock, so its windows are in system time. */
export async function deleteExpiredCounters(database: Queryable): Promise<void> {
  await database
    .delete(rateLimitCounters)
    .where(lte(rateLimitCounters.expiresAtMs, systemClock.getTimeMs()));
}

async function mapRejection(
  consumption: Promise<RateLimiterRes>,
  limits: Limits,
  limitName: RateLimitName,
): Promise<void> {
  try {
    await consumption;
  } catch (error) {
    throw error instanceof RateLimiterRes
      ? createRateLimitError(limits, limitName, error.msBeforeNext)
      : error;
  }
}

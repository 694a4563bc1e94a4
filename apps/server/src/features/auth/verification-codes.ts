import { randomInt, timingSafeEqual } from 'node:crypto';

import { MS_PER_MINUTE, MS_PER_SECOND, VERIFICATION_CODE_LENGTH } from '@awake-now/protocol';

import { computeHmac } from '../../crypto/digests';
import type { Transaction } from '../../database/database';
import { ApiError, createRetryAfterError } from '../../errors/api-error';
import { consumeRateLimit } from '../../rate-limits/rate-limits';
import { getCurrentTime, type ServerContext } from '../../server-context';
import {
  deleteCodesUpTo,
  deleteStoredCode,
  lockStoredCode,
  upsertStoredCode,
  type StoredCode,
} from './verification-code-queries';

/** Replaces the number's code with a new one, and returns it. */
export async function issueCode(
  context: ServerContext,
  transaction: Transaction,
  phoneHmac: Buffer,
): Promise<string> {
  const previousCode = await lockStoredCode(transaction, phoneHmac);
  assertNoLockout(context, previousCode);
  assertResendIntervalElapsed(context, previousCode);
  await consumeRateLimit(context, transaction, {
    limitName: 'codeRequestsPerNumber',
    subjectHmac: phoneHmac,
  });
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  await upsertStoredCode(transaction, {
    phoneHmac,
    codeHmac: computeCodeHmac(context, phoneHmac, code),
    issuedAt: getCurrentTime(context),
    failedAttemptCount: 0,
    lockedUntil: null,
  });
  return code;
}

/**
 * Deletes the number's code if it equals `code`. For a mismatch it returns the error instead of
 * throwing it, because the transaction must commit the failed attempt.
 */
export async function consumeCode(
  context: ServerContext,
  transaction: Transaction,
  phoneHmac: Buffer,
  code: string,
): Promise<ApiError | undefined> {
  const storedCode = await lockStoredCode(transaction, phoneHmac);
  assertNoLockout(context, storedCode);
  if (!storedCode || !isUsable(context, storedCode)) {
    throw new ApiError('code_expired', 'phoneNumber has no valid code; request a new one');
  }
  if (!timingSafeEqual(storedCode.codeHmac, computeCodeHmac(context, phoneHmac, code))) {
    return recordFailedAttempt(context, transaction, storedCode);
  }
  await deleteStoredCode(transaction, phoneHmac);
  return undefined;
}

export function deleteExpiredCodes({ database, clock, limits }: ServerContext): Promise<void> {
  // A lockout can begin at the very end of a code's lifetime.
  const retentionMs =
    limits.codeLifetimeMinutes * MS_PER_MINUTE + limits.codeLockoutSeconds * MS_PER_SECOND;
  return deleteCodesUpTo(database, new Date(clock.getTimeMs() - retentionMs));
}

async function recordFailedAttempt(
  { clock, limits }: ServerContext,
  transaction: Transaction,
  storedCode: StoredCode,
): Promise<ApiError> {
  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  const remainingAttemptCount = limits.maxCodeAttemptCount - failedAttemptCount;
  const lockoutMs = limits.codeLockoutSeconds * MS_PER_SECOND;
  const lockedUntil = remainingAttemptCount > 0 ? null : new Date(clock.getTimeMs() + lockoutMs);
  await upsertStoredCode(transaction, { ...storedCode, failedAttemptCount, lockedUntil });
  return lockedUntil
    ? createLockoutError(lockoutMs)
    : new ApiError('code_invalid', 'verificationCode is incorrect', { remainingAttemptCount });
}

function isUsable(
  { clock, limits }: ServerContext,
  { issuedAt, lockedUntil }: StoredCode,
): boolean {
  const ageMs = clock.getTimeMs() - issuedAt.getTime();
  return lockedUntil === null && ageMs < limits.codeLifetimeMinutes * MS_PER_MINUTE;
}

function assertNoLockout({ clock }: ServerContext, storedCode: StoredCode | undefined): void {
  const remainingMs = (storedCode?.lockedUntil?.getTime() ?? 0) - clock.getTimeMs();
  if (remainingMs > 0) {
    throw createLockoutError(remainingMs);
  }
}

function assertResendIntervalElapsed(
  { clock, limits }: ServerContext,
  storedCode: StoredCode | undefined,
): void {
  if (!storedCode) {
    return;
  }
  const intervalSeconds = limits.codeResendIntervalSeconds;
  const ageMs = clock.getTimeMs() - storedCode.issuedAt.getTime();
  const remainingMs = intervalSeconds * MS_PER_SECOND - ageMs;
  if (remainingMs > 0) {
    const reason = `phoneNumber was issued a code less than ${intervalSeconds} s ago`;
    throw createRetryAfterError('rate_limited', reason, remainingMs);
  }
}

function createLockoutError(remainingMs: number): ApiError {
  return createRetryAfterError(
    'code_locked',
    'phoneNumber has too many failed attempts',
    remainingMs,
  );
}

function computeCodeHmac(context: ServerContext, phoneHmac: Buffer, code: string): Buffer {
  return computeHmac(context, 'code', `${phoneHmac.toString('hex')}:${code}`);
}

import { MS_PER_SECOND } from '@awake-now/protocol';
import { z } from 'zod';

import type { PushResult } from '../features/push/push-channel';
import { HTTP_STATUS_TOO_MANY_REQUESTS, isTransientStatus } from './push-attempt';

/** FCM requires this delay after QUOTA_EXCEEDED. */
const MIN_QUOTA_RETRY_DELAY_SECONDS = 60;

const errorBodySchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** Consumes the body of `response`, which releases its connection. */
export async function classifyFcmResponse(
  response: Response,
  currentTimeMs: number,
): Promise<PushResult> {
  // A load balancer in front of FCM responds with HTML.
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) {
    return { status: 'sent' };
  }
  const reason = getErrorReason(body) ?? `HTTP_${response.status}`;
  // A wrong project id is also a 404, so the status alone must not delete a token.
  if (reason === 'UNREGISTERED') {
    return { status: 'unregistered' };
  }
  if (!isTransientStatus(response.status)) {
    return { status: 'rejected', reason };
  }
  const retryAfterSeconds = getRetryAfterSeconds(response, currentTimeMs);
  return { status: 'failed', reason, retryAfterSeconds };
}

function getErrorReason(body: unknown): string | undefined {
  const error = errorBodySchema.safeParse(body).data?.error;
  return error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status;
}

function getRetryAfterSeconds(response: Response, currentTimeMs: number): number | undefined {
  const delaySeconds = parseRetryAfter(response.headers.get('retry-after') ?? '', currentTimeMs);
  return response.status === HTTP_STATUS_TOO_MANY_REQUESTS
    ? Math.max(delaySeconds ?? 0, MIN_QUOTA_RETRY_DELAY_SECONDS)
    : delaySeconds;
}

/** `headerValue` is a number of seconds or an HTTP date. */
function parseRetryAfter(headerValue: string, currentTimeMs: number): number | undefined {
  if (/^\d+$/.test(headerValue)) {
    return Number(headerValue);
  }
  const delayMs = Date.parse(headerValue) - currentTimeMs;
  return delayMs > 0 ? Math.ceil(delayMs / MS_PER_SECOND) : undefined;
}

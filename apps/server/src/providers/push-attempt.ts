import type { PushResult } from '../features/push/push-channel';

export const TIMEOUT_REASON = 'ETIMEDOUT';
export const HTTP_STATUS_TOO_MANY_REQUESTS = 429;
const MIN_SERVER_ERROR_STATUS = 500;

/** Runs `sendRequest` as `sendPush` requires: resolves within `timeoutMs` and never rejects. */
export async function runPushAttempt(
  sendRequest: (signal: AbortSignal) => Promise<PushResult>,
  timeoutMs: number,
): Promise<PushResult> {
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeoutResult = new Promise<PushResult>((resolve) => {
    timer = setTimeout(() => {
      resolve({ status: 'failed', reason: TIMEOUT_REASON });
      abortController.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([sendRequest(abortController.signal), timeoutResult]);
  } catch (error) {
    return buildTransportFailure(error);
  } finally {
    clearTimeout(timer);
  }
}

export function isTransientStatus(httpStatus: number): boolean {
  return httpStatus === HTTP_STATUS_TOO_MANY_REQUESTS || httpStatus >= MIN_SERVER_ERROR_STATUS;
}

/** Reports only a code of `error`, since its message may hold a token. */
export function buildTransportFailure(error: unknown): PushResult {
  return { status: 'failed', reason: findInnermostCode(error) ?? 'TRANSPORT_ERROR' };
}

function findInnermostCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  const code = 'code' in error && typeof error.code === 'string' ? error.code : undefined;
  return findInnermostCode(error.cause) ?? code;
}

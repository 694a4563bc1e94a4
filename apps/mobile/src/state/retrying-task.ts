import { isTransientError } from '../errors/app-error';
import { getBackoffDelayMs } from './backoff';

export interface TaskScope {
  /** Aborted when the user's services close. No attempt starts after that. */
  signal: AbortSignal;
  recordError: (error: unknown) => void;
}

/**
 * Returns a function that runs `operation` in the background and retries transient failures with
 * backoff. Runs never overlap: calls made during a run cause one further run.
 */
export function createRetryingTask(operation: () => Promise<void>, scope: TaskScope): () => void {
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptOperation(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await operation();
      failureCount = 0;
    } catch (error) {
      scope.recordError(error);
      if (isTransientError(error) && !scope.signal.aborted) {
        failureCount += 1;
        retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
      }
    }
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !scope.signal.aborted) {
      isRunRequested = false;
      await attemptOperation();
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRunRequested = true;
    if (!isRunning) {
      void runWhileRequested();
    }
  }

  scope.signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return requestRun;
}

import type { CircleResponse } from '@awake-now/protocol';

import type { ApiClient } from '../../api/api-client';
import { getBackoffDelayMs } from '../../state/backoff';

interface PollOptions {
  api: Pick<ApiClient, 'getCircle' | 'pollCircle'>;
  signal: AbortSignal;
  onCircle: (response: CircleResponse) => void;
  onUnreachable: () => void;
}

/** Reads the circle, then long-polls for changes. No callback runs once `signal` is aborted. */
export function startCirclePoll({ api, signal, onCircle, onUnreachable }: PollOptions): void {
  let knownVersion: string | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestCircle(): void {
    const request =
      knownVersion === null ? api.getCircle(signal) : api.pollCircle(knownVersion, signal);
    request.then(handleResponse, handleFailure);
  }

  function handleResponse(response: CircleResponse | undefined): void {
    if (signal.aborted) {
      return;
    }
    // A plain read does not reset the backoff: a network may pass reads but drop every long poll.
    if (knownVersion !== null) {
      failureCount = 0;
    }
    if (response) {
      knownVersion = response.circleVersion;
      onCircle(response);
    }
    requestCircle();
  }

  function handleFailure(): void {
    if (signal.aborted) {
      return;
    }
    // Idle connections are dropped routinely, so only a failed plain read counts as offline.
    if (knownVersion === null) {
      onUnreachable();
    }
    knownVersion = null;
    failureCount += 1;
    retryTimer = setTimeout(requestCircle, getBackoffDelayMs(failureCount));
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  requestCircle();
}

import { sendRequest, type HttpRequest } from '@awake-now/mobile/src/api/http-client';
import type { Fetch } from '@awake-now/mobile/src/platform/app-dependencies';

import { serverStateSchema, type ServerState } from './control-protocol';

export interface ControlClient {
  getState: () => Promise<ServerState>;
  /** Sets how far the server's clock runs ahead of the system clock. */
  setClockOffset: (clockOffsetMs: number) => Promise<ServerState>;
  /** Runs the push jobs that are due, then the expiry job. */
  runJobs: () => Promise<ServerState>;
}

export function createControlClient(controlUrl: string, baseFetch: Fetch = fetch): ControlClient {
  function requestState(
    request: Omit<HttpRequest<ServerState>, 'responseSchema'>,
  ): Promise<ServerState> {
    return sendRequest(
      { apiUrl: controlUrl, fetch: baseFetch },
      { ...request, responseSchema: serverStateSchema },
    );
  }

  return {
    getState: () => requestState({ method: 'GET', path: '/state' }),
    setClockOffset: (clockOffsetMs) =>
      requestState({ method: 'PUT', path: '/clock', body: { clockOffsetMs } }),
    runJobs: () => requestState({ method: 'POST', path: '/jobs' }),
  };
}

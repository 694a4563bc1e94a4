import type { Fetch } from '@awake-now/mobile/src/platform/app-dependencies';
import type { NetworkMonitor } from '@awake-now/mobile/src/platform/network-monitor';
import type { ErrorResponse } from '@awake-now/protocol';

import { createEventEmitter } from './event-emitter';

interface RecordedRequest {
  /** The method and path without the query, as in `POST /sessions`. */
  route: string;
  url: string;
  headers: RequestInit['headers'];
  body: string | undefined;
  /** Set once the app has received a response. */
  responseStatus?: number;
}

/** A string must equal the request's `route`. */
type RoutePattern = string | RegExp;
type RemoveInterceptor = () => void;
type RequestHandler = (
  forwardRequest: () => Promise<Response>,
  signal: AbortSignal,
) => Promise<Response>;

interface Interceptor {
  pattern: RoutePattern;
  handleRequest: RequestHandler;
}

export interface FakeNetwork extends NetworkMonitor {
  fetch: Fetch;
  /** Every request that the app sent while online, intercepted or not. */
  requests: RecordedRequest[];
  isOnline: () => boolean;
  /** Going offline also fails the requests in flight. */
  setOnline: (isOnline: boolean) => void;
  /** Keeps matching requests pending. Removing the interceptor forwards them to the server. */
  holdRequests: (pattern: RoutePattern) => RemoveInterceptor;
  /** Fails matching requests before they reach the server. */
  failRequests: (pattern: RoutePattern) => RemoveInterceptor;
  /** Fails matching requests after the server has handled them. */
  dropResponses: (pattern: RoutePattern) => RemoveInterceptor;
  /** Responds instead of the server, with `body` as raw text (such as HTML) or as a JSON error. */
  stubResponses: (
    pattern: RoutePattern,
    response: { status: number; body: string | ErrorResponse },
  ) => RemoveInterceptor;
}

/** Wraps `baseFetch`. Where several interceptors match a request, the newest handles it. */
export function createFakeNetwork(baseFetch: Fetch): FakeNetwork {
  const requests: RecordedRequest[] = [];
  const interceptors = new Set<Interceptor>();
  const connectionChanges = createEventEmitter<boolean>();
  let connection = new AbortController();

  async function sendRequest(url: string, options: RequestInit): Promise<Response> {
    const signal = options.signal
      ? AbortSignal.any([connection.signal, options.signal])
      : connection.signal;
    signal.throwIfAborted();
    const route = `${options.method ?? 'GET'} ${new URL(url).pathname}`;
    // The app sends only JSON text.
    const body = options.body as string | undefined;
    const request: RecordedRequest = { route, url, headers: options.headers, body };
    requests.push(request);

    const forwardRequest = (): Promise<Response> => baseFetch(url, { ...options, signal });
    const interceptor = [...interceptors].findLast(({ pattern }) => isRouteMatch(route, pattern));
    const response = await (interceptor
      ? interceptor.handleRequest(forwardRequest, signal)
      : forwardRequest());
    request.responseStatus = response.status;
    return response;
  }

  function addInterceptor(pattern: RoutePattern, handleRequest: RequestHandler): RemoveInterceptor {
    const interceptor = { pattern, handleRequest };
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  return {
    fetch: sendRequest,
    requests,
    subscribeToChanges: connectionChanges.subscribe,
    isOnline: () => !connection.signal.aborted,
    setOnline: (isOnline) => {
      if (!isOnline) {
        connection.abort(createNetworkError());
      } else if (connection.signal.aborted) {
        connection = new AbortController();
      }
      connectionChanges.emitEvent(isOnline);
    },
    holdRequests: (pattern) => {
      const releaseEvents = createEventEmitter<undefined>();
      const releaseEvent = new Promise((resolve) => releaseEvents.subscribe(resolve));
      const removeInterceptor = addInterceptor(pattern, async (forwardRequest, signal) => {
        await Promise.race([releaseEvent, waitForAbort(signal)]);
        return forwardRequest();
      });
      return () => {
        removeInterceptor();
        releaseEvents.emitEvent(undefined);
      };
    },
    failRequests: (pattern) => addInterceptor(pattern, () => Promise.reject(createNetworkError())),
    dropResponses: (pattern) =>
      addInterceptor(pattern, async (forwardRequest) => {
        const response = await forwardRequest();
        await response.text();
        throw createNetworkError();
      }),
    stubResponses: (pattern, { status, body }) => {
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      return addInterceptor(pattern, () => Promise.resolve(new Response(text, { status })));
    },
  };
}

function isRouteMatch(route: string, pattern: RoutePattern): boolean {
  return typeof pattern === 'string' ? route === pattern : pattern.test(route);
}

/** Returns the error with which React Native's `fetch` rejects. */
function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve) => signal.addEventListener('abort', resolve, { once: true }));
}

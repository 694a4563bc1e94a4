import { errorResponseSchema } from '@awake-now/protocol';
import type { z } from 'zod';

import { AppError } from '../errors/app-error';
import type { Fetch } from '../platform/app-dependencies';

const DEFAULT_TIMEOUT_MS = 20_000;
const STATUS_NO_CONTENT = 204;

export interface HttpClientOptions {
  apiUrl: string;
  fetch: Fetch;
  authToken?: string;
  /** Observes each failure before it is thrown. A request cancelled by `signal` is not one. */
  onError?: (error: unknown) => void;
}

export interface HttpRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** Receives `undefined` for a 204 response. */
  responseSchema: z.ZodType<Result>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface HttpResponse {
  status: number;
  isSuccessful: boolean;
  text: string;
}

/** Sends `request` and returns its validated result. Every failure is an `AppError`. */
export async function sendRequest<Result>(
  options: HttpClientOptions,
  request: HttpRequest<Result>,
): Promise<Result> {
  try {
    const response = await fetchResponse(options, request);
    if (!response.isSuccessful) {
      throw new AppError(parseBody(response, errorResponseSchema));
    }
    return parseBody(response, request.responseSchema);
  } catch (error) {
    if (!request.signal?.aborted) {
      options.onError?.(error);
    }
    throw error;
  }
}

async function fetchResponse(
  { apiUrl, fetch, authToken }: HttpClientOptions,
  { method, path, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS }: HttpRequest<unknown>,
): Promise<HttpResponse> {
  // Android's HTTP client has no timeout of its own.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(authToken && { Authorization: `Bearer ${authToken}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, isSuccessful: response.ok, text: await response.text() };
  } catch (cause) {
    const errorCode = controller.signal.aborted ? 'network_timeout' : 'network_unreachable';
    throw new AppError({ errorCode, message: `${method} request received no response` }, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** A captive portal answers with HTML and any status, so a status alone proves nothing. */
function parseBody<Body>({ status, text }: HttpResponse, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(status === STATUS_NO_CONTENT ? undefined : JSON.parse(text));
  } catch (cause) {
    const message = `Response with status ${status} does not match the protocol`;
    throw new AppError({ errorCode: 'invalid_response', message }, { cause });
  }
}

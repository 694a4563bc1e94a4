import {
  addLinkResponseSchema,
  awakeSessionSchema,
  blocksResponseSchema,
  circleResponseSchema,
  matchResponseSchema,
  pepperResponseSchema,
  settingsSchema,
  verifyCodeResponseSchema,
  type AwakeSession,
  type Block,
  type CircleResponse,
  type ContactMatch,
  type DeviceTokenRequest,
  type ProblemReport,
  type Settings,
  type SettingsPatch,
  type StartSessionRequest,
  type VerifyCodeRequest,
  type VerifyCodeResponse,
} from '@awake-now/protocol';
import { z } from 'zod';

import { sendRequest, type HttpClientOptions, type HttpRequest } from './http-client';

/** Longer than the server's longest wait, `LIMITS.maxPollTimeoutMs`. */
const POLL_TIMEOUT_MS = 45_000;

export interface ApiClient {
  requestCode: (phoneNumber: string) => Promise<void>;
  verifyCode: (request: VerifyCodeRequest) => Promise<VerifyCodeResponse>;
  signOut: () => Promise<void>;
  getPepper: () => Promise<string>;
  matchPhoneHashes: (phoneHashes: string[]) => Promise<ContactMatch[]>;
  getCircle: (signal?: AbortSignal) => Promise<CircleResponse>;
  /** Waits for a circle whose version differs. Returns undefined if the wait ends with no change. */
  pollCircle: (knownVersion: string, signal: AbortSignal) => Promise<CircleResponse | undefined>;
  /** Returns the linked user's id. */
  addLink: (phoneHash: string) => Promise<string>;
  removeLink: (userId: string) => Promise<void>;
  listBlocks: () => Promise<Block[]>;
  blockUser: (userId: string) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
  startSession: (request: StartSessionRequest) => Promise<AwakeSession>;
  endSession: (sessionId: string) => Promise<void>;
  getSettings: () => Promise<Settings>;
  updateSettings: (patch: SettingsPatch) => Promise<Settings>;
  registerDeviceToken: (request: DeviceTokenRequest) => Promise<void>;
  sendProblemReport: (report: ProblemReport) => Promise<void>;
  deleteAccount: () => Promise<void>;
}

type Method = HttpRequest<unknown>['method'];

export function createApiClient(options: HttpClientOptions): ApiClient {
  function requestJson<Result>(
    method: Method,
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: object,
  ): Promise<Result> {
    return sendRequest(options, { method, path, body, responseSchema });
  }

  function requestNoContent(method: Method, path: string, body?: object): Promise<void> {
    return requestJson(method, path, z.undefined(), body);
  }

  return {
    requestCode: (phoneNumber) => requestNoContent('POST', '/auth/request-code', { phoneNumber }),
    verifyCode: (request) => requestJson('POST', '/auth/verify', verifyCodeResponseSchema, request),
    signOut: () => requestNoContent('POST', '/auth/sign-out'),
    getPepper: async () => {
      const { pepper } = await requestJson('GET', '/contacts/pepper', pepperResponseSchema);
      return pepper;
    },
    matchPhoneHashes: async (phoneHashes) => {
      const body = { phoneHashes };
      const { matches } = await requestJson('POST', '/contacts/match', matchResponseSchema, body);
      return matches;
    },
    getCircle: (signal) =>
      sendRequest(options, {
        method: 'GET',
        path: '/circle',
        responseSchema: circleResponseSchema,
        signal,
      }),
    pollCircle: (knownVersion, signal) =>
      sendRequest(options, {
        method: 'GET',
        path: `/circle?knownVersion=${encodeURIComponent(knownVersion)}`,
        responseSchema: circleResponseSchema.optional(),
        timeoutMs: POLL_TIMEOUT_MS,
        signal,
      }),
    addLink: async (phoneHash) => {
      const { userId } = await requestJson('POST', '/links', addLinkResponseSchema, { phoneHash });
      return userId;
    },
    removeLink: (userId) => requestNoContent('DELETE', `/links/${userId}`),
    listBlocks: async () => {
      const { blocks } = await requestJson('GET', '/blocks', blocksResponseSchema);
      return blocks;
    },
    blockUser: (userId) => requestNoContent('PUT', `/blocks/${userId}`),
    unblockUser: (userId) => requestNoContent('DELETE', `/blocks/${userId}`),
    startSession: (request) => requestJson('POST', '/sessions', awakeSessionSchema, request),
    endSession: (sessionId) => requestNoContent('POST', `/sessions/${sessionId}/end`),
    getSettings: () => requestJson('GET', '/me/settings', settingsSchema),
    updateSettings: (patch) => requestJson('PATCH', '/me/settings', settingsSchema, patch),
    registerDeviceToken: (request) => requestNoContent('PUT', '/me/device-token', request),
    sendProblemReport: (report) => requestNoContent('POST', '/problem-reports', report),
    deleteAccount: () => requestNoContent('DELETE', '/me'),
  };
}

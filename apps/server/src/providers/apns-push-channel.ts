import { MS_PER_SECOND } from '@awake-now/protocol';
import apn from '@parse/node-apn';

import type { PushChannel, PushMessage, PushResult } from '../features/push/push-channel';
import {
  buildTransportFailure,
  isTransientStatus,
  runPushAttempt,
  TIMEOUT_REASON,
} from './push-attempt';
import { buildApnsPayload } from './push-payloads';

export interface ApnsOptions {
  url: string;
  /** The PEM text of the .p8 signing key. */
  signingKey: string;
  keyId: string;
  teamId: string;
  topic: string;
}

interface ApnsPushChannel extends PushChannel {
  /** Closes the HTTP/2 connection, which would keep the process running. */
  close: () => void;
}

const HTTPS_PORT = 443;
const HTTP_STATUS_GONE = 410;

/** These 4xx reasons describe the connection or the provider token, which node-apn then renews. */
const TRANSIENT_REASONS = ['IdleTimeout', 'ExpiredProviderToken'];

export function createApnsPushChannel(options: ApnsOptions, timeoutMs: number): ApnsPushChannel {
  let currentProvider = createProvider(options, timeoutMs);

  return {
    sendPush: async (message) => {
      const provider = currentProvider;
      const notification = buildNotification(message, options.topic);
      const result = await runPushAttempt(async () => {
        const [failure] = (await provider.send(notification, message.pushToken)).failed;
        return failure ? classifyFailure(failure) : { status: 'sent' };
      }, timeoutMs);

      // node-apn keeps a connection that has stopped responding, so the retry would time out too.
      const hasTimedOut = result.status === 'failed' && result.reason === TIMEOUT_REASON;
      if (hasTimedOut && provider === currentProvider) {
        currentProvider = createProvider(options, timeoutMs);
        void provider.shutdown();
      }
      return result;
    },
    close: () => void currentProvider.shutdown(),
  };
}

function createProvider(options: ApnsOptions, timeoutMs: number): apn.Provider {
  const { hostname, port } = new URL(options.url);
  return new apn.Provider({
    address: hostname,
    port: port ? Number(port) : HTTPS_PORT,
    token: { key: options.signingKey, keyId: options.keyId, teamId: options.teamId },
    // The push job owns the single retry. By default node-apn repeats a request three times.
    connectionRetryLimit: 0,
    // This only cancels the stream of an attempt that `runPushAttempt` has already abandoned.
    requestTimeout: timeoutMs + MS_PER_SECOND,
  });
}

function buildNotification(message: PushMessage, topic: string): apn.Notification {
  return new apn.Notification({
    topic,
    pushType: 'alert',
    // APNs may defer or drop a push of priority 5.
    priority: 10,
    expiry: Math.floor(message.expiresAt.getTime() / MS_PER_SECOND),
    collapseId: message.sessionId,
    rawPayload: buildApnsPayload(message),
  });
}

function classifyFailure({ status, response, error }: apn.ResponseFailure): PushResult {
  // Despite its type, `status` is a string such as "(aborted)" after some transport failures.
  if (typeof status !== 'number') {
    return buildTransportFailure(getWrappedError(error));
  }
  if (status === HTTP_STATUS_GONE) {
    const unregisteredAt = response?.timestamp ? new Date(Number(response.timestamp)) : undefined;
    return { status: 'unregistered', unregisteredAt };
  }
  // For ExpiredProviderToken and InternalServerError, node-apn sets `error` instead of `response`.
  const reason = response?.reason ?? error?.message ?? `HTTP_${status}`;
  const isTransient = isTransientStatus(status) || TRANSIENT_REASONS.includes(reason);
  return { status: isTransient ? 'failed' : 'rejected', reason };
}

/** node-apn's errors are VErrors, whose `cause` is a method. */
function getWrappedError(error: Error | undefined): unknown {
  return typeof error?.cause === 'function' ? error.cause.call(error) : error;
}

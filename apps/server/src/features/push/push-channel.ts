import type { DevicePlatform } from '@awake-now/protocol';

export interface PushMessage {
  pushToken: string;
  sessionId: string;
  /** The provider discards the push if it has not reached the phone by this time. */
  expiresAt: Date;
}

/** `reason` is a provider or transport error code. It is logged, so it never holds a token. */
export type PushResult =
  | { status: 'sent' }
  /** The token is no longer valid. APNs also reports since when. */
  | { status: 'unregistered'; unregisteredAt?: Date }
  /** A permanent rejection, which a retry would repeat. */
  | { status: 'rejected'; reason: string }
  /** A transient failure. */
  | { status: 'failed'; reason: string; retryAfterSeconds?: number };

/** Delivers pushes through one provider. */
export interface PushChannel {
  /** Makes one attempt, bounded by a timeout. Reports failures in the result and never rejects. */
  sendPush: (message: PushMessage) => Promise<PushResult>;
}

/** A platform without a channel receives no pushes. */
export type PushChannels = Partial<Record<DevicePlatform, PushChannel>>;

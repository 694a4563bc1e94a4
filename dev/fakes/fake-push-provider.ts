import type { DevicePlatform } from '@awake-now/protocol';

import type {
  PushChannel,
  PushChannels,
  PushMessage,
  PushResult,
} from '../../apps/server/src/features/push/push-channel';

export type RecordedPush = PushMessage & { platform: DevicePlatform };

type PushResponder = (push: RecordedPush) => PushResult | Promise<PushResult>;

export interface FakePushProvider {
  channels: PushChannels;
  /** Every call of `sendPush`, whatever its result. */
  attemptedPushes: RecordedPush[];
  /** The attempts whose result was `sent`. */
  sentPushes: RecordedPush[];
  /** Sets the results of the next attempts, in order. They take precedence over the responder. */
  enqueueResults: (...results: PushResult[]) => void;
  /** Replaces the default responder, which accepts every push. A promise simulates latency. */
  setResponder: (responder: PushResponder) => void;
}

/** Returns channels for both platforms that record each push instead of sending it. */
export function createFakePushProvider(): FakePushProvider {
  const attemptedPushes: RecordedPush[] = [];
  const sentPushes: RecordedPush[] = [];
  const queuedResults: PushResult[] = [];
  let getResult: PushResponder = () => ({ status: 'sent' });

  function createChannel(platform: DevicePlatform): PushChannel {
    return {
      sendPush: async (message) => {
        const push = { ...message, platform };
        attemptedPushes.push(push);
        const result = queuedResults.shift() ?? (await getResult(push));
        if (result.status === 'sent') {
          sentPushes.push(push);
        }
        return result;
      },
    };
  }

  return {
    channels: { ios: createChannel('ios'), android: createChannel('android') },
    attemptedPushes,
    sentPushes,
    enqueueResults: (...results) => {
      queuedResults.push(...results);
    },
    setResponder: (responder) => {
      getResult = responder;
    },
  };
}

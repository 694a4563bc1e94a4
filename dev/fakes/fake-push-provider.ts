import type { DevicePlatform } from '@awake-now/protocol';

import type {
  PushChannel,
  PushChannels,
  PushMessage,
  PushResult,
} from '@awake-now/server/src/features/push/push-channel';

type RecordedPush = PushMessage & { platform: DevicePlatform };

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
  /** Clears the recorded pushes, the queued results and the responder. */
  resetState: () => void;
}

const acceptPush: PushResponder = () => ({ status: 'sent' });

/** Returns channels for both platforms that record each push instead of sending it. */
export function createFakePushProvider(): FakePushProvider {
  const attemptedPushes: RecordedPush[] = [];
  const sentPushes: RecordedPush[] = [];
  const queuedResults: PushResult[] = [];
  let getResult = acceptPush;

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
    resetState: () => {
      attemptedPushes.length = 0;
      sentPushes.length = 0;
      queuedResults.length = 0;
      getResult = acceptPush;
    },
  };
}

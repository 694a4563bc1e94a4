import { extractDigits } from '@awake-now/protocol';
import type { CodeMessage } from '@awake-now/server/src/features/auth/code-mailer';
import { buildApnsPayload, buildFcmMessage } from '@awake-now/server/src/providers/push-payloads';
import type { ServerDependencies } from '@awake-now/server/src/server-dependencies';

import { createEventEmitter, type EventEmitter } from '../fakes/event-emitter';
import { createFakeCodeMailer } from '../fakes/fake-code-mailer';
import { createFakePushProvider } from '../fakes/fake-push-provider';
import { createOffsetClock, type OffsetClock } from '../fakes/offset-clock';
import type { SentCode, SentPush, ServerState } from './control-protocol';

const PAYLOAD_BUILDERS = { ios: buildApnsPayload, android: buildFcmMessage };

export interface ServerFakes extends Pick<ServerDependencies, 'codeMailer' | 'pushChannels'> {
  clock: OffsetClock;
  getState: () => ServerState;
  subscribeToCodes: EventEmitter<SentCode>['subscribe'];
}

export function createServerFakes(): ServerFakes {
  const clock = createOffsetClock();
  const codeEvents = createEventEmitter<SentCode>();
  const codeMailer = createFakeCodeMailer();
  const sentPushes: SentPush[] = [];

  const pushProvider = createFakePushProvider();
  pushProvider.setResponder((push) => {
    const { platform, pushToken, sessionId } = push;
    const payload = PAYLOAD_BUILDERS[platform](push, clock.getTimeMs());
    sentPushes.push({ platform, pushToken, sessionId, payload });
    return { status: 'sent' };
  });

  return {
    clock,
    pushChannels: pushProvider.channels,
    codeMailer: {
      sendCode: (message) => {
        codeEvents.emitEvent(buildSentCode(message));
        return codeMailer.sendCode(message);
      },
    },
    getState: () => ({
      clockOffsetMs: clock.getOffsetMs(),
      sentCodes: codeMailer.sentMessages.map(buildSentCode),
      sentPushes,
    }),
    subscribeToCodes: codeEvents.subscribe,
  };
}

function buildSentCode({ recipientAddress, verificationCode }: CodeMessage): SentCode {
  return { phoneNumber: `+${extractDigits(recipientAddress)}`, verificationCode };
}

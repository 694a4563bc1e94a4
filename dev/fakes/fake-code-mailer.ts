import type { CodeMailer, CodeMessage } from '@awake-now/server/src/features/auth/code-mailer';

export interface FakeCodeMailer extends CodeMailer {
  sentMessages: CodeMessage[];
}

/** Returns a mailer that records each message instead of sending it. */
export function createFakeCodeMailer(): FakeCodeMailer {
  const sentMessages: CodeMessage[] = [];
  return {
    sentMessages,
    sendCode: (message) => {
      sentMessages.push(message);
      return Promise.resolve();
    },
  };
}

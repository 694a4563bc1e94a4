import type { Clock, Limits } from '@awake-now/protocol';
import type { Logger } from 'pino';

import type { CodeMailer } from './features/auth/code-mailer';
import type { PushChannels } from './features/push/push-channel';

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  databaseUrl: string;
  phoneHashPepper: string;
  hmacSecret: string;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** A mail address containing `{digits}`, or null if only enrolled numbers receive codes. */
  codeRecipientTemplate: string | null;
  codeMailer: CodeMailer;
  pushChannels: PushChannels;
  clock: Clock;
  limits: Limits;
  logger: Logger;
}

import { LIMITS, type Limits } from '@awake-now/protocol';
import { pino } from 'pino';

import { createServer } from '../../../apps/server/src/create-server';
import type { ServerDependencies } from '../../../apps/server/src/server-dependencies';
import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeCodeMailer } from '../../../dev/fakes/fake-code-mailer';
import { createFakePushProvider } from '../../../dev/fakes/fake-push-provider';
import { TEST_SECRETS } from './test-secrets';

export const START_TIME = '2027-01-12T03:10:00.000Z';
/** `START_TIME`, truncated to its UTC date. */
export const START_DATE = '2027-01-12T00:00:00.000Z';

export type ServerOverrides = Partial<Omit<ServerDependencies, 'limits'>> & {
  limits?: Partial<Limits>;
};

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** Returns a server together with its fakes and its log. Its clock is stopped at `START_TIME`. */
export async function createTestServer(databaseUrl: string, overrides: ServerOverrides = {}) {
  const clock = createFakeClock(Date.parse(START_TIME));
  const codeMailer = createFakeCodeMailer();
  const pushProvider = createFakePushProvider();
  const logLines: string[] = [];
  const server = await createServer({
    ...TEST_SECRETS,
    databaseUrl,
    trustedProxies: [],
    codeRecipientTemplate: '{digits}@sms.example.com',
    codeMailer,
    pushChannels: pushProvider.channels,
    clock,
    logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
    ...overrides,
    limits: { ...LIMITS, ...overrides.limits },
  });
  return { ...server, clock, codeMailer, pushProvider, logLines };
}

import { expect, test } from 'vitest';

import { buildSession, parseTime } from '../../../../../test/support/services/service-fixture';
import { resolveOwnSessionState } from './own-session-state';

const ACTIVE = buildSession('active', '03:10', '03:40');
const EXPIRED = buildSession('expired', '02:00', '02:30');
const START = { kind: 'start', session: ACTIVE };
const END = { kind: 'end', session: ACTIVE };

test.each([
  ['no session', null, [], null, true],
  ['a confirmed session', ACTIVE, [], ACTIVE, true],
  ['an expired session', EXPIRED, [], null, true],
  ['a queued start', null, [START], ACTIVE, false],
  ['a queued start that the poll has confirmed', ACTIVE, [START], ACTIVE, true],
  ['a queued end', ACTIVE, [END], null, false],
  ['a queued end of an expired session', EXPIRED, [{ ...END, session: EXPIRED }], null, true],
])('resolves %s', (_description, confirmedSession, pendingActions, session, isConfirmed) => {
  const state = resolveOwnSessionState(confirmedSession, pendingActions, parseTime('03:20'));

  expect(state).toEqual({ session, isConfirmed });
});

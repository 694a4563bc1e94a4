import { expect, test, vi } from 'vitest';

import {
  buildError,
  createTestScope,
  deferNextCall,
  flushPromises,
  openTestDatabase,
} from '../../../../../test/support/services/service-fixture';
import { openCircleService } from './circle-service';

const MEMBER = { userId: 'maya', isMutual: true, session: null };
const RESPONSE = { circleVersion: 'v1', ownSession: null, members: [MEMBER] };

/** The first read answers with RESPONSE. Every other read stays pending unless a test scripts it. */
async function createFixture() {
  const createPendingPromise = () => new Promise(() => undefined);
  const api = {
    getCircle: vi.fn(createPendingPromise).mockResolvedValueOnce(RESPONSE),
    pollCircle: vi.fn(createPendingPromise),
    blockUser: vi.fn(),
  };
  const serverClock = { recordServerTime: vi.fn().mockResolvedValue(undefined) };
  const database = await openTestDatabase();
  const circle = await openCircleService({ api, database, serverClock, scope: createTestScope() });
  return { api, circle };
}

test('polls again with the same version after an unchanged reply', async () => {
  const { api, circle } = await createFixture();
  api.pollCircle.mockResolvedValueOnce(undefined);

  circle.startPolling();
  await flushPromises();

  expect(api.pollCircle.mock.calls.map(([version]) => version)).toEqual(['v1', 'v1']);
});

test('applies the reply to a poll', async () => {
  const { api, circle } = await createFixture();
  api.pollCircle.mockResolvedValueOnce({ ...RESPONSE, members: [] });

  circle.startPolling();
  await flushPromises();

  expect(circle.circleStore.getState().members).toEqual([]);
});

test('ignores a reply to a poll that was in flight during a block', async () => {
  const { api, circle } = await createFixture();
  const resolvePoll = deferNextCall(api.pollCircle);
  circle.startPolling();
  await flushPromises();

  await circle.blockUser(MEMBER.userId);
  resolvePoll(RESPONSE);
  await flushPromises();

  expect(circle.circleStore.getState().members).toEqual([]);
});

test('stays live when only a poll is dropped', async () => {
  const { api, circle } = await createFixture();
  api.pollCircle.mockRejectedValueOnce(buildError('network_unreachable'));

  circle.startPolling();
  await vi.runAllTimersAsync();

  expect(circle.connectionStore.getState()).toBe('live');
});

test('goes offline when the read after a dropped poll fails too', async () => {
  const { api, circle } = await createFixture();
  api.pollCircle.mockRejectedValueOnce(buildError('network_unreachable'));
  api.getCircle.mockRejectedValueOnce(buildError('network_unreachable'));

  circle.startPolling();
  await vi.runAllTimersAsync();

  expect(circle.connectionStore.getState()).toBe('offline');
});

test('does not retry a dropped poll after polling has stopped', async () => {
  const { api, circle } = await createFixture();
  api.pollCircle.mockRejectedValueOnce(buildError('network_unreachable'));
  circle.startPolling();
  await flushPromises();

  circle.stopPolling();
  await vi.runAllTimersAsync();

  expect(api.getCircle).toHaveBeenCalledTimes(1);
});

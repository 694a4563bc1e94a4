import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createFakeClock } from '../../../../../dev/fakes/fake-clock';
import {
  buildError,
  buildSession,
  createTestScope,
  deferNextCall,
  flushPromises,
  openTestDatabase,
  parseTime,
} from '../../../../../test/support/services/service-fixture';
import { openAwakeSessionService } from './awake-session-service';

const SERVER_SESSION = buildSession(randomUUID(), '03:00', '04:00');

async function createFixture(confirmedSession = null) {
  const api = { startSession: vi.fn().mockResolvedValue(SERVER_SESSION), endSession: vi.fn() };
  const circleStore = createStore(() => ({ ownSession: confirmedSession }));
  const serverClock = createFakeClock(parseTime('03:10'));
  const service = await openAwakeSessionService({
    api,
    database: await openTestDatabase(),
    serverClock,
    circle: { circleStore, setOwnSession: (ownSession) => circleStore.setState({ ownSession }) },
    generateUuid: randomUUID,
    scope: createTestScope(),
  });
  return { api, circleStore, serverClock, service };
}

test('sends one start for a double tap', async () => {
  const { api, service } = await createFixture();

  service.startSession(30);
  service.startSession(30);
  await flushPromises();

  expect(api.startSession).toHaveBeenCalledTimes(1);
});

test('retries a failed start with the same request', async () => {
  const { api, serverClock, service } = await createFixture();
  api.startSession.mockRejectedValueOnce(buildError('network_timeout'));
  service.startSession(30);
  await flushPromises();

  serverClock.setTime(parseTime('03:38'));
  await vi.runAllTimersAsync();

  const [firstCall] = api.startSession.mock.calls;
  expect(api.startSession.mock.calls).toEqual([firstCall, firstCall]);
});

test('does not retry a start whose duration has elapsed', async () => {
  const { api, serverClock, service } = await createFixture();
  api.startSession.mockRejectedValueOnce(buildError('network_timeout'));
  service.startSession(30);
  await flushPromises();

  serverClock.setTime(parseTime('03:40'));
  await vi.runAllTimersAsync();

  expect(api.startSession).toHaveBeenCalledTimes(1);
});

test('drops a start that the server refuses', async () => {
  const { api, service } = await createFixture();
  api.startSession.mockRejectedValue(buildError('rate_limited'));

  service.startSession(30);
  await flushPromises();

  expect(service.pendingActionStore.getState()).toEqual([]);
});

test('adopts a session that was already active on the server', async () => {
  const { circleStore, service } = await createFixture();

  service.startSession(30);
  await flushPromises();

  expect(circleStore.getState().ownSession).toEqual(SERVER_SESSION);
});

test('ends the adopted session if the end was queued while the start was in transit', async () => {
  const { api, service } = await createFixture();
  const resolveStart = deferNextCall(api.startSession);
  service.startSession(30);
  await flushPromises();

  service.endSession();
  resolveStart(SERVER_SESSION);
  await flushPromises();

  expect(api.endSession.mock.calls).toEqual([[SERVER_SESSION.id]]);
});

test('sends the end of a start that was never confirmed', async () => {
  const { api, service } = await createFixture();
  api.startSession.mockRejectedValue(buildError('network_timeout'));
  service.startSession(30);
  await flushPromises();

  service.endSession();
  await vi.runAllTimersAsync();

  expect(api.endSession.mock.calls).toEqual([[api.startSession.mock.lastCall[0].id]]);
});

test('sends a start only after the end before it has succeeded', async () => {
  const { api, service } = await createFixture(SERVER_SESSION);
  api.endSession.mockRejectedValueOnce(buildError('network_timeout'));

  service.endSession();
  service.startSession(30);
  await vi.runAllTimersAsync();

  const [, successfulEndOrder] = api.endSession.mock.invocationCallOrder;
  expect(api.startSession.mock.invocationCallOrder[0]).toBeGreaterThan(successfulEndOrder);
});

test('does not retry the end of a session that has expired', async () => {
  const { api, serverClock, service } = await createFixture(SERVER_SESSION);
  api.endSession.mockRejectedValueOnce(buildError('network_timeout'));
  service.endSession();
  await flushPromises();

  serverClock.setTime(parseTime('04:00'));
  await vi.runAllTimersAsync();

  expect(api.endSession).toHaveBeenCalledTimes(1);
});

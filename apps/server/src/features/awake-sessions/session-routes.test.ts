import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@awake-now/protocol';
import { describe, expect } from 'vitest';

import {
  buildStartRequest,
  createMutualUsers,
  createUser,
  getMembers,
  sendRequest,
  START_TIME,
  test,
} from '../../../../../test/support/server';

describe('start', () => {
  test.for([
    [30, undefined, '03:10', '03:40'],
    [60, undefined, '03:10', '04:10'],
    [90, undefined, '03:10', '04:40'],
    [120, undefined, '03:10', '05:10'],
    [30, '2027-01-12T02:42:00Z', '02:42', '03:12'],
    [30, '2027-01-11T22:00:00-05:00', '03:00', '03:30'],
    [30, '2027-01-13T09:00:00Z', '03:10', '03:40'],
  ])(
    'runs %i minutes with tappedAt %s from %s to %s',
    async ([durationMinutes, tappedAt, startTime, endTime], { server }) => {
      const { api } = await createUser(server);
      const request = buildStartRequest({ durationMinutes, tappedAt });

      const session = await api.startSession(request);

      expect(session).toEqual({
        id: request.id,
        startedAt: `2027-01-12T${startTime}:00.000Z`,
        endsAt: `2027-01-12T${endTime}:00.000Z`,
      });
    },
  );

  test("shows the session in the user's own circle", async ({ server }) => {
    const { api } = await createUser(server);
    server.clock.advanceTime(987);

    const ownSession = await api.startSession(buildStartRequest());

    expect(await api.getCircle()).toMatchObject({ ownSession });
  });

  test('responds with 409 when the duration has elapsed since the tap', async ({ server }) => {
    const { authToken } = await createUser(server);
    const body = buildStartRequest({ durationMinutes: 30, tappedAt: '2027-01-12T02:40:00Z' });

    const response = await sendRequest(server, {
      method: 'POST',
      url: '/sessions',
      body,
      authToken,
    });

    expect(response).toMatchObject({ status: 409, body: { errorCode: 'session_finished' } });
  });

  test.for([
    ['a replay', (session) => ({ id: session.id })],
    ['a second tap', () => ({ durationMinutes: 120 })],
  ])('returns the active session unchanged for %s', async ([, buildOverrides], { server }) => {
    const { api } = await createUser(server);
    const activeSession = await api.startSession(buildStartRequest());
    server.clock.advanceTime(10 * MS_PER_MINUTE);

    const session = await api.startSession(buildStartRequest(buildOverrides(activeSession)));

    expect(session).toEqual(activeSession);
  });

  test.for([
    ['ended', ({ api, request }) => api.endSession(request.id)],
    ['elapsed', ({ server }) => server.clock.advanceTime(30 * MS_PER_MINUTE)],
  ])('refuses the replay of an %s session', async ([, finishSession], { server }) => {
    const { api } = await createUser(server);
    const request = buildStartRequest();
    await api.startSession(request);
    await finishSession({ server, api, request });

    const replay = api.startSession(request);

    await expect(replay).rejects.toMatchObject({ errorCode: 'session_finished' });
  });

  test.for([
    ['shows the session just before endsAt', -1, expect.anything()],
    ['hides the session at endsAt, without the expiry job', 0, null],
  ])('%s', async ([, offsetMs, expectedSession], { server }) => {
    const [user, member] = await createMutualUsers(server);
    const { endsAt } = await user.api.startSession(buildStartRequest());

    server.clock.setTime(Date.parse(endsAt) + offsetMs);

    expect(await getMembers(member)).toMatchObject([{ session: expectedSession }]);
  });
});

describe('start limit', () => {
  async function createUserAtLimit(server) {
    const user = await createUser(server);
    for (let index = 0; index < 20; index += 1) {
      const session = await user.api.startSession(buildStartRequest());
      await user.api.endSession(session.id);
    }
    return user;
  }

  test('refuses the 21st start in an hour', async ({ server }) => {
    const { api } = await createUserAtLimit(server);
    server.clock.advanceTime(59 * MS_PER_MINUTE);

    const request = api.startSession(buildStartRequest());

    await expect(request).rejects.toMatchObject({
      errorCode: 'rate_limited',
      retryAfterSeconds: 60,
    });
  });

  test('accepts the 21st start after an hour', async ({ server }) => {
    const { api } = await createUserAtLimit(server);
    server.clock.advanceTime(MS_PER_HOUR);

    const session = await api.startSession(buildStartRequest());

    expect(session.startedAt).toBe('2027-01-12T04:10:00.000Z');
  });

  test('does not count the end of an unknown id', async ({ server }) => {
    const { api } = await createUser(server);
    for (let index = 0; index < 20; index += 1) {
      await api.endSession(randomUUID());
    }

    const session = await api.startSession(buildStartRequest());

    expect(session.startedAt).toBe(START_TIME);
  });
});

describe('end', () => {
  test('hides the session from members', async ({ server }) => {
    const [user, member] = await createMutualUsers(server);
    const session = await user.api.startSession(buildStartRequest());

    await user.api.endSession(session.id);

    expect(await getMembers(member)).toMatchObject([{ session: null }]);
  });

  test('leaves a newer session active when it is replayed', async ({ server }) => {
    const { api } = await createUser(server);
    const olderSession = await api.startSession(buildStartRequest());
    await api.endSession(olderSession.id);
    const ownSession = await api.startSession(buildStartRequest());

    await api.endSession(olderSession.id);

    expect(await api.getCircle()).toMatchObject({ ownSession });
  });

  test('cancels a start that arrives after it', async ({ server }) => {
    const { api } = await createUser(server);
    const request = buildStartRequest();

    await api.endSession(request.id);

    await expect(api.startSession(request)).rejects.toMatchObject({
      errorCode: 'session_finished',
    });
  });
});

import { MS_PER_MINUTE } from '@awake-now/protocol';
import { expect, vi } from 'vitest';

import {
  buildStartRequest,
  createMutualUsers,
  createUser,
  createUsers,
  openPoll,
  START_TIME,
  test,
} from '../../../../../test/support/server';
import { readCircleStatement } from './circle-queries';

test('reports the server time', async ({ server }) => {
  const { api } = await createUser(server);

  const circle = await api.getCircle();

  expect(circle.serverTime).toBe(START_TIME);
});

test('keeps the version when only the time changes', async ({ server }) => {
  const { api } = await createUser(server);
  const { circleVersion } = await api.getCircle();

  server.clock.advanceTime(MS_PER_MINUTE);

  expect(await api.getCircle()).toMatchObject({ circleVersion });
});

test('responds immediately to a stale version', async ({ server }) => {
  const { api } = await createUser(server);

  const circle = await api.pollCircle('stale', new AbortController().signal);

  expect(circle).toEqual(await api.getCircle());
});

test("answers another user's version with the caller's own circle", async ({ server }) => {
  const [user, otherUser] = await createMutualUsers(server);
  const { circleVersion } = await otherUser.api.getCircle();

  const circle = await user.api.pollCircle(circleVersion, new AbortController().signal);

  expect(circle).toEqual(await user.api.getCircle());
});

test('responds with 204 when the timeout elapses', async ({ startServer }) => {
  const server = await startServer({ limits: { minPollTimeoutMs: 1, maxPollTimeoutMs: 1 } });
  const user = await createUser(server);

  const poll = await openPoll(server, user);

  expect(await poll.response).toMatchObject({ status: 204, body: undefined });
});

test('varies the timeout between polls', async ({ startServer }) => {
  // No other timer in the process is this long.
  const limits = { minPollTimeoutMs: 100_000_000, maxPollTimeoutMs: 200_000_000 };
  const server = await startServer({ limits });
  const users = await createUsers(server, 3);
  const timerSpy = vi.spyOn(globalThis, 'setTimeout');

  for (const user of users) {
    await openPoll(server, user);
  }

  const timeoutsMs = timerSpy.mock.calls
    .map(([, delayMs]) => delayMs)
    .filter((delayMs) => delayMs >= limits.minPollTimeoutMs && delayMs <= limits.maxPollTimeoutMs);
  expect(new Set(timeoutsMs).size).toBeGreaterThan(1);
});

test("completes with a member's new session", async ({ server }) => {
  const [user, member] = await createMutualUsers(server);
  const poll = await openPoll(server, user);

  const session = await member.api.startSession(buildStartRequest());

  expect(await poll.response).toMatchObject({ body: { members: [{ session }] } });
});

test('completes when a link becomes mutual', async ({ server }) => {
  const [user, member] = await createUsers(server, 2);
  await user.api.addLink(member.phoneHash);
  const poll = await openPoll(server, user);

  await member.api.addLink(user.phoneHash);

  expect(await poll.response).toMatchObject({ body: { members: [{ isMutual: true }] } });
});

test.for([
  [
    'ends the session',
    ({ member, session }) => member.api.endSession(session.id),
    [{ session: null }],
  ],
  ['signs out', ({ member }) => member.api.signOut(), [{ session: null }]],
  ['removes the user', ({ member, user }) => member.api.removeLink(user.id), [{ isMutual: false }]],
  ['blocks the user', ({ member, user }) => member.api.blockUser(user.id), []],
  ['deletes the account', ({ member }) => member.api.deleteAccount(), []],
])('completes when a member %s', async ([, performAction, expectedMembers], { server }) => {
  const [user, member] = await createMutualUsers(server);
  const session = await member.api.startSession(buildStartRequest());
  const poll = await openPoll(server, user);

  await performAction({ user, member, session });

  expect(await poll.response).toMatchObject({ body: { members: expectedMembers } });
});

test("completes when the expiry job expires a member's session", async ({ server }) => {
  const [user, member] = await createMutualUsers(server);
  await member.api.startSession(buildStartRequest({ durationMinutes: 30 }));
  const poll = await openPoll(server, user);

  server.clock.advanceTime(30 * MS_PER_MINUTE);
  await server.runExpiryJob();

  expect(await poll.response).toMatchObject({ body: { members: [{ session: null }] } });
});

test('keeps waiting after a change that the user cannot see', async ({ server }) => {
  const [user, otherUser] = await createUsers(server, 2);
  const poll = await openPoll(server, user);
  const readSpy = vi.spyOn(readCircleStatement, 'execute');

  await otherUser.api.addLink(user.phoneHash);
  await expect.poll(() => readSpy).toHaveResolved();
  const ownSession = await user.api.startSession(buildStartRequest());

  expect(await poll.response).toMatchObject({ body: { ownSession } });
});

test('responds with 401 when the user signs in on another phone', async ({ server }) => {
  const user = await createUser(server);
  const poll = await openPoll(server, user);

  await createUser(server, { phoneNumber: user.phoneNumber });

  expect(await poll.response).toMatchObject({
    status: 401,
    body: { errorCode: 'invalid_auth_token' },
  });
});

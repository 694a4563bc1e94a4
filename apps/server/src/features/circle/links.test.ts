import { expect } from 'vitest';

import {
  buildPhoneHash,
  buildStartRequest,
  collectOutcomes,
  createMutualUsers,
  createUser,
  createUsers,
  getMembers,
  sendRequest,
  test,
} from '../../../../../test/support/server';

const UNKNOWN_HASH = buildPhoneHash('+12025550199');

function sendLinkRequest(server, { authToken }, phoneHash) {
  return sendRequest(server, { method: 'POST', url: '/links', body: { phoneHash }, authToken });
}

test('hides the session of a member who has not linked back', async ({ server }) => {
  const [owner, target] = await createUsers(server, 2);
  await target.api.startSession(buildStartRequest());

  await owner.api.addLink(target.phoneHash);

  expect(await getMembers(owner)).toEqual([{ userId: target.id, isMutual: false, session: null }]);
});

test("leaves the target's circle unchanged by a one-way link", async ({ server }) => {
  const [owner, target] = await createUsers(server, 2);
  const previousCircle = await target.api.getCircle();

  await owner.api.addLink(target.phoneHash);

  expect(await target.api.getCircle()).toEqual(previousCircle);
});

test('shows the session once the member links back', async ({ server }) => {
  const [owner, target] = await createUsers(server, 2);
  const session = await target.api.startSession(buildStartRequest());
  await owner.api.addLink(target.phoneHash);

  await target.api.addLink(owner.phoneHash);

  expect(await getMembers(owner)).toEqual([{ userId: target.id, isMutual: true, session }]);
});

test.for([
  ['an unknown hash', () => UNKNOWN_HASH],
  ["the caller's own hash", (user) => user.phoneHash],
])('responds with 404 to %s', async ([, getPhoneHash], { server }) => {
  const user = await createUser(server);

  const response = await sendLinkRequest(server, user, getPhoneHash(user));

  expect(response).toMatchObject({ status: 404, body: { errorCode: 'user_not_found' } });
});

test('responds with 409 to a new link in a full circle', async ({ startServer }) => {
  const server = await startServer({ limits: { maxLinkCount: 1 } });
  const [owner] = await createMutualUsers(server);
  const target = await createUser(server);

  const response = await sendLinkRequest(server, owner, target.phoneHash);

  expect(response).toMatchObject({ status: 409, body: { errorCode: 'circle_full' } });
});

test('accepts a repeated link in a full circle', async ({ startServer }) => {
  const [owner, member] = await createMutualUsers(
    await startServer({ limits: { maxLinkCount: 1 } }),
  );

  const userId = await owner.api.addLink(member.phoneHash);

  expect(userId).toBe(member.id);
});

test('refuses the 101st link attempt in a day', async ({ server }) => {
  const { api } = await createUser(server);

  const outcomes = await collectOutcomes(
    Array.from({ length: 101 }, () => api.addLink(UNKNOWN_HASH)),
  );

  expect(outcomes).toEqual(['rate_limited', ...Array(100).fill('user_not_found')]);
});

test("removes the caller's link", async ({ server }) => {
  const [user, member] = await createMutualUsers(server);

  await user.api.removeLink(member.id);

  expect(await getMembers(user)).toEqual([]);
});

test('leaves the removed member with a one-way link', async ({ server }) => {
  const [user, member] = await createMutualUsers(server);
  await user.api.startSession(buildStartRequest());

  await user.api.removeLink(member.id);

  expect(await getMembers(member)).toEqual([{ userId: user.id, isMutual: false, session: null }]);
});

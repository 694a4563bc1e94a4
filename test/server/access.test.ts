import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import {
  buildProblemReport,
  buildStartRequest,
  createMutualUsers,
  createUser,
  listOperations,
  sendRequest,
  test,
} from '../support/server';

const PUBLIC_ROUTES = ['GET /health', 'POST /auth/request-code', 'POST /auth/verify'];

/** `buildBody` and the path parameters use the ids of `owner`, whoever the caller is. */
const AUTHENTICATED_ROUTES = [
  { route: 'POST /auth/sign-out' },
  { route: 'GET /contacts/pepper' },
  { route: 'POST /contacts/match', buildBody: ({ owner }) => ({ phoneHashes: [owner.phoneHash] }) },
  { route: 'GET /circle' },
  {
    route: 'POST /links',
    buildBody: ({ owner }) => ({ phoneHash: owner.phoneHash, ownerId: owner.id }),
  },
  { route: 'DELETE /links/{userId}' },
  { route: 'GET /blocks' },
  { route: 'PUT /blocks/{userId}' },
  { route: 'DELETE /blocks/{userId}' },
  {
    route: 'POST /sessions',
    buildBody: ({ owner, session }) => buildStartRequest({ id: session.id, userId: owner.id }),
  },
  { route: 'POST /sessions/{id}/end' },
  { route: 'GET /me/settings' },
  {
    route: 'PATCH /me/settings',
    buildBody: ({ owner }) => ({ id: owner.id, userId: owner.id, timeZone: 'Asia/Tokyo' }),
  },
  {
    route: 'PUT /me/device-token',
    buildBody: ({ owner }) => ({ userId: owner.id, platform: 'ios', pushToken: 'other' }),
  },
  {
    route: 'POST /problem-reports',
    buildBody: ({ owner, report }) => ({ ...report, userId: owner.id, note: 'Replaced' }),
  },
  { route: 'DELETE /me' },
];

async function createOwnerData(server) {
  const [owner, member, blockedUser] = await createMutualUsers(server, 3);
  const report = buildProblemReport();
  await owner.api.blockUser(blockedUser.id);
  await owner.api.sendProblemReport(report);
  const session = await owner.api.startSession(buildStartRequest({ durationMinutes: 120 }));
  return { owner, member, blockedUser, session, report };
}

async function createRevokedToken(server) {
  const { api, authToken } = await createUser(server, { platform: null });
  await api.signOut();
  return authToken;
}

async function readOwnerState(database, { owner }) {
  return {
    circle: await owner.api.getCircle(),
    blocks: await owner.api.listBlocks(),
    settings: await owner.api.getSettings(),
    rows: await database.queryRows(
      'SELECT * FROM device_tokens JOIN problem_reports USING (user_id) WHERE user_id = $1',
      [owner.id],
    ),
  };
}

/** A route with a `userId` parameter yields one request for each user. */
function buildRequests({ route, buildBody }, ownerData) {
  const { owner, member, blockedUser, session } = ownerData;
  const [method, path] = route.split(' ');
  const urls = [owner, member, blockedUser].map(({ id }) =>
    path.replace('{userId}', id).replace('{id}', session.id),
  );
  return [...new Set(urls)].map((url) => ({ method, url, body: buildBody?.(ownerData) }));
}

/** Fails on an error response, because a request that validation refuses would prove nothing. */
async function sendAsOtherUser(server, requests) {
  const { authToken } = await createUser(server);
  const responses = await Promise.all(
    requests.map((request) => sendRequest(server, { ...request, authToken })),
  );
  expect(responses.filter(({ status }) => status >= 300)).toEqual([]);
  return responses;
}

test('lists every route of the server', async ({ server }) => {
  const expectedRoutes = [...PUBLIC_ROUTES, ...AUTHENTICATED_ROUTES.map(({ route }) => route)];

  const operations = await listOperations(server);

  expect(operations.map(({ route }) => route).sort()).toEqual(expectedRoutes.sort());
});

describe.for([...AUTHENTICATED_ROUTES, { route: 'GET /circle?knownVersion=stale' }])(
  '$route',
  (routeCase) => {
    test.for([
      ['no auth token', () => undefined],
      ['a revoked auth token', createRevokedToken],
    ])('responds with 401 to %s', async ([, createAuthToken], { server }) => {
      const [method, url] = routeCase.route.replace(/\{\w+\}/, randomUUID()).split(' ');
      const authToken = await createAuthToken(server);

      const response = await sendRequest(server, { method, url, authToken });

      expect(response).toMatchObject({ status: 401, body: { errorCode: 'invalid_auth_token' } });
    });

    test("changes no data of another user, given that user's ids", async ({ server, database }) => {
      const ownerData = await createOwnerData(server);
      const expectedState = await readOwnerState(database, ownerData);

      await sendAsOtherUser(server, buildRequests(routeCase, ownerData));

      expect(await readOwnerState(database, ownerData)).toEqual(expectedState);
    });

    test("returns no data of another user, given that user's ids", async ({ server }) => {
      const ownerData = await createOwnerData(server);

      const responses = await sendAsOtherUser(server, buildRequests(routeCase, ownerData));

      const responseText = JSON.stringify(responses);
      expect(responseText).not.toContain(ownerData.session.endsAt);
      expect(responseText).not.toContain(ownerData.member.id);
      expect(responseText).not.toContain(ownerData.blockedUser.id);
    });
  },
);

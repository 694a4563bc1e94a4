import { expect } from 'vitest';

import {
  buildStartRequest,
  createMutualUsers,
  createUser,
  getMembers,
  test,
} from '../../../../../test/support/server';

test('revokes the auth token', async ({ server }) => {
  const { api } = await createUser(server);

  await api.signOut();

  await expect(api.getPepper()).rejects.toMatchObject({ errorCode: 'invalid_auth_token' });
});

test('ends the active session', async ({ server }) => {
  const [user, member] = await createMutualUsers(server);
  await user.api.startSession(buildStartRequest());

  await user.api.signOut();

  expect(await getMembers(member)).toEqual([{ userId: user.id, isMutual: true, session: null }]);
});

import { expect } from 'vitest';

import {
  buildPhoneHash,
  buildPhoneNumber,
  createUser,
  createUsers,
  test,
  TEST_SECRETS,
} from '../../../../../test/support/server';

const UNKNOWN_HASH = buildPhoneHash('+12025550199');
const FULL_BATCH = Array.from({ length: 1000 }, (_, index) =>
  buildPhoneHash(buildPhoneNumber(index)),
);
const ONE_BATCH_LIMITS = { phoneHashesPerNumber: { maxCount: 1000, windowSeconds: 86_400 } };

test('returns the pepper to a signed-in user', async ({ server }) => {
  const { api } = await createUser(server);

  const pepper = await api.getPepper();

  expect(pepper).toBe(TEST_SECRETS.phoneHashPepper);
});

test('returns only the other users among 1,000 hashes', async ({ server }) => {
  const [firstContact, user, secondContact] = await createUsers(server, 3);

  const matches = await user.api.matchPhoneHashes(FULL_BATCH);

  expect(matches).toEqual([
    { phoneHash: firstContact.phoneHash, userId: firstContact.id },
    { phoneHash: secondContact.phoneHash, userId: secondContact.id },
  ]);
});

test('returns one match for a repeated hash', async ({ server }) => {
  const [user, contact] = await createUsers(server, 2);

  const matches = await user.api.matchPhoneHashes([contact.phoneHash, contact.phoneHash]);

  expect(matches).toHaveLength(1);
});

test('accepts an empty list', async ({ server }) => {
  const { api } = await createUser(server);

  const matches = await api.matchPhoneHashes([]);

  expect(matches).toEqual([]);
});

test('stores no phone hash', async ({ server, database }) => {
  const [user, contact] = await createUsers(server, 2);

  await user.api.matchPhoneHashes([contact.phoneHash, UNKNOWN_HASH]);

  expect(await database.findTablesContaining(contact.phoneHash)).toEqual([]);
  expect(await database.findTablesContaining(UNKNOWN_HASH)).toEqual([]);
});

test('counts each hash against the daily limit', async ({ startServer }) => {
  const { api } = await createUser(await startServer({ limits: ONE_BATCH_LIMITS }));
  await api.matchPhoneHashes(FULL_BATCH);

  const request = api.matchPhoneHashes([UNKNOWN_HASH]);

  await expect(request).rejects.toThrow('phoneHashesPerNumber exceeded; the maximum is 1000');
});

test('keeps the daily count after the account is deleted', async ({ startServer }) => {
  const server = await startServer({ limits: ONE_BATCH_LIMITS });
  const { api, phoneNumber } = await createUser(server);
  await api.matchPhoneHashes(FULL_BATCH);
  await api.deleteAccount();
  const newAccount = await createUser(server, { phoneNumber });

  const request = newAccount.api.matchPhoneHashes([UNKNOWN_HASH]);

  await expect(request).rejects.toMatchObject({ errorCode: 'rate_limited' });
});

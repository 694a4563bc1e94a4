import { expect, test } from 'vitest';

import {
  buildContacts,
  createFixture,
  createSyncedFixture,
  hashNumber,
  MAYA,
  MAYA_NUMBER,
  RUTH,
  RUTH_NUMBER,
} from '../../../../../test/support/contacts/directory-fixture';

test('opens with the matches of the previous launch', async () => {
  const fixture = await createSyncedFixture([MAYA, RUTH]);

  await fixture.restartApp();

  expect([...fixture.getState().contactsByUserId.values()]).toEqual([
    {
      userId: 'maya-id',
      displayName: 'Maya',
      dialNumber: MAYA_NUMBER,
      phoneHash: hashNumber(MAYA_NUMBER),
    },
  ]);
});

test('opens without a request', async () => {
  const fixture = await createFixture([MAYA]);

  expect(fixture.matchPhoneHashes).not.toHaveBeenCalled();
});

test('opens without reading the address book', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.contactsProvider.setReadError(new Error('Unexpected read'));

  await fixture.restartApp();

  expect(fixture.getState()).toMatchObject({ people: null, syncError: null });
});

test('opens without names after access was revoked', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.contactsProvider.setPermission('denied');

  await fixture.restartApp();

  expect(fixture.listMatchedUserIds()).toEqual([]);
});

test.each(['granted', 'limited'])('starts a sync when the prompt answers %s', async (answer) => {
  const fixture = await createFixture([MAYA], 'undetermined');
  fixture.contactsProvider.setPromptAnswer(answer);

  await fixture.directory.requestPermission();

  await expect.poll(fixture.listMatchedUserIds, { timeout: 20_000 }).toEqual(['maya-id']);
});

test('publishes a denied prompt', async () => {
  const fixture = await createFixture([MAYA], 'undetermined');
  fixture.contactsProvider.setPromptAnswer('denied');

  await fixture.directory.requestPermission();

  expect(fixture.getState()).toMatchObject({ permission: 'denied', people: null });
});

test('keeps a recorded match across a restart', async () => {
  const fixture = await createSyncedFixture([RUTH]);

  await fixture.directory.recordMatch(hashNumber(RUTH_NUMBER), 'ruth-id');
  await fixture.restartApp();

  expect(fixture.getState().contactsByUserId.get('ruth-id').displayName).toBe('Ruth');
});

test('drops a match when no user is recorded for it', async () => {
  const fixture = await createSyncedFixture([MAYA]);

  await fixture.directory.recordMatch(hashNumber(MAYA_NUMBER), null);

  expect(fixture.getState().people[0].matches).toEqual([]);
});

test('records a new user id before the address book is read', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  await fixture.restartApp();

  await fixture.directory.recordMatch(hashNumber(MAYA_NUMBER), 'new-id');

  expect(fixture.listMatchedUserIds()).toEqual(['new-id']);
});

test('makes no further request after the database is deleted during a sync', async () => {
  const fixture = await createFixture(buildContacts(1001));
  fixture.matchPhoneHashes.mockImplementation(() =>
    fixture.databaseProvider.deleteDatabase().then(() => []),
  );

  await expect(fixture.directory.syncContacts()).rejects.toMatchObject({ name: 'AppError' });

  expect(fixture.matchPhoneHashes).toHaveBeenCalledOnce();
});

test('writes nothing back after the database is deleted during a sync', async () => {
  const fixture = await createFixture([MAYA]);
  fixture.matchPhoneHashes.mockImplementation(async ([phoneHash]) => {
    await fixture.databaseProvider.deleteDatabase();
    return [{ phoneHash, userId: 'maya-id' }];
  });

  await expect(fixture.directory.syncContacts()).rejects.toThrow();

  const database = await fixture.databaseProvider.openDatabase();
  expect(await database.queryRows('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('makes no request for an unchanged address book after the database is deleted', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  await fixture.databaseProvider.deleteDatabase();

  await expect(fixture.directory.resyncContacts()).rejects.toThrow();

  expect(fixture.matchPhoneHashes).not.toHaveBeenCalled();
});

import { LIMITS } from '@awake-now/protocol';
import { expect, test, vi } from 'vitest';

import {
  buildContacts,
  createFixture,
  createSyncedFixture,
  hashNumber,
  MAYA,
  MAYA_NUMBER,
  NETWORK_ERROR,
  RUTH,
} from '../../../../../../test/support/contacts/directory-fixture';

const TOO_LARGE_ERROR = { errorCode: 'address_book_too_large' };

test('matches the contacts of a new phone when they arrive', async () => {
  const fixture = await createSyncedFixture([]);

  await fixture.syncAddressBook([MAYA]);

  expect(fixture.listMatchedUserIds()).toEqual(['maya-id']);
});

async function createFixtureAfterOfflineSync() {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.matchPhoneHashes.mockRejectedValueOnce(NETWORK_ERROR);
  fixture.contactsProvider.setContacts([{ ...MAYA, name: 'Maya Okafor' }, RUTH]);
  await expect(fixture.directory.resyncContacts()).rejects.toBe(NETWORK_ERROR);
  return fixture;
}

test('updates the people offline', async () => {
  const fixture = await createFixtureAfterOfflineSync();

  expect(fixture.listNames()).toEqual(['Maya Okafor', 'Ruth']);
});

test('renames an earlier match offline', async () => {
  const fixture = await createFixtureAfterOfflineSync();

  expect(fixture.getState().contactsByUserId.get('maya-id').displayName).toBe('Maya Okafor');
});

test('publishes the failure of a sync', async () => {
  const fixture = await createFixtureAfterOfflineSync();

  expect(fixture.getState()).toMatchObject({ syncError: NETWORK_ERROR, syncProgress: null });
});

test('clears the failure after a successful sync', async () => {
  const fixture = await createFixtureAfterOfflineSync();

  await fixture.directory.syncContacts();

  expect(fixture.getState().syncError).toBeNull();
});

test('keeps earlier matches when the read fails', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.contactsProvider.setReadError(new Error('Provider unavailable'));

  await expect(fixture.directory.syncContacts()).rejects.toMatchObject({
    errorCode: 'contacts_read_failed',
  });

  expect(fixture.listMatchedUserIds()).toEqual(['maya-id']);
});

test('clears the state when access is revoked', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.contactsProvider.setPermission('denied');

  await fixture.directory.syncContacts();

  expect(fixture.getState()).toEqual({
    permission: 'denied',
    contactsByUserId: new Map(),
    hasUncheckedNumbers: false,
    people: null,
    joinedInvitees: [],
    syncProgress: null,
    syncError: null,
  });
});

test.each(['contact_cache', 'number_cache', 'invite'])(
  'empties %s when access is revoked',
  async (table) => {
    const fixture = await createSyncedFixture([MAYA, RUTH]);
    await fixture.directory.recordInvite(fixture.getState().people[1]);
    fixture.contactsProvider.setPermission('denied');

    await fixture.directory.syncContacts();

    expect(await fixture.database.queryRows(`SELECT * FROM ${table}`)).toEqual([]);
  },
);

test('matches again when revoked access is restored', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.contactsProvider.setPermission('denied');
  await fixture.directory.syncContacts();
  fixture.contactsProvider.setPermission('granted');

  await fixture.directory.syncContacts();

  expect(fixture.listMatchedUserIds()).toEqual(['maya-id']);
});

test('keeps naming existing friends in an address book over the limit', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  const contacts = [...buildContacts(LIMITS.maxAddressBookNumberCount), { ...MAYA, id: '3' }];
  await fixture.restartApp();

  await expect(fixture.syncAddressBook(contacts)).rejects.toMatchObject(TOO_LARGE_ERROR);

  expect(fixture.getState().contactsByUserId.get('maya-id').displayName).toBe('Maya');
});

test('offers no number for a contact deleted from an address book over the limit', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  const contacts = buildContacts(LIMITS.maxAddressBookNumberCount + 1);

  await expect(fixture.syncAddressBook(contacts)).rejects.toMatchObject(TOO_LARGE_ERROR);

  expect(fixture.listMatchedUserIds()).toEqual([]);
});

test('does not count copies of a number against the limit', async () => {
  const copies = buildContacts(LIMITS.maxAddressBookNumberCount + 1).map(({ id }) => ({
    ...MAYA,
    id,
  }));

  const fixture = await createSyncedFixture(copies);

  expect(fixture.listNames()).toEqual(['Maya']);
});

test('runs one following sync for all calls made during a sync', async () => {
  const { contactsProvider, directory } = await createSyncedFixture([MAYA]);
  let followingSyncs;
  const readContacts = vi
    .spyOn(contactsProvider, 'readContacts')
    .mockImplementationOnce(async () => {
      followingSyncs = [
        directory.syncContacts(),
        directory.syncContacts(),
        directory.syncContacts(),
      ];
      return [MAYA];
    });

  await directory.syncContacts();
  await Promise.all(followingSyncs);

  expect(readContacts).toHaveBeenCalledTimes(2);
});

test('matches all numbers when a resync joins a queued sync', async () => {
  const { directory, listSentHashes } = await createSyncedFixture([MAYA]);

  await Promise.all([
    directory.syncContacts(),
    directory.resyncContacts(),
    directory.syncContacts(),
  ]);

  expect(listSentHashes()).toEqual([hashNumber(MAYA_NUMBER)]);
});

test('publishes rising progress during a sync', async () => {
  const fixture = await createFixture(buildContacts(1001));
  const percentages = new Set();
  fixture.directory.store.subscribe(({ syncProgress }) =>
    percentages.add(syncProgress && Math.round(syncProgress * 100)),
  );

  await fixture.directory.syncContacts();

  expect([...percentages]).toEqual([0, 20, 40, 60, 80, 100, null]);
});

test.each(['people', 'contactsByUserId', 'joinedInvitees'])(
  'keeps the identity of %s in an unchanged resync',
  async (key) => {
    const fixture = await createSyncedFixture([MAYA, RUTH]);
    const previousValue = fixture.getState()[key];

    await fixture.directory.resyncContacts();

    expect(fixture.getState()[key]).toBe(previousValue);
  },
);

test('keeps the identity of contactsByUserId in the first sync after a restart', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  await fixture.restartApp();
  const { contactsByUserId } = fixture.getState();

  await fixture.directory.syncContacts();

  expect(fixture.getState().contactsByUserId).toBe(contactsByUserId);
});

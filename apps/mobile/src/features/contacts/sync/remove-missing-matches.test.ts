import { expect, test, vi } from 'vitest';

import {
  buildContact,
  createSyncedFixture,
  hashNumber,
  LANDLINE_NUMBER,
  MAYA,
  MAYA_NUMBER,
  NETWORK_ERROR,
  RUTH,
} from '../../../../../../test/support/contacts/directory-fixture';

const RENUMBERED_MAYA = { ...MAYA, phoneNumbers: ['+12025550177'] };

test("removes the link once when a contact's number changes", async () => {
  const fixture = await createSyncedFixture([MAYA]);

  await fixture.syncAddressBook([RENUMBERED_MAYA]);
  await fixture.directory.syncContacts();

  expect(fixture.removeStaleLink).toHaveBeenCalledExactlyOnceWith('maya-id');
});

test.each([
  ['the read is empty', []],
  ['the contact is deleted', [RUTH]],
  ['the contact is renamed', [{ ...MAYA, name: 'Maya Okafor' }]],
  ['the number is reformatted', [{ ...MAYA, phoneNumbers: ['(202) 555-0142'] }]],
  ['the number loses its area code', [{ ...MAYA, phoneNumbers: ['555-0142'] }]],
  ['the number moves to another contact', [RENUMBERED_MAYA, { ...MAYA, id: '3' }]],
  ["another person receives the contact's id", [{ ...RUTH, id: MAYA.id }]],
])('removes no link when %s', async (_description, contacts) => {
  const fixture = await createSyncedFixture([MAYA, RUTH]);

  await fixture.syncAddressBook(contacts);

  expect(fixture.removeStaleLink).not.toHaveBeenCalled();
});

test('removes no link when the duplicate that held the number is deleted', async () => {
  const duplicate = buildContact('3', 'Maya', LANDLINE_NUMBER);
  const fixture = await createSyncedFixture([
    buildContact('1', 'Maya', MAYA_NUMBER, LANDLINE_NUMBER),
    duplicate,
  ]);

  await fixture.syncAddressBook([duplicate]);

  expect(fixture.removeStaleLink).not.toHaveBeenCalled();
});

test('removes no link after a limited read', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.contactsProvider.setPermission('limited');

  await fixture.syncAddressBook([RENUMBERED_MAYA]);

  expect(fixture.removeStaleLink).not.toHaveBeenCalled();
});

test('removes no link when access becomes limited during the read', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  vi.spyOn(fixture.contactsProvider, 'readContacts').mockImplementation(async () => {
    fixture.contactsProvider.setPermission('limited');
    return [RENUMBERED_MAYA];
  });

  await fixture.directory.syncContacts();

  expect(fixture.removeStaleLink).not.toHaveBeenCalled();
});

test('removes the link when full access confirms a change seen under limited access', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.contactsProvider.setPermission('limited');
  await fixture.syncAddressBook([RENUMBERED_MAYA]);
  fixture.contactsProvider.setPermission('granted');

  await fixture.directory.syncContacts();

  expect(fixture.removeStaleLink).toHaveBeenCalledWith('maya-id');
});

async function createFixtureWithFailedRemoval() {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.removeStaleLink.mockRejectedValueOnce(NETWORK_ERROR);
  await expect(fixture.syncAddressBook([RENUMBERED_MAYA])).rejects.toBe(NETWORK_ERROR);
  fixture.removeStaleLink.mockClear();
  return fixture;
}

test('repeats a failed removal after a restart', async () => {
  const fixture = await createFixtureWithFailedRemoval();
  await fixture.restartApp();

  await fixture.directory.syncContacts();

  expect(fixture.removeStaleLink).toHaveBeenCalledWith('maya-id');
});

test('cancels a failed removal when the number is restored', async () => {
  const fixture = await createFixtureWithFailedRemoval();

  await fixture.syncAddressBook([MAYA]);

  expect(fixture.removeStaleLink).not.toHaveBeenCalled();
});

test('offers no number to call while a removal is pending', async () => {
  const fixture = await createFixtureWithFailedRemoval();

  await fixture.restartApp();

  expect(fixture.listMatchedUserIds()).toEqual([]);
});

test('matches the new number although the removal failed', async () => {
  const fixture = await createFixtureWithFailedRemoval();

  expect(fixture.listSentHashes()).toEqual([hashNumber('+12025550177')]);
});

test.each([
  ['one of several contacts', [RUTH]],
  ['the last contact', []],
])('offers no number to call after %s is deleted', async (_description, otherContacts) => {
  const fixture = await createSyncedFixture([MAYA, ...otherContacts]);

  await fixture.syncAddressBook(otherContacts);

  expect(fixture.listMatchedUserIds()).toEqual([]);
});

test.each(['contact_cache', 'number_cache'])('erases a deleted contact from %s', async (table) => {
  const fixture = await createSyncedFixture([MAYA, RUTH]);

  await fixture.syncAddressBook([RUTH]);

  const rows = await fixture.database.queryRows(`SELECT dial_number FROM ${table}`);
  expect(rows).not.toContainEqual({ dial_number: MAYA_NUMBER });
});

test('restores a match offline when contacts return after an empty read', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  await fixture.syncAddressBook([]);
  fixture.matchPhoneHashes.mockRejectedValue(NETWORK_ERROR);

  await expect(fixture.syncAddressBook([MAYA])).rejects.toBe(NETWORK_ERROR);

  expect(fixture.listMatchedUserIds()).toEqual(['maya-id']);
});

test('matches a deleted contact as soon as it is added again', async () => {
  const fixture = await createSyncedFixture([MAYA, RUTH]);
  await fixture.syncAddressBook([RUTH]);

  await fixture.syncAddressBook([RUTH, { ...MAYA, id: '3' }]);

  expect(fixture.listMatchedUserIds()).toEqual(['maya-id']);
});

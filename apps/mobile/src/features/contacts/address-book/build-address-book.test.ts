import { expect, test } from 'vitest';

import {
  buildContact,
  buildContacts,
  createFixture,
  createSyncedFixture,
  hashNumber,
  LANDLINE_NUMBER,
  MAYA,
  MAYA_NUMBER,
  OWN_NUMBER,
  RUTH,
} from '../../../../../../test/support/contacts/directory-fixture';

test('matches any number of a contact', async () => {
  const fixture = await createSyncedFixture([
    buildContact('1', 'Maya', LANDLINE_NUMBER, '(202) 555-0142'),
  ]);

  expect(fixture.getState().people).toMatchObject([
    { matches: [{ userId: 'maya-id', dialNumber: MAYA_NUMBER }] },
  ]);
});

test('gives one person both of her accounts', async () => {
  const fixture = await createFixture([buildContact('1', 'Maya', MAYA_NUMBER, '+44 7700 900123')]);
  fixture.registerUser('+447700900123', 'second-id');

  await fixture.directory.syncContacts();

  expect(fixture.getState().people).toMatchObject([
    { matches: [{ userId: 'maya-id' }, { userId: 'second-id' }] },
  ]);
});

test('dials an Argentine number without the 9 that its hash input has', async () => {
  const fixture = await createFixture([buildContact('1', 'Inés', '+54 11 5555-0142')]);
  fixture.registerUser('+5491155550142', 'ines-id');

  await fixture.directory.syncContacts();

  expect(fixture.getState().contactsByUserId.get('ines-id').dialNumber).toBe('+541155550142');
});

test('merges duplicates that are written differently', async () => {
  const fixture = await createSyncedFixture([MAYA, buildContact('3', ' MAYA ', '202.555.0142')]);

  expect(fixture.getState().people).toMatchObject([
    { displayName: 'Maya', phoneHashes: [hashNumber(MAYA_NUMBER)] },
  ]);
});

test('merges two contacts that each share a number with a third', async () => {
  const fixture = await createSyncedFixture([
    MAYA,
    buildContact('3', 'Maya', LANDLINE_NUMBER),
    buildContact('4', 'Maya', LANDLINE_NUMBER, MAYA_NUMBER),
  ]);

  expect(fixture.listNames()).toEqual(['Maya']);
});

test("keeps a person's id when her duplicates are read in another order", async () => {
  const duplicate = { ...MAYA, id: '3' };
  const fixture = await createSyncedFixture([MAYA, duplicate]);
  const [{ id }] = fixture.getState().people;

  await fixture.syncAddressBook([duplicate, MAYA]);

  expect(fixture.getState().people).toMatchObject([{ id }]);
});

test('keeps two people who share a landline', async () => {
  const fixture = await createSyncedFixture([
    buildContact('1', 'Maya', MAYA_NUMBER, LANDLINE_NUMBER),
    buildContact('2', 'Tom', LANDLINE_NUMBER),
  ]);

  expect(fixture.listNames()).toEqual(['Maya', 'Tom']);
});

test('keeps two people who share only a name', async () => {
  const fixture = await createSyncedFixture([MAYA, { ...RUTH, name: 'Maya' }]);

  expect(fixture.listNames()).toEqual(['Maya', 'Maya']);
});

test('names a user after the contact that lists her number first', async () => {
  const fixture = await createSyncedFixture([
    buildContact('0', 'Alan', LANDLINE_NUMBER, MAYA_NUMBER),
    MAYA,
  ]);

  expect(fixture.getState().contactsByUserId.get('maya-id').displayName).toBe('Maya');
});

test.each([null, '', '  ', '\u200e'])('shows the number of a contact named %j', async (name) => {
  const fixture = await createSyncedFixture([{ ...MAYA, name }]);

  expect(fixture.listNames()).toEqual(['+1 202 555 0142']);
});

test('leaves out a nameless duplicate of a named contact', async () => {
  const fixture = await createSyncedFixture([buildContact('0', null, MAYA_NUMBER), MAYA]);

  expect(fixture.listNames()).toEqual(['Maya']);
});

test.each([
  ["only the user's own number", ['(202) 555-0100']],
  ['no number', []],
  ['only service numbers', ['*86', '911']],
])('leaves out a contact with %s', async (_description, phoneNumbers) => {
  const fixture = await createSyncedFixture([MAYA, buildContact('3', 'Other', ...phoneNumbers)]);

  expect(fixture.listNames()).toEqual(['Maya']);
});

test("keeps the other numbers of a contact that lists the user's own", async () => {
  const fixture = await createSyncedFixture([buildContact('1', 'Maya', OWN_NUMBER, MAYA_NUMBER)]);

  expect(fixture.getState().people[0].phoneHashes).toEqual([hashNumber(MAYA_NUMBER)]);
});

test('lists a contact whose number needs a calling code without hashes', async () => {
  const fixture = await createSyncedFixture([buildContact('1', 'Fiona', '07700 900123')]);

  expect(fixture.getState().people).toMatchObject([{ displayName: 'Fiona', phoneHashes: [] }]);
});

test('sorts people by folded name, with nameless contacts last', async () => {
  const names = [null, 'Zoë', 'Émile', 'anne', 'Fay'];
  const contacts = buildContacts(5).map((contact, index) => ({ ...contact, name: names[index] }));

  const fixture = await createSyncedFixture(contacts);

  expect(fixture.listNames()).toEqual(['anne', 'Émile', 'Fay', 'Zoë', '+1 300 555 0100']);
});

import { expect, test, vi } from 'vitest';

import {
  buildContact,
  createSyncedFixture,
  LANDLINE_NUMBER,
  MAYA,
  RUTH,
  RUTH_NUMBER,
} from '../../../../../../test/support/contacts/directory-fixture';

/** Ruth, who is invited, shares her landline with Tom. */
async function createFixtureWithInvite() {
  const fixture = await createSyncedFixture([
    buildContact('2', 'Ruth', RUTH_NUMBER, LANDLINE_NUMBER),
    buildContact('3', 'Tom', LANDLINE_NUMBER),
  ]);
  await fixture.directory.recordInvite(fixture.getState().people[0]);
  return fixture;
}

async function createFixtureWithJoinedInvitee() {
  const fixture = await createFixtureWithInvite();
  fixture.registerUser(RUTH_NUMBER, 'ruth-id');
  await fixture.directory.syncContacts();
  fixture.matchPhoneHashes.mockClear();
  return fixture;
}

test('marks only the invited person as invited', async () => {
  const fixture = await createFixtureWithInvite();

  expect(fixture.getState().people.map(({ isInvited }) => isInvited)).toEqual([true, false]);
});

test('finds an invitee who joined while the app was closed', async () => {
  const fixture = await createFixtureWithInvite();
  fixture.registerUser(RUTH_NUMBER, 'ruth-id');
  await fixture.restartApp();

  await fixture.directory.syncContacts();

  expect(fixture.getState().joinedInvitees).toMatchObject([
    { userId: 'ruth-id', displayName: 'Ruth' },
  ]);
});

test('opens with the invitees who joined earlier', async () => {
  const fixture = await createFixtureWithJoinedInvitee();

  await fixture.restartApp();

  expect(fixture.getState().joinedInvitees).toMatchObject([{ userId: 'ruth-id' }]);
});

test('drops a joined invitee when her invite is cleared', async () => {
  const fixture = await createFixtureWithJoinedInvitee();

  await fixture.directory.clearInvite('ruth-id');

  expect(fixture.getState().joinedInvitees).toEqual([]);
});

test('stops matching the other numbers of a cleared invite', async () => {
  const fixture = await createFixtureWithJoinedInvitee();
  await fixture.directory.clearInvite('ruth-id');

  await fixture.directory.syncContacts();

  expect(fixture.matchPhoneHashes).not.toHaveBeenCalled();
});

test('keeps the identity of people whom an invite does not concern', async () => {
  const fixture = await createSyncedFixture([MAYA, RUTH]);
  const [maya, ruth] = fixture.getState().people;

  await fixture.directory.recordInvite(ruth);

  expect(fixture.getState().people[0]).toBe(maya);
});

test('publishes no invite that could not be written', async () => {
  const fixture = await createSyncedFixture([RUTH]);
  const [ruth] = fixture.getState().people;
  vi.spyOn(fixture.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(fixture.directory.recordInvite(ruth)).rejects.toMatchObject({
    errorCode: 'unexpected_error',
  });

  expect(fixture.getState().people[0].isInvited).toBe(false);
});

test.each(['O\'Brien "Bee" \\ 🌙', '007', 'null'])('stores the name %j as text', async (name) => {
  const fixture = await createSyncedFixture([{ ...MAYA, name }]);

  await fixture.restartApp();

  expect(fixture.getState().contactsByUserId.get('maya-id').displayName).toBe(name);
});

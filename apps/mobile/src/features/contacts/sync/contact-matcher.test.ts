import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@awake-now/protocol';
import { expect, test } from 'vitest';

import {
  buildContact,
  buildContacts,
  createFixture,
  createSyncedFixture,
  hashNumber,
  MAYA,
  MAYA_NUMBER,
  NETWORK_ERROR,
  RUTH,
  RUTH_NUMBER,
} from '../../../../../../test/support/contacts/directory-fixture';
import { AppError } from '../../../errors/app-error';

const RATE_LIMIT_ERROR = new AppError({
  errorCode: 'rate_limited',
  message: 'Too many phone hashes',
  retryAfterSeconds: 7200,
});

test('sends one hash for each distinct number', async () => {
  const fixture = await createFixture([
    MAYA,
    buildContact('2', 'Tom', '202-555-0142', RUTH_NUMBER),
  ]);

  await fixture.directory.syncContacts();

  expect(fixture.listSentHashes()).toEqual([MAYA_NUMBER, RUTH_NUMBER].map(hashNumber));
});

test('splits the hashes at the request limit', async () => {
  const fixture = await createFixture(buildContacts(1001));

  await fixture.directory.syncContacts();

  expect(fixture.matchPhoneHashes.mock.calls.map(([hashes]) => hashes.length)).toEqual([1000, 1]);
});

test('sends only new numbers within a day, also after a restart', async () => {
  const contacts = buildContacts(1001);
  const fixture = await createSyncedFixture(contacts);
  fixture.clock.advanceTime(MS_PER_DAY - 1);
  await fixture.restartApp();

  await fixture.syncAddressBook([...contacts, RUTH]);

  expect(fixture.listSentHashes()).toEqual([hashNumber(RUTH_NUMBER)]);
});

test.each([MS_PER_DAY, -MS_PER_DAY])(
  'matches again after the clock moves %i ms',
  async (offsetMs) => {
    const fixture = await createSyncedFixture([RUTH]);
    fixture.registerUser(RUTH_NUMBER, 'ruth-id');
    fixture.clock.advanceTime(offsetMs);

    await fixture.directory.syncContacts();

    expect(fixture.listMatchedUserIds()).toEqual(['ruth-id']);
  },
);

test('drops the match of a deleted account on a resync', async () => {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.deleteUser(MAYA_NUMBER);

  await fixture.directory.resyncContacts();

  expect(fixture.listMatchedUserIds()).toEqual([]);
});

test('resumes an interrupted match without repeating answered hashes', async () => {
  const fixture = await createFixture([...buildContacts(1000), MAYA]);
  fixture.matchPhoneHashes.mockResolvedValueOnce([]).mockRejectedValueOnce(NETWORK_ERROR);
  await expect(fixture.directory.syncContacts()).rejects.toBe(NETWORK_ERROR);
  fixture.matchPhoneHashes.mockClear();

  await fixture.directory.syncContacts();

  expect(fixture.listSentHashes()).toEqual([hashNumber(MAYA_NUMBER)]);
});

test('keeps a match that was recorded while an older response was in transit', async () => {
  const fixture = await createSyncedFixture([RUTH]);
  fixture.matchPhoneHashes.mockImplementation(async () => {
    await fixture.directory.recordMatch(hashNumber(RUTH_NUMBER), 'ruth-id');
    return [];
  });

  await fixture.directory.resyncContacts();

  expect(fixture.listMatchedUserIds()).toEqual(['ruth-id']);
});

async function createRateLimitedFixture() {
  const fixture = await createSyncedFixture([MAYA]);
  fixture.clock.advanceTime(MS_PER_DAY);
  fixture.matchPhoneHashes.mockRejectedValueOnce(RATE_LIMIT_ERROR);
  await expect(fixture.directory.syncContacts()).rejects.toBe(RATE_LIMIT_ERROR);
  fixture.matchPhoneHashes.mockClear();
  return fixture;
}

test('sends only new numbers while rate limited', async () => {
  const fixture = await createRateLimitedFixture();
  fixture.clock.advanceTime(2 * MS_PER_HOUR - 1);

  await fixture.syncAddressBook([MAYA, RUTH]);

  expect(fixture.listSentHashes()).toEqual([hashNumber(RUTH_NUMBER)]);
});

test('resumes the daily match when the rate limit ends', async () => {
  const fixture = await createRateLimitedFixture();
  fixture.clock.advanceTime(2 * MS_PER_HOUR);

  await fixture.directory.syncContacts();

  expect(fixture.listSentHashes()).toEqual([hashNumber(MAYA_NUMBER)]);
});

test('finds a friend who joined a minute ago on a rematch', async () => {
  const fixture = await createSyncedFixture([RUTH]);
  fixture.registerUser(RUTH_NUMBER, 'ruth-id');
  fixture.clock.advanceTime(MS_PER_MINUTE);

  await fixture.directory.rematchPeople(fixture.getState().people);

  expect(fixture.getState().people[0].matches).toMatchObject([{ userId: 'ruth-id' }]);
});

test('rematches only unmatched people', async () => {
  const fixture = await createSyncedFixture([MAYA, RUTH]);
  fixture.clock.advanceTime(MS_PER_MINUTE);

  await fixture.directory.rematchPeople(fixture.getState().people);

  expect(fixture.listSentHashes()).toEqual([hashNumber(RUTH_NUMBER)]);
});

test('skips the rematch of a number that was matched moments ago', async () => {
  const fixture = await createSyncedFixture([RUTH]);

  await fixture.directory.rematchPeople(fixture.getState().people);

  expect(fixture.matchPhoneHashes).not.toHaveBeenCalled();
});

test('sends one request for concurrent rematches', async () => {
  const { clock, directory, getState, matchPhoneHashes } = await createSyncedFixture([RUTH]);
  const { people } = getState();
  clock.advanceTime(MS_PER_MINUTE);

  await Promise.all([directory.rematchPeople(people), directory.rematchPeople(people)]);

  expect(matchPhoneHashes).toHaveBeenCalledOnce();
});

test('allows a failed rematch to be repeated at once', async () => {
  const { clock, directory, getState, matchPhoneHashes } = await createSyncedFixture([RUTH]);
  clock.advanceTime(MS_PER_MINUTE);
  matchPhoneHashes.mockRejectedValueOnce(NETWORK_ERROR);
  await expect(directory.rematchPeople(getState().people)).rejects.toBe(NETWORK_ERROR);

  await directory.rematchPeople(getState().people);

  expect(matchPhoneHashes).toHaveBeenCalledTimes(2);
});

test('reports unchecked numbers after a first sync that could not reach the server', async () => {
  const { directory, matchPhoneHashes } = await createFixture([RUTH]);
  matchPhoneHashes.mockRejectedValue(NETWORK_ERROR);

  await Promise.allSettled([directory.syncContacts()]);

  expect(directory.store.getState().hasUncheckedNumbers).toBe(true);
});

test('reports no unchecked numbers after a successful sync', async () => {
  const { directory } = await createFixture([RUTH]);

  await directory.syncContacts();

  expect(directory.store.getState().hasUncheckedNumbers).toBe(false);
});

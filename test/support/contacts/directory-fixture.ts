import { migrateDatabase } from '@awake-now/mobile/src/database/migrations';
import { AppError } from '@awake-now/mobile/src/errors/app-error';
import { openContactDirectory } from '@awake-now/mobile/src/features/contacts/open-contact-directory';
import { hashPhoneNumber, matchRequestSchema } from '@awake-now/protocol';
import initSqlJs from 'sql.js';
import { vi } from 'vitest';

import { createFakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeContactsProvider } from '../../../dev/fakes/fake-contacts-provider';
import { createFakeDatabaseProvider } from '../../../dev/fakes/fake-database-provider';

export const OWN_NUMBER = '+12025550100';
/** Registered as `maya-id`. */
export const MAYA_NUMBER = '+12025550142';
export const RUTH_NUMBER = '+12025550143';
export const LANDLINE_NUMBER = '+12025550199';

export const MAYA = buildContact('1', 'Maya', MAYA_NUMBER);
export const RUTH = buildContact('2', 'Ruth', RUTH_NUMBER);

export const NETWORK_ERROR = new AppError({
  errorCode: 'network_unreachable',
  message: 'No response',
});

const ACCOUNT = { phoneNumber: OWN_NUMBER, region: 'US', pepper: 'test-pepper' };

export function buildContact(id, name, ...phoneNumbers) {
  return { id, name, phoneNumbers };
}

/** Returns contacts with one distinct number each. */
export function buildContacts(contactCount) {
  return Array.from({ length: contactCount }, (_, index) => {
    const phoneNumber = `+1${300 + Math.floor(index / 100)}5550${100 + (index % 100)}`;
    return buildContact(`generated-${index}`, `Contact ${index}`, phoneNumber);
  });
}

export function hashNumber(phoneNumber) {
  return hashPhoneNumber(ACCOUNT.pepper, phoneNumber);
}

/** Opens a directory on in-memory SQLite, with a mock API that answers from `registerUser`. */
export async function createFixture(contacts, permission = 'granted') {
  const databaseProvider = createFakeDatabaseProvider(await initSqlJs());
  const database = await databaseProvider.openDatabase();
  await migrateDatabase(database);
  const userIdsByPhoneHash = new Map([[hashNumber(MAYA_NUMBER), 'maya-id']]);
  const matchPhoneHashes = vi.fn(async (phoneHashes) =>
    matchRequestSchema
      .parse({ phoneHashes })
      .phoneHashes.filter((phoneHash) => userIdsByPhoneHash.has(phoneHash))
      .map((phoneHash) => ({ phoneHash, userId: userIdsByPhoneHash.get(phoneHash) })),
  );
  const options = {
    account: ACCOUNT,
    api: { matchPhoneHashes },
    clock: createFakeClock(Date.parse('2027-01-09T03:10:00Z')),
    contactsProvider: createFakeContactsProvider({ contacts, permission }),
    database,
    removeStaleLink: vi.fn().mockResolvedValue(undefined),
  };
  const fixture = {
    ...options,
    databaseProvider,
    matchPhoneHashes,
    directory: await openContactDirectory(options),
    getState: () => fixture.directory.store.getState(),
    listNames: () => fixture.getState().people.map(({ displayName }) => displayName),
    listMatchedUserIds: () => [...fixture.getState().contactsByUserId.keys()],
    listSentHashes: () => matchPhoneHashes.mock.calls.flat(2),
    registerUser: (phoneNumber, userId) => userIdsByPhoneHash.set(hashNumber(phoneNumber), userId),
    deleteUser: (phoneNumber) => userIdsByPhoneHash.delete(hashNumber(phoneNumber)),
    restartApp: async () => {
      fixture.directory = await openContactDirectory(options);
    },
    syncAddressBook: (nextContacts) => {
      options.contactsProvider.setContacts(nextContacts);
      return fixture.directory.syncContacts();
    },
  };
  return fixture;
}

/** As `createFixture`, after a first sync whose requests are cleared from the mock. */
export async function createSyncedFixture(contacts) {
  const fixture = await createFixture(contacts);
  await fixture.directory.syncContacts();
  fixture.matchPhoneHashes.mockClear();
  return fixture;
}

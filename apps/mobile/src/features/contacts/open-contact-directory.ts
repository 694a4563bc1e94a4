import { hashPhoneNumber, type Clock, type Region } from '@awake-now/protocol';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../../api/api-client';
import type { ContactsPermission, ContactsProvider } from '../../platform/contacts-provider';
import type { LocalDatabase } from '../../platform/database-provider';
import { ContactCache } from './cache/contact-cache';
import { NumberCache } from './cache/number-cache';
import type { ContactDirectory, ContactsState } from './contact-directory';
import { throwAppError, throwReadError } from './contact-errors';
import { hasContactsAccess } from './contacts-access';
import { ContactMatcher } from './sync/contact-matcher';
import { ContactSynchronizer } from './sync/contact-synchronizer';
import type { SyncDependencies, SyncMode } from './sync/sync-dependencies';
import { createTimeSlicer } from './time-slicer';

interface ContactDirectoryOptions {
  contactsProvider: ContactsProvider;
  database: LocalDatabase;
  api: Pick<ApiClient, 'matchPhoneHashes'>;
  clock: Clock;
  account: { phoneNumber: string; region: Region; pepper: string };
  /** Must be idempotent. If it rejects, the next sync calls it again. */
  removeStaleLink: (userId: string) => Promise<void>;
}

/** Reads only the permission and the matched rows, and makes no request: Home waits for it. */
export async function openContactDirectory(
  options: ContactDirectoryOptions,
): Promise<ContactDirectory> {
  const dependencies = createSyncDependencies(options);
  const { contactCache, contactsProvider, store } = dependencies;
  const [permission] = await Promise.all([
    contactsProvider.getPermission().catch(throwReadError),
    contactCache.loadMatches().catch(throwAppError),
  ]);
  store.setState({ permission });
  if (hasContactsAccess(permission)) {
    contactCache.publishState(null);
  }
  return createDirectory(dependencies);
}

function createSyncDependencies(options: ContactDirectoryOptions): SyncDependencies {
  const { account, api, clock, contactsProvider, database } = options;

  /** Rejects once sign-out has deleted the database, which ends the work in progress. */
  async function pingDatabase(): Promise<void> {
    await database.queryRows('SELECT 1');
  }

  // A native round trip frees the thread as a timer would, but does not wait for the next frame
  // and does not stop in the background.
  const slicer = createTimeSlicer(clock, pingDatabase);
  const store = createStore<ContactsState>(() => ({
    permission: 'undetermined',
    contactsByUserId: new Map(),
    people: null,
    hasUncheckedNumbers: false,
    joinedInvitees: [],
    syncProgress: null,
    syncError: null,
  }));
  return {
    clock,
    contactsProvider,
    slicer,
    store,
    contactCache: new ContactCache(database, slicer, store),
    numberCache: new NumberCache(database, slicer, account),
    ownPhoneHash: hashPhoneNumber(account.pepper, account.phoneNumber),
    matchPhoneHashes: (phoneHashes) => pingDatabase().then(() => api.matchPhoneHashes(phoneHashes)),
    removeStaleLink: (userId) => pingDatabase().then(() => options.removeStaleLink(userId)),
  };
}

function createDirectory(dependencies: SyncDependencies): ContactDirectory {
  const { contactCache, contactsProvider, store } = dependencies;
  const matcher = new ContactMatcher(dependencies);
  const synchronizer = new ContactSynchronizer(dependencies, matcher);

  async function runSync(mode: SyncMode): Promise<void> {
    const syncError = await synchronizer.requestSync(mode);
    if (syncError) {
      throw syncError;
    }
  }

  async function requestPermission(): Promise<ContactsPermission> {
    const permission = await contactsProvider.requestPermission().catch(throwReadError);
    store.setState({ permission });
    if (hasContactsAccess(permission)) {
      void synchronizer.requestSync('incremental');
    }
    return permission;
  }

  return {
    store,
    requestPermission,
    syncContacts: () => runSync('incremental'),
    resyncContacts: () => runSync('full'),
    rematchPeople: (people) => matcher.rematchPeople(people).catch(throwAppError),
    recordMatch: (phoneHash, userId) =>
      contactCache.setUserIds(new Map([[phoneHash, userId]])).catch(throwAppError),
    recordInvite: (person) => contactCache.recordInvite(person).catch(throwAppError),
    clearInvite: (userId) => contactCache.clearInvite(userId).catch(throwAppError),
  };
}

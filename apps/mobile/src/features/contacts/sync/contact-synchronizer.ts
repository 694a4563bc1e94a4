import { LIMITS } from '@awake-now/protocol';

import { AppError } from '../../../errors/app-error';
import type { ContactsPermission } from '../../../platform/contacts-provider';
import { convertToAppError, throwReadError } from '../contact-errors';
import { hasContactsAccess } from '../contacts-access';
import type { ContactMatcher } from './contact-matcher';
import { readAddressBook, type AddressBookSnapshot } from './read-address-book';
import { removeMissingMatches } from './remove-missing-matches';
import type { SyncDependencies, SyncMode } from './sync-dependencies';

/** The share of `syncProgress` that reading and hashing take. Matching takes the rest. */
const READ_PROGRESS_SHARE = 0.6;

/** Runs one sync at a time, and publishes its permission, progress and failure. */
export class ContactSynchronizer {
  private snapshot: AddressBookSnapshot | null = null;
  private syncQueue: Promise<AppError | null> = Promise.resolve(null);
  private queuedSync: { mode: SyncMode } | null = null;

  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly matcher: ContactMatcher,
  ) {}

  /** Joins the sync that has not started yet, or queues one. Resolves with its failure, or null. */
  requestSync(mode: SyncMode): Promise<AppError | null> {
    if (!this.queuedSync) {
      const queuedSync = { mode };
      this.queuedSync = queuedSync;
      this.syncQueue = this.syncQueue.then(() => {
        this.queuedSync = null;
        return this.runSync(queuedSync.mode);
      });
    } else if (mode === 'full') {
      this.queuedSync.mode = mode;
    }
    return this.syncQueue;
  }

  private async runSync(mode: SyncMode): Promise<AppError | null> {
    const { store } = this.dependencies;
    store.setState({ syncProgress: 0, syncError: null });
    const syncError = await this.syncAddressBook(mode).then(() => null, convertToAppError);
    this.publishUncheckedNumbers();
    store.setState({ syncProgress: null, syncError });
    return syncError;
  }

  private async syncAddressBook(mode: SyncMode): Promise<void> {
    const permission = await this.refreshPermission();
    if (!hasContactsAccess(permission)) {
      await this.clearCaches();
      return;
    }
    const snapshot = await this.refreshAddressBook();
    if (snapshot.isTooLarge) {
      const message = `The address book has ${snapshot.numberCount} numbers; the maximum is ${LIMITS.maxAddressBookNumberCount}`;
      throw new AppError({ errorCode: 'address_book_too_large', message });
    }
    // Access can be narrowed during the read, so the permission is checked on both sides of it.
    const hasFullAccess =
      permission === 'granted' && (await this.refreshPermission()) === 'granted';
    try {
      if (hasFullAccess && snapshot.deviceContacts.length > 0) {
        await removeMissingMatches(this.dependencies, snapshot.deviceContacts);
      }
    } finally {
      const phoneHashes = [...snapshot.addressBook.ownersByPhoneHash.keys()];
      await this.matcher.matchNumbers(phoneHashes, mode, (fraction) =>
        this.publishProgress(READ_PROGRESS_SHARE + fraction * (1 - READ_PROGRESS_SHARE)),
      );
    }
  }

  private async refreshPermission(): Promise<ContactsPermission> {
    const { contactsProvider, store } = this.dependencies;
    const permission = await contactsProvider.getPermission().catch(throwReadError);
    store.setState({ permission });
    return permission;
  }

  /** Makes no request, so names and people are updated offline too. */
  private async refreshAddressBook(): Promise<AddressBookSnapshot> {
    this.snapshot = await readAddressBook(this.dependencies, this.snapshot, (fraction) =>
      this.publishProgress(fraction * READ_PROGRESS_SHARE),
    );
    this.publishUncheckedNumbers();
    await this.dependencies.contactCache.setAddressBook(this.snapshot.addressBook);
    return this.snapshot;
  }

  /** The match times go first: one that outlived its match would hide that user for a day. */
  private async clearCaches(): Promise<void> {
    this.snapshot = null;
    await this.dependencies.numberCache.clearNumbers();
    await this.dependencies.contactCache.clearContacts();
  }

  private publishUncheckedNumbers(): void {
    const { numberCache, store } = this.dependencies;
    const phoneHashes = [...(this.snapshot?.addressBook.ownersByPhoneHash.keys() ?? [])];
    store.setState({
      hasUncheckedNumbers: phoneHashes.some((hash) => numberCache.getMatchTimeMs(hash) === null),
    });
  }

  private publishProgress(syncProgress: number): void {
    this.dependencies.store.setState({ syncProgress });
  }
}

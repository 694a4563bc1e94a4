import type { StoreApi } from 'zustand/vanilla';

import type { LocalDatabase, SqlStatement } from '../../../platform/database-provider';
import type { AddressBook } from '../address-book/address-book';
import type { ContactsState, Person } from '../contact-directory';
import type { TimeSlicer } from '../time-slicer';
import { buildCachedMatch, type CachedMatch } from './cached-match';
import { deriveMatchState, derivePerson, listChangedInviteHashes } from './derive-state';
import {
  buildDeleteInviteStatement,
  buildInsertInviteStatement,
  readInvites,
  readMatchedInvites,
  type Invites,
} from './invite-table';
import { readMatches, writeMatches } from './match-table';

/**
 * Holds the address book, its matches and the invites. Updates run one at a time; each is written
 * to the database before it is published to `store`, and none waits for the network.
 */
export class ContactCache {
  private readonly matches = new Map<string, CachedMatch>();
  private invites: Invites = new Map();
  private addressBook: AddressBook | null = null;
  private updateQueue: Promise<void> = Promise.resolve();

  constructor(
    private readonly database: LocalDatabase,
    private readonly slicer: TimeSlicer,
    private readonly store: StoreApi<ContactsState>,
  ) {}

  getUserId(phoneHash: string): string | null {
    return this.matches.get(phoneHash)?.contact.userId ?? null;
  }

  hasPendingInvite(phoneHash: string): boolean {
    return this.invites.has(phoneHash) && !this.matches.has(phoneHash);
  }

  listMatches(): CachedMatch[] {
    return [...this.matches.values()];
  }

  /** Reads only what Home shows. The other invites are read with the address book. */
  async loadMatches(): Promise<void> {
    const [matches, invites] = await Promise.all([
      readMatches(this.database),
      readMatchedInvites(this.database),
    ]);
    matches.forEach((match) => this.matches.set(match.contact.phoneHash, match));
    this.invites = invites;
  }

  publishState(people: readonly Person[] | null): void {
    this.store.setState((state) => ({
      ...deriveMatchState(this.matches, this.invites, state),
      people,
    }));
  }

  /** Renames the matches after `addressBook`, and hides those whose number it lacks. */
  setAddressBook(addressBook: AddressBook): Promise<void> {
    return this.enqueueUpdate(async () => {
      if (addressBook === this.addressBook) {
        return;
      }
      const changedMatches: CachedMatch[] = [];
      await this.slicer.visitItems(this.listMatches(), (match) => {
        const { phoneHash, userId } = match.contact;
        const hiddenMatch = { ...match, isInAddressBook: false };
        const nextMatch = buildCachedMatch(addressBook, phoneHash, userId) ?? hiddenMatch;
        if (JSON.stringify(nextMatch) !== JSON.stringify(match)) {
          changedMatches.push(nextMatch);
        }
      });
      await this.saveMatches(changedMatches, []);
      this.invites = await readInvites(this.database);
      const people: Person[] = [];
      await this.slicer.visitItems(addressBook.entries, (entry) => {
        people.push(derivePerson(entry, this.matches, this.invites));
      });
      this.addressBook = addressBook;
      this.publishState(people);
    });
  }

  /** Sets the user id of each phone hash. Null deletes the match. */
  setUserIds(userIdsByPhoneHash: ReadonlyMap<string, string | null>): Promise<void> {
    return this.enqueueUpdate(async () => {
      const changes = [...userIdsByPhoneHash].filter(
        ([phoneHash, userId]) => userId !== this.getUserId(phoneHash),
      );
      await this.saveMatches(
        changes.flatMap(([phoneHash, userId]) =>
          userId === null ? [] : (this.buildMatch(phoneHash, userId) ?? []),
        ),
        changes.filter(([, userId]) => userId === null).map(([phoneHash]) => phoneHash),
      );
      await this.publishChanges(changes.map(([phoneHash]) => phoneHash));
    });
  }

  recordInvite(person: Person): Promise<void> {
    return this.updateInvites(buildInsertInviteStatement(person));
  }

  clearInvite(userId: string): Promise<void> {
    return this.updateInvites(buildDeleteInviteStatement(userId));
  }

  clearContacts(): Promise<void> {
    return this.enqueueUpdate(async () => {
      await this.database.runTransaction([
        { sql: 'DELETE FROM contact_cache' },
        { sql: 'DELETE FROM invite' },
      ]);
      this.matches.clear();
      this.invites = new Map();
      this.addressBook = null;
      this.publishState(null);
    });
  }

  private enqueueUpdate(runUpdate: () => Promise<void>): Promise<void> {
    this.updateQueue = this.updateQueue.then(runUpdate, runUpdate);
    return this.updateQueue;
  }

  /** Until the address book is read, an earlier match is the only source of the name. */
  private buildMatch(phoneHash: string, userId: string): CachedMatch | undefined {
    const earlierMatch = this.matches.get(phoneHash);
    return earlierMatch
      ? { ...earlierMatch, contact: { ...earlierMatch.contact, userId } }
      : buildCachedMatch(this.addressBook, phoneHash, userId);
  }

  private async saveMatches(matches: CachedMatch[], deletedPhoneHashes: string[]): Promise<void> {
    if (matches.length > 0 || deletedPhoneHashes.length > 0) {
      await writeMatches(this.database, matches, deletedPhoneHashes);
      matches.forEach((match) => this.matches.set(match.contact.phoneHash, match));
      deletedPhoneHashes.forEach((phoneHash) => this.matches.delete(phoneHash));
    }
  }

  private updateInvites(statement: SqlStatement): Promise<void> {
    return this.enqueueUpdate(async () => {
      const previousInvites = this.invites;
      await this.database.runTransaction([statement]);
      this.invites = await readInvites(this.database);
      await this.publishChanges(listChangedInviteHashes(previousInvites, this.invites));
    });
  }

  /** Replaces only the people who have one of `phoneHashes`, so that other rows do not render. */
  private async publishChanges(phoneHashes: string[]): Promise<void> {
    const { addressBook } = this;
    const { people } = this.store.getState();
    const changedPhoneHashes = new Set(
      phoneHashes.filter((phoneHash) => addressBook?.ownersByPhoneHash.has(phoneHash)),
    );
    if (!addressBook || !people || changedPhoneHashes.size === 0) {
      this.publishState(people);
      return;
    }
    const nextPeople = [...people];
    await this.slicer.visitItems(addressBook.entries, (entry, index) => {
      if (entry.numbers.some(({ phoneHash }) => changedPhoneHashes.has(phoneHash))) {
        nextPeople[index] = derivePerson(entry, this.matches, this.invites);
      }
    });
    this.publishState(nextPeople);
  }
}

import type { StoreApi } from 'zustand/vanilla';

import type { ContactsPermission } from '../../platform/contacts-provider';

/** An address-book number that belongs to a user of the app. */
export interface MatchedContact {
  userId: string;
  displayName: string;
  /** The saved number in dialable form. It can differ from the number that was hashed. */
  dialNumber: string;
  phoneHash: string;
}

/** One person of the address book: duplicates are merged and the user's own number is left out. */
export interface Person {
  /** Stable across syncs. */
  id: string;
  /** The formatted number if the contact has no name. */
  displayName: string;
  /** The name and numbers, folded for `searchPeople`. */
  searchText: string;
  /** Empty if the saved numbers cannot be normalized without a country or area code. */
  phoneHashes: string[];
  /** Usually none or one; a person with two numbers can have two accounts. */
  matches: MatchedContact[];
  isInvited: boolean;
}

export interface ContactsState {
  permission: ContactsPermission;
  /** Read from the cache before the first render, so Home has names without waiting for a sync. */
  contactsByUserId: ReadonlyMap<string, MatchedContact>;
  /** Sorted by name. Null until the first sync of this launch has read the address book. */
  people: readonly Person[] | null;
  /** While true, a person without matches may still use the app: the server was not asked yet. */
  hasUncheckedNumbers: boolean;
  /** Invited contacts who now use the app, until `clearInvite` is called for them. */
  joinedInvitees: readonly MatchedContact[];
  /** From 0 to 1 while a sync runs, otherwise null. */
  syncProgress: number | null;
  /** The failure of the latest sync, or null. */
  syncError: Error | null;
}

export interface ContactDirectory {
  store: StoreApi<ContactsState>;
  /** Shows the system prompt and returns its answer. If it grants access, a sync starts. */
  requestPermission: () => Promise<ContactsPermission>;
  /**
   * Reads the permission and the address book, and matches new and invited numbers (all numbers at
   * most daily). Calls made during a sync share one following sync. Rejects with `syncError`.
   */
  syncContacts: () => Promise<void>;
  /** As `syncContacts`, but always matches all numbers. */
  resyncContacts: () => Promise<void>;
  /** Matches the unmatched among `people` again, skipping those matched moments ago. */
  rematchPeople: (people: readonly Person[]) => Promise<void>;
  /** Stores the server's answer for one hash: a user id, or null for no user. */
  recordMatch: (phoneHash: string, userId: string | null) => Promise<void>;
  recordInvite: (person: Person) => Promise<void>;
  clearInvite: (userId: string) => Promise<void>;
}

import type { DeviceContact } from '../../../platform/contacts-provider';

export interface HashedNumber {
  dialNumber: string;
  phoneHash: string;
}

/** Returns undefined for a saved number that cannot be normalized. */
export type HashedNumberLookup = (savedNumber: string) => HashedNumber | undefined;

export interface ParsedContact {
  deviceContact: DeviceContact;
  /** Empty if the contact has no name. */
  foldedName: string;
  /** In saved order, without the user's own number. */
  numbers: HashedNumber[];
  /** The digits of each saved number that lacks a calling code or an area code. */
  incompleteNumbers: string[];
}

/** The part of a `Person` that depends only on the address book. */
export interface AddressBookEntry {
  id: string;
  displayName: string;
  hasName: boolean;
  searchText: string;
  sortKey: string;
  /** Distinct by phone hash. */
  numbers: HashedNumber[];
  contacts: ParsedContact[];
}

export interface AddressBook {
  /** Sorted by name. */
  entries: readonly AddressBookEntry[];
  /** For a shared number, the entry that most likely owns it. */
  ownersByPhoneHash: ReadonlyMap<string, AddressBookEntry>;
}

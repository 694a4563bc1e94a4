import { formatPhoneNumber } from '@awake-now/protocol';

import type { DeviceContact } from '../../../platform/contacts-provider';
import { buildSortKey, compareSortKeys } from '../search-text';
import type { TimeSlicer } from '../time-slicer';
import type {
  AddressBook,
  AddressBookEntry,
  HashedNumber,
  HashedNumberLookup,
  ParsedContact,
} from './address-book';
import { groupDuplicates, type ContactGroup } from './group-duplicates';
import { parseContact } from './parse-contact';

interface BuildOptions {
  getHashedNumber: HashedNumberLookup;
  ownPhoneHash: string;
  slicer: TimeSlicer;
}

export async function buildAddressBook(
  deviceContacts: readonly DeviceContact[],
  { getHashedNumber, ownPhoneHash, slicer }: BuildOptions,
): Promise<AddressBook> {
  const contacts: ParsedContact[] = [];
  await slicer.visitItems(deviceContacts, (deviceContact) => {
    const contact = parseContact(deviceContact, getHashedNumber, ownPhoneHash);
    if (contact) {
      contacts.push(contact);
    }
  });

  const entries: AddressBookEntry[] = [];
  const ownersByPhoneHash = new Map<string, AddressBookEntry>();
  await slicer.visitItems(await groupDuplicates(contacts, slicer), (group) => {
    const entry = buildEntry(group);
    entries.push(entry);
    entry.numbers.forEach(({ phoneHash }) => {
      const owner = ownersByPhoneHash.get(phoneHash);
      if (!owner || compareOwners(entry, owner, phoneHash) < 0) {
        ownersByPhoneHash.set(phoneHash, entry);
      }
    });
  });

  // A nameless entry that owns none of its numbers only repeats other entries.
  const distinctEntries = entries.filter(
    (entry) =>
      entry.hasName ||
      entry.numbers.length === 0 ||
      entry.numbers.some(({ phoneHash }) => ownersByPhoneHash.get(phoneHash) === entry),
  );
  return { entries: await slicer.sortItems(distinctEntries, compareEntries), ownersByPhoneHash };
}

function buildEntry(contacts: ContactGroup): AddressBookEntry {
  const { deviceContact, foldedName } = contacts[0];
  const numbers = listDistinctNumbers(contacts);
  const numberText = numbers
    .map(({ dialNumber }) => dialNumber)
    .concat(contacts.flatMap(({ incompleteNumbers }) => incompleteNumbers))
    .join(' ');
  const name = foldedName ? deviceContact.name : null;
  return {
    id: deviceContact.id,
    displayName: name?.trim() ?? formatNumberAsName(numbers, deviceContact),
    hasName: name !== null,
    searchText: `${foldedName} ${numberText}`,
    sortKey: buildSortKey(foldedName || numberText),
    numbers,
    contacts,
  };
}

function listDistinctNumbers(contacts: ContactGroup): HashedNumber[] {
  const numbersByPhoneHash = new Map<string, HashedNumber>();
  for (const number of contacts.flatMap(({ numbers }) => numbers)) {
    // An Argentine number has one hash with and without its 9. The longer form is the mobile.
    const knownLength = numbersByPhoneHash.get(number.phoneHash)?.dialNumber.length ?? 0;
    if (number.dialNumber.length > knownLength) {
      numbersByPhoneHash.set(number.phoneHash, number);
    }
  }
  return [...numbersByPhoneHash.values()];
}

function formatNumberAsName([number]: HashedNumber[], { phoneNumbers }: DeviceContact): string {
  return number ? formatPhoneNumber(number.dialNumber) : phoneNumbers.join(', ');
}

function compareEntries(first: AddressBookEntry, second: AddressBookEntry): number {
  return compareSortKeys(first.sortKey, second.sortKey) || compareSortKeys(first.id, second.id);
}

/** Prefers an entry with a name, then one that lists the number earlier, then one with fewer. */
function compareOwners(
  first: AddressBookEntry,
  second: AddressBookEntry,
  phoneHash: string,
): number {
  const getNumberIndex = ({ numbers }: AddressBookEntry): number =>
    numbers.findIndex((number) => number.phoneHash === phoneHash);
  return (
    Number(second.hasName) - Number(first.hasName) ||
    getNumberIndex(first) - getNumberIndex(second) ||
    first.numbers.length - second.numbers.length ||
    compareEntries(first, second)
  );
}

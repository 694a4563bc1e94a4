import { LIMITS } from '@awake-now/protocol';

import type { DeviceContact } from '../../../platform/contacts-provider';
import type { AddressBook } from '../address-book/address-book';
import { buildAddressBook } from '../address-book/build-address-book';
import { throwReadError } from '../contact-errors';
import type { TimeSlicer } from '../time-slicer';
import type { ProgressListener, SyncDependencies } from './sync-dependencies';

export interface AddressBookSnapshot {
  deviceContacts: DeviceContact[];
  /** The count of distinct saved numbers in `deviceContacts`. */
  numberCount: number;
  /** If true, `addressBook` holds only the contacts that were matched earlier. */
  isTooLarge: boolean;
  addressBook: AddressBook;
}

/** Reads the contacts and hashes their new numbers. Returns `previousSnapshot` if none changed. */
export async function readAddressBook(
  dependencies: SyncDependencies,
  previousSnapshot: AddressBookSnapshot | null,
  reportProgress: ProgressListener,
): Promise<AddressBookSnapshot> {
  const { contactsProvider, numberCache, ownPhoneHash, slicer } = dependencies;
  const deviceContacts = await contactsProvider.readContacts().catch(throwReadError);
  if (
    previousSnapshot &&
    (await areContactListsEqual(previousSnapshot.deviceContacts, deviceContacts, slicer))
  ) {
    return previousSnapshot;
  }

  await numberCache.loadNumbers();
  const allNumbers = await collectSavedNumbers(deviceContacts, slicer);
  const isTooLarge = allNumbers.size > LIMITS.maxAddressBookNumberCount;
  const contacts = isTooLarge
    ? await selectMatchedContacts(dependencies, deviceContacts)
    : deviceContacts;
  const savedNumbers = isTooLarge ? await collectSavedNumbers(contacts, slicer) : allNumbers;
  await numberCache.replaceNumbers(savedNumbers, reportProgress);
  const addressBook = await buildAddressBook(contacts, {
    getHashedNumber: (savedNumber) => numberCache.getHashedNumber(savedNumber),
    ownPhoneHash,
    slicer,
  });
  return { deviceContacts, numberCount: allNumbers.size, isTooLarge, addressBook };
}

async function areContactListsEqual(
  firstContacts: DeviceContact[],
  secondContacts: DeviceContact[],
  slicer: TimeSlicer,
): Promise<boolean> {
  let isEqual = firstContacts.length === secondContacts.length;
  await slicer.visitItems(firstContacts, (first, index) => {
    const second = secondContacts[index];
    isEqual &&=
      first.id === second?.id &&
      first.name === second.name &&
      first.phoneNumbers.join('\0') === second.phoneNumbers.join('\0');
  });
  return isEqual;
}

async function collectSavedNumbers(
  contacts: DeviceContact[],
  slicer: TimeSlicer,
): Promise<Set<string>> {
  const savedNumbers = new Set<string>();
  await slicer.visitItems(contacts, ({ phoneNumbers }) => {
    phoneNumbers.forEach((savedNumber) => savedNumbers.add(savedNumber));
  });
  return savedNumbers;
}

/** Finds them by id or by an already hashed number, so that no other number is parsed. */
function selectMatchedContacts(
  { contactCache, numberCache, slicer }: SyncDependencies,
  contacts: DeviceContact[],
): Promise<DeviceContact[]> {
  const sourceContacts = contactCache.listMatches().flatMap((match) => match.sourceContacts);
  const matchedIds = new Set(sourceContacts.map(({ id }) => id));
  const isMatchedNumber = (savedNumber: string): boolean => {
    const number = numberCache.getHashedNumber(savedNumber);
    return number !== undefined && contactCache.getUserId(number.phoneHash) !== null;
  };
  return slicer.filterItems(
    contacts,
    ({ id, phoneNumbers }) => matchedIds.has(id) || phoneNumbers.some(isMatchedNumber),
  );
}

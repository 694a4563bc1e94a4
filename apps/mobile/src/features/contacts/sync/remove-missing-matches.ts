import { extractDigits } from '@awake-now/protocol';

import type { DeviceContact } from '../../../platform/contacts-provider';
import { MIN_LOCAL_NUMBER_LENGTH } from '../address-book/parse-contact';
import type { CachedMatch } from '../cache/cached-match';
import { foldSearchText } from '../search-text';
import type { SyncDependencies } from './sync-dependencies';

/**
 * Deletes the matches whose number is missing from `deviceContacts`, which must be a complete
 * read. A stale link is removed before its match, so a failed removal is repeated by the next sync.
 */
export async function removeMissingMatches(
  { contactCache, removeStaleLink, slicer }: SyncDependencies,
  deviceContacts: DeviceContact[],
): Promise<void> {
  const missingMatches = contactCache.listMatches().filter((match) => !match.isInAddressBook);
  if (missingMatches.length === 0) {
    return;
  }
  const contactsById = new Map<string, DeviceContact>();
  await slicer.visitItems(deviceContacts, (contact) => contactsById.set(contact.id, contact));
  const staleMatches = new Set(
    await slicer.filterItems(missingMatches, (match) => isLinkStale(match, contactsById)),
  );
  const deleteMatches = (matches: CachedMatch[]): Promise<void> =>
    contactCache.setUserIds(new Map(matches.map(({ contact }) => [contact.phoneHash, null])));

  await deleteMatches(missingMatches.filter((match) => !staleMatches.has(match)));
  for (const match of staleMatches) {
    await removeStaleLink(match.contact.userId);
    await deleteMatches([match]);
  }
}

/**
 * Returns whether a contact that held the missing number is still present without it. The name
 * must agree too, because Android assigns the ids anew when an address book is restored.
 */
function isLinkStale(match: CachedMatch, contactsById: Map<string, DeviceContact>): boolean {
  return match.sourceContacts.some(({ id, foldedName }) => {
    const contact = contactsById.get(id);
    return (
      contact !== undefined &&
      foldSearchText(contact.name ?? '') === foldedName &&
      !contact.phoneNumbers.some((number) => isLocalFormOf(number, match.contact.dialNumber))
    );
  });
}

/** A number that lost its calling code or area code has another hash, but has not changed. */
function isLocalFormOf(savedNumber: string, dialNumber: string): boolean {
  const digits = extractDigits(savedNumber).replace(/^0+/, '');
  return digits.length >= MIN_LOCAL_NUMBER_LENGTH && dialNumber.endsWith(digits);
}

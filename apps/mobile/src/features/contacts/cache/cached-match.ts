import type { AddressBook } from '../address-book/address-book';
import type { MatchedContact } from '../contact-directory';

export interface SourceContact {
  id: string;
  foldedName: string;
}

export interface CachedMatch {
  contact: MatchedContact;
  /** False while the number is missing from the latest read. The match is then not shown. */
  isInAddressBook: boolean;
  /** The contacts that held the number when it was last read. */
  sourceContacts: SourceContact[];
}

/** Returns undefined if `addressBook` has no number with `phoneHash`. */
export function buildCachedMatch(
  addressBook: AddressBook | null,
  phoneHash: string,
  userId: string,
): CachedMatch | undefined {
  const hasPhoneHash = (number: { phoneHash: string }): boolean => number.phoneHash === phoneHash;
  const owner = addressBook?.ownersByPhoneHash.get(phoneHash);
  const dialNumber = owner?.numbers.find(hasPhoneHash)?.dialNumber;
  if (!owner || !dialNumber) {
    return undefined;
  }
  return {
    contact: { userId, displayName: owner.displayName, dialNumber, phoneHash },
    isInAddressBook: true,
    sourceContacts: owner.contacts
      .filter(({ numbers }) => numbers.some(hasPhoneHash))
      .map(({ deviceContact, foldedName }) => ({ id: deviceContact.id, foldedName })),
  };
}

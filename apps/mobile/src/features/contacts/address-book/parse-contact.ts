import { extractDigits } from '@awake-now/protocol';

import type { DeviceContact } from '../../../platform/contacts-provider';
import { foldSearchText } from '../search-text';
import type { HashedNumber, HashedNumberLookup, ParsedContact } from './address-book';

/** A shorter number is a service number, which no calling code or area code would complete. */
export const MIN_LOCAL_NUMBER_LENGTH = 6;

/** Returns null for a contact that has no number of another person. */
export function parseContact(
  deviceContact: DeviceContact,
  getHashedNumber: HashedNumberLookup,
  ownPhoneHash: string,
): ParsedContact | null {
  const numbers: HashedNumber[] = [];
  const incompleteNumbers: string[] = [];
  let hasOwnNumber = false;
  for (const savedNumber of deviceContact.phoneNumbers) {
    const hashedNumber = getHashedNumber(savedNumber);
    if (hashedNumber?.phoneHash === ownPhoneHash) {
      hasOwnNumber = true;
    } else if (hashedNumber) {
      numbers.push(hashedNumber);
    } else if (extractDigits(savedNumber).length >= MIN_LOCAL_NUMBER_LENGTH) {
      incompleteNumbers.push(extractDigits(savedNumber));
    }
  }
  if (numbers.length === 0 && (hasOwnNumber || incompleteNumbers.length === 0)) {
    return null;
  }
  const foldedName = foldSearchText(deviceContact.name ?? '');
  return { deviceContact, foldedName, numbers, incompleteNumbers };
}

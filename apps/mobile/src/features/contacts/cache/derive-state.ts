import { shallow } from 'zustand/vanilla/shallow';

import type { AddressBookEntry } from '../address-book/address-book';
import type { ContactsState, MatchedContact, Person } from '../contact-directory';
import { compareNames } from '../search-text';
import type { CachedMatch } from './cached-match';
import type { Invites } from './invite-table';

type MatchesByPhoneHash = ReadonlyMap<string, CachedMatch>;
type MatchState = Pick<ContactsState, 'contactsByUserId' | 'joinedInvitees'>;

/** Each unchanged value keeps the identity that it has in `previousState`. */
export function deriveMatchState(
  matches: MatchesByPhoneHash,
  invites: Invites,
  previousState: MatchState,
): MatchState {
  const contacts = [...matches.values()]
    .filter(({ isInAddressBook }) => isInAddressBook)
    .map(({ contact }) => contact);
  const contactsByUserId = new Map(contacts.map((contact) => [contact.userId, contact]));
  const joinedInvitees = contacts
    .filter(({ phoneHash }) => invites.has(phoneHash))
    .sort((first, second) => compareNames(first.displayName, second.displayName));
  return {
    contactsByUserId: reuseIfEqual(previousState.contactsByUserId, contactsByUserId),
    joinedInvitees: reuseIfEqual(previousState.joinedInvitees, joinedInvitees),
  };
}

export function derivePerson(
  { id, displayName, searchText, numbers }: AddressBookEntry,
  matchesByPhoneHash: MatchesByPhoneHash,
  invites: Invites,
): Person {
  const phoneHashes: string[] = [];
  const matches: MatchedContact[] = [];
  let isInvited = false;
  for (const { phoneHash, dialNumber } of numbers) {
    phoneHashes.push(phoneHash);
    isInvited ||= invites.get(phoneHash)?.includes(id) ?? false;
    const userId = matchesByPhoneHash.get(phoneHash)?.contact.userId;
    if (userId) {
      matches.push({ userId, displayName, dialNumber, phoneHash });
    }
  }
  return { id, displayName, searchText, phoneHashes, matches, isInvited };
}

export function listChangedInviteHashes(previousInvites: Invites, invites: Invites): string[] {
  return [...previousInvites.keys(), ...invites.keys()].filter(
    (phoneHash) => !shallow(previousInvites.get(phoneHash), invites.get(phoneHash)),
  );
}

function reuseIfEqual<Value>(previousValue: Value, value: Value): Value {
  return shallow(previousValue, value) ? previousValue : value;
}

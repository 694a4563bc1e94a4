import type { AwakeSession } from '@awake-now/protocol';

import { useNamedMembers } from '../circle/use-named-members';
import { useRelationships, type Relationship } from '../circle/use-relationships';
import type { MatchedContact } from '../contacts/contact-directory';
import { useContacts } from '../contacts/contacts-context';

export type ConfirmationKind = 'call' | 'remove' | 'block';

/** Another user of the app, who may or may not be a circle member. */
export interface FriendDetail {
  userId: string;
  contact: MatchedContact | undefined;
  relationship: Relationship;
  /** Null unless it is active now. */
  session: AwakeSession | null;
}

export function useFriendDetail(userId: string): FriendDetail {
  const getRelationship = useRelationships();
  const member = useNamedMembers()?.find((candidate) => candidate.userId === userId);
  const contact = useContacts((state) => state.contactsByUserId.get(userId));
  return {
    userId,
    contact,
    relationship: getRelationship(userId),
    session: member?.session ?? null,
  };
}

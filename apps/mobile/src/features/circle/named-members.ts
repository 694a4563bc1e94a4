import type { CircleMember } from '@awake-now/protocol';

import type { MatchedContact } from '../contacts/contact-directory';
import { compareNames } from '../contacts/search-text';

/** A circle member with her address-book entry. `session` is null unless it is active now. */
export interface NamedMember extends CircleMember {
  contact: MatchedContact | undefined;
}

interface MemberGroups {
  /** Newest session first. */
  awake: NamedMember[];
  notAwake: NamedMember[];
  waiting: NamedMember[];
}

export function groupMembers(members: NamedMember[]): MemberGroups {
  const sortedMembers = [...members].sort(
    (left, right) => getStartTimeMs(right) - getStartTimeMs(left) || compareByName(left, right),
  );
  return {
    awake: sortedMembers.filter(({ session }) => session),
    notAwake: sortedMembers.filter(({ isMutual, session }) => isMutual && !session),
    waiting: sortedMembers.filter(({ isMutual }) => !isMutual),
  };
}

function getStartTimeMs({ session }: NamedMember): number {
  return session ? Date.parse(session.startedAt) : 0;
}

/** Members without a name come last. */
function compareByName({ contact: left }: NamedMember, { contact: right }: NamedMember): number {
  if (left && right) {
    return compareNames(left.displayName, right.displayName);
  }
  return Number(!left) - Number(!right);
}

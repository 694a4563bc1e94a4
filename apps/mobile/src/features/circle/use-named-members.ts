import { useServerTime } from '../../api/server-clock-context';
import { useContacts } from '../contacts/contacts-context';
import { useCircle } from './circle-context';
import type { NamedMember } from './named-members';
import { isSessionActive } from './session-time';

/** Returns null until the circle has been read once. */
export function useNamedMembers(): NamedMember[] | null {
  const { members } = useCircle();
  const contactsByUserId = useContacts((state) => state.contactsByUserId);
  const awakeMembers = useServerTime((timeMs) =>
    members?.filter(({ session }) => isSessionActive(session, timeMs)),
  );
  if (members === null) {
    return null;
  }
  return members.map((member) => ({
    ...member,
    session: awakeMembers?.includes(member) ? member.session : null,
    contact: contactsByUserId.get(member.userId),
  }));
}

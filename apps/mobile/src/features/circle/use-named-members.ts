import { useServerTime } from '../../api/server-clock-context';
import { useContacts } from '../contacts/contacts-context';
import { useCircle } from './circle-context';
import type { NamedMember } from './named-members';
import { isSessionActive } from './session-time';

export function useNamedMembers(): NamedMember[] {
  const members = useCircle()?.members;
  const contactsByUserId = useContacts((state) => state.contactsByUserId);
  const awakeMembers = useServerTime((timeMs) =>
    members?.filter(({ session }) => isSessionActive(session, timeMs)),
  );
  return (members ?? []).map((member) => ({
    ...member,
    session: awakeMembers?.includes(member) ? member.session : null,
    contact: contactsByUserId.get(member.userId),
  }));
}

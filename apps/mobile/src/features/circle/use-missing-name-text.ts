import { hasContactsAccess } from '../contacts/contacts-access';
import { useContacts } from '../contacts/contacts-context';

/** Returns what stands for a user who has no name. On a new phone the circle arrives first. */
export function useMissingNameText(): string {
  const isMatchPending = useContacts(
    ({ permission, people, hasUncheckedNumbers }) =>
      hasContactsAccess(permission) && (people === null || hasUncheckedNumbers),
  );
  return isMatchPending ? 'Finding their name…' : 'Number not in your contacts';
}

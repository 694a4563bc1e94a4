import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { useErrorLog } from '../../errors/error-log';
import { getErrorMessage } from '../../errors/error-messages';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { hasContactsAccess } from '../contacts/contacts-access';
import { useContactDirectory, useContacts } from '../contacts/contacts-context';
import { ContactsNeeded } from '../contacts/ContactsNeeded';
import { ContactList } from './ContactList';
import { useChooseContacts } from './use-choose-contacts';

export function AddPeopleScreen(): ReactElement {
  const people = useContacts((state) => state.people);
  const hasAccess = useContacts((state) => hasContactsAccess(state.permission));
  if (hasAccess && people && people.length > 0) {
    return <ContactList people={people} />;
  }
  return <Screen>{hasAccess ? <EmptyContactList /> : <ContactsNeeded />}</Screen>;
}

function EmptyContactList(): ReactElement {
  const { people, permission, syncProgress, syncError } = useContacts((state) => state);
  const { syncContacts } = useContactDirectory();
  const { recordError } = useErrorLog();
  const chooseContacts = useChooseContacts();

  if (syncError && syncProgress === null) {
    return (
      <EmptyState
        glyph={CircleAlert}
        title="Your contacts didn’t load"
        description={getErrorMessage(syncError)}
      >
        <Button label="Try again" onPress={() => void syncContacts().catch(recordError)} />
      </EmptyState>
    );
  }
  if (people === null) {
    return (
      <EmptyState
        glyph={UsersRound}
        title="Looking for your people"
        description="Names and numbers stay on this phone."
      >
        <ProgressBar label="Checking contacts" progress={syncProgress ?? 0} />
      </EmptyState>
    );
  }
  if (permission === 'limited') {
    return (
      <EmptyState
        glyph={BookUser}
        title="No contacts shared yet"
        description="Choose the friends that Awake Now may see."
      >
        <Button label="Choose contacts" onPress={chooseContacts} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      glyph={BookUser}
      title="No contacts yet"
      description="Save a friend’s number in your contacts, and they’ll appear here."
    />
  );
}

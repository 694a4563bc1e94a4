import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAllowContacts, useContacts } from './contacts-context';

export function ContactsNeeded(): ReactElement {
  const allowContacts = useAllowContacts();
  const isDenied = useContacts((state) => state.permission === 'denied');
  return (
    <EmptyState
      glyph={BookUser}
      title="Contacts needed to find friends"
      description="Your circle is made from people you already know. Their names and numbers stay on this phone."
    >
      <Button label={isDenied ? 'Open settings' : 'Allow contacts'} onPress={allowContacts} />
    </EmptyState>
  );
}

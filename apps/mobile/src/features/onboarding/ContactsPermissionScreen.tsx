import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookUser from 'lucide-react-native/icons/book-user';
import Hash from 'lucide-react-native/icons/hash';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Medallion } from '../../ui/art/Medallion';
import { BottomGroup } from '../../ui/BottomGroup';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { hasContactsAccess } from '../contacts/contacts-access';
import { useContactDirectory, useContacts } from '../contacts/contacts-context';
import { ContactsNeeded } from '../contacts/ContactsNeeded';
import { PermissionScreen } from './PermissionScreen';

export function ContactsPermissionScreen(): ReactElement {
  const navigation = useNavigation();
  const { requestPermission } = useContactDirectory();
  const permission = useContacts((state) => state.permission);
  const openNextScreen = (): void => navigation.navigate('NotificationPermission');
  const requestMutation = useMutation({
    mutationFn: () => requestPermission(),
    onSuccess: (answer) => {
      if (hasContactsAccess(answer)) {
        openNextScreen();
      }
    },
  });

  const hasAnswer = requestMutation.isSuccess || requestMutation.isError;
  if (hasAnswer && !hasContactsAccess(permission)) {
    return (
      <Screen hasHeader={false}>
        <ContactsNeeded />
        <BottomGroup>
          <Button variant="plain" label="Continue without contacts" onPress={openNextScreen} />
        </BottomGroup>
      </Screen>
    );
  }
  return (
    <PermissionScreen
      art={<Medallion glyph={BookUser} />}
      title="Find your people"
      description="Your contacts show which friends are on the app."
      onRequest={requestMutation.mutate}
    >
      <Row glyph={Smartphone} title="Stays on your phone" description="Every name and number" />
      <Row
        glyph={Hash}
        title="Leaves your phone"
        description="A scrambled code (a hash) of each number, to look for a match"
      />
    </PermissionScreen>
  );
}

import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../errors/error-messages';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useConnectionStatus } from '../circle/circle-context';
import { useContacts } from '../contacts/contacts-context';
import { useChooseContacts } from './use-choose-contacts';

export function ContactListNotices({ isCircleFull }: { isCircleFull: boolean }): ReactElement {
  const chooseContacts = useChooseContacts();
  const isOffline = useConnectionStatus() === 'offline';
  const isAccessLimited = useContacts((state) => state.permission === 'limited');
  const syncError = useContacts((state) => state.syncError);
  const syncProgress = useContacts((state) =>
    state.hasUncheckedNumbers ? state.syncProgress : null,
  );
  return (
    <>
      {syncProgress !== null && !isOffline && (
        <Notice glyph={UsersRound} title="Checking who’s on the app…">
          <ProgressBar label="Checking contacts" progress={syncProgress} />
        </Notice>
      )}
      {isOffline && (
        <Notice
          glyph={CloudOff}
          title="You’re offline"
          description="Connect to see who has joined and to add them."
        />
      )}
      {syncError && !isOffline && (
        <Notice
          glyph={CircleAlert}
          title="This list may be out of date"
          description={getErrorMessage(syncError)}
        />
      )}
      {isCircleFull && (
        <Notice
          glyph={UsersRound}
          title="Circle full"
          description="Circles stay small. Remove someone to make room."
        />
      )}
      {isAccessLimited && (
        <Notice
          glyph={BookUser}
          title="Someone missing?"
          description="You’ve shared only some contacts. Choose more."
          onPress={chooseContacts}
        />
      )}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useDependencies } from '../../platform/dependencies-context';
import { Button } from '../../ui/Button';
import { ErrorMessage, Message } from '../../ui/Message';
import { useIsNotificationPermissionMissing } from './notifications-context';
import { NotificationsOffNotice } from './NotificationsOffNotice';

/** Long enough to lock the phone: nothing is shown while the app is open. */
const DELAY_SECONDS = 10;

export function TestNotification(): ReactElement {
  const { pushChannel } = useDependencies();
  const isPermissionMissing = useIsNotificationPermissionMissing();
  const scheduleMutation = useMutation({
    mutationFn: () => pushChannel.scheduleTestNotification(DELAY_SECONDS),
  });
  if (isPermissionMissing) {
    return <NotificationsOffNotice />;
  }
  return (
    <>
      {scheduleMutation.isSuccess && (
        <Message
          tone="success"
          text={`Lock your phone now. In ${DELAY_SECONDS} seconds, wake the screen and look for the note.`}
        />
      )}
      <ErrorMessage error={scheduleMutation.error} />
      <Button
        variant="secondary"
        glyph={BellOff}
        label="Send a silent test"
        onPress={scheduleMutation.mutate}
      />
    </>
  );
}

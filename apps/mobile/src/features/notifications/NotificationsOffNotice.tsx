import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { useErrorLog } from '../../errors/error-log';
import { useDependencies } from '../../platform/dependencies-context';
import { Notice } from '../../ui/Notice';
import { useNotifications, useNotificationService } from './notifications-context';

export function NotificationsOffNotice(): ReactElement {
  const { systemUi } = useDependencies();
  const { recordError } = useErrorLog();
  const { requestPermission } = useNotificationService();
  const isDenied = useNotifications((state) => state.permission === 'denied');

  function allowNotifications(): void {
    (isDenied ? systemUi.openAppSettings() : requestPermission()).catch(recordError);
  }

  return (
    <Notice
      glyph={BellOff}
      title="Notifications are off"
      description="You won’t see friends who are up unless you open the app."
      onPress={allowNotifications}
    />
  );
}

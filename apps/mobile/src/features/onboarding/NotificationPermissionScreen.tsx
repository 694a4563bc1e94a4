import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { Row } from '../../ui/Row';
import { useAccount, useAuthService } from '../auth/auth-context';
import { LockScreenArt } from '../notifications/LockScreenArt';
import { useNotificationService } from '../notifications/notifications-context';
import { PermissionScreen } from './PermissionScreen';

export function NotificationPermissionScreen(): ReactElement {
  const account = useAccount();
  const { completeOnboarding } = useAuthService();
  const { requestPermission } = useNotificationService();
  const requestMutation = useMutation({
    mutationFn: () => requestPermission(),
    onSettled: () => completeOnboarding(account),
  });
  return (
    <PermissionScreen
      art={<LockScreenArt />}
      title="It never wakes you"
      description="When a friend is up, one quiet note waits on your lock screen."
      onRequest={requestMutation.mutate}
    >
      <Row glyph={BellOff} title="No sound, buzz or banner" />
      <Row glyph={EyeOff} title="No name until you open it" />
      <Row glyph={Moon} title="Respects Do Not Disturb" />
    </PermissionScreen>
  );
}

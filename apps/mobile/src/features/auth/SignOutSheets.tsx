import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import type { ApiClient } from '../../api/api-client';
import type { ButtonProps } from '../../ui/Button';
import { Confirmation } from '../../ui/Confirmation';
import { Sheet } from '../../ui/Sheet';
import type { SignOutReason } from './auth-service';
import { useSignOutRequest } from './use-sign-out-request';

export function SignOutSheet(): ReactElement {
  return (
    <SignOutConfirmation
      reason="signedOut"
      sendRequest={(api) => api.signOut()}
      title="Sign out?"
      description="Your circle will be here when you sign in again. If you’re up, that ends now."
      confirmButton={{ label: 'Sign out', busyLabel: 'Signing out' }}
      cancelLabel="Stay signed in"
    />
  );
}

export function DeleteAccountSheet(): ReactElement {
  return (
    <SignOutConfirmation
      reason="accountDeleted"
      sendRequest={(api) => api.deleteAccount()}
      title="Delete your account?"
      description="Your circle, blocks, settings and reports are erased from our server and this phone. This can’t be undone. Your address book isn’t touched."
      confirmButton={{
        variant: 'danger',
        glyph: Trash,
        label: 'Delete everything',
        busyLabel: 'Deleting',
      }}
      cancelLabel="Keep my account"
    />
  );
}

interface SignOutConfirmationProps {
  reason: SignOutReason;
  sendRequest: (api: ApiClient) => Promise<void>;
  title: string;
  description: string;
  confirmButton: Omit<ButtonProps, 'onPress'>;
  cancelLabel: string;
}

function SignOutConfirmation({
  reason,
  sendRequest,
  confirmButton,
  ...texts
}: SignOutConfirmationProps): ReactElement {
  const navigation = useNavigation();
  const requestMutation = useSignOutRequest(reason, sendRequest);
  return (
    <Sheet>
      <Confirmation
        {...texts}
        confirmButton={{
          ...confirmButton,
          isBusy: requestMutation.isPending,
          onPress: requestMutation.mutate,
        }}
        onCancel={() => navigation.goBack()}
        error={requestMutation.error}
      />
    </Sheet>
  );
}

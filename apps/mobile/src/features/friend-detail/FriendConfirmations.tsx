import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, type ReactElement } from 'react';

import { Confirmation } from '../../ui/Confirmation';
import { useCircleService } from '../circle/circle-context';
import { UndialedNumber } from '../circle/UndialedNumber';
import { useBlockUser } from '../circle/use-blocks';
import { useCall } from '../circle/use-call';
import type { FriendDetail } from './friend-detail';

interface FriendConfirmationProps {
  friend: FriendDetail;
  onCancel: () => void;
}

function getName({ contact }: FriendDetail): string {
  return contact?.displayName ?? 'this person';
}

export function CallConfirmation({ friend, onCancel }: FriendConfirmationProps): ReactElement {
  const navigation = useNavigation();
  const { callContact, undialedNumber } = useCall(() => navigation.goBack());

  function callFriend(): void {
    if (friend.contact) {
      callContact(friend.contact);
    }
  }

  return (
    <Confirmation
      title={`${getName(friend)} may be asleep`}
      description="They haven’t said they’re up, and a call could wake them."
      confirmButton={{
        variant: 'secondary',
        glyph: Phone,
        label: 'Call anyway',
        onPress: callFriend,
      }}
      cancelLabel="Not now"
      onCancel={onCancel}
    >
      <UndialedNumber phoneNumber={undialedNumber} />
    </Confirmation>
  );
}

export function RemoveConfirmation({ friend, onCancel }: FriendConfirmationProps): ReactElement {
  const { removeLink } = useCircleService();
  const removeMutation = useMutation({ mutationFn: () => removeLink(friend.userId) });
  return (
    <DestructiveConfirmation
      title={`Remove ${getName(friend)}?`}
      description="Neither of you will see when the other is up. You can add them again later."
      label="Remove"
      busyLabel="Removing"
      mutation={removeMutation}
      onCancel={onCancel}
    />
  );
}

export function BlockConfirmation({ friend, onCancel }: FriendConfirmationProps): ReactElement {
  const blockMutation = useBlockUser(friend.userId);
  return (
    <DestructiveConfirmation
      title={`Block ${getName(friend)}?`}
      description="You disappear from each other’s circles, and they can’t add you again. They aren’t told."
      label="Block"
      busyLabel="Blocking"
      mutation={blockMutation}
      onCancel={onCancel}
    />
  );
}

interface DestructiveConfirmationProps {
  title: string;
  description: string;
  label: string;
  busyLabel: string;
  mutation: UseMutationResult<void, Error, void>;
  onCancel: () => void;
}

/** Closes the sheet once `mutation` has succeeded. */
function DestructiveConfirmation({
  label,
  busyLabel,
  mutation,
  ...confirmationProps
}: DestructiveConfirmationProps): ReactElement {
  const navigation = useNavigation();

  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.goBack();
    }
  }, [mutation.isSuccess, navigation]);

  return (
    <Confirmation
      {...confirmationProps}
      confirmButton={{
        variant: 'danger',
        label,
        busyLabel,
        isBusy: mutation.isPending,
        onPress: mutation.mutate,
      }}
      cancelLabel="Cancel"
      error={mutation.error}
    />
  );
}

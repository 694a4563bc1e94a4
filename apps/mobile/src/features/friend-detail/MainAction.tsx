import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { ErrorMessage } from '../../ui/Message';
import { Text } from '../../ui/Text';
import { UndialedNumber } from '../circle/UndialedNumber';
import { useAddLink } from '../circle/use-add-link';
import { useUnblockUser } from '../circle/use-blocks';
import { useCall } from '../circle/use-call';
import { useSharing } from '../circle/use-sharing';
import type { FriendDetail } from './friend-detail';

interface MainActionProps {
  friend: FriendDetail;
  onConfirmCall: () => void;
}

/** The next step with this person: unblock, add, remind or call. */
export function MainAction({ friend, onConfirmCall }: MainActionProps): ReactElement {
  const { userId, contact, relationship, session } = friend;
  const { shareReminder } = useSharing();
  const { callContact, undialedNumber } = useCall();
  const addLinkMutation = useAddLink();
  const unblockMutation = useUnblockUser(userId);

  if (relationship === 'blocked') {
    return (
      <>
        <ErrorMessage error={unblockMutation.error} />
        <Button
          variant="secondary"
          label="Unblock"
          isBusy={unblockMutation.isPending}
          onPress={unblockMutation.mutate}
        />
      </>
    );
  }
  if (!contact) {
    return (
      <Text color="textMuted" isCentered>
        Save their number in your contacts to see their name and call them.
      </Text>
    );
  }
  if (relationship === 'notAdded') {
    return (
      <>
        <ErrorMessage error={addLinkMutation.error} />
        <Button
          glyph={UserRoundPlus}
          label="Add to circle"
          busyLabel="Adding"
          isBusy={addLinkMutation.isPending}
          onPress={() => addLinkMutation.mutate(contact)}
        />
      </>
    );
  }
  return (
    <>
      {relationship === 'waiting' && <Button glyph={Send} label="Remind" onPress={shareReminder} />}
      <Button
        variant={session ? 'primary' : 'secondary'}
        glyph={Phone}
        label="Call"
        accessibilityLabel={`Call ${contact.displayName}`}
        onPress={session ? () => callContact(contact) : onConfirmCall}
      />
      <UndialedNumber phoneNumber={undialedNumber} />
    </>
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Sheet } from '../../ui/Sheet';
import { useFriendDetail, type ConfirmationKind } from './friend-detail';
import { BlockConfirmation, CallConfirmation, RemoveConfirmation } from './FriendConfirmations';
import { FriendOverview } from './FriendOverview';

const CONFIRMATION_COMPONENTS = {
  call: CallConfirmation,
  remove: RemoveConfirmation,
  block: BlockConfirmation,
};

export function FriendDetailSheet({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const friend = useFriendDetail(route.params.userId);
  const [confirmationKind, setConfirmationKind] = useState<ConfirmationKind | null>(null);
  const ConfirmationComponent = confirmationKind && CONFIRMATION_COMPONENTS[confirmationKind];
  return (
    <Sheet>
      {ConfirmationComponent ? (
        <ConfirmationComponent friend={friend} onCancel={() => setConfirmationKind(null)} />
      ) : (
        <FriendOverview friend={friend} onRequestConfirmation={setConfirmationKind} />
      )}
    </Sheet>
  );
}

import Ban from 'lucide-react-native/icons/ban';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';

import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Heading } from '../../ui/Heading';
import { Row } from '../../ui/Row';
import { useAwakeText } from '../circle/use-awake-text';
import { useMissingNameText } from '../circle/use-missing-name-text';
import { RELATIONSHIP_LABELS } from '../circle/use-relationships';
import type { ConfirmationKind, FriendDetail } from './friend-detail';
import { MainAction } from './MainAction';

interface FriendOverviewProps {
  friend: FriendDetail;
  onRequestConfirmation: (kind: ConfirmationKind) => void;
}

export function FriendOverview({
  friend,
  onRequestConfirmation,
}: FriendOverviewProps): ReactElement {
  const { contact, relationship, session } = friend;
  const awakeText = useAwakeText(session);
  const missingNameText = useMissingNameText();
  return (
    <>
      <Avatar name={contact?.displayName} isHighlighted={session !== null} isLarge />
      <Heading
        size={contact ? 'large' : 'regular'}
        title={contact?.displayName ?? missingNameText}
        description={awakeText ?? RELATIONSHIP_LABELS[relationship]}
        isCentered
      />
      <MainAction friend={friend} onConfirmCall={() => onRequestConfirmation('call')} />
      {relationship !== 'blocked' && (
        <Card isRaised>
          {relationship !== 'notAdded' && (
            <Row
              glyph={UserRoundMinus}
              title="Remove from circle"
              onPress={() => onRequestConfirmation('remove')}
            />
          )}
          <Row
            glyph={Ban}
            title="Block"
            isDestructive
            onPress={() => onRequestConfirmation('block')}
          />
        </Card>
      )}
    </>
  );
}

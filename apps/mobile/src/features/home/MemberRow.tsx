import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import type { NamedMember } from '../circle/named-members';
import { PersonRow } from '../circle/PersonRow';
import { useSharing } from '../circle/use-sharing';

/** A circle member who is not up. */
export function MemberRow({ member }: { member: NamedMember }): ReactElement {
  const { userId, contact, isMutual } = member;
  const { shareReminder } = useSharing();
  const remindButton = contact && !isMutual && (
    <Button
      variant="secondary"
      size="small"
      label="Remind"
      accessibilityLabel={`Remind ${contact.displayName}`}
      onPress={shareReminder}
    />
  );
  return <PersonRow name={contact?.displayName} userId={userId} action={remindButton} />;
}

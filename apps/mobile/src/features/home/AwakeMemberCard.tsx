import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { MotionView } from '../../ui/MotionView';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import type { NamedMember } from '../circle/named-members';
import { PersonRow } from '../circle/PersonRow';
import { UndialedNumber } from '../circle/UndialedNumber';
import { useAwakeText } from '../circle/use-awake-text';
import { useCall } from '../circle/use-call';

interface AwakeMemberCardProps {
  member: NamedMember;
  isFromNotification: boolean;
}

export function AwakeMemberCard({
  member,
  isFromNotification,
}: AwakeMemberCardProps): ReactElement {
  const { userId, contact, session } = member;
  const { callContact, undialedNumber } = useCall();
  const awakeText = useAwakeText(session);
  const callButton = contact && (
    <Button
      glyph={Phone}
      label="Call"
      accessibilityLabel={`Call ${contact.displayName}`}
      onPress={() => callContact(contact)}
    />
  );
  return (
    <MotionView motion="rise" style={[styles.card, isFromNotification && styles.highlighted]}>
      {isFromNotification && (
        <Text variant="caption" color="textMuted" style={styles.source}>
          From your notification
        </Text>
      )}
      <PersonRow
        name={contact?.displayName}
        userId={userId}
        status={awakeText}
        statusColor="accent"
        isAwake
        action={callButton}
        message={<UndialedNumber phoneNumber={undialedNumber} />}
      />
    </MotionView>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.sm,
    // With the border, the avatar lines up with those of the other rows.
    paddingLeft: spacing.lg - 1,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  highlighted: { borderColor: colors.accent },
  source: { marginTop: spacing.md, marginBottom: -spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Avatar } from '../../ui/Avatar';
import { Icon, type Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLayoutMode } from '../../ui/use-layout-mode';
import { useMissingNameText } from './use-missing-name-text';

/** Beside a button, a word of this length would be broken across lines. */
const LONG_WORD_PATTERN = /[^\s-]{13}/;

interface PersonRowProps {
  /** Undefined for someone who is not in the address book. */
  name: string | undefined;
  /** With it, a tap or a long press opens Friend detail. */
  userId?: string;
  status?: string;
  statusColor?: ColorName;
  statusGlyph?: Glyph;
  isAwake?: boolean;
  action?: ReactNode;
  /** The outcome of `action`, shown below the row. */
  message?: ReactNode;
}

export function PersonRow({ userId, action, message, ...summary }: PersonRowProps): ReactElement {
  const navigation = useNavigation();
  const { hasLargeText } = useLayoutMode();
  const missingNameText = useMissingNameText();
  const isStacked = hasLargeText || LONG_WORD_PATTERN.test(summary.name ?? '');
  const summaryStyle = [styles.summary, !isStacked && styles.flexible];

  function openFriendDetail(): void {
    if (userId !== undefined) {
      Keyboard.dismiss();
      navigation.navigate('FriendDetail', { userId });
    }
  }

  return (
    <View style={styles.container}>
      <View style={[styles.content, !isStacked && styles.sideBySide]}>
        {userId === undefined ? (
          <View accessible style={summaryStyle}>
            <PersonSummary {...summary} />
          </View>
        ) : (
          <Touchable
            aria-label={[summary.name ?? missingNameText, summary.status]
              .filter(Boolean)
              .join(', ')}
            onPress={openFriendDetail}
            onLongPress={openFriendDetail}
            style={summaryStyle}
          >
            <PersonSummary {...summary} />
          </Touchable>
        )}
        {action}
      </View>
      {message}
    </View>
  );
}

function PersonSummary({
  name,
  status,
  statusColor = 'textMuted',
  statusGlyph,
  isAwake = false,
}: Omit<PersonRowProps, 'userId' | 'action' | 'message'>): ReactElement {
  const { isNarrow } = useLayoutMode();
  const missingNameText = useMissingNameText();
  return (
    <>
      {!isNarrow && <Avatar name={name} isHighlighted={isAwake} />}
      <View style={styles.flexible}>
        {name === undefined ? (
          <Text>{missingNameText}</Text>
        ) : (
          <Text variant={isAwake ? 'name' : 'bodyLarge'}>{name}</Text>
        )}
        {status !== undefined && (
          <Text variant="caption" color={statusColor}>
            {status}
          </Text>
        )}
      </View>
      {statusGlyph && <Icon glyph={statusGlyph} color="textMuted" />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.md },
  content: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
});

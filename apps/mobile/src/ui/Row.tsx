import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { sizes, spacing } from './theme';
import { Touchable } from './Touchable';
import { useLayoutMode } from './use-layout-mode';

export interface RowProps {
  title: string;
  description?: string;
  value?: string;
  glyph?: Glyph;
  isDestructive?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A line of a card: static, or a button if it has `onPress`. */
export function Row({ onPress, ...contentProps }: RowProps): ReactElement {
  if (!onPress) {
    return <RowContent {...contentProps} />;
  }
  const { title, value, description } = contentProps;
  return (
    <Touchable
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <RowContent {...contentProps} />
    </Touchable>
  );
}

/** A row that opens another screen. */
export function LinkRow(rowProps: Omit<RowProps, 'trailing'>): ReactElement {
  const chevron = <Icon glyph={ChevronRight} color="textMuted" size={sizes.smallIcon} />;
  return <Row {...rowProps} trailing={chevron} />;
}

function RowContent({
  title,
  description,
  value,
  glyph,
  isDestructive = false,
  trailing,
}: Omit<RowProps, 'onPress'>): ReactElement {
  const { hasLargeText } = useLayoutMode();
  return (
    <View style={styles.row}>
      {glyph && !hasLargeText && <Icon glyph={glyph} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? 'danger' : 'text'} style={styles.wrappingText}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="textMuted" style={styles.wrappingText}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingText: { flexShrink: 1 },
});

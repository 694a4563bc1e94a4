import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { LinkRow, Row, type RowProps } from './Row';
import { colors, radii, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoticeProps extends Pick<RowProps, 'title' | 'description' | 'glyph' | 'onPress'> {
  isAnnounced?: boolean;
  onDismiss?: () => void;
  /** Actions, shown below the text. */
  children?: ReactElement | ReactElement[];
}

/** A banner in a list. */
export function Notice({
  isAnnounced = false,
  onDismiss,
  children,
  ...rowProps
}: NoticeProps): ReactElement {
  useAnnouncement(isAnnounced ? rowProps.title : null);
  return (
    <View style={styles.notice}>
      <View style={styles.header}>
        <View style={[styles.row, !onDismiss && styles.fullWidthRow]}>
          {rowProps.onPress && !onDismiss ? <LinkRow {...rowProps} /> : <Row {...rowProps} />}
        </View>
        {onDismiss && (
          <IconButton glyph={X} label={`Dismiss: ${rowProps.title}`} onPress={onDismiss} />
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingLeft: spacing.lg },
  fullWidthRow: { paddingRight: spacing.md },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

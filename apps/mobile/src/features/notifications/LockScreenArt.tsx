import { NOTIFICATION_TITLE } from '@awake-now/protocol';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Crescent } from '../../ui/art/Crescent';
import { Stars } from '../../ui/art/Stars';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/theme';
import { useLayoutMode } from '../../ui/use-layout-mode';

export function LockScreenArt(): ReactElement {
  const { isShort, hasLargeText } = useLayoutMode();
  const hasFrame = !isShort && !hasLargeText;
  return (
    <View
      accessible
      role="img"
      aria-label={`A lock screen with one silent notification: ${NOTIFICATION_TITLE}`}
      style={hasFrame && styles.lockScreen}
    >
      {hasFrame && (
        <View style={styles.clock}>
          <Stars />
          <Icon glyph={Lock} color="textMuted" size={sizes.smallIcon} />
          <Text variant="countdown" color="textMuted" allowFontScaling={false}>
            3:12
          </Text>
        </View>
      )}
      <View style={styles.notification}>
        {!hasLargeText && (
          <View style={styles.appIcon}>
            <Crescent size={sizes.icon} />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="button">{NOTIFICATION_TITLE}</Text>
          <Text variant="caption" color="textMuted">
            Awake Now
          </Text>
        </View>
        <Icon glyph={BellOff} color="textMuted" size={sizes.smallIcon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lockScreen: {
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderColor: colors.artWall,
    backgroundColor: colors.background,
  },
  clock: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  appIcon: { padding: 10, borderRadius: radii.cell, backgroundColor: colors.background },
  texts: { flex: 1 },
});

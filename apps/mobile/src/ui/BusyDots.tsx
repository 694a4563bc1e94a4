import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotionView } from './MotionView';
import { colors, radii, spacing, type ColorName } from './theme';

const DOT_OPACITIES = [1, 0.7, 0.4];

export function BusyDots({ color = 'accent' }: { color?: ColorName }): ReactElement {
  return (
    <MotionView motion="pulse" style={styles.dots}>
      {DOT_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.dot, { opacity, backgroundColor: colors[color] }]} />
      ))}
    </MotionView>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.round },
});

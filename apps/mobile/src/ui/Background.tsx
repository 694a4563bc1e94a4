import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from './theme';

interface BackgroundProps {
  /** A navigation header already clears the status bar; without one the content is inset. */
  hasHeader?: boolean;
  children?: ReactNode;
}

export function Background({ hasHeader = true, children }: BackgroundProps): ReactElement {
  const gradientId = useId();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.background, !hasHeader && { paddingTop: insets.top }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={hasHeader ? '16%' : '46%'}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.backgroundTop} />
              <Stop offset="1" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});

import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../theme';

const SPREAD_FRACTION = 0.24;

/** Light around a round parent of the given `diameter`. */
export function Glow({ diameter }: { diameter: number }): ReactElement {
  const gradientId = useId();
  const spread = diameter * SPREAD_FRACTION;
  const size = diameter + 2 * spread;
  return (
    <View aria-hidden style={[styles.glow, { top: -spread, left: -spread }]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0.6" stopColor={colors.accent} stopOpacity={0.2} />
            <Stop offset="0.8" stopColor={colors.accent} stopOpacity={0.06} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', pointerEvents: 'none' },
});

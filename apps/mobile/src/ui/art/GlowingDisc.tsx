import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../theme';
import { Glow } from './Glow';

const STROKE_WIDTH = 2;

/** Fills a square parent of the given `diameter` with the app's amber-rimmed disc. */
export function GlowingDisc({ diameter }: { diameter: number }): ReactElement {
  const gradientId = useId();
  const center = diameter / 2;
  return (
    <>
      <Glow diameter={diameter} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={diameter} height={diameter}>
          <Defs>
            <RadialGradient id={gradientId} cy="15%" fy="15%" r="95%">
              <Stop offset="0" stopColor={colors.accentGradientStart} />
              <Stop offset="1" stopColor={colors.accentGradientEnd} />
            </RadialGradient>
          </Defs>
          <Circle
            cx={center}
            cy={center}
            r={center - STROKE_WIDTH / 2}
            fill={`url(#${gradientId})`}
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH}
          />
        </Svg>
      </View>
    </>
  );
}

import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../theme';

/** A crescent of radius 26 around the origin. */
export const CRESCENT_PATH = 'M6-25A26 26 0 1 0 25 8 21 21 0 0 1 6-25z';

/** The fill of the crescent and of lit windows. */
export function LightGradient({ id }: { id: string }): ReactElement {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={colors.artLightStart} />
      <Stop offset="1" stopColor={colors.artLightEnd} />
    </LinearGradient>
  );
}

export function Crescent({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-27 -27 54 54">
        <Defs>
          <LightGradient id={gradientId} />
        </Defs>
        <Path d={CRESCENT_PATH} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../theme';

const STARS = [
  { cx: '4%', cy: '18%', r: 1.4 },
  { cx: '17%', cy: '5%', r: 0.9 },
  { cx: '12%', cy: '56%', r: 0.9 },
  { cx: '1%', cy: '80%', r: 1.2 },
  { cx: '83%', cy: '32%', r: 0.8 },
  { cx: '91%', cy: '12%', r: 1.6 },
  { cx: '98%', cy: '50%', r: 0.9 },
  { cx: '88%', cy: '86%', r: 1.3 },
];

/** Fills its parent with stars, leaving the centre clear. */
export function Stars(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.stars]}>
      <Svg width="100%" height="100%">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={colors.text} opacity={star.r / 3} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { pointerEvents: 'none' },
});

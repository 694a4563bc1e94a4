import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors, spacing } from '../theme';
import { CRESCENT_PATH, LightGradient } from './Crescent';
import { Stars } from './Stars';

const ART_WIDTH = 390;
const ART_HEIGHT = 276;
const SKY_HEIGHT = 110;

const HOUSE_PATHS = [
  'M-6 276V170l48-40 48 40v106z',
  'M96 276V150h10v-22h14v22h56v126z',
  'M182 276V192l46-34 46 34v84z',
  'M280 276V160l56-44 22 17v-17h14v28l22 16v116z',
];

/** An arched window around the origin. */
const WINDOW_PATH = 'M-9 13v-17a9 9 0 0 1 18 0v17z';
const LIT_WINDOW_CENTERS = ['25 193', '313 231'];
const WINDOW_CENTERS = [
  ...LIT_WINDOW_CENTERS,
  ...['59 193', '25 239', '59 239', '119 181', '153 181', '119 227', '153 227'],
  ...['211 217', '245 217', '313 185', '355 185', '355 231'],
];

interface StreetProps {
  hasSky: boolean;
  hasLitWindows: boolean;
}

/** A street at night. It extends over the screen's margins. */
export function Street({ hasSky, hasLitWindows }: StreetProps): ReactElement {
  const idPrefix = useId();
  const { width } = useWindowDimensions();
  const top = hasSky ? 0 : SKY_HEIGHT;
  const height = ART_HEIGHT - top;

  function renderLight(center: string, path: string, haloRadius: number): ReactElement {
    return (
      <G key={center} transform={`translate(${center})`}>
        <Circle r={haloRadius} fill={`url(#${idPrefix}halo)`} />
        <Path d={path} fill={`url(#${idPrefix}light)`} />
      </G>
    );
  }

  return (
    <View aria-hidden style={styles.street}>
      {hasSky && (
        <View style={styles.sky}>
          <Stars />
        </View>
      )}
      <Svg
        width={width}
        height={(width * height) / ART_WIDTH}
        viewBox={`0 ${top} ${ART_WIDTH} ${height}`}
      >
        <Defs>
          <LightGradient id={`${idPrefix}light`} />
          <RadialGradient id={`${idPrefix}halo`}>
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.32} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${idPrefix}wall`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.artWall} />
            <Stop offset="1" stopColor={colors.artWall} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {HOUSE_PATHS.map((path) => (
          <Path key={path} d={path} fill={`url(#${idPrefix}wall)`} />
        ))}
        {WINDOW_CENTERS.map((center) => (
          <Path
            key={center}
            d={WINDOW_PATH}
            transform={`translate(${center})`}
            fill={colors.artWindow}
          />
        ))}
        {hasLitWindows && LIT_WINDOW_CENTERS.map((center) => renderLight(center, WINDOW_PATH, 44))}
        {hasSky && renderLight('268 66', CRESCENT_PATH, 58)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  street: { marginHorizontal: -spacing.screen },
  sky: { position: 'absolute', top: '6%', left: '7%', right: '5%', height: '36%' },
});

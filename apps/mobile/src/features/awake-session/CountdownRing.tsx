import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../ui/theme';

const STROKE_WIDTH = 7;
const DOT_DIAMETER = 4;
const DOT_COUNT = 48;

interface CountdownRingProps {
  diameter: number;
  /** From 1 at the start of the session to 0 at its end. */
  remainingFraction: number;
  /** An unconfirmed session is drawn as muted dots. */
  isConfirmed: boolean;
}

export function CountdownRing({
  diameter,
  remainingFraction,
  isConfirmed,
}: CountdownRingProps): ReactElement {
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - STROKE_WIDTH / 2 };
  const circumference = 2 * Math.PI * circle.r;
  const stroke = isConfirmed
    ? {
        stroke: colors.accent,
        strokeWidth: STROKE_WIDTH,
        strokeDasharray: [circumference * remainingFraction, circumference],
      }
    : {
        stroke: colors.textMuted,
        strokeWidth: DOT_DIAMETER,
        strokeDasharray: [0.01, circumference / DOT_COUNT],
      };
  return (
    <Svg width={diameter} height={diameter}>
      <Circle
        {...circle}
        fill={colors.surface}
        stroke={colors.artWall}
        strokeWidth={STROKE_WIDTH}
      />
      <Circle
        {...circle}
        {...stroke}
        fill="none"
        strokeLinecap="round"
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

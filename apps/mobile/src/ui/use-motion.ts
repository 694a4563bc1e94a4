import {
  useReducedMotion,
  type CSSAnimationProperties,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

import { durationsMs, spacing } from './theme';

type MotionStyle = CSSAnimationProperties | CSSTransitionProperties;

const REVEAL_TIMING = {
  animationDuration: durationsMs.reveal,
  animationTimingFunction: 'ease-out',
} as const;

const MOTIONS = {
  fade: { ...REVEAL_TIMING, animationName: { from: { opacity: 0 } } },
  rise: {
    ...REVEAL_TIMING,
    animationName: { from: { opacity: 0, transform: [{ translateY: spacing.xl }] } },
  },
  pulse: {
    animationName: { to: { opacity: 0.35 } },
    animationDuration: durationsMs.pulse,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  crossfade: { transitionProperty: 'opacity', transitionDuration: durationsMs.reveal },
  slide: { transitionProperty: 'transform', transitionDuration: durationsMs.control },
} satisfies Record<string, MotionStyle>;

export type MotionName = keyof typeof MOTIONS;

/** Returns the style of the named motion, or nothing under Reduce Motion. */
export function useMotion(name: MotionName): MotionStyle | undefined {
  return useReducedMotion() ? undefined : MOTIONS[name];
}

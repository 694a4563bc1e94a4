import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useMotion, type MotionName } from './use-motion';

interface MotionViewProps {
  motion: MotionName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The only animated view in the app, so that Reduce Motion is honoured in one place. */
export function MotionView({ motion, style, children }: MotionViewProps): ReactElement {
  const motionStyle = useMotion(motion);
  return <Animated.View style={[style, motionStyle]}>{children}</Animated.View>;
}

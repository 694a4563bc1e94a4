import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MotionView } from '../../ui/MotionView';
import { spacing } from '../../ui/theme';
import { useLayoutMode } from '../../ui/use-layout-mode';

const DIAMETER = 208;
const SHORT_SCREEN_DIAMETER = 180;
const LARGE_TEXT_DIAMETER = 300;
/** The largest share of the diameter that the content's width or height may take. */
const MAX_CONTENT_FRACTION = 0.82;
/** Wide enough that no line of the content wraps before it is measured. */
const MEASURING_WIDTH = 600;

export function useDiscDiameter(): number {
  const { width } = useWindowDimensions();
  const { isShort, hasLargeText } = useLayoutMode();
  if (hasLargeText) {
    return Math.min(LARGE_TEXT_DIAMETER, width - 4 * spacing.screen);
  }
  return isShort ? SHORT_SCREEN_DIAMETER : DIAMETER;
}

/** Centres text on the round face of the main button, and shrinks it if it would not fit. */
export function DiscContent({ children }: { children: ReactNode }): ReactElement {
  const diameter = useDiscDiameter();
  const [contentSize, setContentSize] = useState(1);
  const scale = Math.min(1, (diameter * MAX_CONTENT_FRACTION) / contentSize);
  return (
    <MotionView motion="fade" style={[StyleSheet.absoluteFill, styles.face]}>
      <View style={styles.measuringArea}>
        <View
          style={[styles.content, { transform: [{ scale }] }]}
          onLayout={({ nativeEvent: { layout } }) =>
            setContentSize(Math.max(layout.width, layout.height))
          }
        >
          {children}
        </View>
      </View>
    </MotionView>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  measuringArea: { width: MEASURING_WIDTH, alignItems: 'center' },
  content: { alignItems: 'center' },
});

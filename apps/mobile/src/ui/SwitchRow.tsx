import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotionView } from './MotionView';
import { Row, type RowProps } from './Row';
import { colors, radii } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'description' | 'glyph'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the system's switch alone is too small a target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <MotionView motion="slide" style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceRaised,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: 20 }] },
});

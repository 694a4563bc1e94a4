import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { colors, radii } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  glyph: Glyph;
  label: string;
  isFilled?: boolean;
  onPress: () => void;
}

export function IconButton({
  glyph,
  label,
  isFilled = false,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon glyph={glyph} color={isFilled ? 'text' : 'textMuted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  filled: { backgroundColor: colors.surfaceRaised },
});

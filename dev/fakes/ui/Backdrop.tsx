import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

interface BackdropProps {
  label: string;
  onPress: () => void;
}

/** Dims the screen behind a sheet or dialog. */
export function Backdrop({ label, onPress }: BackdropProps): ReactElement {
  return <Pressable role="button" aria-label={label} onPress={onPress} style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(4, 3, 6, 0.72)',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { colors, radii, spacing } from '@awake-now/mobile/src/ui/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from './Backdrop';

/** Stands in for the system's form sheet. */
export function FakeSheet({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <Backdrop label="Close sheet" onPress={() => navigation.goBack()} />
      <View role="dialog" style={styles.sheet}>
        {children}
        <View style={styles.grabber} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  grabber: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
});

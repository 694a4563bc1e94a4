import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './theme';

/** The last child of a `Screen`. It sits at the bottom but, unlike a footer, scrolls. */
export function BottomGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from './theme';
import { useBottomPadding } from './use-bottom-padding';

const MAX_HEIGHT_FRACTION = 0.86;

/** The content of a sheet screen. It sets the sheet's height, and scrolls once it is too tall. */
export function Sheet({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const bottomPadding = useBottomPadding();
  // iOS adds the bottom inset to a sheet itself.
  const paddingBottom = Platform.OS === 'ios' ? spacing.lg : bottomPadding;
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={{ maxHeight }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xxl, paddingHorizontal: spacing.screen },
});

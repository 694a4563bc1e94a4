import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, spacing } from './theme';
import { useBottomPadding } from './use-bottom-padding';

interface FooterProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

/** Holds a screen's main action at the bottom edge, and above the keyboard while that is open. */
export function Footer({ children, onLayout }: FooterProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.background,
  },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Background } from './Background';
import { Footer } from './Footer';
import { spacing } from './theme';
import { useBottomPadding } from './use-bottom-padding';

/** The space kept visible below the caret, for the rest of the field and its message. */
const FIELD_CLEARANCE = 72;

interface ScreenProps {
  hasHeader?: boolean;
  footer?: ReactElement;
  children: ReactNode;
}

/** A scrolling screen that keeps the focused field and `footer` above the keyboard. */
export function Screen({ hasHeader, footer, children }: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = useBottomPadding();
  return (
    <Background hasHeader={hasHeader}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, { paddingBottom: footer ? spacing.sm : bottomPadding }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      )}
    </Background>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.screen,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fieldStyles } from './field-styles';
import { colors, MAX_FONT_SCALE, spacing, typography } from './theme';
import { useLayoutMode } from './use-layout-mode';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  'aria-label': string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  isInvalid = false,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { isNarrow } = useLayoutMode();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.frame,
        Boolean(trailing) && styles.withTrailing,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        // Android paints the selection opaque, and iOS tints it.
        selectionColor={Platform.OS === 'android' ? colors.accentBorder : colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isNarrow && styles.narrow, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  withTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    // A line height would push single-line text off centre on iOS.
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
  },
  narrow: { fontSize: typography.body.fontSize },
  multiline: {
    ...typography.body,
    minHeight: 150,
    marginVertical: spacing.md,
    paddingVertical: 0,
    textAlignVertical: 'top',
  },
});

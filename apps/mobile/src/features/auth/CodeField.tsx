import { VERIFICATION_CODE_LENGTH } from '@awake-now/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fieldStyles } from '../../ui/field-styles';
import { Text } from '../../ui/Text';
import { opacities, radii, spacing, typography } from '../../ui/theme';

const CELL_INDEXES = Array.from({ length: VERIFICATION_CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  code: string;
  /** Shown in red in place of `code`. */
  rejectedCode: string | undefined;
  isDisabled: boolean;
  onChangeText: (input: string) => void;
}

/** One invisible input over a row of cells, so that paste and autofill work as in any field. */
export function CodeField({
  code,
  rejectedCode,
  isDisabled,
  onChangeText,
}: CodeFieldProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={[styles.cells, isDisabled && styles.disabled]}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              fieldStyles.frame,
              styles.cell,
              index === code.length && !isDisabled && fieldStyles.focused,
              rejectedCode !== undefined && fieldStyles.invalid,
            ]}
          >
            <Text variant="digit">{(rejectedCode ?? code)[index] ?? ' '}</Text>
          </View>
        ))}
      </View>
      <TextInput
        // Mounts again after a lockout, which brings the keyboard back.
        key={String(isDisabled)}
        aria-label="6-digit code"
        value={code}
        onChangeText={onChangeText}
        selection={{ start: code.length, end: code.length }}
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus={!isDisabled}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  disabled: { opacity: opacities.disabled },
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 68,
    borderRadius: radii.cell,
    paddingHorizontal: 0,
  },
  // iOS passes no touches to a view whose opacity is 0.01 or less.
  input: { ...typography.digit, opacity: 0.02, color: 'transparent' },
});

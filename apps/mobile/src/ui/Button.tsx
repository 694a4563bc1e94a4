import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BusyDots } from './BusyDots';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { colors, opacities, sizes, spacing, type ColorName } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  plain: { foreground: 'textMuted' },
};

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, as in "Call Maya Okafor". */
  accessibilityLabel?: string;
  /** Replaces `label` while `isBusy`. */
  busyLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  glyph?: Glyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel,
  busyLabel,
  variant = 'primary',
  size = 'regular',
  glyph,
  isBusy = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANT_COLORS[variant];
  const visibleLabel = isBusy ? busyLabel : label;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? visibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      {glyph && !isBusy && <Icon glyph={glyph} color={foreground} size={sizes.smallIcon} />}
      {visibleLabel !== undefined && (
        <Text
          variant={size === 'small' ? 'label' : 'button'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {visibleLabel}
        </Text>
      )}
      {isBusy && <BusyDots color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  regular: { minHeight: sizes.button },
  small: { minWidth: 76 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BusyDots } from './BusyDots';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { colors, opacities, sizes, spacing, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useLayoutMode } from './use-layout-mode';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const BUTTON_COLORS: Record<ButtonVariant | 'outlinedPrimary', ButtonColors> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  outlinedPrimary: { foreground: 'accent', background: 'accentSurface', border: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceRaised' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  plain: { foreground: 'textMuted' },
};

function useButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const { isShort, isNarrow } = useLayoutMode();
  if (variant !== 'primary') {
    return BUTTON_COLORS[variant];
  }
  if (isDisabled) {
    return BUTTON_COLORS.secondary;
  }
  // Where a button covers more of the screen, an amber fill would be too bright for a dark room.
  return isShort || isNarrow ? BUTTON_COLORS.outlinedPrimary : BUTTON_COLORS.primary;
}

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
  const { hasLargeText } = useLayoutMode();
  const { foreground, background, border } = useButtonColors(variant, isDisabled);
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
        border && [styles.outlined, { borderColor: colors[border] }],
        isDisabled && styles.disabled,
      ]}
    >
      {glyph && !isBusy && !hasLargeText && (
        <Icon glyph={glyph} color={foreground} size={sizes.smallIcon} />
      )}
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
  outlined: { borderWidth: 2 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});

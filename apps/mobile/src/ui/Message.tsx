import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../errors/error-messages';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './theme';
import { useAnnouncement } from './use-announcement';
import { useLayoutMode } from './use-layout-mode';

const TONES = {
  error: { glyph: CircleAlert, color: 'danger' },
  success: { glyph: CircleCheck, color: 'accent' },
  pending: { glyph: Hourglass, color: 'textMuted' },
  info: { glyph: Info, color: 'textMuted' },
} as const;

interface MessageProps {
  tone: keyof typeof TONES;
  text: string;
  /** Announced in place of a `text` that changes every second or keystroke. */
  announcement?: string;
}

/** The outcome of an action, shown beside its control and announced to screen readers. */
export function Message({ tone, text, announcement }: MessageProps): ReactElement {
  const { glyph, color } = TONES[tone];
  const { hasLargeText } = useLayoutMode();
  useAnnouncement(announcement ?? text);
  return (
    <View accessible role={tone === 'error' ? 'alert' : 'status'} style={styles.message}>
      {!hasLargeText && <Icon glyph={glyph} color={color} />}
      <Text color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function ErrorMessage({ error }: { error: Error | null }): ReactElement | null {
  return error && <Message tone="error" text={getErrorMessage(error)} />;
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1 },
});

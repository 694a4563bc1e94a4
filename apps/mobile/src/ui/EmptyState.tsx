import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Medallion } from './art/Medallion';
import { Heading } from './Heading';
import type { Glyph } from './Icon';
import { spacing } from './theme';
import { useAnnouncement } from './use-announcement';
import { useLayoutMode } from './use-layout-mode';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  description: string;
  /** Keeps the text near the top, where an open keyboard does not cover it. */
  isCompact?: boolean;
  /** The next step: usually a button. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  title,
  description,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useLayoutMode();
  useAnnouncement(title);
  return (
    <View style={[styles.emptyState, !isShort && !isCompact && styles.lowered]}>
      <Medallion glyph={glyph} />
      <Heading title={title} description={description} isCentered />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { gap: spacing.screen, paddingTop: spacing.lg },
  lowered: { paddingTop: 96 },
});

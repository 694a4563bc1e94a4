import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './theme';
import { useLayoutMode } from './use-layout-mode';

interface HeadingProps {
  title: string;
  description?: string;
  size?: 'large' | 'regular';
  isCentered?: boolean;
}

export function Heading({
  title,
  description,
  size = 'regular',
  isCentered = false,
}: HeadingProps): ReactElement {
  const { isNarrow, hasLargeText } = useLayoutMode();
  const variant = size === 'large' && !isNarrow ? 'title' : 'heading';
  return (
    <View style={[styles.heading, isCentered && !hasLargeText && styles.column]}>
      <Text
        role="heading"
        variant={hasLargeText ? 'smallHeading' : variant}
        isCentered={isCentered}
      >
        {title}
      </Text>
      {description !== undefined && (
        <Text color="textMuted" isCentered={isCentered}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  column: { alignSelf: 'center', width: '100%', maxWidth: 290 },
});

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
  const { isNarrow } = useLayoutMode();
  const variant = size === 'large' && !isNarrow ? 'title' : 'heading';
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant} isCentered={isCentered}>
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
});

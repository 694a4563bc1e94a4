import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing, type ColorName } from './theme';

interface SectionProps {
  title: string;
  titleColor?: ColorName;
  children?: ReactNode;
}

/** A small title above a field or a group of rows. */
export function Section({ title, titleColor = 'textMuted', children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color={titleColor} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});

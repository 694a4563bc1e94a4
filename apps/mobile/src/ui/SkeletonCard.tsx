import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AVATAR_SIZE } from './Avatar';
import { Card } from './Card';
import { MotionView } from './MotionView';
import { Section } from './Section';
import { colors, radii, spacing } from './theme';

const NAME_WIDTHS = ['52%', '38%', '46%'] as const;

/** The outline of a list of people, shown while the list loads. */
export function SkeletonCard({ title }: { title: string }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {NAME_WIDTHS.map((width) => (
          <MotionView key={width} motion="pulse" style={styles.row}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={[styles.shape, { width }]} />
          </MotionView>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  shape: { height: spacing.lg, borderRadius: radii.round, backgroundColor: colors.surfaceRaised },
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE },
});

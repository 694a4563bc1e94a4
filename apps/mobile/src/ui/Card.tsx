import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from './theme';

export interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getCardPosition(index: number, rowCount: number): CardPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

interface CardProps {
  /** For a card on a sheet, whose own background is `surface`. */
  isRaised?: boolean;
  children: ReactNode;
}

/** One row of a card. A recycling list draws its cards from these. */
export function CardSegment({
  position: { isFirst, isLast },
  isRaised = false,
  children,
}: CardProps & { position: CardPosition }): ReactElement {
  return (
    <View
      style={[
        styles.segment,
        isRaised && styles.raised,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.divider, isRaised && styles.raisedDivider]} />}
      {children}
    </View>
  );
}

/** A rounded group with a divider between its children. */
export function Card({ isRaised, children }: CardProps): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment position={getCardPosition(index, rows.length)} isRaised={isRaised}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  raised: { backgroundColor: colors.surfaceRaised },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // It takes no space, so that a recycled row has the same height in every position.
  divider: { height: 1, marginBottom: -1, backgroundColor: colors.divider },
  raisedDivider: { backgroundColor: colors.surface },
});

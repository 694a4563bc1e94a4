import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from '../Icon';
import { spacing } from '../theme';
import { useLayoutMode } from '../use-layout-mode';
import { GlowingDisc } from './GlowingDisc';
import { Stars } from './Stars';

/** An icon on a glowing disc among stars: the art of permission screens and empty states. */
export function Medallion({ glyph }: { glyph: Glyph }): ReactElement {
  const diameter = useLayoutMode().isShort ? 84 : 128;
  return (
    <View style={styles.container}>
      <Stars />
      <View style={[styles.disc, { width: diameter, height: diameter }]}>
        <GlowingDisc diameter={diameter} />
        <Icon glyph={glyph} size={diameter * 0.4} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.md },
  disc: { alignItems: 'center', justifyContent: 'center' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, sizes, type ColorName } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  glyph: GlyphComponent,
  color = 'accent',
  size = sizes.icon,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}

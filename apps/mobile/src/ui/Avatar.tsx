import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlowingDisc } from './art/GlowingDisc';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radii } from './theme';

export const AVATAR_SIZE = 46;
const LARGE_AVATAR_SIZE = 84;

interface AvatarProps {
  /** Undefined for someone who is not in the address book. */
  name: string | undefined;
  isHighlighted?: boolean;
  isLarge?: boolean;
}

export function Avatar({
  name,
  isHighlighted = false,
  isLarge = false,
}: AvatarProps): ReactElement {
  const size = isLarge ? LARGE_AVATAR_SIZE : AVATAR_SIZE;
  const color = isHighlighted ? 'accent' : 'textMuted';
  const initial = name?.match(/\p{L}\p{M}*/u)?.[0].toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {isHighlighted && <GlowingDisc diameter={size} />}
      <View>
        {initial === undefined ? (
          <Icon glyph={UserRound} color={color} size={size / 2} />
        ) : (
          <Text variant={isLarge ? 'title' : 'smallHeading'} color={color} allowFontScaling={false}>
            {initial}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
});

import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useLayoutMode } from '../../ui/use-layout-mode';
import { AwakeControl } from '../awake-session/AwakeControl';

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { isShort, hasLargeText } = useLayoutMode();
  return (
    <View style={[styles.header, { gap: isShort ? spacing.md : spacing.xl }]}>
      <View style={styles.titleBar}>
        <Text
          role="heading"
          variant={hasLargeText ? 'smallHeading' : 'heading'}
          style={styles.title}
        >
          Awake Now
        </Text>
        <IconButton
          glyph={UserRoundPlus}
          label="Add people"
          isFilled
          onPress={() => navigation.navigate('AddPeople')}
        />
        <IconButton
          glyph={Settings}
          label="Settings"
          isFilled
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <AwakeControl />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  // Above the main button's glow.
  titleBar: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

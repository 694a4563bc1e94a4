import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Crescent } from '../../ui/art/Crescent';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLayoutMode } from '../../ui/use-layout-mode';
import { useDefaultDuration } from '../settings/settings-context';
import { useAwakeSessionService } from './awake-session-context';
import { DiscContent } from './DiscContent';

export function StartButton(): ReactElement {
  const navigation = useNavigation();
  const { startSession } = useAwakeSessionService();
  const { isShort, hasLargeText } = useLayoutMode();
  const durationMinutes = useDefaultDuration();

  function handlePress(): void {
    if (durationMinutes === null) {
      navigation.navigate('FirstDuration');
    } else {
      startSession(durationMinutes);
    }
  }

  return (
    <Touchable
      aria-label="I’m up"
      accessibilityHint="Silently shows your circle that you’re awake"
      onPress={handlePress}
      style={styles.button}
    >
      <DiscContent>
        <Crescent size={isShort ? 34 : 42} />
        <Text variant="display">I’m up</Text>
        <Text variant="caption" style={styles.duration}>
          {durationMinutes === null
            ? 'tap to start'
            : `for ${isShort || hasLargeText ? '' : 'the next '}${durationMinutes} min`}
        </Text>
      </DiscContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, borderRadius: radii.round },
  duration: { marginBottom: spacing.md },
});

import { DURATION_OPTIONS_MINUTES, type DurationMinutes } from '@awake-now/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../ui/Heading';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { useDefaultDuration, useSettingsService } from './settings-context';

interface DurationPickerProps {
  title: string;
  description: string;
  onSelect?: (durationMinutes: DurationMinutes) => void;
}

/** A sheet that saves the chosen duration as the default, then closes. */
export function DurationPicker({
  title,
  description,
  onSelect,
}: DurationPickerProps): ReactElement {
  const navigation = useNavigation();
  const { changeSettings } = useSettingsService();
  const defaultDuration = useDefaultDuration();

  function selectDuration(durationMinutes: DurationMinutes): void {
    onSelect?.(durationMinutes);
    changeSettings({ defaultDurationMinutes: durationMinutes });
    navigation.goBack();
  }

  return (
    <Sheet>
      <Heading title={title} description={description} />
      <View style={styles.options}>
        {DURATION_OPTIONS_MINUTES.map((durationMinutes) => {
          const isSelected = durationMinutes === defaultDuration;
          return (
            <Tile
              key={durationMinutes}
              label={`${durationMinutes} minutes`}
              isSelected={isSelected}
              onPress={() => selectDuration(durationMinutes)}
              style={styles.option}
            >
              <Text variant="title" color={isSelected ? 'accent' : 'text'}>
                {durationMinutes}
              </Text>
              <Text variant="caption" color={isSelected ? 'accent' : 'textMuted'}>
                minutes
              </Text>
            </Tile>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: { alignItems: 'center', paddingVertical: spacing.lg },
});

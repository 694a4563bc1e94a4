import type { QuietHours } from '@awake-now/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../platform/dependencies-context';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { formatTimeOfDay } from './format-time-of-day';

const FIELDS = ['startTime', 'endTime'] as const;
type Field = (typeof FIELDS)[number];

const FIELD_LABELS: Record<Field, string> = { startTime: 'Start', endTime: 'End' };

interface QuietHoursTimesProps {
  quietHours: QuietHours;
  onChange: (change: Partial<QuietHours>) => void;
}

export function QuietHoursTimes({ quietHours, onChange }: QuietHoursTimesProps): ReactElement {
  const { deviceInfo, timePicker } = useDependencies();
  const [editedField, setEditedField] = useState<Field | null>(null);
  const closePicker = (): void => setEditedField(null);

  function changeTime(field: Field, time: string): void {
    if (timePicker.presentation === 'dialog') {
      closePicker();
    }
    onChange({ [field]: time });
  }

  return (
    <>
      <View style={styles.tiles}>
        {FIELDS.map((field) => {
          const time = formatTimeOfDay(quietHours[field], deviceInfo.has24HourClock());
          return (
            <Tile
              key={field}
              label={`${FIELD_LABELS[field]}, ${time}`}
              isSelected={field === editedField}
              onPress={() => setEditedField(field === editedField ? null : field)}
              style={styles.tile}
            >
              <Text variant="caption" color="textMuted">
                {FIELD_LABELS[field]}
              </Text>
              <Text variant="name">{time}</Text>
            </Tile>
          );
        })}
      </View>
      {editedField && (
        <timePicker.Component
          key={editedField}
          label={`${FIELD_LABELS[editedField]} time`}
          time={quietHours[editedField]}
          onChange={(time) => changeTime(editedField, time)}
          onCancel={closePicker}
        />
      )}
      {editedField && timePicker.presentation === 'inline' && (
        <Button variant="secondary" size="small" label="Done" onPress={closePicker} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

import {
  formatPickerTime,
  parsePickerTime,
} from '@awake-now/mobile/src/platform/native/time-picker/picker-date';
import type { TimePickerProps } from '@awake-now/mobile/src/platform/time-picker';
import { Text } from '@awake-now/mobile/src/ui/Text';
import { colors, radii, sizes } from '@awake-now/mobile/src/ui/theme';
import { Touchable } from '@awake-now/mobile/src/ui/Touchable';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@awake-now/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

type InlinePickerProps = Omit<TimePickerProps, 'onCancel'>;

interface WheelProps extends InlinePickerProps {
  unit: keyof typeof WHEELS;
}

const WHEELS = {
  hour: { stepMs: MS_PER_HOUR, formatValue: (date: Date) => String(date.getUTCHours() % 12 || 12) },
  minute: {
    stepMs: 5 * MS_PER_MINUTE,
    formatValue: (date: Date) => String(date.getUTCMinutes()).padStart(2, '0'),
  },
};

/** Stands in for iOS's wheels. A wheel turns by one step when its adjacent value is pressed. */
export function FakeInlineTimePicker(props: InlinePickerProps): ReactElement {
  return (
    <View role="group" aria-label={props.label} style={styles.picker}>
      <View style={styles.selection} />
      <Wheel {...props} unit="hour" />
      <Wheel {...props} unit="minute" />
      <View style={styles.cell}>
        <Text variant="name">{props.time < '12:00' ? 'AM' : 'PM'}</Text>
      </View>
    </View>
  );
}

function Wheel({ label, time, unit, onChange }: WheelProps): ReactElement {
  const { stepMs, formatValue } = WHEELS[unit];
  const selectedDate = parsePickerTime(time);

  function renderAdjacentValue(direction: string, offsetMs: number): ReactElement {
    const date = new Date(selectedDate.getTime() + offsetMs);
    return (
      <Touchable
        aria-label={`${label}: ${direction} ${unit}`}
        onPress={() => onChange(formatPickerTime(date))}
        style={styles.cell}
      >
        <Text color="textMuted">{formatValue(date)}</Text>
      </Touchable>
    );
  }

  return (
    <View>
      {renderAdjacentValue('previous', -stepMs)}
      <View style={styles.cell}>
        <Text variant="digit">{formatValue(selectedDate)}</Text>
      </View>
      {renderAdjacentValue('next', stepMs)}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    width: '100%',
    height: sizes.minTarget,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  cell: {
    minWidth: 68,
    minHeight: sizes.minTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

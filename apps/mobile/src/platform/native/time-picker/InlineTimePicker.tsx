import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../../ui/theme';
import type { TimePickerProps } from '../../time-picker';
import { formatPickerTime, parsePickerTime, PICKER_TIME_ZONE } from './picker-date';

/** iOS's time wheels. */
export function InlineTimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      themeVariant="dark"
      textColor={colors.text}
      timeZoneName={PICKER_TIME_ZONE}
      value={parsePickerTime(time)}
      onValueChange={(_event, date) => onChange(formatPickerTime(date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { TimePickerProps } from '../../time-picker';
import { formatPickerTime, parsePickerTime, PICKER_TIME_ZONE } from './picker-date';

/**
 * Android's clock dialog. It uses the imperative API because the library's component resets the
 * user's selection whenever a callback prop changes identity.
 */
export function DialogTimePicker({ time, onChange, onCancel }: TimePickerProps): null {
  const reportChange = useEffectEvent((date: Date) => onChange(formatPickerTime(date)));
  const reportCancellation = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      timeZoneName: PICKER_TIME_ZONE,
      value: parsePickerTime(time),
      onValueChange: (_event, date) => reportChange(date),
      onDismiss: () => reportCancellation(),
      onError: () => reportCancellation(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

import { Platform } from 'react-native';

import type { TimePicker } from '../../time-picker';
import { DialogTimePicker } from './DialogTimePicker';
import { InlineTimePicker } from './InlineTimePicker';

export function createTimePicker(): TimePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', Component: InlineTimePicker }
    : { presentation: 'dialog', Component: DialogTimePicker };
}

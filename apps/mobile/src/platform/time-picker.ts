import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** The accessibility label, as in "Start time". */
  label: string;
  /** In `HH:mm` format. */
  time: string;
  onChange: (time: string) => void;
  /** Called when a dialog closes without a choice. An inline picker never calls it. */
  onCancel: () => void;
}

export interface TimePicker {
  /**
   * `inline` (iOS) draws wheels in place and calls `onChange` on every turn. `dialog` (Android)
   * opens a system dialog when mounted and calls `onChange` once, on confirmation.
   */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<TimePickerProps>;
}

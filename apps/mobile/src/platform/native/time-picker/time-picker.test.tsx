import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DialogTimePicker } from './DialogTimePicker';
import { InlineTimePicker } from './InlineTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const SELECTED_DATE = new Date('2000-01-01T23:05:00Z');
const props = { label: 'Start time', time: '02:30', onChange: jest.fn(), onCancel: jest.fn() };

const getInlineOptions = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];
const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each([
  ['inline', InlineTimePicker, getInlineOptions],
  ['dialog', DialogTimePicker, getDialogOptions],
])('the %s picker', (_presentation, Picker, getNativeOptions) => {
  test('shows the time in a zone without daylight saving', async () => {
    await render(<Picker {...props} />);

    expect(getNativeOptions()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T02:30:00Z'),
    });
  });

  test('reports the selected time as HH:mm', async () => {
    await render(<Picker {...props} />);

    getNativeOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith('23:05');
  });
});

test('the dialog reports a dismissal as a cancellation', async () => {
  await render(<DialogTimePicker {...props} />);

  getDialogOptions()?.onDismiss?.();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('the dialog does not reopen when its parent renders again', async () => {
  const { rerender } = await render(<DialogTimePicker {...props} />);

  await rerender(<DialogTimePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the dialog reports to the latest onChange', async () => {
  const latestOnChange = jest.fn();
  const { rerender } = await render(<DialogTimePicker {...props} />);
  await rerender(<DialogTimePicker {...props} onChange={latestOnChange} />);

  getDialogOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

  expect(latestOnChange).toHaveBeenCalledWith('23:05');
});

test('the dialog closes when it unmounts', async () => {
  const { unmount } = await render(<DialogTimePicker {...props} />);

  await unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

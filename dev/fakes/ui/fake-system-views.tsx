import type { SheetPresentation } from '@awake-now/mobile/src/platform/sheet-presentation';
import type { TimePicker } from '@awake-now/mobile/src/platform/time-picker';
import type { DevicePlatform } from '@awake-now/protocol';

import { FakeDialogTimePicker } from './FakeDialogTimePicker';
import { FakeInlineTimePicker } from './FakeInlineTimePicker';
import { FakeSheet } from './FakeSheet';

export const FAKE_SHEET_PRESENTATION: SheetPresentation = {
  screenOptions: {
    presentation: 'transparentModal',
    headerShown: false,
    contentStyle: { backgroundColor: 'transparent' },
  },
  screenLayout: ({ children }) => <FakeSheet>{children}</FakeSheet>,
};

export const FAKE_TIME_PICKERS: Record<DevicePlatform, TimePicker> = {
  ios: { presentation: 'inline', Component: FakeInlineTimePicker },
  android: { presentation: 'dialog', Component: FakeDialogTimePicker },
};

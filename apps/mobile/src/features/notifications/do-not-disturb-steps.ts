import type { DevicePlatform } from '@awake-now/protocol';

interface DoNotDisturbSteps {
  introduction: string;
  appSteps: string[];
  callSteps: string[];
}

export const DO_NOT_DISTURB_STEPS: Record<DevicePlatform, DoNotDisturbSteps> = {
  ios: {
    introduction:
      'Sleep Focus and Do Not Disturb hide our silent note and hold back calls. You choose what gets through.',
    appSteps: [
      'Open Settings, then Focus, then Sleep or Do Not Disturb.',
      'Tap Apps, then Allow Notifications From.',
      'Add Awake Now. It stays silent.',
    ],
    callSteps: [
      'In the same Focus, tap People.',
      'Tap Allow Notifications From, and add your friends.',
    ],
  },
  android: {
    introduction:
      'Bedtime mode and Do Not Disturb hide our silent note and hold back calls. You choose what gets through.',
    appSteps: [
      'Open Settings and search for Do Not Disturb or Modes.',
      'Choose the mode you use at night, then Apps.',
      'Add Awake Now. It stays silent.',
    ],
    callSteps: [
      'Star your friends in Contacts.',
      'In the same mode, tap People, then Calls, then Starred contacts.',
    ],
  },
};

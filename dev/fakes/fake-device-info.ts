import type { DeviceInfo } from '@awake-now/mobile/src/platform/device-info';
import type { DevicePlatform } from '@awake-now/protocol';

const DEVICE_DETAILS = {
  ios: { osVersion: 'iOS 26.2', deviceModel: 'iPhone 15' },
  android: { osVersion: 'Android 16', deviceModel: 'Pixel 9' },
};

export interface FakeDeviceOptions {
  platform: DevicePlatform;
  region?: string | null;
  timeZone?: string;
  has24HourClock?: boolean;
}

export interface FakeDeviceInfo extends DeviceInfo {
  setTimeZone: (timeZone: string) => void;
}

export function createFakeDeviceInfo({
  platform,
  region = 'US',
  timeZone = 'America/New_York',
  has24HourClock = false,
}: FakeDeviceOptions): FakeDeviceInfo {
  return {
    platform,
    appVersion: '1.0.0',
    ...DEVICE_DETAILS[platform],
    getRegion: () => region,
    getTimeZone: () => timeZone,
    has24HourClock: () => has24HourClock,
    setTimeZone: (nextTimeZone) => {
      timeZone = nextTimeZone;
    },
  };
}

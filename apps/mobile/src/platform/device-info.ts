import type { DevicePlatform } from '@awake-now/protocol';

export interface DeviceInfo {
  platform: DevicePlatform;
  appVersion: string;
  /** With the system's name, as in `iOS 26.2`. */
  osVersion: string;
  deviceModel: string;
  /** Returns the ISO 3166-1 alpha-2 code of the phone's region setting. */
  getRegion: () => string | null;
  /** Returns the current IANA time zone, which changes when the user travels. */
  getTimeZone: () => string;
  has24HourClock: () => boolean;
}

import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { modelName, osVersion } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../device-info';

const UNKNOWN_VALUE = 'unknown';

export function createDeviceInfo(): DeviceInfo {
  const isIos = Platform.OS === 'ios';
  return {
    platform: isIos ? 'ios' : 'android',
    appVersion: `${nativeApplicationVersion ?? UNKNOWN_VALUE} (${nativeBuildVersion ?? UNKNOWN_VALUE})`,
    // On some Android phones, expo-device's `osName` is the build fingerprint.
    osVersion: `${isIos ? 'iOS' : 'Android'} ${osVersion ?? UNKNOWN_VALUE}`,
    deviceModel: modelName ?? UNKNOWN_VALUE,
    getRegion: () => getLocales()[0].regionCode,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    has24HourClock: () => getCalendars()[0].uses24hourClock === true,
  };
}

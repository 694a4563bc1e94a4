import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkEquality, type CheckResult } from './check-result';

const TARGET_PATH = 'ios/AwakeNow';

/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEVELOPMENT_ONLY_KEY = 'NSLocalNetworkUsageDescription';

/** Checks the project that `expo prebuild` generated in `appDirectory`. */
export function checkIosProject(appDirectory: string): CheckResult[] {
  const readTargetFile = (fileName: string): string =>
    readFileSync(path.join(appDirectory, TARGET_PATH, fileName), 'utf8');
  const infoPlist = readTargetFile('Info.plist');
  const releaseKeys = listKeys(infoPlist).filter((key) => key !== DEVELOPMENT_ONLY_KEY);

  return [
    checkEquality(
      'iOS: the only entitlement is push, with no time-sensitive or critical alerts',
      listKeys(readTargetFile('AwakeNow.entitlements')),
      ['aps-environment'],
    ),
    checkEquality(
      'iOS: the only purpose string is for contacts',
      releaseKeys.filter((key) => key.includes('UsageDescription')),
      ['NSContactsUsageDescription'],
    ),
    checkEquality(
      'iOS: no background mode is set',
      releaseKeys.includes('UIBackgroundModes'),
      false,
    ),
    checkEquality(
      'iOS: the system UI is dark',
      getValue(infoPlist, 'UIUserInterfaceStyle'),
      '<string>Dark</string>',
    ),
    checkEquality(
      'iOS: the privacy manifest declares no tracking',
      getValue(readTargetFile('PrivacyInfo.xcprivacy'), 'NSPrivacyTracking'),
      '<false/>',
    ),
  ];
}

function listKeys(plist: string): string[] {
  return plist.match(/(?<=<key>)[^<]+/g) ?? [];
}

/** Returns the XML element that follows `key`, if it fits on one line. */
function getValue(plist: string, key: string): string | undefined {
  return new RegExp(`<key>${key}</key>\\s*(.+)`).exec(plist)?.[1];
}

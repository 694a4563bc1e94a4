import { ANDROID_CHANNEL_ID } from '@awake-now/protocol';
import { AndroidConfig } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listMergedPermissions } from './android-permissions';
import { checkEquality, type CheckResult } from './check-result';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_CONTACTS',
];
const DEFAULT_CHANNEL_KEY = 'com.google.firebase.messaging.default_notification_channel_id';

/** Checks the project that `expo prebuild` generated in `appDirectory`. */
export async function checkAndroidProject(appDirectory: string): Promise<CheckResult[]> {
  const mainDirectory = path.join(appDirectory, 'android/app/src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(manifest).$;
  const gradleProperties = readFileSync(
    path.join(appDirectory, 'android/gradle.properties'),
    'utf8',
  );

  return [
    checkEquality(
      'Android: the only permissions are network, notifications and reading contacts',
      await listMergedPermissions(appDirectory, manifest),
      EXPECTED_PERMISSIONS,
    ),
    checkEquality('Android: backups are off', application['android:allowBackup'], 'false'),
    checkEquality(
      'Android: device transfer excludes all app data',
      listTransferExclusions(mainDirectory, application['android:dataExtractionRules']),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    ),
    checkEquality(
      'Android: the default notification channel is the silent one',
      getMainApplicationMetaDataValue(manifest, DEFAULT_CHANNEL_KEY),
      ANDROID_CHANNEL_ID,
    ),
    checkEquality(
      'Android: the minimum API level has notification channels',
      /^android\.minSdkVersion=(\d+)$/m.exec(gradleProperties)?.[1],
      '26',
    ),
  ];
}

/** Returns the storage domains that `rulesResource`, as in `@xml/name`, excludes from transfer. */
function listTransferExclusions(mainDirectory: string, rulesResource = ''): string[] {
  const rulesPath = path.join(mainDirectory, 'res', `${rulesResource.replace('@', '')}.xml`);
  const rules = existsSync(rulesPath) ? readFileSync(rulesPath, 'utf8') : '';
  const transferRules = /<device-transfer>.*<\/device-transfer>/s.exec(rules)?.[0];
  return transferRules?.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g) ?? [];
}

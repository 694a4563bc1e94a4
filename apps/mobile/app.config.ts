// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs';

import { ANDROID_CHANNEL_ID } from '@awake-now/protocol';
import type { ExpoConfig } from 'expo/config';

import { BLOCKED_ANDROID_PERMISSIONS } from './config/blocked-android-permissions';
import { PRIVACY_MANIFEST } from './config/privacy-manifest';
import { version } from './package.json';
import { colors } from './src/ui/theme';

const applicationId = process.env.APPLICATION_ID ?? 'com.awakenow.app';

const CONTACTS_PURPOSE =
  'Awake Now uses your contacts to find friends who use the app and to call them. ' +
  'Only hashes of phone numbers are sent to our server. Names stay on your phone.';

export default {
  name: 'Awake Now',
  slug: 'awake-now',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.background,
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.background,
    },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // Notification channels, which keep a push silent, exist from API 26.
        android: { minSdkVersion: 26 },
        // The development client's network inspector bypasses pinning on iOS.
        ios: { networkInspector: false },
      },
    ],
    ['expo-contacts', { contactsPermission: CONTACTS_PURPOSE }],
    // The text is English, so a right-to-left system language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: colors.accent,
        defaultChannel: ANDROID_CHANNEL_ID,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 192, backgroundColor: colors.background },
    ],
    ['expo-status-bar', { style: 'light' }],
    './config/with-dark-android-theme.ts',
    './config/with-data-extraction-rules.ts',
    './config/with-required-google-services.ts',
  ],
  experiments: { reactCompiler: true },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
} satisfies ExpoConfig;

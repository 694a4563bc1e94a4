import { systemClock } from '@awake-now/protocol';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import type { AppDependencies } from './src/platform/app-dependencies';
import { createAppLifecycle } from './src/platform/native/app-lifecycle';
import { parseBuildConfiguration } from './src/platform/native/build-configuration';
import { createContactsProvider } from './src/platform/native/contacts-provider';
import { createDatabaseProvider } from './src/platform/native/database-provider';
import { createDeviceInfo } from './src/platform/native/device-info';
import { createDialer } from './src/platform/native/dialer';
import { createNetworkMonitor } from './src/platform/native/network-monitor';
import { createPinnedFetch } from './src/platform/native/pinned-fetch';
import { createPushChannel } from './src/platform/native/push-channel';
import { createSecureStorage } from './src/platform/native/secure-storage';
import { createSheetPresentation } from './src/platform/native/sheet-presentation';
import { createSystemUi } from './src/platform/native/system-ui';
import { createTimePicker } from './src/platform/native/time-picker/time-picker';
import { generateUuid } from './src/platform/native/uuid';

// Expo inlines a variable only where the source spells out `process.env.NAME`.
const configuration = parseBuildConfiguration(
  {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_API_KEY_PINS: process.env.EXPO_PUBLIC_API_KEY_PINS,
    EXPO_PUBLIC_INVITE_URL: process.env.EXPO_PUBLIC_INVITE_URL,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  },
  __DEV__ ? 'development' : 'release',
);

const dependencies: AppDependencies = {
  configuration,
  fetch: createPinnedFetch(configuration),
  clock: systemClock,
  generateUuid,
  appLifecycle: createAppLifecycle(),
  contactsProvider: createContactsProvider(),
  databaseProvider: createDatabaseProvider(),
  deviceInfo: createDeviceInfo(),
  dialer: createDialer(),
  networkMonitor: createNetworkMonitor(),
  pushChannel: createPushChannel(),
  secureStorage: createSecureStorage(),
  sheetPresentation: createSheetPresentation(),
  systemUi: createSystemUi(),
  timePicker: createTimePicker(),
};

registerRootComponent(() => createElement(App, { dependencies }));

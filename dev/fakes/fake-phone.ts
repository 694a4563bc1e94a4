import { saveAccount, type Account } from '@awake-now/mobile/src/features/auth/account';
import type { AppDependencies, Fetch } from '@awake-now/mobile/src/platform/app-dependencies';
import type {
  ContactsPermission,
  DeviceContact,
} from '@awake-now/mobile/src/platform/contacts-provider';
import type { NotificationPermission } from '@awake-now/mobile/src/platform/push-channel';
import type { Clock } from '@awake-now/protocol';
import type { SqlJsStatic } from 'sql.js';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeContactsProvider, type FakeContactsProvider } from './fake-contacts-provider';
import { createFakeDatabaseProvider } from './fake-database-provider';
import {
  createFakeDeviceInfo,
  type FakeDeviceInfo,
  type FakeDeviceOptions,
} from './fake-device-info';
import { createFakeDialer, type FakeDialer } from './fake-dialer';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePushChannel, type FakePushChannel } from './fake-push-channel';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage';
import { createFakeSystemUi, type FakeSystemUi } from './fake-system-ui';
import { createOffsetClock, type OffsetClock } from './offset-clock';
import { FAKE_SHEET_PRESENTATION, FAKE_TIME_PICKERS } from './ui/fake-system-views';

interface PhoneEnvironment {
  apiUrl: string;
  fetch: Fetch;
  sqlJs: SqlJsStatic;
  /** The correct time, from which the phone's clock may be offset. Defaults to the system clock. */
  baseClock?: Clock;
}

/** Plain data, so that it can be passed into a browser page. */
export interface FakePhoneOptions extends FakeDeviceOptions {
  /** Without an account, the app starts as a fresh install. */
  account?: Account;
  contacts?: DeviceContact[];
  /** Defaults to `granted` with an account, and to `undetermined` without. */
  contactsPermission?: ContactsPermission;
  /** Defaults as `contactsPermission` does. */
  notificationPermission?: NotificationPermission;
}

/** The app's dependencies with the controls of each fake. Its storage survives an app restart. */
export interface FakePhone extends AppDependencies {
  appLifecycle: FakeAppLifecycle;
  clock: OffsetClock;
  contactsProvider: FakeContactsProvider;
  deviceInfo: FakeDeviceInfo;
  dialer: FakeDialer;
  network: FakeNetwork;
  pushChannel: FakePushChannel;
  secureStorage: FakeSecureStorage;
  systemUi: FakeSystemUi;
}

export async function createFakePhone(
  { apiUrl, fetch, sqlJs, baseClock }: PhoneEnvironment,
  options: FakePhoneOptions,
): Promise<FakePhone> {
  const defaultPermission = options.account ? 'granted' : 'undetermined';
  const network = createFakeNetwork(fetch);
  const secureStorage = createFakeSecureStorage();
  if (options.account) {
    await saveAccount(secureStorage, options.account);
  }

  return {
    configuration: {
      apiUrl,
      inviteUrl: 'https://example.com/awake-now',
      privacyPolicyUrl: 'https://example.com/awake-now/privacy',
    },
    fetch: network.fetch,
    clock: createOffsetClock(baseClock),
    generateUuid: () => crypto.randomUUID(),
    appLifecycle: createFakeAppLifecycle(),
    contactsProvider: createFakeContactsProvider({
      contacts: options.contacts,
      permission: options.contactsPermission ?? defaultPermission,
    }),
    databaseProvider: createFakeDatabaseProvider(sqlJs),
    deviceInfo: createFakeDeviceInfo(options),
    dialer: createFakeDialer(),
    network,
    networkMonitor: network,
    pushChannel: createFakePushChannel(options.notificationPermission ?? defaultPermission),
    secureStorage,
    sheetPresentation: FAKE_SHEET_PRESENTATION,
    systemUi: createFakeSystemUi(),
    timePicker: FAKE_TIME_PICKERS[options.platform],
  };
}

import type { Clock } from '@awake-now/protocol';

import type { AppLifecycle } from './app-lifecycle';
import type { ContactsProvider } from './contacts-provider';
import type { DatabaseProvider } from './database-provider';
import type { DeviceInfo } from './device-info';
import type { Dialer } from './dialer';
import type { NetworkMonitor } from './network-monitor';
import type { PushChannel } from './push-channel';
import type { SecureStorage } from './secure-storage';
import type { SheetPresentation } from './sheet-presentation';
import type { SystemUi } from './system-ui';
import type { TimePicker } from './time-picker';

export interface AppConfiguration {
  /** Without a trailing slash. */
  apiUrl: string;
  inviteUrl: string;
  privacyPolicyUrl: string;
}

export type Fetch = (url: string, options: RequestInit) => Promise<Response>;

/** What an entry point passes to the root component. */
export interface AppDependencies {
  configuration: AppConfiguration;
  fetch: Fetch;
  /** The phone's own clock, which may be wrong. */
  clock: Clock;
  generateUuid: () => string;
  appLifecycle: AppLifecycle;
  contactsProvider: ContactsProvider;
  databaseProvider: DatabaseProvider;
  deviceInfo: DeviceInfo;
  dialer: Dialer;
  networkMonitor: NetworkMonitor;
  pushChannel: PushChannel;
  secureStorage: SecureStorage;
  sheetPresentation: SheetPresentation;
  systemUi: SystemUi;
  timePicker: TimePicker;
}

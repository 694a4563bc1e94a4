import { createApiClient, type ApiClient } from '../api/api-client';
import { openServerClock, type ServerClock } from '../api/server-clock';
import { migrateDatabase } from '../database/migrations';
import { openPersistentStore, type PersistentStore } from '../database/persistent-store';
import { getErrorCode } from '../errors/app-error';
import { persistErrorLog, restoreErrorLog, type ErrorLog } from '../errors/error-log';
import type { Account } from '../features/auth/account';
import type { AuthService } from '../features/auth/auth-service';
import {
  openAwakeSessionService,
  type AwakeSessionService,
} from '../features/awake-session/awake-session-service';
import { openCircleService, type CircleService } from '../features/circle/circle-service';
import type { ContactDirectory } from '../features/contacts/contact-directory';
import { openContactDirectory } from '../features/contacts/open-contact-directory';
import {
  createNotificationService,
  type NotificationService,
} from '../features/notifications/notification-service';
import { STORED_NOTE_DRAFT } from '../features/problem-report/note-draft';
import { openSettingsService, type SettingsService } from '../features/settings/settings-service';
import type { AppDependencies } from '../platform/app-dependencies';
import type { TaskScope } from '../state/retrying-task';

/** Everything that exists for one signed-in account. */
export interface UserServices {
  api: ApiClient;
  scope: TaskScope;
  serverClock: ServerClock;
  circle: CircleService;
  awakeSession: AwakeSessionService;
  contacts: ContactDirectory;
  notifications: NotificationService;
  settings: SettingsService;
  noteDraft: PersistentStore<string>;
}

interface UserServicesOptions {
  dependencies: AppDependencies;
  account: Account;
  auth: AuthService;
  errorLog: ErrorLog;
  /** Aborting it closes the services. */
  signal: AbortSignal;
}

/** Builds the services from the local database. It makes no request. */
export async function openUserServices(options: UserServicesOptions): Promise<UserServices> {
  try {
    return await loadUserServices(options);
  } catch (error) {
    if (options.signal.aborted || getErrorCode(error) !== 'unexpected_error') {
      throw error;
    }
    // An unreadable database would fail every launch. The next sync rebuilds it.
    await options.dependencies.databaseProvider.deleteDatabase();
    return loadUserServices(options);
  }
}

async function loadUserServices(options: UserServicesOptions): Promise<UserServices> {
  const { dependencies, account, errorLog, signal } = options;
  const { clock, contactsProvider, deviceInfo, generateUuid, pushChannel } = dependencies;
  const scope = { signal, recordError: errorLog.recordError };
  const api = createAuthenticatedApi(options);

  const database = await dependencies.databaseProvider.openDatabase();
  await migrateDatabase(database);
  const serverClock = await openServerClock(clock, database);
  const circle = await openCircleService({ api, database, serverClock, scope });
  const removeStaleLink = circle.removeLink;
  const [awakeSession, contacts, settings, noteDraft] = await Promise.all([
    openAwakeSessionService({ api, database, serverClock, circle, generateUuid, scope }),
    openContactDirectory({ api, database, clock, contactsProvider, account, removeStaleLink }),
    openSettingsService({ api, database, deviceInfo, scope }),
    openPersistentStore(database, STORED_NOTE_DRAFT),
    restoreErrorLog(errorLog, database),
  ]);
  const { platform } = deviceInfo;
  const notifications = createNotificationService({ api, pushChannel, platform, scope });
  signal.addEventListener('abort', persistErrorLog(errorLog, database));

  return {
    api,
    scope,
    serverClock,
    circle,
    awakeSession,
    contacts,
    notifications,
    settings,
    noteDraft,
  };
}

function createAuthenticatedApi({
  dependencies,
  account: { authToken },
  auth,
  errorLog,
}: UserServicesOptions): ApiClient {
  return createApiClient({
    apiUrl: dependencies.configuration.apiUrl,
    fetch: dependencies.fetch,
    authToken,
    onError: (error) => {
      errorLog.recordError(error);
      // Only the protocol's own code wipes local data: a proxy or captive portal may also send 401.
      if (getErrorCode(error) === 'invalid_auth_token') {
        auth.clearAccount(authToken).catch(errorLog.recordError);
      }
    },
  });
}

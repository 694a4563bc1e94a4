import {
  durationMinutesSchema,
  settingsSchema,
  type DurationMinutes,
  type QuietHours,
  type Settings,
  type SettingsPatch,
} from '@awake-now/protocol';
import { z } from 'zod';

import type { ApiClient } from '../../api/api-client';
import { openPersistentStore, type PersistentStore } from '../../database/persistent-store';
import type { StoredValue } from '../../database/stored-value';
import type { LocalDatabase } from '../../platform/database-provider';
import type { DeviceInfo } from '../../platform/device-info';
import { createRetryingTask, type TaskScope } from '../../state/retrying-task';

const settingsStateSchema = z.object({
  /** Null until the server's settings have been read once. */
  serverSettings: settingsSchema.nullable(),
  /** A choice that the server has not confirmed: the first "I'm up" must work offline. */
  unsentDurationMinutes: durationMinutesSchema.nullable(),
  hasSeenDoNotDisturbGuide: z.boolean(),
});
export type SettingsState = z.infer<typeof settingsStateSchema>;

const STORED_SETTINGS: StoredValue<SettingsState> = {
  key: 'settings',
  schema: settingsStateSchema,
  defaultValue: {
    serverSettings: null,
    unsentDurationMinutes: null,
    hasSeenDoNotDisturbGuide: false,
  },
};

export interface SettingsService {
  store: PersistentStore<SettingsState>;
  /** Reads the settings if the cache is in doubt, and sends a changed time zone or duration. */
  syncSettings: () => void;
  setDefaultDuration: (durationMinutes: DurationMinutes) => void;
  /** Needs the network, because the server enforces quiet hours. */
  saveQuietHours: (quietHours: QuietHours) => Promise<void>;
  markDoNotDisturbGuideSeen: () => void;
}

interface SettingsServiceOptions {
  api: Pick<ApiClient, 'getSettings' | 'updateSettings'>;
  database: LocalDatabase;
  deviceInfo: Pick<DeviceInfo, 'getTimeZone'>;
  scope: TaskScope;
}

export async function openSettingsService({
  api,
  database,
  deviceInfo,
  scope,
}: SettingsServiceOptions): Promise<SettingsService> {
  const store = await openPersistentStore(database, STORED_SETTINGS);
  // A write whose response was lost, in this launch or the last, leaves the cache out of date.
  let isCacheCurrent = false;
  let latestRequest = Promise.resolve();

  function updateState(change: Partial<SettingsState>): void {
    store.saveState({ ...store.getState(), ...change }).catch(scope.recordError);
  }

  /** Requests run one at a time, so that the server and the cache both end with the last choice. */
  function queueRequest(sendRequest: () => Promise<Settings>): Promise<void> {
    async function cacheResponse(): Promise<void> {
      isCacheCurrent = false;
      updateState({ serverSettings: await sendRequest() });
      isCacheCurrent = true;
    }
    latestRequest = latestRequest.then(cacheResponse, cacheResponse);
    return latestRequest;
  }

  function sendPatch(patch: SettingsPatch): Promise<void> {
    return queueRequest(() => api.updateSettings(patch));
  }

  const syncSettings = createRetryingTask(async () => {
    if (!isCacheCurrent) {
      await queueRequest(api.getSettings);
    }
    const { serverSettings, unsentDurationMinutes } = store.getState();
    if (unsentDurationMinutes !== null) {
      await sendPatch({ defaultDurationMinutes: unsentDurationMinutes });
      if (store.getState().unsentDurationMinutes === unsentDurationMinutes) {
        updateState({ unsentDurationMinutes: null });
      }
    }
    const timeZone = deviceInfo.getTimeZone();
    if (timeZone !== serverSettings?.timeZone) {
      await sendPatch({ timeZone });
    }
  }, scope);

  return {
    store,
    syncSettings,
    setDefaultDuration: (durationMinutes) => {
      updateState({ unsentDurationMinutes: durationMinutes });
      syncSettings();
    },
    saveQuietHours: (quietHours) => sendPatch({ quietHours }).finally(syncSettings),
    markDoNotDisturbGuideSeen: () => updateState({ hasSeenDoNotDisturbGuide: true }),
  };
}

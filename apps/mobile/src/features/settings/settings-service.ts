import { settingsPatchSchema, settingsSchema, type SettingsPatch } from '@awake-now/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../../api/api-client';
import { openPersistentStore, type PersistentStore } from '../../database/persistent-store';
import type { StoredValue } from '../../database/stored-value';
import type { LocalDatabase } from '../../platform/database-provider';
import type { DeviceInfo } from '../../platform/device-info';
import { createRetryingTask, type TaskScope } from '../../state/retrying-task';

const settingsStateSchema = z.object({
  /** Null until they have been read once. An account has one phone, so nothing else changes them. */
  serverSettings: settingsSchema.nullable(),
  /** The user's choices that the server has not confirmed. */
  unsentPatch: settingsPatchSchema.nullable(),
  hasSeenDoNotDisturbGuide: z.boolean(),
});
export type SettingsState = z.infer<typeof settingsStateSchema>;

const STORED_SETTINGS: StoredValue<SettingsState> = {
  key: 'settings',
  schema: settingsStateSchema,
  defaultValue: { serverSettings: null, unsentPatch: null, hasSeenDoNotDisturbGuide: false },
};

export interface SettingsService {
  store: PersistentStore<SettingsState>;
  /** Why `unsentPatch` has not reached the server, or null. */
  failureStore: StoreApi<{ error: unknown }>;
  /** Sends the unsent choices and a changed time zone. Makes no request if nothing changed. */
  syncSettings: () => void;
  /** Keeps `patch` on the phone, and retries it until the server confirms. */
  changeSettings: (patch: SettingsPatch) => void;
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
  const failureStore = createStore<{ error: unknown }>(() => ({ error: null }));

  function updateState(change: Partial<SettingsState>): void {
    store.saveState({ ...store.getState(), ...change }).catch(scope.recordError);
  }

  async function sendUnsentPatch(patch: SettingsPatch): Promise<void> {
    try {
      const serverSettings = await api.updateSettings(patch);
      const { unsentPatch } = store.getState();
      updateState({ serverSettings, unsentPatch: unsentPatch === patch ? null : unsentPatch });
      failureStore.setState({ error: null });
    } catch (error) {
      failureStore.setState({ error });
      throw error;
    }
  }

  const syncSettings = createRetryingTask(async () => {
    const { serverSettings, unsentPatch } = store.getState();
    if (unsentPatch) {
      await sendUnsentPatch(unsentPatch);
    } else if (!serverSettings) {
      updateState({ serverSettings: await api.getSettings() });
    }
    // Sent separately, so that a zone that the server refuses cannot hold back the user's choices.
    const timeZone = deviceInfo.getTimeZone();
    if (timeZone !== store.getState().serverSettings?.timeZone) {
      updateState({ serverSettings: await api.updateSettings({ timeZone }) });
    }
  }, scope);

  return {
    store,
    failureStore,
    syncSettings,
    changeSettings: (patch) => {
      updateState({ unsentPatch: { ...store.getState().unsentPatch, ...patch } });
      syncSettings();
    },
    markDoNotDisturbGuideSeen: () => updateState({ hasSeenDoNotDisturbGuide: true }),
  };
}

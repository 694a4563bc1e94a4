import type { DurationMinutes } from '@awake-now/protocol';
import { useStore } from 'zustand';

import { createRequiredContext } from '../../state/required-context';
import type { SettingsService, SettingsState } from './settings-service';

export const [SettingsContext, useSettingsService] =
  createRequiredContext<SettingsService>('Settings');

export function useSettings<Value>(selectValue: (state: SettingsState) => Value): Value {
  return useStore(useSettingsService().store, selectValue);
}

/** Returns null until the user has chosen a duration. */
export function useDefaultDuration(): DurationMinutes | null {
  return useSettings(
    (state) =>
      state.unsentPatch?.defaultDurationMinutes ??
      state.serverSettings?.defaultDurationMinutes ??
      null,
  );
}

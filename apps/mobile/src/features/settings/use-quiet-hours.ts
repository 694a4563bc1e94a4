import type { QuietHours } from '@awake-now/protocol';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useSettings, useSettingsService } from './settings-context';

interface QuietHoursForm {
  /** The user's latest choice, whether or not it has been saved. */
  quietHours: QuietHours;
  hasEqualTimes: boolean;
  isSaving: boolean;
  /** Null unless saving the latest valid choice failed. */
  saveError: unknown;
  changeQuietHours: (change: Partial<QuietHours>) => void;
  retrySave: () => void;
}

export function useQuietHours(savedQuietHours: QuietHours): QuietHoursForm {
  const { changeSettings, failureStore, syncSettings } = useSettingsService();
  const unsentQuietHours = useSettings((state) => state.unsentPatch?.quietHours);
  const { error } = useStore(failureStore);
  const [invalidDraft, setInvalidDraft] = useState<QuietHours | null>(null);
  const isUnsent = unsentQuietHours !== undefined;
  const validQuietHours = unsentQuietHours ?? savedQuietHours;
  const quietHours = invalidDraft ?? validQuietHours;

  function changeQuietHours(change: Partial<QuietHours>): void {
    // Switching off must work while the draft's times are equal.
    const choice = { ...(change.isEnabled === false ? validQuietHours : quietHours), ...change };
    const isValid = choice.startTime !== choice.endTime;
    setInvalidDraft(isValid ? null : choice);
    if (isValid) {
      changeSettings({ quietHours: choice });
    }
  }

  return {
    quietHours,
    hasEqualTimes: invalidDraft !== null,
    isSaving: isUnsent && error === null,
    saveError: isUnsent ? error : null,
    changeQuietHours,
    retrySave: syncSettings,
  };
}

import { DEFAULT_SETTINGS, type QuietHours } from '@awake-now/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSettings, useSettingsService } from './settings-context';

interface QuietHoursForm {
  /** The user's latest choice, whether or not it has been saved. */
  quietHours: QuietHours;
  hasEqualTimes: boolean;
  saveError: Error | null;
  changeQuietHours: (change: Partial<QuietHours>) => void;
  retrySave: () => void;
}

export function useQuietHours(): QuietHoursForm {
  const { saveQuietHours } = useSettingsService();
  const savedQuietHours = useSettings(
    ({ serverSettings }) => (serverSettings ?? DEFAULT_SETTINGS).quietHours,
  );
  const [draft, setDraft] = useState<QuietHours | null>(null);
  const save = useMutation({ mutationFn: saveQuietHours });
  const quietHours = draft ?? savedQuietHours;
  const hasEqualTimes = quietHours.startTime === quietHours.endTime;

  function changeQuietHours(change: Partial<QuietHours>): void {
    // Switching off must work while the draft's times are invalid.
    const base = hasEqualTimes && change.isEnabled === false ? savedQuietHours : quietHours;
    const nextQuietHours = { ...base, ...change };
    setDraft(nextQuietHours);
    save.reset();
    if (nextQuietHours.startTime !== nextQuietHours.endTime) {
      save.mutate(nextQuietHours, { onSuccess: () => setDraft(null) });
    }
  }

  return {
    quietHours,
    hasEqualTimes,
    saveError: save.error,
    changeQuietHours,
    retrySave: () => changeQuietHours({}),
  };
}

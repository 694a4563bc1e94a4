import { z } from 'zod';
import { useStore } from 'zustand';

import type { PersistentStore } from '../../database/persistent-store';
import type { StoredValue } from '../../database/stored-value';
import { useErrorLog } from '../../errors/error-log';
import { createRequiredContext } from '../../state/required-context';

export const STORED_NOTE_DRAFT: StoredValue<string> = {
  key: 'problem_report_note',
  schema: z.string(),
  defaultValue: '',
};

const [NoteDraftContext, useNoteDraftStore] =
  createRequiredContext<PersistentStore<string>>('NoteDraft');
export { NoteDraftContext };

/** The note is kept until it is sent, also if the user leaves the screen or the app. */
export function useNoteDraft(): { note: string; setNote: (note: string) => void } {
  const store = useNoteDraftStore();
  const { recordError } = useErrorLog();
  return {
    note: useStore(store),
    setNote: (note) => {
      store.saveState(note).catch(recordError);
    },
  };
}

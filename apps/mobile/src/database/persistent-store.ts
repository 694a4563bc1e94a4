import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '../platform/database-provider';
import { readValue, writeValue, type StoredValue } from './stored-value';

/** A store whose state survives a restart. */
export interface PersistentStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Replaces the state at once, and resolves when it has been written to the database. */
  saveState: (state: State) => Promise<void>;
}

export async function openPersistentStore<State>(
  database: LocalDatabase,
  storedValue: StoredValue<State>,
): Promise<PersistentStore<State>> {
  const initialState = await readValue(database, storedValue);
  const { setState, ...store } = createStore<State>(() => initialState);
  return {
    ...store,
    saveState: (state) => {
      setState(state, true);
      return writeValue(database, storedValue, state);
    },
  };
}

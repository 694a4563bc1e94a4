import type { Clock } from '@awake-now/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../../../api/api-client';
import type { ContactsProvider } from '../../../platform/contacts-provider';
import type { ContactCache } from '../cache/contact-cache';
import type { NumberCache } from '../cache/number-cache';
import type { ContactsState } from '../contact-directory';
import type { TimeSlicer } from '../time-slicer';

export interface SyncDependencies {
  clock: Clock;
  contactCache: ContactCache;
  contactsProvider: ContactsProvider;
  numberCache: NumberCache;
  ownPhoneHash: string;
  slicer: TimeSlicer;
  store: StoreApi<ContactsState>;
  matchPhoneHashes: ApiClient['matchPhoneHashes'];
  removeStaleLink: (userId: string) => Promise<void>;
}

/** `incremental` matches the numbers that are due; `full` matches all of them. */
export type SyncMode = 'incremental' | 'full';

/** Receives the completed fraction of one step, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

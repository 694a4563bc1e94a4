import { MS_PER_SECOND, type Clock } from '@awake-now/protocol';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readValue, writeValue, type StoredValue } from '../database/stored-value';
import type { LocalDatabase } from '../platform/database-provider';

const STORED_OFFSET_MS: StoredValue<number> = {
  key: 'server_clock_offset_ms',
  schema: z.number(),
  defaultValue: 0,
};

/** The server's time, estimated as the phone's clock plus the last known offset. */
export interface ServerClock extends Clock {
  /** Holds the current time, updated on each whole second while the clock is ticking. */
  store: StoreApi<{ timeMs: number }>;
  recordServerTime: (serverTime: string) => Promise<void>;
  startTicking: () => void;
  stopTicking: () => void;
}

export async function openServerClock(
  deviceClock: Clock,
  database: LocalDatabase,
): Promise<ServerClock> {
  let offsetMs = await readValue(database, STORED_OFFSET_MS);
  let tickTimer: ReturnType<typeof setTimeout> | undefined;
  const getTimeMs = (): number => deviceClock.getTimeMs() + offsetMs;
  const store = createStore(() => ({ timeMs: getTimeMs() }));

  function recordServerTime(serverTime: string): Promise<void> {
    offsetMs = Date.parse(serverTime) - deviceClock.getTimeMs();
    store.setState({ timeMs: getTimeMs() });
    return writeValue(database, STORED_OFFSET_MS, offsetMs);
  }

  function startTicking(): void {
    stopTicking();
    const timeMs = getTimeMs();
    tickTimer = setTimeout(startTicking, MS_PER_SECOND - (timeMs % MS_PER_SECOND));
    store.setState({ timeMs });
  }

  function stopTicking(): void {
    clearTimeout(tickTimer);
  }

  return { store, getTimeMs, recordServerTime, startTicking, stopTicking };
}

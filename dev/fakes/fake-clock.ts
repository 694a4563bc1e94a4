import type { Clock } from '@awake-now/protocol';

export interface FakeClock extends Clock {
  setTime: (timeMs: number) => void;
  advanceTime: (durationMs: number) => void;
}

/** Returns a clock that changes only through `setTime` and `advanceTime`. */
export function createFakeClock(startTimeMs: number): FakeClock {
  let currentTimeMs = startTimeMs;
  return {
    getTimeMs: () => currentTimeMs,
    setTime: (timeMs) => {
      currentTimeMs = timeMs;
    },
    advanceTime: (durationMs) => {
      currentTimeMs += durationMs;
    },
  };
}

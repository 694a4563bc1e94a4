import { systemClock, type Clock } from '@awake-now/protocol';

export interface OffsetClock extends Clock {
  getOffsetMs: () => number;
  setOffsetMs: (offsetMs: number) => void;
}

/** Returns a running clock that is an adjustable `offsetMs` ahead of `baseClock`. */
export function createOffsetClock(baseClock = systemClock): OffsetClock {
  let offsetMs = 0;
  return {
    getTimeMs: () => baseClock.getTimeMs() + offsetMs,
    getOffsetMs: () => offsetMs,
    setOffsetMs: (nextOffsetMs) => {
      offsetMs = nextOffsetMs;
    },
  };
}

/** The source of the current time. Rules receive it as a parameter so that tests control it. */
export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs: () => number;
}

export const systemClock: Clock = { getTimeMs: () => Date.now() };

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

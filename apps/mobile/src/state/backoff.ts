const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay, jittered so that phones do not all return together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}

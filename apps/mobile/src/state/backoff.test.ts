import { expect, test } from 'vitest';

import { getBackoffDelayMs } from './backoff';

test.each([
  [1, 250, 500],
  [3, 1000, 2000],
  [5000, 15_000, 30_000],
])('after %i failures, the delay is from %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  const delayMs = getBackoffDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

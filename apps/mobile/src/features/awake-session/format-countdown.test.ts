import { expect, test } from 'vitest';

import { formatCountdown } from './format-countdown';

test.each([
  [7200, '120:00'],
  [2537, '42:17'],
  [5, '00:05'],
])('formats %i seconds as %s', (remainingSeconds, expected) => {
  expect(formatCountdown(remainingSeconds)).toBe(expected);
});

import { expect, test } from 'vitest';

import { formatTimeOfDay } from './format-time-of-day';

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['22:30', false, '10:30 PM'],
  ['22:30', true, '22:30'],
])('formats %s with has24HourClock %s as %s', (time, has24HourClock, expected) => {
  expect(formatTimeOfDay(time, has24HourClock)).toBe(expected);
});

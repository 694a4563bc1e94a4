import { expect, test } from 'vitest';

import { buildSession, parseTime } from '../../../../../test/support/services/service-fixture';
import { getElapsedMinutes, getRemainingSeconds, isSessionActive } from './session-time';

const SESSION = buildSession('session', '03:10', '03:40');

test.each([
  ['03:39:59', true],
  ['03:40:00', false],
])('at %s, isSessionActive of a session that ends at 03:40 is %s', (time, expected) => {
  expect(isSessionActive(SESSION, parseTime(time))).toBe(expected);
});

test.each([
  ['03:09:59', 0],
  ['03:10:59', 0],
  ['03:14:00', 4],
])('at %s, %i minutes have elapsed since 03:10', (time, expected) => {
  expect(getElapsedMinutes(SESSION, parseTime(time))).toBe(expected);
});

test.each([
  ['03:09:59', 1800],
  ['03:39:59.5', 1],
  ['03:41:00', 0],
])('at %s, %i seconds remain until 03:40', (time, expected) => {
  expect(getRemainingSeconds(SESSION, parseTime(time))).toBe(expected);
});

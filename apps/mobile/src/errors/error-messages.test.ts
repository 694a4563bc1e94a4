import { expect, test } from 'vitest';

import { buildError } from '../../../../test/support/services/service-fixture';
import { getErrorMessage } from './error-messages';

test.each([
  [1, 'a second'],
  [45, '45 seconds'],
  [61, '2 minutes'],
  [3601, '2 hours'],
])('states a delay of %i seconds as %s', (retryAfterSeconds, expected) => {
  const message = getErrorMessage(buildError('rate_limited', { retryAfterSeconds }));

  expect(message).toContain(`Try again in ${expected}.`);
});

test.each([
  [2, 'Code invalid. 2 tries left.'],
  [1, 'Code invalid. 1 try left.'],
])('states %i remaining attempts', (remainingAttemptCount, expected) => {
  expect(getErrorMessage(buildError('code_invalid', { remainingAttemptCount }))).toBe(expected);
});

test('hides the technical message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'That didn’t work. Please try again.',
  );
});

import { expect, test } from 'vitest';

import { formatPhoneNumber } from './format-phone-number';

test.each([
  ['+12025550142', '+1 202 555 0142'],
  ['+447700900123', '+44 7700 900123'],
  ['unknown', 'unknown'],
])('formats %s as %s', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});

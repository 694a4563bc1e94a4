import { expect, test } from 'vitest';

import { getPhoneNumberRegion, listRegions } from './regions';

test('lists a region with its calling code', () => {
  expect(listRegions()).toContainEqual({ region: 'GB', callingCode: '44' });
});

test.each([
  ['+12025550142', 'US'],
  ['+14165550142', 'CA'],
  ['+447700900123', 'GB'],
  ['+80055550142', null],
  ['unknown', null],
])('gives %s the region %s', (phoneNumber, expected) => {
  expect(getPhoneNumberRegion(phoneNumber)).toBe(expected);
});

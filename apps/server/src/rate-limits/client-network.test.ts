import { expect, test } from 'vitest';

import { getClientNetwork } from './client-network';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
  ['2001:DB8::1', '2001:db8::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
])('maps %s to %s', (ipAddress, expectedNetwork) => {
  expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
});

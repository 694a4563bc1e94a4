import { expect, jest, test } from '@jest/globals';

import { generateUuid } from './uuid';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0x11) }));

test("builds a version 4 UUID from expo-crypto's random bytes", () => {
  const uuid = generateUuid();

  expect(uuid).toBe('11111111-1111-4111-9111-111111111111');
});

import { createHash } from 'node:crypto';

import { expect, test } from 'vitest';

import { hashPhoneNumber } from './hash-phone-number';

test.each(['pepper', 'poivré 🌙'])(
  'hashes the UTF-8 pepper %j followed by the number',
  (pepper) => {
    const expectedHash = createHash('sha256').update(`${pepper}+12025550142`).digest('hex');

    expect(hashPhoneNumber(pepper, '+12025550142')).toBe(expectedHash);
  },
);

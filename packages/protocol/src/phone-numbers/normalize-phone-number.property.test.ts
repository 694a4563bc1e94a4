import fc from 'fast-check';
import { getExampleNumber } from 'libphonenumber-js/max';
import exampleMobileNumbers from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';

import { phoneNumberSchema } from '../schemas/primitives';
import { normalizePhoneNumber } from './normalize-phone-number';
import { listRegions } from './regions';

const RUN_OPTIONS = { seed: 1, numRuns: 1000 };
const regions = listRegions().map(({ region }) => region);
const internationalPrefixes = listRegions().map(({ callingCode }) => `+${callingCode}`);
const regionArbitrary = fc.constantFrom(...regions);
const dialStringArbitrary = fc
  .tuple(
    fc.oneof(fc.constantFrom('', '0', '00', '011'), fc.constantFrom(...internationalPrefixes)),
    fc.stringMatching(/^\d{6,12}$/),
  )
  .map(([prefix, digits]) => prefix + digits);

test.each(['NATIONAL', 'INTERNATIONAL', 'RFC3966'])(
  "normalizes every region's example mobile number from the %s format",
  (format) => {
    const examples = regions.map((region) => getExampleNumber(region, exampleMobileNumbers));

    const phoneNumbers = examples.map((example, index) =>
      normalizePhoneNumber(example.format(format), regions[index]),
    );

    expect(phoneNumbers).toEqual(examples.map((example) => example.number));
  },
);

test('leaves a normalized number unchanged in any region', () => {
  const property = fc.property(
    dialStringArbitrary,
    regionArbitrary,
    regionArbitrary,
    (input, region, otherRegion) => {
      const phoneNumber = normalizePhoneNumber(input, region);
      fc.pre(phoneNumber !== null);

      expect(normalizePhoneNumber(phoneNumber, otherRegion)).toBe(phoneNumber);
    },
  );

  fc.assert(property, {
    ...RUN_OPTIONS,
    examples: [
      ['2550142', 'BQ', 'US'],
      ['0885550142', 'BY', 'US'],
    ],
  });
});

test('gives the same result with any separator between the digits', () => {
  const separatorArbitrary = fc.constantFrom(' ', '-', '.', '\u00a0', '\u200e', '\u2013');
  const property = fc.property(
    dialStringArbitrary,
    regionArbitrary,
    separatorArbitrary,
    (input, region, separator) => {
      const phoneNumber = normalizePhoneNumber(input.split('').join(separator), region);

      expect(phoneNumber).toBe(normalizePhoneNumber(input, region));
    },
  );

  fc.assert(property, RUN_OPTIONS);
});

test('returns null or an E.164 number for any text', () => {
  const textArbitrary = fc.oneof(dialStringArbitrary, fc.string({ unit: 'binary' }));
  const property = fc.property(textArbitrary, regionArbitrary, (input, region) => {
    const phoneNumber = normalizePhoneNumber(input, region);

    expect(phoneNumberSchema.nullable().safeParse(phoneNumber).success).toBe(true);
  });

  fc.assert(property, RUN_OPTIONS);
});

import { expect, test } from 'vitest';

import { normalizePhoneNumber, resolvePhoneNumber } from './normalize-phone-number';

test.each([
  ['(202) 555-0142', 'US', '+12025550142'],
  ['202.555.0142', 'US', '+12025550142'],
  ['1-202-555-0142', 'US', '+12025550142'],
  ['07700 900123', 'GB', '+447700900123'],
  ['020 7946 0123', 'GB', '+442079460123'],
  ['0491 570 156', 'AU', '+61491570156'],
  ['06.39.98.01.42', 'FR', '+33639980142'],
  ['0171/3920042', 'DE', '+491713920042'],
  ['06 20 555 0142', 'HU', '+36205550142'],
])('applies the region to a national number: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['+1 (202) 555-0142', 'GB', '+12025550142'],
  ['+ 44 20 7946 0123', 'US', '+442079460123'],
  ['442079460123', 'GB', '+442079460123'],
])('keeps the calling code of an international number: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['+44 (0)7700 900123', 'US', '+447700900123'],
  ['+4402079460123', 'GB', '+442079460123'],
])('drops a trunk prefix after the calling code: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['+39 06 5555 0142', 'US', '+390655550142'],
  ['06 5555 0142', 'IT', '+390655550142'],
])('keeps the leading zero of an Italian number: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['011 44 20 7946 0123', 'US', '+442079460123'],
  ['001 202 555 0142', 'GB', '+12025550142'],
  ['0113 496 0123', 'GB', '+441134960123'],
])("reads the region's own prefixes: %j in %s", (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['0044 20 7946 0123', 'US', '+442079460123'],
  ['011 61 491 570 156', 'GB', '+61491570156'],
  ['+0044 20 7946 0123', 'GB', '+442079460123'],
  ['0011 44 7700 900123', 'US', '+447700900123'],
  ['011 44 7700 900123', 'DE', '+447700900123'],
  ['0052 1 55 5555 0142', 'US', '+525555550142'],
])('reads the exit prefix of another region: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['+52 55 5555 0142', 'US', '+525555550142'],
  ['55 5555 0142', 'MX', '+525555550142'],
  ['+52 1 55 5555 0142', 'US', '+525555550142'],
  ['044 55 5555 0142', 'MX', '+525555550142'],
  ['045 55 5555 0142', 'MX', '+525555550142'],
  ['01 55 5555 0142', 'MX', '+525555550142'],
])('gives a Mexican number its current form: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['+54 9 11 5555-0142', 'US', '+5491155550142'],
  ['011 15-5555-0142', 'AR', '+5491155550142'],
  ['+54 11 5555-0142', 'US', '+5491155550142'],
])('gives an Argentine number its mobile form: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['(11) 98555-0142', 'BR', '+5511985550142'],
  ['+55 11 8555-0142', 'US', '+5511985550142'],
  ['+55 11 3555-0142', 'US', '+551135550142'],
  ['(11) 8555-0142', 'BR', '+5511985550142'],
  ['011 8555-0142', 'BR', '+5511985550142'],
  ['0 21 11 98555-0142', 'BR', '+5511985550142'],
])('gives a Brazilian number its current form: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['202-555-0142 x123', 'US', '+12025550142'],
  ['2025550142,123', 'US', '+12025550142'],
  ['2025550142;123', 'US', '+12025550142'],
  ['+12025550142,,,2#,,456', 'US', '+12025550142'],
  ['2025550142p123', 'US', '+12025550142'],
  ['202-555-0142 ext. 12345', 'US', '+12025550142'],
  ['+1 202 555 0142 доб. 12', 'RU', '+12025550142'],
])('drops an extension or pause: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['\u202d+1 (202) 555-0142\u202c', 'US', '+12025550142'],
  ['\u202a+44\u00a020\u00a07946\u00a00123\u202c', 'US', '+442079460123'],
  ['+\u200e44 20 7946 0123', 'US', '+442079460123'],
  ['\u2066+1 202 555 0142\u2069', 'US', '+12025550142'],
  ['202\u2011555\u20110142', 'US', '+12025550142'],
  ['+33\u202f6\u202f39\u202f98\u202f01\u202f42', 'FR', '+33639980142'],
])('ignores Unicode separators: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['٠١٠٠٥٥٥٠١٤٢', 'EG', '+201005550142'],
  ['０９０\uff0d５５５５\uff0d０１４２', 'JP', '+819055550142'],
  ['\uff0b１ ２０２ ５５５ ０１４２', 'JP', '+12025550142'],
  ['२०२ ५५५ ०१४२', 'US', '+12025550142'],
])('reads digits of other scripts: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['Mobile: 202-555-0142', 'US', '+12025550142'],
  ['tel:+1-202-555-0142', 'US', '+12025550142'],
  ['Home 2: 202-555-0142 (old)', 'US', '+12025550142'],
])('ignores a label: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['*67 202-555-0142', 'US', '+12025550142'],
  ['#31#+12025550142', 'GB', '+12025550142'],
])('drops a caller ID prefix: %j in %s', (input, region, expected) => {
  expect(normalizePhoneNumber(input, region)).toBe(expected);
});

test.each([
  ['555-0142', 'US'],
  ['07700 900123', 'US'],
  ['496 0123', 'GB'],
  ['98555-0142', 'BR'],
  ['06 39 98 01 42', 'US'],
])('rejects an incomplete number: %j in %s', (input, region) => {
  expect(normalizePhoneNumber(input, region)).toBeNull();
});

test.each([
  ['911', 'US'],
  ['18100', 'FI'],
  ['771005', 'NZ'],
  ['*86', 'US'],
  ['*21*2025550142#', 'US'],
])('rejects a short code or service code: %j in %s', (input, region) => {
  expect(normalizePhoneNumber(input, region)).toBeNull();
});

test.each([
  ['', 'US'],
  ['ask Jo', 'US'],
  ['1-800-EXAMPLE', 'US'],
  ['1 202 555 014', 'US'],
])('rejects text that is not a number: %j in %s', (input, region) => {
  expect(normalizePhoneNumber(input, region)).toBeNull();
});

test('reads an international number without a region', () => {
  expect(normalizePhoneNumber('+1 202 555 0142')).toBe('+12025550142');
});

test('rejects a national number without a region', () => {
  expect(normalizePhoneNumber('202 555 0142')).toBeNull();
});

test.each([
  ['+54 11 5555-0142', '+541155550142'],
  ['+54 9 11 5555-0142', '+5491155550142'],
  ['+52 1 55 5555 0142', '+525555550142'],
  ['+55 11 8555-0142', '+5511985550142'],
])('dials %s as %s', (input, expected) => {
  expect(resolvePhoneNumber(input)?.dialNumber).toBe(expected);
});

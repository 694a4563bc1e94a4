import fc from 'fast-check';
import { expect, test } from 'vitest';

import { maskPhoneNumbers } from './mask-phone-numbers';

test.each([
  '2025550142',
  '555-0142',
  '(202) 555-0142',
  '202.555.0142',
  '1.202.555.0142',
  '202,555,0142',
  '202 - 555 - 0142',
  '2 0 2 5 5 5 0 1 4 2',
  '202\n555\n0142',
  '+44 (0)7700 900123',
  '06.39.98.01.42',
  '+33 6 39 28.01.42',
  '0171/3920042',
  '0639 28.01.42',
  '(0639) 28-01-42',
  '\u202a+1\u00a0202\u2011555\u20110142\u202c',
  '٢٠٢٥٥٥٠١٤٢',
  '２０２－５５５－０１４２',
  'tel:+12025550142',
])('masks every digit of %j', (phoneNumber) => {
  const expectedText = phoneNumber.replace(/\p{Nd}/gu, '•');

  expect(maskPhoneNumbers(`Calling ${phoneNumber} fails.`)).toBe(`Calling ${expectedText} fails.`);
});

test.each([
  'It froze at 3:10, then at 03:12:45',
  'Quiet hours 22:00-06:00',
  'Quiet hours 22.00 – 06.00',
  'On 2027-01-09 03:10',
  'At 2027-01-09T03:10:00.000Z',
  'On 09/01/2027 or 1.9.2027',
  'From 09/01/2027-12/01/2027',
  'At 03:10 09/01/27',
  'On 09/01/27 3 times',
  'Version 1.12.0 (1042) on iOS 26.0.1',
  'Versions 58.0.11 58.1.13',
  'Build 1.0.0.10423',
  'I tried 30, 60, 90, 120 minutes 🌙',
  'The code was 042 917',
  'الساعة ٠٣:١٠ ٢٠٢٧/٠١/٠٩',
])('leaves %j unchanged', (note) => {
  expect(maskPhoneNumbers(note)).toBe(note);
});

test.each([
  ['3:10 202-555-0142', '3:10 •••-•••-••••'],
  ['202 555 0142 3:10', '••• ••• •••• 3:10'],
  ['2027-01-09 07700 900123', '2027-01-09 ••••• ••••••'],
  ['1.2.0 (202) 555-0142', '1.2.0 (•••) •••-••••'],
])('masks only the phone number in %j', (note, expected) => {
  expect(maskPhoneNumbers(note)).toBe(expected);
});

test('keeps the length of any note', () => {
  const unit = fc.constantFrom(...'0123456789٤ +-.:/(a🌙');
  const property = fc.property(fc.string({ unit, maxLength: 500, size: 'max' }), (note) => {
    expect(maskPhoneNumbers(note)).toHaveLength(note.length);
  });

  fc.assert(property, { seed: 1 });
});

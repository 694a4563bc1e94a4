import { expect, test } from 'vitest';

import { convertDigitsToAscii, extractDigits } from './digits';

test.each([
  '042 917',
  'Code: 042-917.',
  '٠٤٢٩١٧',
  '۰۴۲۹۱۷',
  '०४२९१७',
  '০৪২৯১৭',
  '๐๔๒๙๑๗',
  '０４２９１７',
])('extracts the ASCII digits of %j', (input) => {
  expect(extractDigits(input)).toBe('042917');
});

test('extracts nothing from text without digits', () => {
  expect(extractDigits('no code')).toBe('');
});

test('converts digits without changing other characters', () => {
  expect(convertDigitsToAscii('رمز ٤٢ 🌙')).toBe('رمز 42 🌙');
});

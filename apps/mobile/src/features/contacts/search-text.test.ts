import { expect, test } from 'vitest';

import { compareNames, foldSearchText } from './search-text';

test.each([
  ['MAYA Okafor', 'maya okafor'],
  ['Zoë', 'zoe'],
  ['Zoe\u0308', 'zoe'],
  ['SØREN', 'soren'],
  ['Łucja', 'lucja'],
  ['Strauß', 'strauss'],
  ['Þóra Guðrún', 'thora gudrun'],
  ['İpek Işık', 'ipek isik'],
  ['Đặng Nguyễn', 'dang nguyen'],
  ['Côte d’Ivoire', 'cote divoire'],
  ['ΝΊΚΟΣ Νίκος', 'νικοσ νικοσ'],
  ['Алёна', 'алена'],
  ['أَمل', 'امل'],
  ['Ｍａｙａ', 'maya'],
  ['김민지 🌙', '김민지 🌙'],
  [' Dr.\u00a0Mary\u2011Anne ', 'dr mary anne'],
])('folds %j to %j', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

test('orders names by their folded text', () => {
  const names = ['Zoë', 'Øydis', 'anne', 'Émile', 'Fay', 'Ann Young'];

  expect(names.sort(compareNames)).toEqual(['Ann Young', 'anne', 'Émile', 'Fay', 'Øydis', 'Zoë']);
});

test('orders numbers after names in any script', () => {
  const names = ['+1 202 555 0142', '王芳', 'Ольга', 'Zoë'];

  expect(names.sort(compareNames)).toEqual(['Zoë', 'Ольга', '王芳', '+1 202 555 0142']);
});

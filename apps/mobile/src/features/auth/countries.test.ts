import { expect, test } from 'vitest';

import { listCountries, resolveRegion, searchCountries } from './countries';

test.each([
  [' united king ', 'GB'],
  ['uk', 'GB'],
  ['+44', 'GB'],
  ['0044', 'GB'],
  ['deutsch', 'DE'],
  ['ESPANA', 'ES'],
])('the query "%s" finds %s', (query, region) => {
  expect(searchCountries(listCountries(), query)).toContainEqual(
    expect.objectContaining({ region }),
  );
});

test('a query does not match the middle of a word', () => {
  const results = searchCountries(listCountries(), 'oman');

  expect(results.map(({ name }) => name)).toEqual(['Oman']);
});

test.each([
  ['GB', 'GB'],
  ['419', 'US'],
  [null, 'US'],
])('the device region %s resolves to %s', (regionCode, expected) => {
  expect(resolveRegion(regionCode)).toBe(expected);
});

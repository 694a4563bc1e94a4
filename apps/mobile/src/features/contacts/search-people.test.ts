import { expect, test } from 'vitest';

import {
  buildContact,
  createSyncedFixture,
} from '../../../../../test/support/contacts/directory-fixture';
import { searchPeople } from './search-people';

const fixture = await createSyncedFixture([
  buildContact('1', 'Maya Okafor', '(202) 555-0142'),
  buildContact('2', 'Zoë O’Brien', '+44 7700 900123'),
  buildContact('3', 'Joanna', '555-0177'),
  buildContact('4', 'Mary-Anne', '+13125550188'),
  buildContact('5', 'Flat 9/6', '+13125550155'),
]);
const { people } = fixture.getState();

function searchNames(query) {
  return searchPeople(people, query).map(({ displayName }) => displayName);
}

test.each([
  ['okafor maya', 'Maya Okafor'],
  ['  OKA, may ', 'Maya Okafor'],
  ['zoe', 'Zoë O’Brien'],
  ["o'brien", 'Zoë O’Brien'],
  ['obrien', 'Zoë O’Brien'],
  ['mary anne', 'Mary-Anne'],
  ['9/6', 'Flat 9/6'],
])('finds a name by %j', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each([
  ['(202) 555', 'Maya Okafor'],
  ['1-202-555-0142', 'Maya Okafor'],
  ['0142', 'Maya Okafor'],
  ['٠١٤٢', 'Maya Okafor'],
  ['555 maya', 'Maya Okafor'],
  ['077', 'Zoë O’Brien'],
  ['07700 900123', 'Zoë O’Brien'],
  ['+44 (0)7700', 'Zoë O’Brien'],
  ['0044 7700', 'Zoë O’Brien'],
  ['555-0177', 'Joanna'],
])('finds a number by %j', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each(['maya brien', '0142 202', '[a-z]*', '\\'])('finds nobody by %j', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('lists a match at the start of a word first', () => {
  expect(searchNames('ann')).toEqual(['Mary-Anne', 'Joanna']);
});

test.each(['', '  ', '+'])('returns the same list for the empty query %j', (query) => {
  expect(searchPeople(people, query)).toBe(people);
});

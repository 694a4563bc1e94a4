import { extractDigits } from '@awake-now/protocol';

import type { Person } from './contact-directory';
import { foldSearchText } from './search-text';

/** A term is a number fragment, which may contain spaces, or a word. */
const QUERY_TERMS = /\d+(?: \d+)*(?!\S)|\S+/g;
const NUMBER_FRAGMENT = /^[\d ]+$/;
const PLUS_OR_OPTIONAL_TRUNK_PREFIX = /[+\uff0b]|\(0\)/g;
const EXIT_OR_TRUNK_PREFIX = /^(?:0011|011|00|0)/;

/**
 * Returns the people who match every term of `query`, in any order. Those with a word that starts
 * with its first word come first; otherwise the order of `people` is kept.
 */
export function searchPeople(people: readonly Person[], query: string): readonly Person[] {
  const foldedQuery = foldSearchText(query.replace(PLUS_OR_OPTIONAL_TRUNK_PREFIX, ' '));
  const terms: string[] = foldedQuery.match(QUERY_TERMS) ?? [];
  const results = terms.reduce(filterByTerm, people);
  const firstWord = terms.find((term) => !NUMBER_FRAGMENT.test(term));
  return firstWord ? rankByWordPrefix(results, firstWord) : results;
}

function filterByTerm(people: readonly Person[], term: string): readonly Person[] {
  if (!NUMBER_FRAGMENT.test(term)) {
    return people.filter(({ searchText }) => searchText.includes(term));
  }
  const digits = extractDigits(term);
  // "07700" and "0044 7700" both find +447700…: what follows the prefix starts the number.
  const significantDigits = digits.replace(EXIT_OR_TRUNK_PREFIX, '');
  const numberStart = new RegExp(`\\+\\d{0,3}${significantDigits}`);
  return people.filter(
    ({ searchText }) =>
      searchText.includes(term) ||
      (searchText.includes(significantDigits) &&
        (searchText.includes(digits) || numberStart.test(searchText))),
  );
}

function rankByWordPrefix(people: readonly Person[], prefix: string): Person[] {
  const wordStart = ` ${prefix}`;
  const prefixMatches: Person[] = [];
  const otherMatches: Person[] = [];
  people.forEach((person) => {
    const hasPrefix = person.searchText.startsWith(prefix) || person.searchText.includes(wordStart);
    (hasPrefix ? prefixMatches : otherMatches).push(person);
  });
  return prefixMatches.concat(otherMatches);
}

import { useDeferredValue, useEffect } from 'react';

import { useErrorLog } from '../../errors/error-log';
import type { Person } from '../contacts/contact-directory';
import { useContactDirectory } from '../contacts/contacts-context';
import { searchPeople } from '../contacts/search-people';

const REMATCH_DEBOUNCE_MS = 400;
const REMATCH_INTERVAL_MS = 5000;
const REMATCH_RESULT_COUNT = 20;

export interface ContactSearchResults {
  /** Those who use the app come first. */
  people: Person[];
  matchedCount: number;
}

/** Searches `people`, and matches the first results again: a friend may have just joined. */
export function useContactSearch(people: readonly Person[], query: string): ContactSearchResults {
  const { rematchPeople } = useContactDirectory();
  const { recordError } = useErrorLog();
  const deferredQuery = useDeferredValue(query);
  const results = searchPeople(people, deferredQuery);

  useEffect(() => {
    function rematchResults(): void {
      rematchPeople(results.slice(0, REMATCH_RESULT_COUNT)).catch(recordError);
      timer = setTimeout(rematchResults, REMATCH_INTERVAL_MS);
    }
    let timer = setTimeout(rematchResults, REMATCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [results, rematchPeople, recordError]);

  const matchedPeople = results.filter(({ matches }) => matches.length > 0);
  const otherPeople = results.filter(({ matches }) => matches.length === 0);
  return { people: matchedPeople.concat(otherPeople), matchedCount: matchedPeople.length };
}

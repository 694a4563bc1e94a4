import { listRegions, type Region } from '@awake-now/protocol';
import englishNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';

import { compareNames, foldSearchText } from '../contacts/search-text';

export interface Country {
  region: Region;
  name: string;
  /** With the plus sign. */
  callingCode: string;
  searchText: string;
}

const DEFAULT_REGION: Region = 'US';

/** Names that people search for and that the country data lacks. */
const ALTERNATIVE_NAMES: Partial<Record<Region, string>> = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  US: 'USA America',
};

export function resolveRegion(regionCode: string | null): Region {
  return listRegions().find(({ region }) => region === regionCode)?.region ?? DEFAULT_REGION;
}

export function listCountries(): Country[] {
  return listRegions()
    .map(({ region, callingCode }) => {
      const name = englishNames[region];
      const terms = [name, nativeNames[region], region, ALTERNATIVE_NAMES[region], callingCode];
      const searchText = ` ${foldSearchText(terms.join(' '))}`;
      return { region, name, callingCode: `+${callingCode}`, searchText };
    })
    .sort((left, right) => compareNames(left.name, right.name));
}

/** Matches the start of any word of a name, or of the calling code. */
export function searchCountries(allCountries: Country[], query: string): Country[] {
  const foldedQuery = foldSearchText(query.trim().replace(/^(\+|00)/, '')).trim();
  return allCountries.filter(({ searchText }) => searchText.includes(` ${foldedQuery}`));
}

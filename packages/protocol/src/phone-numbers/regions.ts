import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';

/** A two-letter code of a country or territory with a numbering plan, such as `GB`. */
export type Region = CountryCode;

/** `callingCode` has no plus sign. */
export function listRegions(): { region: Region; callingCode: string }[] {
  return getCountries().map((region) => ({ region, callingCode: getCountryCallingCode(region) }));
}

/**
 * Returns the region of an E.164 number, or null if it is malformed or non-geographic. An
 * unassigned number under a shared calling code belongs to that code's main region.
 */
export function getPhoneNumberRegion(phoneNumber: string): Region | null {
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  return parsedNumber?.country ?? parsedNumber?.getPossibleCountries()[0] ?? null;
}

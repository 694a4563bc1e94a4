import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import exampleMobileNumbers from 'libphonenumber-js/mobile/examples';

import { phoneNumberSchema } from '../schemas/primitives';
import { extractDialString } from './dial-string';
import { listRegions, type Region } from './regions';

/** Both numbers are in E.164 format. */
export interface ResolvedPhoneNumber {
  /** Identifies an account, and is the input of the phone hash. */
  phoneNumber: string;
  /** Reaches the line that was written. It differs only for an Argentine number without the 9. */
  dialNumber: string;
}

interface Candidate extends ResolvedPhoneNumber {
  parsedNumber: PhoneNumber;
}

/** The widespread exit prefixes. A number saved abroad keeps the prefix of that country. */
const EXIT_PREFIX = /^\+?(?:0011|011|00)/;
/** Mexico dropped its mobile and long-distance prefixes in 2019. */
const OBSOLETE_MEXICAN_PREFIX = /^\+52(?:1|01|044|045)(?=\d{10}$)/;
/** Brazil's eight-digit mobile numbers had all gained a leading 9 by 2017. */
const OBSOLETE_BRAZILIAN_MOBILE_PREFIX = /^\+55[1-9]{2}(?=[6-9]\d{7}$)/;
/** Argentine mobile numbers are saved with or without their 9, so both forms normalize to one. */
const ARGENTINE_GEOGRAPHIC_PREFIX = /^\+54(?=[1-3]\d{9}$)/;
/** No new number range starts with its country's trunk prefix, which is 0 elsewhere. */
const NONZERO_TRUNK_PREFIX = /^\+(?:11|(?:7|375|993)8)/;

/** Each item is `<calling code>:<length of the national number>`. */
const MOBILE_NUMBER_LENGTHS: ReadonlySet<string> = new Set(
  listRegions().map(
    ({ region, callingCode }) => `${callingCode}:${exampleMobileNumbers[region].length}`,
  ),
);

/**
 * Returns `input` in E.164 format, or null if it is not a complete phone number. `region` applies
 * to input without a calling code.
 */
export function normalizePhoneNumber(input: string, region?: Region): string | null {
  return resolvePhoneNumber(input, region)?.phoneNumber ?? null;
}

/** As `normalizePhoneNumber`, but also returns the number to dial. */
export function resolvePhoneNumber(input: string, region?: Region): ResolvedPhoneNumber | null {
  const dialString = extractDialString(input);
  const candidate = dialString ? selectCandidate(dialString, region) : null;
  return candidate && { phoneNumber: candidate.phoneNumber, dialNumber: candidate.dialNumber };
}

function selectCandidate(dialString: string, region?: Region): Candidate | null {
  const localCandidate = parseCandidate(dialString, region);
  // An area code can resemble an exit prefix, as 0113 does in GB.
  if (!EXIT_PREFIX.test(dialString) || localCandidate?.parsedNumber.isValid()) {
    return localCandidate;
  }
  return parseCandidate(dialString.replace(EXIT_PREFIX, '+')) ?? localCandidate;
}

function parseCandidate(dialString: string, region?: Region): Candidate | null {
  const writtenNumber = parsePhoneNumberFromString(dialString, region);
  if (!writtenNumber) {
    return null;
  }
  const dialNumber = writtenNumber.number
    .replace(OBSOLETE_MEXICAN_PREFIX, '+52')
    .replace(OBSOLETE_BRAZILIAN_MOBILE_PREFIX, '$&9');
  const phoneNumber = dialNumber.replace(ARGENTINE_GEOGRAPHIC_PREFIX, '+549');
  const parsedNumber =
    phoneNumber === writtenNumber.number ? writtenNumber : parsePhoneNumberFromString(phoneNumber);
  return parsedNumber && isCompleteNumber(parsedNumber)
    ? { phoneNumber, dialNumber, parsedNumber }
    : null;
}

function isCompleteNumber(parsedNumber: PhoneNumber): boolean {
  return (
    phoneNumberSchema.safeParse(parsedNumber.number).success &&
    (hasMobileNumberFormat(parsedNumber) || parsedNumber.isValid())
  );
}

/**
 * Accepts mobile ranges that are newer than the metadata. The library's `isPossible` would also
 * accept short codes, numbers without an area code and national numbers of other countries.
 */
function hasMobileNumberFormat({
  countryCallingCode,
  nationalNumber,
  number,
}: PhoneNumber): boolean {
  return (
    MOBILE_NUMBER_LENGTHS.has(`${countryCallingCode}:${nationalNumber.length}`) &&
    !nationalNumber.startsWith('0') &&
    !NONZERO_TRUNK_PREFIX.test(number)
  );
}

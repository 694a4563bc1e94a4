import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Formats an E.164 number for display, as in `+1 202 555 0142`. Other text is returned as is. */
export function formatPhoneNumber(phoneNumber: string): string {
  return parsePhoneNumberFromString(phoneNumber)?.formatInternational() ?? phoneNumber;
}

import { parseArgs } from 'node:util';

import { listRegions, normalizePhoneNumber, type Region } from '@awake-now/protocol';

import { isMailAddress } from '../configuration/variable-schemas';

const USAGE = 'Usage: npm run enroll-phone-number -- [--region <code>] <phoneNumber> <mailAddress>';

/** Returns the number in E.164 format. Throws an error that names the invalid argument. */
export function parseEnrollmentArguments(args: string[]): {
  phoneNumber: string;
  mailAddress: string;
} {
  const { values, positionals } = parseArgs({
    args,
    options: { region: { type: 'string' } },
    allowPositionals: true,
  });
  // The shell splits an unquoted number at its spaces.
  const phoneNumberText = positionals.slice(0, -1).join(' ');
  const mailAddress = positionals.at(-1)?.trim();
  if (!phoneNumberText || !mailAddress) {
    throw new Error(USAGE);
  }
  if (!isMailAddress(mailAddress)) {
    throw new Error(`mailAddress must have the form name@example.com\n${USAGE}`);
  }
  const region = values.region === undefined ? undefined : parseRegion(values.region);
  const phoneNumber = normalizePhoneNumber(phoneNumberText, region);
  if (!phoneNumber) {
    throw new Error(
      `phoneNumber must be a complete number, with a calling code or --region\n${USAGE}`,
    );
  }
  return { phoneNumber, mailAddress };
}

function parseRegion(regionText: string): Region {
  const entry = listRegions().find(({ region }) => region === regionText.toUpperCase());
  if (!entry) {
    throw new Error(`--region is "${regionText}"; it must be an ISO 3166 code such as GB or US`);
  }
  return entry.region;
}

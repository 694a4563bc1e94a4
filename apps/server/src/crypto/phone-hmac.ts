import { createSecretKey } from 'node:crypto';

import { hashPhoneNumber } from '@awake-now/protocol';

import { computeHmac, createDomainHmac, type Secrets } from './digests';

// Every app knows the pepper and could reverse a phone hash, so only an HMAC of it is stored.

/** Returns hexadecimal strings, which cost far less to allocate than one Buffer each. */
export function computeHexPhoneHmacs(secrets: Secrets, phoneHashes: string[]): string[] {
  // A string key would be imported again for each hash.
  const hmacSecret = createSecretKey(secrets.hmacSecret, 'utf8');
  return phoneHashes.map((phoneHash) =>
    createDomainHmac({ hmacSecret }, 'phone', phoneHash).digest('hex'),
  );
}

/** `phoneNumber` is in E.164 format. */
export function computePhoneHmacFromNumber(secrets: Secrets, phoneNumber: string): Buffer {
  return computeHmac(secrets, 'phone', hashPhoneNumber(secrets.phoneHashPepper, phoneNumber));
}

import { createSecretKey } from 'node:crypto';

import { hashPhoneNumber } from '@awake-now/protocol';

import { computeHmac, type Secrets } from './digests';

/** Every app knows the pepper and could reverse a phone hash, so only this HMAC of it is stored. */
export function computePhoneHmacs(secrets: Secrets, phoneHashes: string[]): Buffer[] {
  // A string key would be imported again for each hash.
  const hmacSecret = createSecretKey(secrets.hmacSecret, 'utf8');
  return phoneHashes.map((phoneHash) => computeHmac({ hmacSecret }, 'phone', phoneHash));
}

/** `phoneNumber` is in E.164 format. */
export function computePhoneHmacFromNumber(secrets: Secrets, phoneNumber: string): Buffer {
  return computeHmac(secrets, 'phone', hashPhoneNumber(secrets.phoneHashPepper, phoneNumber));
}

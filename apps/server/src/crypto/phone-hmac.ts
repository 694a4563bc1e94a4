import { hashPhoneNumber } from '@awake-now/protocol';

import { computeHmac, type Secrets } from './digests';

/** Every app knows the pepper and could reverse a phone hash, so only this HMAC of it is stored. */
export function computePhoneHmac(secrets: Secrets, phoneHash: string): Buffer {
  return computeHmac(secrets, 'phone', phoneHash);
}

/** `phoneNumber` is in E.164 format. */
export function computePhoneHmacFromNumber(secrets: Secrets, phoneNumber: string): Buffer {
  return computePhoneHmac(secrets, hashPhoneNumber(secrets.phoneHashPepper, phoneNumber));
}

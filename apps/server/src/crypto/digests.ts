import { createHash, createHmac, type KeyObject } from 'node:crypto';

import type { ServerDependencies } from '../server-dependencies';

export type Secrets = Pick<ServerDependencies, 'phoneHashPepper' | 'hmacSecret'>;

type HmacDomain = 'phone' | 'code' | 'ip' | 'fingerprint';

export function computeSha256(value: string): Buffer {
  return createHash('sha256').update(value).digest();
}

/** `domain` separates the uses of the one secret, so a digest of one kind never equals another. */
export function computeHmac(
  { hmacSecret }: { hmacSecret: string | KeyObject },
  domain: HmacDomain,
  value: string,
): Buffer {
  return createHmac('sha256', hmacSecret).update(`${domain}:${value}`).digest();
}

import { createHmac, hash, type KeyObject } from 'node:crypto';

import type { ServerDependencies } from '../server-dependencies';

export type Secrets = Pick<ServerDependencies, 'phoneHashPepper' | 'hmacSecret'>;

type HmacDomain = 'phone' | 'code' | 'ip' | 'fingerprint';

export function computeSha256(value: string): Buffer {
  return hash('sha256', value, 'buffer');
}

/** `domain` separates the uses of the one secret, so a digest of one kind never equals another. */
export function createDomainHmac(
  { hmacSecret }: { hmacSecret: string | KeyObject },
  domain: HmacDomain,
  value: string,
): ReturnType<typeof createHmac> {
  return createHmac('sha256', hmacSecret).update(`${domain}:${value}`);
}

export function computeHmac(secrets: Secrets, domain: HmacDomain, value: string): Buffer {
  return createDomainHmac(secrets, domain, value).digest();
}

import { z } from 'zod';

const MIN_PEPPER_LENGTH = 16;
const MIN_HMAC_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const DIGITS_PLACEHOLDER = '{digits}';

export const requiredStringSchema = z.string('is required');

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export function isMailAddress(text: string): boolean {
  return z.regexes.html5Email.test(text);
}

function isUrlWithHost(text: string, protocols: string[]): boolean {
  if (!URL.canParse(text)) {
    return false;
  }
  const { protocol, hostname } = new URL(text);
  return protocols.includes(protocol) && hostname !== '';
}

function createSecretSchema(minLength: number): z.ZodString {
  return requiredStringSchema.min(minLength, `must have at least ${minLength} characters`);
}

export const pepperSchema = createSecretSchema(MIN_PEPPER_LENGTH);

export const hmacSecretSchema = createSecretSchema(MIN_HMAC_SECRET_LENGTH);

/** The host is optional: a URL for a Unix socket has none. */
export const databaseUrlSchema = requiredStringSchema.refine(
  (text) => /^postgres(ql)?:\/\//.test(text) && URL.canParse(text),
  'must be a postgres:// URL with a percent-encoded password',
);

export const smtpUrlSchema = requiredStringSchema.refine(
  (text) => isUrlWithHost(text, ['smtp:', 'smtps:']),
  'must be an smtp:// or smtps:// URL with a percent-encoded password',
);

export const httpsUrlSchema = requiredStringSchema.refine(
  (text) => isUrlWithHost(text, ['https:']),
  'must be an https:// URL',
);

export const portSchema = requiredStringSchema
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= MAX_PORT,
    `must be an integer from 0 to ${MAX_PORT}`,
  )
  .transform(Number);

export const trustedProxiesSchema = requiredStringSchema
  .transform((text) => (text === 'none' ? [] : text.split(',').map((proxy) => proxy.trim())))
  .refine(
    (proxies) => proxies.every((proxy) => proxyAddressSchema.safeParse(proxy).success),
    'must be "none" or comma-separated IP addresses and CIDR ranges',
  )
  .refine(
    (proxies) => !proxies.some((proxy) => proxy.endsWith('/0')),
    'must not contain a /0 range, which lets any client choose its own address',
  );

export const senderAddressSchema = requiredStringSchema.refine(
  (text) => isMailAddress(/^.*<(.+)>$/.exec(text)?.[1] ?? text),
  'must have the form "codes@example.com" or "Name <codes@example.com>"',
);

export const recipientTemplateSchema = requiredStringSchema
  .refine(
    (text) => text === 'none' || (text.includes(DIGITS_PLACEHOLDER) && isMailAddress(text)),
    `must be "none" or a mail address that contains ${DIGITS_PLACEHOLDER}`,
  )
  .transform((text) => (text === 'none' ? null : text));

export const appleIdentifierSchema = requiredStringSchema.regex(
  /^[A-Z0-9]{10}$/,
  'must be 10 upper-case letters or digits',
);

export const bundleIdentifierSchema = requiredStringSchema.regex(
  /^[A-Za-z0-9.-]+$/,
  'must be the bundle identifier of the iOS app',
);

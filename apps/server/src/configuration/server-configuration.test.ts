import { readFileSync } from 'node:fs';

import { afterAll, expect, test } from 'vitest';

import { startLocalProviders } from '../../../../test/support/providers/local-providers';
import { parseServerConfiguration } from './server-configuration';

const providers = await startLocalProviders();
afterAll(providers.stop);

const VALID_ENVIRONMENT = {
  ...providers.environment,
  DATABASE_URL: 'postgres://db.example.com/awake_now',
};

function parseWithOverrides(overrides) {
  return parseServerConfiguration({ ...VALID_ENVIRONMENT, ...overrides });
}

function buildBlankOverrides(namePattern) {
  const names = Object.keys(VALID_ENVIRONMENT).filter((name) => namePattern.test(name));
  return Object.fromEntries(names.map((name) => [name, '']));
}

test('reads the key files into the provider options', () => {
  const configuration = parseServerConfiguration(VALID_ENVIRONMENT);

  expect(configuration).toMatchObject({ apns: providers.apns.options, fcm: providers.fcm.options });
});

test.each([
  [{ HOST: undefined }, { host: '127.0.0.1' }],
  [{ HOST: '0.0.0.0' }, { host: '0.0.0.0' }],
  [{ HOST: '::' }, { host: '::' }],
  [{ PORT: '' }, { port: 3000 }],
  [{ PORT: ' 8080\r' }, { port: 8080 }],
  [{ TRUSTED_PROXIES: 'none' }, { trustedProxies: [] }],
  [{ TRUSTED_PROXIES: '192.0.2.0/24, ::1' }, { trustedProxies: ['192.0.2.0/24', '::1'] }],
  [{ CODE_RECIPIENT_TEMPLATE: 'none' }, { codeRecipientTemplate: null }],
  [
    { CODE_RECIPIENT_TEMPLATE: '+{digits}@example.com' },
    { codeRecipientTemplate: '+{digits}@example.com' },
  ],
  [{ DATABASE_URL: 'postgresql:///awake_now' }, { databaseUrl: 'postgresql:///awake_now' }],
  [{ MAIL_FROM: 'codes@example.com' }, { smtp: { senderAddress: 'codes@example.com' } }],
  [{ SMTP_URL: 'smtp://mail.example.com' }, { smtp: { isTlsRequired: true } }],
  [{ SMTP_URL: 'smtp://localhost:25' }, { smtp: { isTlsRequired: false } }],
  [{ FCM_URL: undefined }, { fcm: { url: 'https://fcm.googleapis.com' } }],
  [buildBlankOverrides(/^APNS_/), { apns: undefined }],
  [buildBlankOverrides(/^FCM_/), { fcm: undefined }],
])('parses %o as %o', (overrides, expectedConfiguration) => {
  const configuration = parseWithOverrides(overrides);

  expect(configuration).toMatchObject(expectedConfiguration);
});

test('reads a service account file that starts with a byte order mark', () => {
  const json = JSON.stringify(providers.fcm.options.serviceAccount);
  const filePath = providers.writeKeyFile('with-bom.json', `\uFEFF${json}`);

  const configuration = parseWithOverrides({ FCM_SERVICE_ACCOUNT_PATH: filePath });

  expect(configuration.fcm).toEqual(providers.fcm.options);
});

test.each([
  'DATABASE_URL',
  'TRUSTED_PROXIES',
  'PHONE_HASH_PEPPER',
  'HMAC_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'CODE_RECIPIENT_TEMPLATE',
  'APNS_URL',
  'APNS_KEY_PATH',
  'APNS_KEY_ID',
  'APNS_TEAM_ID',
  'APNS_TOPIC',
])('requires %s', (name) => {
  expect(() => parseWithOverrides({ [name]: undefined })).toThrow(`${name} is required`);
});

test('requires a push provider', () => {
  const overrides = buildBlankOverrides(/^(APNS|FCM)_/);

  expect(() => parseWithOverrides(overrides)).toThrow('FCM_SERVICE_ACCOUNT_PATH must be set');
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.com/awake_now'],
  ['DATABASE_URL', 'postgres://user:pass/word@db.example.com/awake_now'],
  ['HOST', 'https://example.com'],
  ['PORT', '65536'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PHONE_HASH_PEPPER', 'x'.repeat(15)],
  ['HMAC_SECRET', 'x'.repeat(31)],
  ['SMTP_URL', 'mail.example.com:587'],
  ['MAIL_FROM', 'Awake Now'],
  ['CODE_RECIPIENT_TEMPLATE', 'everyone@example.com'],
  ['CODE_RECIPIENT_TEMPLATE', '{digits}'],
  ['APNS_URL', 'http://apns.example.com'],
  ['APNS_KEY_PATH', 'missing-file.p8'],
  ['APNS_KEY_PATH', 'package.json'],
  ['APNS_KEY_ID', 'AuthKey_KEY1234567'],
  ['APNS_TOPIC', 'Awake Now'],
  ['FCM_SERVICE_ACCOUNT_PATH', 'missing-file.json'],
  ['FCM_SERVICE_ACCOUNT_PATH', '.gitignore'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(`${name} must`);
});

test('names the field that a service account file lacks', () => {
  const overrides = { FCM_SERVICE_ACCOUNT_PATH: 'package.json' };

  expect(() => parseWithOverrides(overrides)).toThrow(
    'FCM_SERVICE_ACCOUNT_PATH private_key is required',
  );
});

test('names several invalid variables in one error, without their values', () => {
  const overrides = { HMAC_SECRET: 'short-secret', MAIL_FROM: '' };

  expect(() => parseWithOverrides(overrides)).toThrow(
    /^Invalid configuration: HMAC_SECRET must have at least 32 characters; MAIL_FROM is required$/,
  );
});

test.each(['.env.example', 'docs/deployment.md'])('%s names every variable', (filePath) => {
  const fileText = readFileSync(filePath, 'utf8');
  const names = Object.keys(VALID_ENVIRONMENT).filter((name) => !name.startsWith('NODE_'));

  const missingNames = names.filter((name) => !fileText.includes(name));

  expect(missingNames).toEqual([]);
});

import { z } from 'zod';

import type { ApnsOptions } from '../providers/apns-push-channel';
import type { FcmOptions } from '../providers/fcm-push-channel';
import type { SmtpOptions } from '../providers/smtp-code-mailer';
import { parseEnvironment, type Environment } from './environment';
import { apnsKeyFileSchema, serviceAccountFileSchema } from './key-file-schemas';
import {
  appleIdentifierSchema,
  bundleIdentifierSchema,
  databaseUrlSchema,
  hmacSecretSchema,
  httpsUrlSchema,
  pepperSchema,
  portSchema,
  recipientTemplateSchema,
  senderAddressSchema,
  smtpUrlSchema,
  trustedProxiesSchema,
} from './variable-schemas';

export interface ServerConfiguration {
  host: string;
  port: number;
  databaseUrl: string;
  phoneHashPepper: string;
  hmacSecret: string;
  trustedProxies: string[];
  codeRecipientTemplate: string | null;
  smtp: SmtpOptions;
  apns: ApnsOptions | undefined;
  fcm: FcmOptions | undefined;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The variables that the operator commands need too. */
export const databaseVariablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PHONE_HASH_PEPPER: pepperSchema,
  HMAC_SECRET: hmacSecretSchema,
});

const serverVariablesSchema = databaseVariablesSchema.extend({
  HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or IP address').default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRUSTED_PROXIES: trustedProxiesSchema,
  SMTP_URL: smtpUrlSchema,
  MAIL_FROM: senderAddressSchema,
  CODE_RECIPIENT_TEMPLATE: recipientTemplateSchema,
});

const apnsVariablesSchema = z.object({
  APNS_URL: httpsUrlSchema,
  APNS_KEY_PATH: apnsKeyFileSchema,
  APNS_KEY_ID: appleIdentifierSchema,
  APNS_TEAM_ID: appleIdentifierSchema,
  APNS_TOPIC: bundleIdentifierSchema,
});

const fcmVariablesSchema = z.object({
  FCM_URL: httpsUrlSchema.default('https://fcm.googleapis.com'),
  FCM_SERVICE_ACCOUNT_PATH: serviceAccountFileSchema,
});

/** Validates `environment` and reads the key files. Throws an error that names the variable. */
export function parseServerConfiguration(environment: Environment): ServerConfiguration {
  const variables = parseEnvironment(serverVariablesSchema, environment);
  const apns = parseApnsOptions(environment);
  const fcm = parseFcmOptions(environment);
  if (!apns && !fcm) {
    throw new Error(
      'Invalid configuration: the APNS_* variables or FCM_SERVICE_ACCOUNT_PATH must be set',
    );
  }
  return {
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL,
    phoneHashPepper: variables.PHONE_HASH_PEPPER,
    hmacSecret: variables.HMAC_SECRET,
    trustedProxies: variables.TRUSTED_PROXIES,
    codeRecipientTemplate: variables.CODE_RECIPIENT_TEMPLATE,
    smtp: {
      url: variables.SMTP_URL,
      senderAddress: variables.MAIL_FROM,
      isTlsRequired: !LOOPBACK_HOSTNAMES.includes(new URL(variables.SMTP_URL).hostname),
    },
    apns,
    fcm,
  };
}

function parseApnsOptions(environment: Environment): ApnsOptions | undefined {
  if (!hasAnyVariable(apnsVariablesSchema, environment)) {
    return undefined;
  }
  const variables = parseEnvironment(apnsVariablesSchema, environment);
  return {
    url: variables.APNS_URL,
    signingKey: variables.APNS_KEY_PATH,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    topic: variables.APNS_TOPIC,
  };
}

function parseFcmOptions(environment: Environment): FcmOptions | undefined {
  if (!hasAnyVariable(fcmVariablesSchema, environment)) {
    return undefined;
  }
  const variables = parseEnvironment(fcmVariablesSchema, environment);
  return { url: variables.FCM_URL, serviceAccount: variables.FCM_SERVICE_ACCOUNT_PATH };
}

function hasAnyVariable(groupSchema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(groupSchema.shape).some((name) => environment[name]?.trim());
}

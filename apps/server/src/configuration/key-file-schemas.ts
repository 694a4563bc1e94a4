import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { httpsUrlSchema, requiredStringSchema } from './variable-schemas';

/** Maps a path to the text of that file. */
const fileTextSchema = requiredStringSchema.transform((filePath, context) => {
  try {
    // `trim` also removes the byte order mark that some editors add.
    return readFileSync(filePath, 'utf8').trim();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    context.addIssue(`must be the path of a readable file (${String(code)})`);
    return '';
  }
});

const apnsKeySchema = z
  .string()
  .refine(
    (pem) => parsePrivateKey(pem)?.asymmetricKeyDetails?.namedCurve === 'prime256v1',
    'must be the path of a .p8 file that holds a P-256 private key',
  );

const serviceAccountSchema = z.object(
  {
    project_id: requiredStringSchema,
    client_email: requiredStringSchema,
    private_key: requiredStringSchema.refine(
      (pem) => parsePrivateKey(pem)?.asymmetricKeyType === 'rsa',
      'must be an RSA private key',
    ),
    token_uri: httpsUrlSchema,
  },
  'must be the path of a service account JSON file',
);

export const apnsKeyFileSchema = fileTextSchema.pipe(apnsKeySchema);

export const serviceAccountFileSchema = fileTextSchema
  .transform(parseJson)
  .pipe(serviceAccountSchema);

/** Returns null instead of throwing, since a syntax error quotes `json`, which holds a key. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function parsePrivateKey(pem: string): KeyObject | null {
  try {
    return createPrivateKey(pem);
  } catch {
    return null;
  }
}

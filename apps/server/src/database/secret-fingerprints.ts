import { eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { computeHmac, type Secrets } from '../crypto/digests';
import { secretFingerprints } from './schema';

/** Stores the fingerprints on first use, and afterwards throws if a secret has changed. */
export async function verifySecretFingerprints(
  database: NodePgDatabase,
  secrets: Secrets,
): Promise<void> {
  // HMAC_SECRET keys both fingerprints, so it is checked first.
  const variables = { HMAC_SECRET: secrets.hmacSecret, PHONE_HASH_PEPPER: secrets.phoneHashPepper };
  for (const [variableName, value] of Object.entries(variables)) {
    const fingerprint = computeHmac(secrets, 'fingerprint', value);
    const [storedRow] = await database
      .select()
      .from(secretFingerprints)
      .where(eq(secretFingerprints.variableName, variableName));
    if (!storedRow) {
      await database.insert(secretFingerprints).values({ variableName, fingerprint });
    } else if (!storedRow.fingerprint.equals(fingerprint)) {
      throw new Error(
        `${variableName} differs from the value that this database was created with; ` +
          'a changed value would orphan every account',
      );
    }
  }
}

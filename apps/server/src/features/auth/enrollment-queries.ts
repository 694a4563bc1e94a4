import { eq } from 'drizzle-orm';

import type { Secrets } from '../../crypto/digests';
import { computePhoneHmacFromNumber } from '../../crypto/phone-hmac';
import type { Queryable } from '../../database/database';
import { enrolledPhoneNumbers } from '../../database/schema';

interface Enrollment {
  /** In E.164 format. */
  phoneNumber: string;
  mailAddress: string;
}

/** Sets or replaces the address that receives the number's verification codes. */
export async function enrollPhoneNumber(
  database: Queryable,
  secrets: Secrets,
  { phoneNumber, mailAddress }: Enrollment,
): Promise<void> {
  await database
    .insert(enrolledPhoneNumbers)
    .values({ phoneHmac: computePhoneHmacFromNumber(secrets, phoneNumber), mailAddress })
    .onConflictDoUpdate({ target: enrolledPhoneNumbers.phoneHmac, set: { mailAddress } });
}

export async function findEnrolledAddress(
  database: Queryable,
  phoneHmac: Buffer,
): Promise<string | undefined> {
  const [enrollment] = await database
    .select()
    .from(enrolledPhoneNumbers)
    .where(eq(enrolledPhoneNumbers.phoneHmac, phoneHmac));
  return enrollment?.mailAddress;
}

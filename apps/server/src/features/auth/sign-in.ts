import { randomBytes } from 'node:crypto';

import type { VerifyCodeRequest, VerifyCodeResponse } from '@awake-now/protocol';

import { computeSha256 } from '../../crypto/digests';
import { computePhoneHmacFromNumber } from '../../crypto/phone-hmac';
import type { Transaction } from '../../database/database';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../errors/api-error';
import { getCurrentTime, type ServerContext } from '../../server-context';
import { formatUtcDate } from '../../utc-date';
import { notifyUsers } from '../circle/circle-changes';
import { deleteDeviceToken } from '../push/device-token-queries';
import { upsertUser } from './auth-token-queries';
import { consumeCode } from './verification-codes';

const AUTH_TOKEN_BYTE_COUNT = 32;

/** Exchanges a verification code for an auth token, and creates the account on first use. */
export async function signIn(
  context: ServerContext,
  { phoneNumber, verificationCode }: VerifyCodeRequest,
): Promise<VerifyCodeResponse> {
  const phoneHmac = computePhoneHmacFromNumber(context, phoneNumber);
  const result = await runTransaction(context.database, async (transaction) => {
    const codeError = await consumeCode(context, transaction, phoneHmac, verificationCode);
    return codeError ?? issueAuthToken(transaction, phoneHmac, getCurrentTime(context));
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}

/** An account has one phone, so this revokes the previous auth token and device token. */
async function issueAuthToken(
  transaction: Transaction,
  phoneHmac: Buffer,
  now: Date,
): Promise<VerifyCodeResponse> {
  const authToken = randomBytes(AUTH_TOKEN_BYTE_COUNT).toString('base64url');
  const userId = await upsertUser(transaction, {
    phoneHmac,
    authTokenHash: computeSha256(authToken),
    authTokenLastUsedOn: formatUtcDate(now),
  });
  await deleteDeviceToken(transaction, userId);
  await notifyUsers(transaction, [userId]);
  return { authToken, userId };
}

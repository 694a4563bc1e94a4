import { computeHmac } from '../../crypto/digests';
import { computePhoneHmacFromNumber } from '../../crypto/phone-hmac';
import { runTransaction } from '../../database/transaction';
import { getClientNetwork } from '../../rate-limits/client-network';
import { consumeRateLimit } from '../../rate-limits/rate-limits';
import type { ServerContext } from '../../server-context';
import type { CodeMessage } from './code-mailer';
import { findEnrolledAddress } from './enrollment-queries';
import { issueCode } from './verification-codes';

/**
 * Issues a code and returns the message to send, or undefined if the number has no address. The
 * code is stored in both cases, so that no later response reveals which numbers are enrolled.
 */
export async function requestCode(
  context: ServerContext,
  phoneNumber: string,
  ipAddress: string,
): Promise<CodeMessage | undefined> {
  const { database, codeRecipientTemplate } = context;
  await consumeRateLimit(context, database, {
    limitName: 'codeRequestsPerIpAddress',
    subjectHmac: computeHmac(context, 'ip', getClientNetwork(ipAddress)),
  });
  const phoneHmac = computePhoneHmacFromNumber(context, phoneNumber);
  const recipientAddress =
    (await findEnrolledAddress(database, phoneHmac)) ??
    codeRecipientTemplate?.replaceAll('{digits}', phoneNumber.replace('+', ''));
  const verificationCode = await runTransaction(database, (transaction) =>
    issueCode(context, transaction, phoneHmac),
  );
  return recipientAddress ? { recipientAddress, verificationCode } : undefined;
}

/** Sends `message` in the background. `CodeMailer` guarantees that its errors are safe to log. */
export function dispatchCodeMessage(
  { codeMailer, logger }: ServerContext,
  message: CodeMessage,
): void {
  codeMailer.sendCode(message).catch((error: unknown) => {
    logger.error({ reason: String(error) }, 'Code delivery failed');
  });
}

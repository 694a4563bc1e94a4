import { createTransport, type NodemailerError } from 'nodemailer';

import type { CodeMailer } from '../features/auth/code-mailer';

export interface SmtpOptions {
  url: string;
  senderAddress: string;
  /** Whether to refuse a server that offers no STARTTLS, instead of sending in plain text. */
  isTlsRequired: boolean;
}

/** `timeoutMs` limits the connection set-up and the wait for each SMTP reply. */
export function createSmtpCodeMailer(options: SmtpOptions, timeoutMs: number): CodeMailer {
  const transport = createTransport({
    url: options.url,
    requireTLS: options.isTlsRequired,
    connectionTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    sendCode: async ({ recipientAddress, verificationCode }) => {
      await transport
        .sendMail({
          from: options.senderAddress,
          // nodemailer would parse a string as a list of addresses.
          to: { name: '', address: recipientAddress },
          subject: 'Awake Now',
          text: buildCodeText(verificationCode),
        })
        .catch(throwRedactedError);
    },
  };
}

/** The text fits one GSM-7 SMS. Autofill detects its only number, which follows the word "code". */
function buildCodeText(verificationCode: string): string {
  return `Your Awake Now code is ${verificationCode}. Don't share it with anyone.`;
}

/** The original error is not attached as `cause`: it quotes the recipient address. */
function throwRedactedError(error: unknown): never {
  const { code = 'EUNKNOWN', responseCode } = error as NodemailerError;
  const reason = responseCode === undefined ? code : `${code} ${responseCode}`;
  throw new Error(`SMTP delivery failed: ${reason}`);
}

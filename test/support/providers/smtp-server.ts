import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { vi } from 'vitest';

import { listenOnLoopback } from './loopback-listener';
import type { TlsCertificate } from './tls-certificate';

interface RecordedMail {
  senderAddress: string | false;
  recipientAddresses: string[];
  isEncrypted: boolean;
  headerLines: string[];
  body: string;
}

const USERNAME = 'codes@example.com';
const PASSWORD = 'p@ss/word';

/** Starts a recording SMTP server that offers STARTTLS and requires the credentials in `url`. */
export async function startSmtpServer(certificate: TlsCertificate, overrides?: SMTPServerOptions) {
  const mails: RecordedMail[] = [];
  const pendingReplies: (() => void)[] = [];
  let isPaused = false;
  const smtpServer = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      username === USERNAME && password === PASSWORD
        ? callback(null, { user: username })
        : callback(new Error('Invalid credentials')),
    onRcptTo: (_address, _session, callback) =>
      isPaused ? pendingReplies.push(callback) : callback(),
    onData: async (stream, { envelope, secure }, callback) => {
      const [header = '', body = ''] = (await text(stream)).split('\r\n\r\n');
      mails.push({
        senderAddress: envelope.mailFrom && envelope.mailFrom.address,
        recipientAddresses: envelope.rcptTo.map(({ address }) => address),
        isEncrypted: secure,
        headerLines: header.split('\r\n'),
        body: body.trim(),
      });
      callback();
    },
    ...overrides,
  });
  // Without a listener, a client that aborts its connection would end the test process.
  smtpServer.on('error', vi.fn());
  const listener = await listenOnLoopback(smtpServer.server);

  const credentials = [USERNAME, PASSWORD].map(encodeURIComponent).join(':');
  const url = `smtp://${credentials}@127.0.0.1:${listener.port}`;
  return {
    ...listener,
    url,
    mails,
    /** Withholds the reply to each RCPT command until `resumeReplies`. */
    pauseReplies: () => {
      isPaused = true;
    },
    resumeReplies: () => {
      isPaused = false;
      pendingReplies.splice(0).forEach((sendReply) => sendReply());
    },
  };
}

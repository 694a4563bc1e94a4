import { inspect } from 'node:util';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createSmtpCodeMailer } from '../../apps/server/src/providers/smtp-code-mailer';
import { startSmtpServer } from '../support/providers/smtp-server';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from '../support/providers/timeouts';
import { generateTlsCertificate, trustCertificate } from '../support/providers/tls-certificate';

const CODE_MESSAGE = {
  recipientAddress: '12025550143@sms.example.com',
  verificationCode: '042917',
};
const WITHOUT_STARTTLS = { disabledCommands: ['STARTTLS'] };

const certificate = await generateTlsCertificate();

async function setUpMailer(
  serverOptions = {},
  { timeoutMs = LONG_TIMEOUT_MS, isTlsRequired = true } = {},
) {
  trustCertificate(certificate);
  const smtp = await startSmtpServer(certificate, serverOptions);
  onTestFinished(smtp.stop);
  const options = { url: smtp.url, senderAddress: 'Awake Now <codes@example.com>', isTlsRequired };
  return { smtp, mailer: createSmtpCodeMailer(options, timeoutMs) };
}

function createRejectingHandler(responseCode, message = 'Rejected') {
  return (_input, _session, callback) =>
    callback(Object.assign(new Error(message), { responseCode }));
}

test('sends the code to the one recipient over TLS', async () => {
  const { smtp, mailer } = await setUpMailer();

  await mailer.sendCode(CODE_MESSAGE);

  expect(smtp.mails).toMatchObject([
    {
      senderAddress: 'codes@example.com',
      recipientAddresses: ['12025550143@sms.example.com'],
      isEncrypted: true,
      body: "Your Awake Now code is 042917. Don't share it with anyone.",
    },
  ]);
});

test('sends exactly the headers of an unencoded plain-text mail', async () => {
  const { smtp, mailer } = await setUpMailer();

  await mailer.sendCode(CODE_MESSAGE);

  expect(smtp.mails[0].headerLines.toSorted()).toEqual([
    'Content-Transfer-Encoding: 7bit',
    'Content-Type: text/plain; charset=utf-8',
    expect.stringMatching(/^Date: /),
    'From: Awake Now <codes@example.com>',
    'MIME-Version: 1.0',
    expect.stringMatching(/^Message-ID: /),
    'Subject: Awake Now',
    'To: 12025550143@sms.example.com',
  ]);
});

test('sends to a server without STARTTLS when TLS is not required', async () => {
  const { smtp, mailer } = await setUpMailer(WITHOUT_STARTTLS, { isTlsRequired: false });

  await mailer.sendCode(CODE_MESSAGE);

  expect(smtp.mails).toMatchObject([{ isEncrypted: false }]);
});

test.each([
  ['offers no STARTTLS', WITHOUT_STARTTLS, 'ETLS'],
  ['refuses the credentials', { onAuth: createRejectingHandler(535) }, 'EAUTH 535'],
  ['refuses the sender', { onMailFrom: createRejectingHandler(553) }, 'EENVELOPE 553'],
  ['refuses the recipient', { onRcptTo: createRejectingHandler(550) }, 'EENVELOPE 550'],
  ['defers the recipient', { onRcptTo: createRejectingHandler(451) }, 'EENVELOPE 451'],
])('rejects when the server %s', async (_description, serverOptions, expectedReason) => {
  const { mailer } = await setUpMailer(serverOptions);

  const delivery = mailer.sendCode(CODE_MESSAGE);

  await expect(delivery).rejects.toThrow(`SMTP delivery failed: ${expectedReason}`);
});

test('rejects when the certificate is not trusted', async () => {
  const { mailer } = await setUpMailer(await generateTlsCertificate());

  const delivery = mailer.sendCode(CODE_MESSAGE);

  await expect(delivery).rejects.toThrow('SMTP delivery failed: ESOCKET');
});

test.each(['onConnect', 'onMailFrom'])(
  'rejects after the timeout when the server stalls in %s',
  async (handlerName) => {
    const { mailer } = await setUpMailer(
      { [handlerName]: vi.fn() },
      { timeoutMs: SHORT_TIMEOUT_MS },
    );

    const delivery = mailer.sendCode(CODE_MESSAGE);

    await expect(delivery).rejects.toThrow('SMTP delivery failed: ETIMEDOUT');
  },
);

test('rejects when the server disconnects', async () => {
  const { smtp, mailer } = await setUpMailer({ onRcptTo: () => smtp.destroyConnections() });

  const delivery = mailer.sendCode(CODE_MESSAGE);

  await expect(delivery).rejects.toThrow('SMTP delivery failed: ECONNECTION');
});

test('rejects when the port is closed', async () => {
  const { smtp, mailer } = await setUpMailer();
  await smtp.stop();

  const delivery = mailer.sendCode(CODE_MESSAGE);

  await expect(delivery).rejects.toThrow('SMTP delivery failed: ESOCKET');
});

test("omits the server's reply text from the error", async () => {
  const onRcptTo = createRejectingHandler(550, `Unknown user ${CODE_MESSAGE.recipientAddress}`);
  const { mailer } = await setUpMailer({ onRcptTo });

  const delivery = mailer.sendCode(CODE_MESSAGE);

  await expect(delivery).rejects.toSatisfy((error) => !inspect(error).includes('12025550143'));
});

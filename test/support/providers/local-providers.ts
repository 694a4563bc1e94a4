import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { TEST_SECRETS } from '../server/test-secrets';
import { startApnsServer, startFcmServer } from './push-servers';
import { startSmtpServer } from './smtp-server';
import { generateTlsCertificate } from './tls-certificate';

/**
 * Starts local SMTP, APNs and FCM servers. `environment` sets every server variable but
 * `DATABASE_URL`, so a developer's `.env` file cannot direct a test to a real provider.
 */
export async function startLocalProviders() {
  const certificate = await generateTlsCertificate();
  const smtp = await startSmtpServer(certificate);
  const apns = await startApnsServer(certificate);
  const fcm = await startFcmServer(certificate);
  const keyDirectory = mkdtempSync(join(tmpdir(), 'awake-now-keys-'));

  function writeKeyFile(fileName: string, content: string) {
    const filePath = join(keyDirectory, fileName);
    writeFileSync(filePath, content);
    return filePath;
  }

  const environment = {
    NODE_EXTRA_CA_CERTS: writeKeyFile('root.pem', certificate.cert),
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXIES: 'none',
    PHONE_HASH_PEPPER: TEST_SECRETS.phoneHashPepper,
    HMAC_SECRET: TEST_SECRETS.hmacSecret,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Awake Now <codes@example.com>',
    CODE_RECIPIENT_TEMPLATE: '{digits}@sms.example.com',
    APNS_URL: apns.url,
    APNS_KEY_PATH: writeKeyFile('apns.p8', apns.options.signingKey),
    APNS_KEY_ID: apns.options.keyId,
    APNS_TEAM_ID: apns.options.teamId,
    APNS_TOPIC: apns.options.topic,
    FCM_URL: fcm.url,
    FCM_SERVICE_ACCOUNT_PATH: writeKeyFile('fcm.json', JSON.stringify(fcm.options.serviceAccount)),
  };

  async function stop() {
    await Promise.all([smtp, apns, fcm, fcm.tokenServer].map((server) => server.stop()));
    rmSync(keyDirectory, { recursive: true });
  }

  return { smtp, apns, fcm, environment, writeKeyFile, stop };
}

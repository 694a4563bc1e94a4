import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { startHttpsServer } from './https-server';
import type { TlsCertificate } from './tls-certificate';

export const FCM_ACCESS_TOKEN = 'local-access-token';

/** Generating an RSA key takes longer than a test, so the tests share one. */
const SERVICE_ACCOUNT_KEY_PAIR = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Starts a local APNs. `options` addresses it with a new key, which `publicKey` verifies. */
export async function startApnsServer(certificate: TlsCertificate) {
  const server = await startHttpsServer(certificate, { status: 200 });
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const options = {
    url: server.url,
    signingKey: exportPem(privateKey),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    topic: 'com.example.awakenow',
  };
  return { ...server, options, publicKey };
}

/** Starts a local FCM and its OAuth token endpoint. `publicKey` verifies the token request. */
export async function startFcmServer(certificate: TlsCertificate) {
  const server = await startHttpsServer(certificate, {
    status: 200,
    body: { name: 'projects/example-project/messages/1' },
  });
  const tokenServer = await startHttpsServer(certificate, {
    status: 200,
    body: { access_token: FCM_ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3599 },
  });
  const { privateKey, publicKey } = SERVICE_ACCOUNT_KEY_PAIR;
  const serviceAccount = {
    project_id: 'example-project',
    client_email: 'push@example.com',
    private_key: exportPem(privateKey),
    token_uri: `${tokenServer.url}/token`,
  };
  return {
    ...server,
    tokenServer,
    options: { url: server.url, serviceAccount },
    publicKey,
  };
}

function exportPem(privateKey: KeyObject) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString().trim();
}

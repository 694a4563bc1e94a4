import tls from 'node:tls';

import { generate } from 'selfsigned';
import { vi } from 'vitest';

export interface TlsCertificate {
  key: string;
  cert: string;
}

const IP_ADDRESS_NAME_TYPE = 7;

/** Generates a self-signed certificate for 127.0.0.1. */
export async function generateTlsCertificate(): Promise<TlsCertificate> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  return { key, cert };
}

/**
 * Makes `certificate` the only root certificate until the next test starts.
 * `tls.setDefaultCACertificates` can replace the spy once the tests no longer run on Node 20.
 */
export function trustCertificate(certificate: TlsCertificate) {
  const { createSecureContext } = tls;
  vi.spyOn(tls, 'createSecureContext').mockImplementation((options) =>
    createSecureContext({ ...options, ca: certificate.cert }),
  );
}

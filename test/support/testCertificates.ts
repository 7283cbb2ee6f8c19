import { once } from 'es-toolkit';

import {
  createAuthority,
  type Credentials,
  generatePrivateKeyPem,
  issueCertificate,
} from '../../dev/certificates/certificates';
import { createPkcs12 } from '../../dev/certificates/pkcs12';
import type { FakeMailbox } from '../fakes/server/fakeMailbox';
import type { FakeServer } from '../fakes/server/fakeServer';

export const CERTIFICATE_PIN = 'test-pin';

const DEFAULT_EXPIRY = Date.parse('2028-03-01T00:00:00.000Z');

// Generating a key is the slow step, so a test file shares these.
const getAuthority = once(() => createAuthority());
const getPrivateKeyPem = once(() => generatePrivateKeyPem());

/** Issues a certificate and lets it open `mailbox`. */
export function registerCertificate(
  mailbox: FakeMailbox,
  expiresAt = DEFAULT_EXPIRY,
): Credentials {
  const credentials = issueCertificate(getAuthority(), {
    commonName: mailbox.fixture.name,
    notBefore: new Date(0),
    notAfter: new Date(expiresAt),
    privateKeyPem: getPrivateKeyPem(),
  });
  mailbox.certificates.addCertificate(credentials.certificatePem);
  return credentials;
}

/** The QR code's text for a certificate file with `CERTIFICATE_PIN`. */
export function createTransferCode(
  server: FakeServer,
  mailbox: FakeMailbox,
  credentials = registerCertificate(mailbox),
): Promise<string> {
  // The usual count would dominate the duration of every test that enrols.
  const pkcs12 = createPkcs12(credentials, CERTIFICATE_PIN, {
    iterationCount: 2,
  });
  return server.createTransferCode(mailbox.safeId, pkcs12);
}

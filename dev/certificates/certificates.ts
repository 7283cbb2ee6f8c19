import {
  createHash,
  createPublicKey,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';

import forge from 'node-forge';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const DEFAULT_KEY_BITS = 2048;

export interface Credentials {
  certificatePem: string;
  privateKeyPem: string;
  fingerprint: string;
}

export interface CertificateOptions {
  commonName: string;
  notBefore?: Date;
  notAfter?: Date;
  keyBits?: number;
  /** Certifies this key instead of generating one, which is the slow step. */
  privateKeyPem?: string;
}

export function generatePrivateKeyPem(
  keyBits: number = DEFAULT_KEY_BITS,
): string {
  return generateKeyPairSync('rsa', { modulusLength: keyBits })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
}

export function encodeDer(value: forge.asn1.Asn1): Buffer {
  return Buffer.from(forge.asn1.toDer(value).getBytes(), 'binary');
}

function createUnsignedCertificate(
  options: CertificateOptions,
  privateKeyPem: string,
): forge.pki.Certificate {
  const publicKeyPem = createPublicKey(privateKeyPem)
    .export({ type: 'spki', format: 'pem' })
    .toString();
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKeyPem);
  // The leading byte keeps the DER integer positive.
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity = {
    notBefore: options.notBefore ?? new Date(Date.now() - YEAR_MS),
    notAfter: options.notAfter ?? new Date(Date.now() + 2 * YEAR_MS),
  };
  // node-forge's types declare a Class here, but it reads a Type.
  const valueTagClass: number = forge.asn1.Type.UTF8;
  certificate.setSubject([
    { name: 'commonName', value: options.commonName, valueTagClass },
  ]);
  return certificate;
}

/** Signs with node:crypto, because node-forge's RSA is 100 times slower. */
function signCertificate(
  certificate: forge.pki.Certificate,
  issuerKeyPem: string,
): Omit<Credentials, 'privateKeyPem'> {
  const algorithmOid = forge.pki.oids.sha256WithRSAEncryption ?? '';
  certificate.signatureOid = algorithmOid;
  certificate.siginfo.algorithmOid = algorithmOid;
  certificate.signature = '';
  const [signedFields] = forge.pki.certificateToAsn1(certificate).value as [
    forge.asn1.Asn1,
  ];
  certificate.signature = sign(
    'sha256',
    encodeDer(signedFields),
    issuerKeyPem,
  ).toString('binary');
  const der = encodeDer(forge.pki.certificateToAsn1(certificate));
  return {
    certificatePem: forge.pki.certificateToPem(certificate),
    fingerprint: createHash('sha256').update(der).digest('hex'),
  };
}

export function createAuthority(
  commonName: string = 'Siegelpost Test CA',
): Credentials {
  const privateKeyPem = generatePrivateKeyPem();
  const certificate = createUnsignedCertificate(
    {
      commonName,
      notBefore: new Date(Date.now() - 20 * YEAR_MS),
      notAfter: new Date(Date.now() + 20 * YEAR_MS),
    },
    privateKeyPem,
  );
  certificate.setIssuer(certificate.subject.attributes);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: true, critical: true },
    { name: 'keyUsage', keyCertSign: true, critical: true },
  ]);
  return { ...signCertificate(certificate, privateKeyPem), privateKeyPem };
}

export function issueCertificate(
  authority: Credentials,
  options: CertificateOptions,
): Credentials {
  const privateKeyPem =
    options.privateKeyPem ?? generatePrivateKeyPem(options.keyBits);
  const issuer = forge.pki.certificateFromPem(authority.certificatePem);
  const certificate = createUnsignedCertificate(options, privateKeyPem);
  certificate.setIssuer(issuer.subject.attributes);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: false },
    { name: 'keyUsage', digitalSignature: true, critical: true },
  ]);
  return {
    ...signCertificate(certificate, authority.privateKeyPem),
    privateKeyPem,
  };
}

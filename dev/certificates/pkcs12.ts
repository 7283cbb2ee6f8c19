import { createHmac, randomBytes } from 'node:crypto';

import forge from 'node-forge';

import { type Credentials, encodeDer } from './certificates';

const { Class, Type } = forge.asn1;
type Asn1 = forge.asn1.Asn1;

const OPENSSL_ITERATION_COUNT = 2048;
const SHA256_OID = '2.16.840.1.101.3.4.2.1';
const SHA256_BYTES = 32;
/** The diversifier of RFC 7292, appendix B.3, that derives a MAC key. */
const MAC_KEY_ID = 3;

interface Pkcs12Options {
  /** `current` is AES-256 with SHA-256; `legacy` is 3DES with SHA-1. */
  format?: 'current' | 'legacy';
  chainPems?: string[];
  iterationCount?: number;
}

function createAsn1(type: forge.asn1.Type, value: string | Asn1[]): Asn1 {
  return forge.asn1.create(Class.UNIVERSAL, type, Array.isArray(value), value);
}

function createMacData(
  authenticatedBytes: string,
  pin: string,
  iterationCount: number,
): Asn1 {
  const salt = randomBytes(8).toString('binary');
  const key = forge.pkcs12.generateKey(
    pin,
    forge.util.createBuffer(salt),
    MAC_KEY_ID,
    iterationCount,
    SHA256_BYTES,
    forge.md.sha256.create(),
  );
  const mac = createHmac('sha256', Buffer.from(key.getBytes(), 'binary'))
    .update(authenticatedBytes, 'binary')
    .digest('binary');
  const algorithm = createAsn1(Type.SEQUENCE, [
    createAsn1(Type.OID, forge.asn1.oidToDer(SHA256_OID).getBytes()),
    createAsn1(Type.NULL, ''),
  ]);
  return createAsn1(Type.SEQUENCE, [
    createAsn1(Type.SEQUENCE, [algorithm, createAsn1(Type.OCTETSTRING, mac)]),
    createAsn1(Type.OCTETSTRING, salt),
    createAsn1(
      Type.INTEGER,
      forge.asn1.integerToDer(iterationCount).getBytes(),
    ),
  ]);
}

export function createPkcs12(
  credentials: Credentials,
  pin: string,
  {
    format = 'current',
    chainPems = [],
    iterationCount = OPENSSL_ITERATION_COUNT,
  }: Pkcs12Options = {},
): Buffer {
  const key = forge.pki.privateKeyFromPem(credentials.privateKeyPem);
  const certificates = [credentials.certificatePem, ...chainPems].map(pem =>
    forge.pki.certificateFromPem(pem),
  );
  if (format === 'legacy') {
    return encodeDer(
      forge.pkcs12.toPkcs12Asn1(key, certificates, pin, {
        algorithm: '3des',
        count: iterationCount,
      }),
    );
  }

  // PBES2 takes the PIN as UTF-8 and the MAC as UTF-16. node-forge passes one
  // string to both, which is wrong outside ASCII, so the MAC is added here.
  const options = {
    algorithm: 'aes256',
    prfAlgorithm: 'sha256',
    count: iterationCount,
    useMac: false,
  } as const;
  const [version, contentInfo] = forge.pkcs12.toPkcs12Asn1(
    key,
    certificates,
    forge.util.encodeUtf8(pin),
    options,
  ).value as [Asn1, Asn1];
  const [, content] = contentInfo.value as [Asn1, Asn1];
  const [authenticatedSafe] = content.value as [Asn1];
  const macData = createMacData(
    authenticatedSafe.value as string,
    pin,
    iterationCount,
  );
  return encodeDer(createAsn1(Type.SEQUENCE, [version, contentInfo, macData]));
}

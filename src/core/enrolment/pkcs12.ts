import { attempt, compact } from 'es-toolkit';
import forge from 'node-forge';

import type { Certificate } from '../accounts/certificate';
import { EnrolmentError } from './enrolmentError';

const { asn1, md, pem, pkcs12, pki, util } = forge;

type FieldPair = [forge.asn1.Asn1, forge.asn1.Asn1];

function getFields(sequence: forge.asn1.Asn1): forge.asn1.Asn1[] {
  return Array.isArray(sequence.value) ? sequence.value : [];
}

/** BER may split an octet string into nested parts. */
function getOctets({ value }: forge.asn1.Asn1): string {
  return Array.isArray(value) ? value.map(getOctets).join('') : value;
}

function createSequence(fields: forge.asn1.Asn1[]): forge.asn1.Asn1 {
  return asn1.create(asn1.Class.UNIVERSAL, asn1.Type.SEQUENCE, true, fields);
}

/** node-forge has no error codes. */
function isMacMismatch(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.message.includes('MAC could not be verified')
  );
}

/** One PFX without a MAC for each separately encrypted safe of `pfx`. */
function splitPfx(pfx: forge.asn1.Asn1): forge.asn1.Asn1[] {
  const [version, contentInfo] = getFields(pfx) as FieldPair;
  const [contentType, content] = getFields(contentInfo) as FieldPair;
  return getFields(asn1.fromDer(getOctets(content))).map(safe => {
    const octets = asn1.create(
      asn1.Class.UNIVERSAL,
      asn1.Type.OCTETSTRING,
      false,
      asn1.toDer(createSequence([safe])).getBytes(),
    );
    return createSequence([
      version,
      createSequence([contentType, { ...content, value: [octets] }]),
    ]);
  });
}

function readBags(pfx: forge.asn1.Asn1, password: string): forge.pkcs12.Bag[] {
  const { safeContents } = pkcs12.pkcs12FromAsn1(pfx, password);
  return safeContents.flatMap(contents => contents.safeBags);
}

function decryptBags(pfx: forge.asn1.Asn1, pin: string): forge.pkcs12.Bag[] {
  try {
    return readBags(pfx, pin);
  } catch (error) {
    if (isMacMismatch(error)) {
      throw error;
    }
    // The MAC is verified. It and the legacy ciphers take the PIN as UTF-16,
    // PBES2 takes UTF-8, and node-forge passes one string to all of them.
    return splitPfx(pfx).flatMap(part => {
      const [, bags] = attempt(() => readBags(part, util.encodeUtf8(pin)));
      return bags ?? readBags(part, pin);
    });
  }
}

/** A bag stays unparsed if node-forge cannot hash for its signature, as for ECDSA. */
function readCertificate(bag: forge.pkcs12.Bag): forge.pki.Certificate | null {
  const [, certificate] = attempt(
    () => bag.cert ?? pki.certificateFromAsn1(bag.asn1),
  );
  return certificate;
}

/**
 * `pki.certificateToAsn1` rewrites the signature algorithm's parameters, which
 * changes the fingerprint. RFC 5280 repeats that field in the signed part, as
 * its first sequence, so this takes it from there.
 */
function encodeCertificate({
  tbsCertificate,
  signature,
}: forge.pki.Certificate): string {
  const signatureAlgorithm = getFields(tbsCertificate).find(
    field => field.type === asn1.Type.SEQUENCE,
  );
  const signatureValue = asn1.create(
    asn1.Class.UNIVERSAL,
    asn1.Type.BITSTRING,
    false,
    `\x00${signature as string}`,
  );
  const fields = compact([tbsCertificate, signatureAlgorithm, signatureValue]);
  return asn1.toDer(createSequence(fields)).getBytes();
}

/** Picks the certificate of the private key from among those of its chain. */
function extractCertificate(bags: forge.pkcs12.Bag[]): Certificate {
  const privateKey = bags.find(bag => bag.key)?.key;
  const certificate = compact(bags.map(readCertificate)).find(({ publicKey }) =>
    privateKey?.n.equals((publicKey as forge.pki.rsa.PublicKey).n),
  );
  if (!privateKey || !certificate) {
    throw new Error('PKCS#12 file holds no RSA key with its certificate');
  }
  const der = encodeCertificate(certificate);
  return {
    certificatePem: pem.encode({ type: 'CERTIFICATE', body: der }),
    privateKeyPem: pki.privateKeyInfoToPem(
      pki.wrapRsaPrivateKey(pki.privateKeyToAsn1(privateKey)),
    ),
    fingerprint: md.sha256.create().update(der).digest().toHex(),
  };
}

/** Throws `EnrolmentError` with `wrong_pin` or `unsupported_file`. */
export function openPkcs12(file: Uint8Array, pin: string): Certificate {
  try {
    const pfx = asn1.fromDer(util.binary.raw.encode(file));
    return extractCertificate(decryptBags(pfx, pin));
  } catch (error) {
    const reason = isMacMismatch(error) ? 'wrong_pin' : 'unsupported_file';
    throw new EnrolmentError(reason, { cause: error });
  }
}

import { getProofText, type Proof } from '@siegelpost/contract';

import type { CryptoServices } from '../vault/sealedBytes';

export interface Certificate {
  certificatePem: string;
  /** PKCS#8. */
  privateKeyPem: string;
  /** Lower-case hex SHA-256 of the certificate's DER. */
  fingerprint: string;
}

export async function signChallenge(
  { cryptography, encoding }: CryptoServices,
  { fingerprint, privateKeyPem }: Certificate,
  safeId: string,
  challenge: string,
): Promise<Proof> {
  const signature = await cryptography.signRsaSha256(
    privateKeyPem,
    encoding.encodeUtf8(getProofText(safeId, challenge)),
  );
  return {
    challenge,
    fingerprint,
    signature: encoding.encodeBase64(signature),
  };
}

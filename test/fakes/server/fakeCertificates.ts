import {
  generateKeyPairSync,
  type KeyObject,
  sign,
  verify,
  X509Certificate,
} from 'node:crypto';

import { getProofText, type Proof } from '@siegelpost/contract';
import { once } from 'es-toolkit';

import { computeSha256 } from '../device/nodeCryptography';
import { RouteError } from './httpMessages';

const DEFAULT_FINGERPRINT = computeSha256('default certificate');
const DEFAULT_EXPIRY = Date.parse('2099-01-01T00:00:00.000Z');

/** Short, because every test file generates it. */
const getDefaultKeyPair = once(() =>
  generateKeyPairSync('rsa', { modulusLength: 1024 }),
);

export interface RegisteredCertificate {
  publicKey: KeyObject;
  expiresAt: number;
  isRevoked: boolean;
}

/** The certificates of one mailbox, including the one behind `createProof`. */
export class FakeCertificates {
  private readonly byFingerprint = new Map<string, RegisteredCertificate>();

  constructor(private readonly safeId: string) {
    this.byFingerprint.set(DEFAULT_FINGERPRINT, {
      publicKey: getDefaultKeyPair().publicKey,
      expiresAt: DEFAULT_EXPIRY,
      isRevoked: false,
    });
  }

  readonly createProof = async (challenge: string): Promise<Proof> => {
    const proofText = Buffer.from(getProofText(this.safeId, challenge));
    const signature = sign('sha256', proofText, getDefaultKeyPair().privateKey);
    return {
      challenge,
      fingerprint: DEFAULT_FINGERPRINT,
      signature: signature.toString('base64'),
    };
  };

  addCertificate(certificatePem: string): RegisteredCertificate {
    const { publicKey, raw, validTo } = new X509Certificate(certificatePem);
    const expiresAt = Date.parse(validTo);
    const certificate = { publicKey, expiresAt, isRevoked: false };
    this.byFingerprint.set(computeSha256(raw), certificate);
    return certificate;
  }

  expireAll(): void {
    this.byFingerprint.forEach(certificate => (certificate.expiresAt = 0));
  }

  revokeAll(): void {
    this.byFingerprint.forEach(certificate => (certificate.isRevoked = true));
  }

  hasValidCertificate(time: number): boolean {
    return [...this.byFingerprint.values()].some(
      ({ expiresAt, isRevoked }) => !isRevoked && expiresAt > time,
    );
  }

  verifyProof(proof: Proof): RegisteredCertificate {
    const certificate = this.byFingerprint.get(proof.fingerprint);
    const proofText = Buffer.from(getProofText(this.safeId, proof.challenge));
    const signature = Buffer.from(proof.signature, 'base64');
    if (
      !certificate ||
      !verify('sha256', proofText, certificate.publicKey, signature)
    ) {
      throw new RouteError('invalid_proof');
    }
    return certificate;
  }
}

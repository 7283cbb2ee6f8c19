import { sign } from 'node:crypto';

import { getProofText, type Proof } from '@siegelpost/contract';

import type { Credentials } from './certificates';

export function createProof(
  { fingerprint, privateKeyPem }: Credentials,
  safeId: string,
  challenge: string,
): Proof {
  const text = Buffer.from(getProofText(safeId, challenge));
  const signature = sign('sha256', text, privateKeyPem).toString('base64');
  return { challenge, fingerprint, signature };
}

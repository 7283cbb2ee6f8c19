import { verify, X509Certificate } from 'node:crypto';

import {
  getProofText,
  MAX_ATTACHMENTS,
  MAX_TOTAL_BYTES,
  type Proof,
  type Session,
} from '@siegelpost/contract';

import type { CertificateRow } from '../certificates/certificates';
import { assertValidCertificate } from '../certificates/certificateStatus';
import type { ServerContext } from '../context';
import { addDuration, MINUTE_MS } from '../durations';
import { generateSecret, hashSecret } from '../encryption/secrets';
import { ApiError } from '../http/apiError';
import { findMailbox } from '../mailboxes/findMailbox';

const CHALLENGE_LIFETIME_MS = 2 * MINUTE_MS;
const SESSION_LIFETIME_MS = 30 * MINUTE_MS;

/** Succeeds for any SAFE-ID, whether or not the mailbox exists. */
export async function createChallenge(
  context: ServerContext,
  safeId: string,
): Promise<string> {
  const challenge = generateSecret();
  await context.db
    .insertInto('challenges')
    .values({
      challenge_hash: hashSecret(challenge),
      safe_id: safeId.toLowerCase(),
      expires_at: addDuration(context.getCurrentTime(), CHALLENGE_LIFETIME_MS),
    })
    .execute();
  return challenge;
}

async function consumeChallenge(
  context: ServerContext,
  safeId: string,
  challenge: string,
): Promise<void> {
  const { numDeletedRows } = await context.db
    .deleteFrom('challenges')
    .where('challenge_hash', '=', hashSecret(challenge))
    .where('safe_id', '=', safeId.toLowerCase())
    .where('expires_at', '>', context.getCurrentTime())
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw new ApiError(
      'invalid_proof',
      'The challenge is unknown, expired, used, or for another mailbox',
    );
  }
}

function findCertificate(
  { db }: ServerContext,
  mailboxId: number,
  fingerprint: string,
): Promise<CertificateRow | undefined> {
  return db
    .selectFrom('mailbox_certificates')
    .innerJoin('certificates', 'certificates.id', 'certificate_id')
    .selectAll('certificates')
    .where('mailbox_id', '=', mailboxId)
    .where('fingerprint', '=', fingerprint)
    .executeTakeFirst();
}

function hasValidSignature(
  certificate: CertificateRow,
  safeId: string,
  proof: Proof,
): boolean {
  return verify(
    'sha256',
    Buffer.from(getProofText(safeId, proof.challenge)),
    new X509Certificate(certificate.der).publicKey,
    Buffer.from(proof.signature, 'base64'),
  );
}

export async function createSession(
  context: ServerContext,
  safeId: string,
  proof: Proof,
): Promise<Session> {
  await consumeChallenge(context, safeId, proof.challenge);
  const mailbox = await findMailbox(context, safeId);
  const certificate =
    mailbox && (await findCertificate(context, mailbox.id, proof.fingerprint));
  if (!certificate || !hasValidSignature(certificate, safeId, proof)) {
    throw new ApiError(
      'invalid_proof',
      'The signature is not from a certificate of this mailbox',
    );
  }
  assertValidCertificate(context, certificate, 'invalid_proof');

  const token = generateSecret();
  const timeout = addDuration(context.getCurrentTime(), SESSION_LIFETIME_MS);
  const expiresAt =
    timeout < certificate.not_after ? timeout : certificate.not_after;
  await context.db
    .insertInto('sessions')
    .values({
      token_hash: hashSecret(token),
      mailbox_id: mailbox.id,
      certificate_id: certificate.id,
      expires_at: expiresAt,
    })
    .execute();
  return {
    token,
    expiresAt: expiresAt.toISOString(),
    mailbox: {
      safeId: mailbox.safe_id,
      displayName: mailbox.name,
      ownerName: mailbox.owner_name ?? mailbox.name,
      certificateExpiry: certificate.not_after.toISOString(),
    },
    limits: { maxAttachments: MAX_ATTACHMENTS, maxTotalBytes: MAX_TOTAL_BYTES },
  };
}

export async function deleteSession(
  { db }: ServerContext,
  tokenHash: Buffer,
): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
}

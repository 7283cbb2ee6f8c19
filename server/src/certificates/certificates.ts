import type { X509Certificate } from 'node:crypto';

import { type Insertable, type Selectable, sql } from 'kysely';

import { runInTransaction, type ServerContext } from '../context';
import type { Tables } from '../database/tables';
import { requireMailboxes } from '../mailboxes/findMailbox';
import { provisionMailboxes } from '../mailboxes/provisionMailboxes';
import { OperatorError } from '../operatorError';
import { parseCertificate } from './trustedAuthorities';

const MIN_RSA_KEY_BITS = 2048;

export type CertificateRow = Selectable<Tables['certificates']>;

/** Accepts the notation of openssl, with colons and in upper case. */
function normalizeFingerprint(fingerprint: string): string {
  return fingerprint.replaceAll(':', '').toLowerCase();
}

function checkKey(certificate: X509Certificate): void {
  const { asymmetricKeyType, asymmetricKeyDetails } = certificate.publicKey;
  const keyBits = asymmetricKeyDetails?.modulusLength ?? 0;
  if (asymmetricKeyType !== 'rsa' || keyBits < MIN_RSA_KEY_BITS) {
    throw new OperatorError(
      `The certificate needs an RSA key of at least ${MIN_RSA_KEY_BITS} bits`,
    );
  }
  if (certificate.verify(certificate.publicKey)) {
    throw new OperatorError(
      "The certificate is self-signed. Pass the holder's certificate, issued by an authority of TRUSTED_CA_FILE.",
    );
  }
}

function validateCertificate(
  context: ServerContext,
  certificate: X509Certificate,
): Insertable<Tables['certificates']> {
  checkKey(certificate);
  const now = context.getCurrentTime();
  const authorityKeyId = context.authorities.findIssuerKeyId(certificate, now);
  if (!authorityKeyId) {
    throw new OperatorError(
      'The certificate is not signed by a valid authority of TRUSTED_CA_FILE',
    );
  }
  const notBefore = new Date(certificate.validFrom);
  const notAfter = new Date(certificate.validTo);
  if (now < notBefore) {
    throw new OperatorError(
      `The certificate is not valid before ${notBefore.toISOString()}`,
    );
  }
  if (now >= notAfter) {
    throw new OperatorError(
      `The certificate expired at ${notAfter.toISOString()}`,
    );
  }
  return {
    fingerprint: normalizeFingerprint(certificate.fingerprint256),
    der: certificate.raw,
    authority_key_id: authorityKeyId,
    not_before: notBefore,
    not_after: notAfter,
  };
}

/** Lets the first certificate in `pem` open the mailboxes. Idempotent. */
export async function addCertificate(
  context: ServerContext,
  safeIds: string | readonly string[],
  pem: string | Buffer,
): Promise<CertificateRow> {
  const values = validateCertificate(
    context,
    parseCertificate(pem, 'The file'),
  );
  return runInTransaction(context, async transaction => {
    const mailboxes = await requireMailboxes(transaction, [safeIds].flat());
    const mailboxIds = mailboxes.map(mailbox => mailbox.id);
    const certificate = await transaction.db
      .insertInto('certificates')
      .values(values)
      .onConflict(conflict =>
        conflict.column('fingerprint').doUpdateSet({ der: values.der }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (certificate.revoked_at) {
      throw new OperatorError(
        `The certificate was revoked at ${certificate.revoked_at.toISOString()}, which is permanent`,
      );
    }
    await provisionMailboxes(transaction, mailboxIds);
    await sql`
      insert into mailbox_certificates (mailbox_id, certificate_id)
      select unnest(${mailboxIds}::integer[]), ${certificate.id}
      on conflict do nothing
    `.execute(transaction.db);
    return certificate;
  });
}

/** Takes effect at once, since every request reads its certificate's row. */
export async function revokeCertificate(
  context: ServerContext,
  fingerprint: string,
): Promise<CertificateRow> {
  const now = context.getCurrentTime();
  return context.db
    .updateTable('certificates')
    .set(eb => ({ revoked_at: eb.fn.coalesce('revoked_at', eb.val(now)) }))
    .where('fingerprint', '=', normalizeFingerprint(fingerprint))
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new OperatorError(
          `No certificate has the SHA-256 fingerprint ${fingerprint}`,
        ),
    );
}

export function listCertificates(
  { db }: ServerContext,
  mailboxId: number,
): Promise<CertificateRow[]> {
  return db
    .selectFrom('mailbox_certificates')
    .innerJoin('certificates', 'certificates.id', 'certificate_id')
    .selectAll('certificates')
    .where('mailbox_id', '=', mailboxId)
    .orderBy('not_after', 'desc')
    .execute();
}

import { X509Certificate } from 'node:crypto';

import {
  type CertificateRow,
  listCertificates,
} from '../certificates/certificates';
import { getCertificateStatus } from '../certificates/certificateStatus';
import type { ServerContext } from '../context';
import { requireMailbox } from '../mailboxes/findMailbox';

const LABEL_WIDTH = 13;

/** One line per field that has a value. */
function formatFields(
  fields: Record<string, string | null | undefined>,
): string {
  return Object.entries(fields)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}:`.padEnd(LABEL_WIDTH) + value)
    .join('\n');
}

export function describeCertificate(
  context: ServerContext,
  certificate: CertificateRow,
): string {
  // Undefined, contrary to Node's types, if the subject is empty.
  const { subject = '' } = new X509Certificate(certificate.der);
  return formatFields({
    Fingerprint: certificate.fingerprint,
    Subject: subject.replaceAll('\n', ', '),
    Status: getCertificateStatus(context, certificate),
    'Valid from': certificate.not_before.toISOString(),
    'Valid until': certificate.not_after.toISOString(),
    'Revoked at': certificate.revoked_at?.toISOString(),
  });
}

export async function describeMailbox(
  context: ServerContext,
  safeId: string,
): Promise<string> {
  const mailbox = await requireMailbox(context, safeId);
  const certificates = await listCertificates(context, mailbox.id);
  const hasValidCertificate = certificates.some(
    certificate => getCertificateStatus(context, certificate) === 'valid',
  );
  const openStatus = hasValidCertificate
    ? 'reachable'
    : 'unreachable (no valid certificate)';
  const summary = formatFields({
    'SAFE-ID': mailbox.safe_id,
    Name: mailbox.name,
    Owner: mailbox.owner_name,
    Kind: mailbox.kind,
    Firm: mailbox.firm,
    Street: mailbox.street,
    Postcode: mailbox.postcode,
    City: mailbox.city,
    Status: mailbox.closed_at ? 'closed' : openStatus,
    'Closed at': mailbox.closed_at?.toISOString(),
  });
  return [
    summary,
    ...certificates.map(certificate =>
      describeCertificate(context, certificate),
    ),
  ].join('\n\n');
}

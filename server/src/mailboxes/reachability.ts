import { type RawBuilder, sql } from 'kysely';

import type { ServerContext } from '../context';

/**
 * A condition on `mailboxes`: it is open, and a valid certificate opens it.
 * `getCertificateStatus` states the same rule for a loaded certificate.
 */
export function isReachable(context: ServerContext): RawBuilder<boolean> {
  const now = context.getCurrentTime();
  // Without `offset 0`, the planner may hash the certificates of all mailboxes.
  return sql`(
    mailboxes.closed_at is null and exists (
      select from mailbox_certificates
      join certificates on certificates.id = mailbox_certificates.certificate_id
      where mailbox_certificates.mailbox_id = mailboxes.id
        and certificates.revoked_at is null
        and certificates.not_before <= ${now}
        and certificates.not_after > ${now}
        and certificates.authority_key_id = any(${context.authorities.getKeyIds(now)})
      offset 0
    )
  )`;
}

import type { SendRequest } from '@siegelpost/contract';

import type { ServerContext } from '../context';
import type { MailboxRow } from '../database/tables';
import { ApiError } from '../http/apiError';
import { getMailbox, hasSafeId } from '../mailboxes/findMailbox';
import { isReachable } from '../mailboxes/reachability';
import type { Participant } from '../messages/messageEncryption';

function toParticipant(mailbox: MailboxRow): Participant {
  return {
    mailboxId: mailbox.id,
    safeId: mailbox.safe_id,
    displayName: mailbox.name,
    kind: mailbox.kind,
    city: mailbox.city,
  };
}

export async function resolveSender(
  context: ServerContext,
  mailboxId: number,
): Promise<Participant> {
  const mailbox = await getMailbox(context, mailboxId);
  if (mailbox.closed_at) {
    throw new ApiError('mailbox_closed', 'A closed mailbox cannot send');
  }
  return toParticipant(mailbox);
}

/** Keeps the requested order, and drops repeated recipients. */
export async function resolveRecipients(
  context: ServerContext,
  requested: SendRequest['recipients'],
): Promise<Participant[]> {
  const safeIds = requested.map(recipient => recipient.safeId);
  const mailboxes = await context.db
    .selectFrom('mailboxes')
    .selectAll()
    .select(isReachable(context).as('is_reachable'))
    .where(hasSafeId(safeIds))
    .execute();
  const mailboxBySafeId = new Map(
    mailboxes.map(mailbox => [mailbox.safe_id.toLowerCase(), mailbox]),
  );
  const recipients = safeIds.map(safeId => {
    const mailbox = mailboxBySafeId.get(safeId.toLowerCase());
    if (!mailbox?.is_reachable) {
      throw new ApiError(
        'recipient_unreachable',
        `Mailbox ${safeId} is unknown, closed, or has no valid certificate`,
        { field: 'recipients', safeId },
      );
    }
    return mailbox;
  });
  return [...new Set(recipients)].map(toParticipant);
}

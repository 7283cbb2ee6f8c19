import { type RawBuilder, sql } from 'kysely';

/** A condition on `attachments`. */
export function isUnsentUploadOf(
  mailboxId: number,
  now: Date,
): RawBuilder<boolean> {
  return sql`(
    attachments.uploader_mailbox_id = ${mailboxId}
    and attachments.expires_at > ${now}
  )`;
}

/** A condition on `attachments`: an own upload, or part of an own message. */
export function isReadableBy(
  mailboxId: number,
  now: Date,
): RawBuilder<boolean> {
  // With EXISTS, the planner may hash all attachments of the mailbox first.
  return sql`(
    ${isUnsentUploadOf(mailboxId, now)} or (
      select true from message_attachments
      join message_copies using (message_id)
      where attachment_id = attachments.id and mailbox_id = ${mailboxId}
      limit 1
    )
  )`;
}

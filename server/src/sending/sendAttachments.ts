import {
  type Attachment,
  MAX_TOTAL_BYTES,
  type SendRequest,
} from '@siegelpost/contract';

import { isReadableBy, isUnsentUploadOf } from '../attachments/access';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';

/** Validates the attachments, and locks them against the sweeper. */
export async function resolveAttachments(
  transaction: ServerContext,
  mailboxId: number,
  requested: SendRequest['attachments'],
): Promise<Attachment[]> {
  if (requested.length === 0) {
    return [];
  }
  const ids = requested.map(attachment => attachment.id);
  const rows = await transaction.db
    .selectFrom('attachments')
    .select(['id', 'size_bytes', 'sha256'])
    .where('id', 'in', ids)
    .where(isReadableBy(mailboxId, transaction.getCurrentTime()))
    .forKeyShare()
    .execute();
  const rowById = new Map(rows.map(row => [row.id, row]));

  const attachments = requested.map((attachment, index) => {
    const row = rowById.get(attachment.id);
    if (row?.sha256 !== attachment.sha256) {
      throw new ApiError(
        'attachment_invalid',
        `Attachment ${attachment.id} is missing, expired, incomplete, or has another sha256`,
        { field: `attachments.${index}`, attachmentId: attachment.id },
      );
    }
    return { ...attachment, sizeBytes: row.size_bytes };
  });

  const totalBytes = attachments.reduce((sum, file) => sum + file.sizeBytes, 0);
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new ApiError(
      'too_large',
      `The attachments have ${totalBytes} bytes; the limit is ${MAX_TOTAL_BYTES}`,
      { field: 'attachments' },
    );
  }
  return attachments;
}

/** From here on, the uploads neither expire nor count towards the quota. */
export async function linkAttachments(
  { db, getCurrentTime }: ServerContext,
  mailboxId: number,
  messageId: string,
  attachments: readonly Attachment[],
): Promise<void> {
  if (attachments.length === 0) {
    return;
  }
  const ids = [...new Set(attachments.map(attachment => attachment.id))];
  await db
    .insertInto('message_attachments')
    .values(ids.map(id => ({ message_id: messageId, attachment_id: id })))
    .execute();
  await db
    .updateTable('attachments')
    .set({ expires_at: null })
    .where('id', 'in', ids)
    .where(isUnsentUploadOf(mailboxId, getCurrentTime()))
    .execute();
}

import type { ServerContext } from '../context';
import type { CopyRow } from '../database/tables';
import { ApiError } from '../http/apiError';

export interface CopyKey {
  mailboxId: number;
  copyId: string;
}

export interface Copy extends CopyRow {
  sender_mailbox_id: number;
  ack_requested: boolean;
}

export function findCopy(
  { db }: ServerContext,
  { mailboxId, copyId }: CopyKey,
): Promise<Copy | undefined> {
  return db
    .selectFrom('message_copies')
    .innerJoin('messages', 'messages.id', 'message_copies.message_id')
    .selectAll('message_copies')
    .select(['sender_mailbox_id', 'ack_requested'])
    .where('mailbox_id', '=', mailboxId)
    .where('message_copies.id', '=', copyId)
    .executeTakeFirst();
}

export async function getCopy(
  context: ServerContext,
  key: CopyKey,
): Promise<Copy> {
  const copy = await findCopy(context, key);
  if (!copy) {
    throw new ApiError(
      'message_missing',
      `Message ${key.copyId} is not in this mailbox`,
    );
  }
  return copy;
}

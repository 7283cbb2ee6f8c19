import { getLegalDay, isValidReceiptDay } from '@siegelpost/contract';

import type { Change } from '../changes/changeLog';
import type { ServerContext } from '../context';
import { ApiError } from '../http/apiError';
import { encryptReason } from '../messages/messageEncryption';
import type { Copy } from './copies';
import type { MessageAction } from './runAction';

async function assertPending({ db }: ServerContext, copy: Copy): Promise<void> {
  const answer = await db
    .selectFrom('acknowledgments')
    .select('answered_at')
    .where('message_id', '=', copy.message_id)
    .where('mailbox_id', '=', copy.mailbox_id)
    .executeTakeFirst();
  if (copy.is_sender || !copy.ack_requested || answer) {
    throw new ApiError(
      'ack_not_pending',
      `The ackState of message ${copy.id} is not pending`,
    );
  }
}

async function insertAnswer(
  { db, getCurrentTime }: ServerContext,
  copy: Copy,
  answer: { received_on: string } | { encrypted_reason: Buffer },
): Promise<Change[]> {
  await db
    .insertInto('acknowledgments')
    .values({
      ...answer,
      message_id: copy.message_id,
      mailbox_id: copy.mailbox_id,
      answered_at: getCurrentTime(),
    })
    .execute();
  // Empty if the sender has deleted its copy.
  const senderChanges = await db
    .selectFrom('message_copies')
    .select(['mailbox_id as mailboxId', 'id as copyId'])
    .where('message_id', '=', copy.message_id)
    .where('is_sender', '=', true)
    .execute();
  return [{ mailboxId: copy.mailbox_id, copyId: copy.id }, ...senderChanges];
}

export function createConfirmAction(receivedOn?: string): MessageAction {
  return {
    name: 'confirm',
    affectsSender: true,
    apply: async (transaction, copy) => {
      await assertPending(transaction, copy);
      const now = transaction.getCurrentTime();
      const day = receivedOn ?? getLegalDay(now);
      if (!isValidReceiptDay(day, copy.sent_at, now)) {
        throw new ApiError(
          'invalid_value',
          `receivedOn must be from ${getLegalDay(copy.sent_at)} to ${getLegalDay(now)}`,
          { field: 'receivedOn' },
        );
      }
      return insertAnswer(transaction, copy, { received_on: day });
    },
  };
}

export function createRejectAction(reason: string): MessageAction {
  return {
    name: 'reject',
    affectsSender: true,
    apply: async (transaction, copy) => {
      await assertPending(transaction, copy);
      const key = { messageId: copy.message_id, mailboxId: copy.mailbox_id };
      return insertAnswer(transaction, copy, {
        encrypted_reason: encryptReason(transaction.cipher, key, reason),
      });
    },
  };
}

import { randomUUID } from 'node:crypto';

import type { Message, SendRequest } from '@siegelpost/contract';

import { lockMailboxes, recordChanges } from '../changes/changeLog';
import { runInTransaction, type ServerContext } from '../context';
import { selectSystemFolderId } from '../folders/readFolders';
import { ApiError } from '../http/apiError';
import {
  encryptMessage,
  type MessageHeader,
} from '../messages/messageEncryption';
import { findMessage } from '../messages/readMessages';
import { resolveRecipients, resolveSender } from './participants';
import { linkAttachments, resolveAttachments } from './sendAttachments';
import { claimClientId } from './sendClaims';

async function insertCopies(
  transaction: ServerContext,
  messageId: string,
  { sender, recipients }: MessageHeader,
  senderCopyId: string,
): Promise<void> {
  const sentAt = transaction.getCurrentTime();
  const copies = [
    { mailboxId: sender.mailboxId, copyId: senderCopyId, isSender: true },
    ...recipients.map(({ mailboxId }) => ({
      mailboxId,
      copyId: randomUUID(),
      isSender: false,
    })),
  ];
  const rows = copies.map(({ mailboxId, copyId, isSender }) => ({
    mailbox_id: mailboxId,
    id: copyId,
    message_id: messageId,
    folder_id: selectSystemFolderId(mailboxId, isSender ? 'sent' : 'inbox'),
    sent_at: sentAt,
    is_sender: isSender,
    is_read: isSender,
  }));
  const insertedRows = await transaction.db
    .insertInto('message_copies')
    .values(rows)
    .onConflict(conflict => conflict.columns(['mailbox_id', 'id']).doNothing())
    .returning('id')
    .execute();
  if (insertedRows.length < rows.length) {
    throw new ApiError('invalid_value', 'id is that of a received message', {
      field: 'id',
    });
  }
  await recordChanges(transaction, copies);
}

async function deliverMessage(
  transaction: ServerContext,
  mailboxId: number,
  messageId: string,
  request: SendRequest,
): Promise<void> {
  const header: MessageHeader = {
    subject: request.subject,
    sender: await resolveSender(transaction, mailboxId),
    recipients: await resolveRecipients(transaction, request.recipients),
    senderReference: request.ownReference || null,
    recipientReference: request.otherReference || null,
    attachmentCount: request.attachments.length,
  };
  const recipientIds = header.recipients.map(recipient => recipient.mailboxId);
  await lockMailboxes(transaction, [mailboxId, ...recipientIds]);
  const attachments = await resolveAttachments(
    transaction,
    mailboxId,
    request.attachments,
  );

  const content = { body: request.body, attachments };
  await transaction.db
    .insertInto('messages')
    .values({
      id: messageId,
      sender_mailbox_id: mailboxId,
      ack_requested: request.requestAck ?? false,
      ...encryptMessage(transaction.cipher, messageId, header, content),
    })
    .execute();
  await linkAttachments(transaction, mailboxId, messageId, attachments);
  await insertCopies(transaction, messageId, header, request.id);
}

/** Delivers to all recipients or none, and at most once per `request.id`. */
export function sendMessage(
  context: ServerContext,
  mailboxId: number,
  request: SendRequest,
): Promise<Message> {
  return runInTransaction(context, async transaction => {
    const key = { mailboxId, clientId: request.id };
    const claim = await claimClientId(transaction, key, 'send');
    if (claim.outcome === 'alreadyVoid') {
      throw new ApiError('send_void', `id ${request.id} was settled as unsent`);
    }
    if (claim.outcome === 'claimed') {
      await deliverMessage(transaction, mailboxId, claim.messageId, request);
    }
    const message = await findMessage(transaction, mailboxId, request.id);
    if (!message) {
      throw new ApiError(
        'already_sent',
        `Message ${request.id} was sent and has been deleted since`,
      );
    }
    return message;
  });
}

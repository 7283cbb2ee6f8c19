import {
  type Attachment,
  attachmentSchema,
  type SendRequest,
  sendRequestSchema,
} from '@siegelpost/contract';
import { sumBy, uniq } from 'es-toolkit';

import { computeSha256 } from '../../device/nodeCryptography';
import type { FakeMailbox } from '../fakeMailbox';
import { createJsonResponse, parseInput, RouteError } from '../httpMessages';
import type { MailboxCall, Routes } from './route';

function resolveRecipients(
  { server }: MailboxCall,
  { recipients }: SendRequest,
): FakeMailbox[] {
  return uniq(recipients.map(({ safeId }) => safeId)).map(safeId => {
    const recipient = server.mailboxes.get(safeId);
    if (!recipient?.getDirectoryEntry().reachable) {
      throw new RouteError('recipient_unreachable', { safeId });
    }
    return recipient;
  });
}

function resolveAttachments(
  { server: { limits }, mailbox }: MailboxCall,
  send: SendRequest,
): (Attachment & { bytes: Uint8Array })[] {
  const attachments = send.attachments.map(attachment => {
    const file = mailbox.files.get(attachment.id);
    if (
      !file ||
      file.bytes.length < file.sizeBytes ||
      computeSha256(file.bytes) !== attachment.sha256
    ) {
      throw new RouteError('attachment_invalid', {
        attachmentId: attachment.id,
      });
    }
    return { ...attachment, ...file };
  });
  if (
    attachments.length > limits.maxAttachments ||
    sumBy(attachments, ({ sizeBytes }) => sizeBytes) > limits.maxTotalBytes
  ) {
    throw new RouteError('too_large', { field: 'attachments' });
  }
  return attachments;
}

function deliverMessage(call: MailboxCall, send: SendRequest): void {
  const { server, mailbox: sender } = call;
  if (sender.isClosed) {
    throw new RouteError('mailbox_closed');
  }
  const recipients = resolveRecipients(call, send);
  const files = resolveAttachments(call, send);
  const sentAt = new Date(server.clock.getTrueTime()).toISOString();
  const ackState = send.requestAck ? 'pending' : 'none';
  const { safeId, name, kind, city } = sender.getDirectoryEntry();
  const sharedFields = {
    subject: send.subject,
    body: send.body,
    senderName: name,
    senderSafeId: safeId,
    senderKind: kind,
    senderCity: city,
    sentAt,
    attachments: attachmentSchema.array().parse(files),
  };

  for (const recipient of recipients) {
    files.forEach(file => recipient.files.set(file.id, file));
    const { id } = recipient.addMessage({
      ...sharedFields,
      recipients: recipients.map(mailbox => mailbox.getRecipient()),
      ownReference: send.otherReference || null,
      otherReference: send.ownReference || null,
      ackState,
    });
    server.originsByMessageId.set(id, { sender, messageId: send.id });
  }
  sender.addMessage({
    ...sharedFields,
    id: send.id,
    folderId: sender.folderIds.sent,
    receivedAt: null,
    read: true,
    ownReference: send.ownReference || null,
    otherReference: send.otherReference || null,
    recipients: recipients.map(mailbox => ({
      ...mailbox.getRecipient(),
      deliveredAt: sentAt,
      ackState,
      ackReceivedOn: null,
      ackRejectReason: null,
    })),
  });
}

export const sendRoutes: Routes = {
  'POST /messages': call => {
    const { messages, sendOutcomes } = call.mailbox;
    const send = parseInput(sendRequestSchema, call.request.json);
    if (!sendOutcomes.has(send.id)) {
      deliverMessage(call, send);
      sendOutcomes.set(send.id, 'sent');
    }
    if (sendOutcomes.get(send.id) === 'void') {
      throw new RouteError('send_void');
    }
    if (!messages.has(send.id)) {
      throw new RouteError('already_sent');
    }
    return createJsonResponse(messages.get(send.id));
  },

  'POST /messages/:id/settle': ({ mailbox, request: { resourceId } }) => {
    const outcome = mailbox.sendOutcomes.get(resourceId) ?? 'void';
    mailbox.sendOutcomes.set(resourceId, outcome);
    return createJsonResponse({ sent: outcome === 'sent' });
  },
};

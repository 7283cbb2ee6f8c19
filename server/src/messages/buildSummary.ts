import type { MessageSummary } from '@siegelpost/contract';

import type { CopyRow } from '../database/tables';
import type { DataCipher } from '../encryption/dataCipher';
import { decryptHeader, decryptReason } from './messageEncryption';

interface Answer {
  receivedOn: string | null;
  encryptedReasonHex: string | null;
}

export interface SummaryRow extends CopyRow {
  ack_requested: boolean;
  encrypted_header: Buffer;
  /** By the recipient's mailbox id; null if there is none. */
  answers: Record<number, Answer> | null;
}

type AckFields = Pick<
  MessageSummary,
  'ackState' | 'ackReceivedOn' | 'ackRejectReason'
>;

const NO_ACK: AckFields = {
  ackState: 'none',
  ackReceivedOn: null,
  ackRejectReason: null,
};

function getAckFields(
  cipher: DataCipher,
  row: SummaryRow,
  mailboxId: number,
): AckFields {
  if (!row.ack_requested) {
    return NO_ACK;
  }
  const answer = row.answers?.[mailboxId];
  if (!answer) {
    return { ...NO_ACK, ackState: 'pending' };
  }
  if (answer.encryptedReasonHex === null) {
    return {
      ...NO_ACK,
      ackState: 'confirmed',
      ackReceivedOn: answer.receivedOn,
    };
  }
  const ackRejectReason = decryptReason(
    cipher,
    { messageId: row.message_id, mailboxId },
    Buffer.from(answer.encryptedReasonHex, 'hex'),
  );
  return { ...NO_ACK, ackState: 'rejected', ackRejectReason };
}

/** Describes a message from the perspective of the copy's holder. */
export function buildSummary(
  cipher: DataCipher,
  row: SummaryRow,
): MessageSummary {
  const header = decryptHeader(cipher, row.message_id, row.encrypted_header);
  // Delivery is one transaction, so sending and arrival share one time.
  const sentAt = row.sent_at.toISOString();
  const commonFields = {
    id: row.id,
    folderId: row.folder_id,
    subject: header.subject,
    senderName: header.sender.displayName,
    senderSafeId: header.sender.safeId,
    senderKind: header.sender.kind,
    senderCity: header.sender.city,
    sentAt,
    read: row.is_read,
    hasAttachments: header.attachmentCount > 0,
    attachmentCount: header.attachmentCount,
  };
  if (row.is_sender) {
    return {
      ...commonFields,
      ...NO_ACK,
      receivedAt: null,
      ownReference: header.senderReference,
      otherReference: header.recipientReference,
      recipients: header.recipients.map(({ mailboxId, ...recipient }) => ({
        ...recipient,
        ...getAckFields(cipher, row, mailboxId),
        deliveredAt: sentAt,
      })),
    };
  }
  return {
    ...commonFields,
    ...getAckFields(cipher, row, row.mailbox_id),
    receivedAt: sentAt,
    ownReference: header.recipientReference,
    otherReference: header.senderReference,
    recipients: header.recipients.map(
      ({ mailboxId: _mailboxId, ...recipient }) => recipient,
    ),
  };
}

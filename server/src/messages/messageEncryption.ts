import type { Message, Recipient } from '@siegelpost/contract';

import type { DataCipher } from '../encryption/dataCipher';

/** A sender or recipient as the directory listed it at the time of sending. */
export type Participant = { mailboxId: number } & Pick<
  Recipient,
  'safeId' | 'displayName' | 'kind' | 'city'
>;

/** What a list needs of a message. */
export interface MessageHeader {
  subject: string;
  sender: Participant;
  recipients: Participant[];
  senderReference: string | null;
  recipientReference: string | null;
  attachmentCount: number;
}

type MessageContent = Pick<Message, 'body' | 'attachments'>;

interface AcknowledgmentKey {
  messageId: string;
  mailboxId: number;
}

function getHeaderLabel(messageId: string): string {
  return `message-header/${messageId}`;
}

function getContentLabel(messageId: string): string {
  return `message-content/${messageId}`;
}

function getReasonLabel({ messageId, mailboxId }: AcknowledgmentKey): string {
  return `reject-reason/${messageId}/${mailboxId}`;
}

export function encryptMessage(
  cipher: DataCipher,
  messageId: string,
  header: MessageHeader,
  content: MessageContent,
): { encrypted_header: Buffer; encrypted_content: Buffer } {
  return {
    encrypted_header: cipher.encryptJson(getHeaderLabel(messageId), header),
    encrypted_content: cipher.encryptJson(getContentLabel(messageId), content),
  };
}

export function decryptHeader(
  cipher: DataCipher,
  messageId: string,
  encrypted: Buffer,
): MessageHeader {
  const label = getHeaderLabel(messageId);
  return cipher.decryptJson(label, encrypted) as MessageHeader;
}

export function decryptContent(
  cipher: DataCipher,
  messageId: string,
  encrypted: Buffer,
): MessageContent {
  const label = getContentLabel(messageId);
  return cipher.decryptJson(label, encrypted) as MessageContent;
}

export function encryptReason(
  cipher: DataCipher,
  key: AcknowledgmentKey,
  reason: string,
): Buffer {
  return cipher.encryptJson(getReasonLabel(key), reason);
}

export function decryptReason(
  cipher: DataCipher,
  key: AcknowledgmentKey,
  encrypted: Buffer,
): string {
  return cipher.decryptJson(getReasonLabel(key), encrypted) as string;
}

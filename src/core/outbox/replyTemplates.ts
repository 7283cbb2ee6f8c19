import {
  MAX_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
  type MessageSummary,
} from '@siegelpost/contract';
import { pick } from 'es-toolkit';

import type { MessageContent } from '../../models/mail';
import type { DraftRecipient, DraftTemplate } from '../../models/outbox';
import { createForwardedAttachment } from '../attachments/outgoingFiles';

const SUBJECT_PREFIXES = /^(?:(?:re|aw|antw|fwd?|wg)(?:\[\d+\])?\s*:\s*)+/i;
/** Leaves room for the user's own text. */
const MAX_QUOTE_LENGTH = MAX_BODY_LENGTH - 10_000;

export interface QuotedMessage {
  message: MessageSummary;
  content: MessageContent;
  /** The line above the quote, in the user's language. */
  attribution: string;
}

/** `maxLength` counts code points, so that no surrogate pair is split. */
function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join('')}…`
    : text;
}

function prefixSubject(prefix: 'Re: ' | 'Fwd: ', subject: string): string {
  const topic = subject.trim().replace(SUBJECT_PREFIXES, '');
  return truncateText(prefix + topic, MAX_SUBJECT_LENGTH);
}

function quoteBody({ content, attribution }: QuotedMessage): string {
  const body = content.body.trim();
  if (!body) {
    return '';
  }
  const quote = body
    .split(/\r?\n/)
    .map(line => `> ${line}`.trimEnd())
    .join('\n');
  return `\n\n${truncateText(`${attribution}\n${quote}`, MAX_QUOTE_LENGTH)}`;
}

/** A reply to a sent message goes to that message's recipients. */
export function getReplyRecipients(message: MessageSummary): DraftRecipient[] {
  if (message.receivedAt === null) {
    return message.recipients.map(recipient =>
      pick(recipient, ['safeId', 'displayName', 'kind', 'city']),
    );
  }
  return [
    {
      safeId: message.senderSafeId,
      displayName: message.senderName,
      kind: message.senderKind,
      city: message.senderCity,
    },
  ];
}

export function createReplyTemplate(original: QuotedMessage): DraftTemplate {
  const { message } = original;
  const { id: messageId, senderSafeId } = message;
  return {
    origin: { type: 'reply', messageId, senderSafeId },
    draft: {
      recipients: getReplyRecipients(message),
      subject: prefixSubject('Re: ', message.subject),
      body: quoteBody(original),
      // The backend swapped the references on delivery: ours is already ours.
      ownReference: message.ownReference ?? '',
      otherReference: message.otherReference ?? '',
    },
  };
}

/** Leaves out the other side's reference, as it is not the new recipient's. */
export function createForwardTemplate(original: QuotedMessage): DraftTemplate {
  const { message, content } = original;
  const { id: messageId, senderSafeId } = message;
  return {
    origin: { type: 'forward', messageId, senderSafeId },
    draft: {
      subject: prefixSubject('Fwd: ', message.subject),
      body: quoteBody(original),
      ownReference: message.ownReference ?? '',
    },
    attachments: content.attachments.map(attachment =>
      createForwardedAttachment(messageId, attachment),
    ),
  };
}

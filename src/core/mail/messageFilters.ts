import type { MailMessage } from '../../models/mail';
import type { MessageFilter } from '../../models/selection';
import { isOpenReceipt } from '../sync/messageIndex';

function isUnread(message: MailMessage): boolean {
  return !message.read;
}

/** Also true for an outgoing message that a recipient has yet to answer. */
function isReceiptRequested(message: MailMessage): boolean {
  return (
    isOpenReceipt(message) ||
    message.recipients.some(({ ackState }) => ackState === 'pending')
  );
}

/** Keeps `retainedMessageId`, so that reading a message does not remove its row. */
export function filterMessages(
  messages: readonly MailMessage[],
  filter: MessageFilter,
  retainedMessageId: string | null,
): readonly MailMessage[] {
  if (filter === 'all') {
    return messages;
  }
  const isMatch = filter === 'unread' ? isUnread : isReceiptRequested;
  return messages.filter(
    message => isMatch(message) || message.id === retainedMessageId,
  );
}

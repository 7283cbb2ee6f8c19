import type { MessageSummary, Recipient } from '@siegelpost/contract';

type Party = Pick<Recipient, 'safeId' | 'displayName' | 'kind' | 'city'>;

export function isOutgoing(message: MessageSummary): boolean {
  return message.receivedAt === null;
}

function getSender(message: MessageSummary): Party {
  return {
    safeId: message.senderSafeId,
    displayName: message.senderName,
    kind: message.senderKind,
    city: message.senderCity,
  };
}

/** The other side: the recipients of an outgoing message, else its sender. */
export function listCorrespondents(message: MessageSummary): readonly Party[] {
  return isOutgoing(message) ? message.recipients : [getSender(message)];
}

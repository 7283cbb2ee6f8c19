import type { Recipient } from '@siegelpost/contract';

import type { MailMessage } from '../../models/mail';
import { isOutgoing } from './correspondents';

export type ReceiptStatus =
  | 'requested'
  /** An outgoing message that a recipient has yet to answer. */
  | 'awaited'
  | `${'confirmed' | 'rejected'}${'' | 'Sending' | 'NotSent'}`;

/** The recipient who needs the most attention decides. */
function getOutgoingStatus(recipients: Recipient[]): ReceiptStatus | null {
  const states = recipients.map(({ ackState }) => ackState);
  if (states.includes('rejected')) {
    return 'rejected';
  }
  if (states.includes('pending')) {
    return 'awaited';
  }
  return states.includes('confirmed') ? 'confirmed' : null;
}

/** Returns null if no receipt was requested. */
export function getReceiptStatus(
  message: MailMessage,
  isQueueBlocked: boolean,
): ReceiptStatus | null {
  const { ackState, isAnswerPending } = message;
  if (isOutgoing(message)) {
    return getOutgoingStatus(message.recipients);
  }
  if (ackState === 'none') {
    return null;
  }
  if (ackState === 'pending') {
    return 'requested';
  }
  if (!isAnswerPending) {
    return ackState;
  }
  return isQueueBlocked ? `${ackState}NotSent` : `${ackState}Sending`;
}

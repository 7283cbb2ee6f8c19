import type { ReactNode } from 'react';

import { getReceiptStatus } from '../../../core/mail/receiptStatus';
import { useQueueFailure } from '../../../hooks/useQueueFailure';
import type { MailMessage } from '../../../models/mail';
import { ReceiptAnswer } from './ReceiptAnswer';
import { ReceiptRequest } from './ReceiptRequest';

interface ReceiptPanelProps {
  message: MailMessage;
  receivedAt: string;
}

export function ReceiptPanel({
  message,
  receivedAt,
}: ReceiptPanelProps): ReactNode {
  const status = getReceiptStatus(message, useQueueFailure() !== null);
  if (status === 'requested') {
    return <ReceiptRequest message={message} receivedAt={receivedAt} />;
  }
  return status && <ReceiptAnswer message={message} status={status} />;
}

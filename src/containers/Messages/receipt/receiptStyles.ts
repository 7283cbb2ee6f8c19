import type { ReceiptStatus } from '../../../core/mail/receiptStatus';
import type { IconName } from '../../../styles/Icon';
import type { Tone } from '../../../styles/tones';

export const RECEIPT_STYLES: Record<
  ReceiptStatus,
  { tone: Tone; icon: IconName }
> = {
  requested: { tone: 'attention', icon: 'clock-outline' },
  awaited: { tone: 'neutral', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check' },
  confirmedSending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  confirmedNotSent: { tone: 'danger', icon: 'cloud-upload-outline' },
  rejected: { tone: 'neutral', icon: 'close' },
  rejectedSending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  rejectedNotSent: { tone: 'danger', icon: 'cloud-upload-outline' },
};

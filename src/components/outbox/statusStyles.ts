import type { OutboxStatus } from '../../models/outbox';
import type { IconName } from '../../styles/Icon';
import type { Tone } from '../../styles/tones';

export const STATUS_STYLES: Record<
  OutboxStatus,
  { tone: Tone; icon: IconName }
> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  unsent: { tone: 'danger', icon: 'alert-circle-outline' },
  unknown: { tone: 'attention', icon: 'help-circle-outline' },
  sent: { tone: 'success', icon: 'check-decagram' },
};

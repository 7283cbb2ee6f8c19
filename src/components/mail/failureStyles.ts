import type { SyncFailure } from '../../models/mail';
import type { IconName } from '../../styles/Icon';
import type { Tone } from '../../styles/tones';

export const FAILURE_STYLES: Record<
  SyncFailure,
  { tone: Tone; icon: IconName }
> = {
  offline: { tone: 'info', icon: 'cloud-off-outline' },
  server: { tone: 'attention', icon: 'cloud-alert-outline' },
  authentication: { tone: 'danger', icon: 'lock-alert-outline' },
  disk_full: { tone: 'danger', icon: 'database-alert-outline' },
  storage: { tone: 'danger', icon: 'database-alert-outline' },
};

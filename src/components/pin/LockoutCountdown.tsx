import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Callout } from '../Callout';

function formatDuration(totalSeconds: number, t: TFunction): string {
  if (totalSeconds <= 60) {
    return t('unlock.duration.seconds', { seconds: totalSeconds });
  }
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return hours > 0
    ? t('unlock.duration.hours', { hours, minutes })
    : t('unlock.duration.minutes', { minutes, seconds: totalSeconds % 60 });
}

/** Announces its title once; an alert would be read out every second. */
export function LockoutCountdown({
  remainingSeconds,
}: {
  remainingSeconds: number;
}): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('unlock.lockedOut'));
  return (
    <Callout
      tone="danger"
      icon="timer-lock-outline"
      title={t('unlock.lockedOut')}
      text={t('unlock.countdown', {
        duration: formatDuration(remainingSeconds, t),
      })}
      className="self-stretch"
    />
  );
}

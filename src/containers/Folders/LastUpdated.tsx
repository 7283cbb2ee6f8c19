import { getLegalDay } from '@siegelpost/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useActiveMail } from '../../hooks/useActiveMail';
import { useFormats } from '../../hooks/useFormats';
import { useMailboxRefresh } from '../../hooks/useMailboxRefresh';
import { useServerTime } from '../../hooks/useServerTime';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';

/** The time of the last sync. It is also the button for pull to refresh. */
export function LastUpdated(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatTime, zoneSuffix } = useFormats();
  const { isRefreshing, startRefresh } = useMailboxRefresh();
  const today = getLegalDay(useServerTime());
  const lastSyncAt = useActiveMail(mail => mail.lastSyncAt);

  const formatSyncTime = (time: string): string =>
    getLegalDay(time) === today
      ? formatTime(time) + zoneSuffix
      : formatDateTime(time);

  const status = lastSyncAt
    ? t('folders.updated', { time: formatSyncTime(lastSyncAt) })
    : t('folders.notUpdated');

  return (
    <Pressable
      role="button"
      aria-label={t('folders.updateNow', { status })}
      aria-busy={isRefreshing}
      onPress={startRefresh}
      className="-mt-2 min-h-11 max-w-full flex-row items-center gap-1.5 self-start px-1 active:opacity-60"
    >
      <Icon name="refresh" size={16} color="muted" />
      <Text size="xs" color="muted" className="shrink">
        {isRefreshing ? t('folders.updating') : status}
      </Text>
    </Pressable>
  );
}

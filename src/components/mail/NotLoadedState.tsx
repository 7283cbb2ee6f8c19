import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMail } from '../../hooks/useActiveMail';
import { useMailboxRefresh } from '../../hooks/useMailboxRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../reducers/connection';
import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../ListSkeleton';
import { FAILURE_STYLES } from './failureStyles';

/** Replaces data that the sync has yet to deliver: a skeleton, or why it cannot. */
export function NotLoadedState(): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useMailboxRefresh();
  const isOffline = useAppSelector(selectIsOffline);
  const syncFailure = useActiveMail(mail => mail.syncFailure);
  const failure = isOffline ? 'offline' : syncFailure;
  if (!failure) {
    return <ListSkeleton />;
  }
  return (
    <EmptyState
      {...FAILURE_STYLES[failure]}
      title={
        failure === 'offline'
          ? t('common.notAvailableOffline')
          : t('queue.notLoaded')
      }
      text={t(`queue.failures.${failure}.text`)}
      isRetrying={isRefreshing}
      onRetry={startRefresh}
    />
  );
}

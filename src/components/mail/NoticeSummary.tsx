import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Callout } from '../Callout';

/** Counts the notices and opens the screen that lists them all. */
export function NoticeSummary({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Callout
      tone="danger"
      icon="alert-outline"
      title={t('queue.notices.summary', { count })}
      onPress={() => navigation.navigate('PendingActions')}
    />
  );
}

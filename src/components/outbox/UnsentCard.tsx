import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppSelector } from '../../hooks/useStore';
import { getOutboxStatus } from '../../models/outbox';
import { selectDrafts, selectOutbox } from '../../reducers/outbox';
import { Callout } from '../Callout';
import { STATUS_STYLES } from './statusStyles';

interface UnsentCardProps {
  onPress: () => void;
}

function StatusCallout({
  status,
  onPress,
}: UnsentCardProps & { status: 'unsent' | 'unknown' | 'sending' }): ReactNode {
  const { t } = useTranslation();
  const accountId = useActiveAccount().id;
  const count = useAppSelector(
    state =>
      selectDrafts(state, accountId).filter(
        item => getOutboxStatus(item) === status,
      ).length,
  );
  return (
    count > 0 && (
      <Callout
        {...STATUS_STYLES[status]}
        title={t(`compose.drafts.${status}`, { count })}
        onPress={onPress}
      />
    )
  );
}

/** One callout for each kind of draft that needs the user's attention. */
export function UnsentCard({ onPress }: UnsentCardProps): ReactNode {
  const { t } = useTranslation();
  const accountId = useActiveAccount().id;
  const corruptCount = useAppSelector(
    state => selectOutbox(state, accountId).corruptDraftIds.length,
  );
  return (
    <>
      <StatusCallout status="unsent" onPress={onPress} />
      <StatusCallout status="unknown" onPress={onPress} />
      <StatusCallout status="sending" onPress={onPress} />
      {corruptCount > 0 && (
        <Callout
          tone="danger"
          icon="file-alert-outline"
          title={t('compose.drafts.corrupt', { count: corruptCount })}
          onPress={onPress}
        />
      )}
    </>
  );
}

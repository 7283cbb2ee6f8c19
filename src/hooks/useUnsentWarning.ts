import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { Account } from '../models/account';
import { selectUnsentWork } from '../reducers/mailboxOverview';
import { useAppSelector } from './useStore';

const WORK_KINDS = ['answers', 'messages', 'drafts', 'changes'] as const;

/** Says what removing `accounts` would lose; undefined if nothing. */
export function useUnsentWarning(
  accounts: readonly Account[],
): string | undefined {
  const { t } = useTranslation();
  const work = useAppSelector(
    state => selectUnsentWork(state, accounts),
    shallowEqual,
  );
  const items = WORK_KINDS.filter(kind => work[kind] > 0).map(kind =>
    t(`mailboxes.unsent.${kind}`, { count: work[kind] }),
  );
  return items.length > 0
    ? t('mailboxes.unsent.warning', { items: items.join(', ') })
    : undefined;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  discardLostAccounts,
  selectLostAccountCount,
} from '../../reducers/accounts';
import { Callout } from '../Callout';

/** Renders nothing unless the secure store lost the data key of a mailbox. */
export function LostMailboxesCallout(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const lostAccountCount = useAppSelector(selectLostAccountCount);

  if (lostAccountCount === 0) {
    return null;
  }
  return (
    <Callout
      tone="danger"
      icon="key-alert-outline"
      title={t('mailboxes.lost.title', { count: lostAccountCount })}
      text={t('mailboxes.lost.text')}
      isAlert
      actions={[
        {
          label: t('mailboxes.setUpAgain'),
          onPress: () => navigation.navigate('Scanner'),
        },
        {
          label: t('common.dismiss'),
          onPress: () => void dispatch(discardLostAccounts()).catch(showError),
        },
      ]}
    />
  );
}

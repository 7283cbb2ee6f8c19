import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MailboxAvatar } from '../../components/mailboxes/MailboxAvatar';
import { SectionLabel } from '../../components/SectionLabel';
import { SelectionMark } from '../../components/SelectionMark';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccounts, switchAccount } from '../../reducers/accounts';

/** Choosing a mailbox activates it. Renders nothing if there is only one. */
export function IncomingMailboxes(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const accounts = useAppSelector(selectAccounts);
  const activeAccountId = useActiveAccount().id;
  if (accounts.length < 2) {
    return null;
  }

  const handleSelect = (accountId: string): void => {
    dispatch(switchAccount(accountId)).catch(showError);
  };

  return (
    <>
      <SectionLabel label={t('compose.incoming.mailbox')} />
      <View role="radiogroup" aria-label={t('compose.incoming.mailbox')}>
        <Card>
          {accounts.map(account => {
            const isActive = account.id === activeAccountId;
            return (
              <ListRow
                key={account.id}
                role="radio"
                aria-checked={isActive}
                leading={<MailboxAvatar account={account} />}
                title={account.displayName}
                trailing={<SelectionMark isSelected={isActive} />}
                onPress={() => handleSelect(account.id)}
              />
            );
          })}
        </Card>
      </View>
    </>
  );
}

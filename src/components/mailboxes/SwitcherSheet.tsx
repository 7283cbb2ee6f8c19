import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectAccounts,
  selectActiveAccount,
  switchAccount,
} from '../../reducers/accounts';
import { Card } from '../Card';
import { CancelButton } from '../sheets/CancelButton';
import { SheetLayout } from '../sheets/SheetLayout';
import { AddMailboxRow } from './AddMailboxRow';
import { SwitcherRow } from './SwitcherRow';

export function SwitcherSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const accounts = useAppSelector(selectAccounts);
  const activeAccount = useAppSelector(selectActiveAccount);

  const handleSwitch = (accountId: string): void => {
    onClose();
    void dispatch(switchAccount(accountId));
  };

  const handleAdd = (): void => {
    onClose();
    navigation.navigate('Scanner');
  };

  return (
    <SheetLayout title={t('mailboxes.title')}>
      <Card>
        {accounts.map(account => (
          <SwitcherRow
            key={account.id}
            account={account}
            isActive={account === activeAccount}
            onPress={() => handleSwitch(account.id)}
          />
        ))}
        <AddMailboxRow onPress={handleAdd} />
      </Card>
      <CancelButton label={t('common.close')} onPress={onClose} />
    </SheetLayout>
  );
}

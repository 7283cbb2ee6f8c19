import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useSheets } from '../../components/sheets/useSheets';
import { showToast } from '../../components/Toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import type { Account } from '../../models/account';
import type { ScreenProps } from '../../models/navigation';
import { removeAccount, selectAccount } from '../../reducers/accounts';
import { MailboxDetails } from './MailboxDetails';

function RemoveMailboxCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { askConfirmation } = useSheets();
  const showError = useErrorToast();
  const warning = useUnsentWarning([account]);

  const handleRemove = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      title: t('settings.mailbox.removeTitle'),
      text: t('settings.mailbox.removeText', { name: account.displayName }),
      warning,
      confirmLabel: t('settings.mailbox.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(removeAccount(account.id));
      showToast({ text: t('settings.mailbox.removed') });
    }
  };

  return (
    <Card className="mt-3">
      <ListRow
        icon="trash-can-outline"
        color="danger"
        title={t('settings.mailbox.remove')}
        onPress={() => void handleRemove().catch(showError)}
      />
    </Card>
  );
}

export function MailboxSettingsScreen({
  navigation,
  route,
}: ScreenProps<'MailboxSettings'>): ReactNode {
  const { t } = useTranslation();
  const account = useAppSelector(state =>
    selectAccount(state, route.params.accountId),
  );
  const isRemoved = account === null;

  useEffect(() => {
    if (isRemoved) {
      navigation.goBack();
    }
  }, [isRemoved, navigation]);

  return (
    <Screen
      header={
        <Header
          title={t('settings.mailbox.title')}
          subtitle={account?.displayName}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {account && (
        <ScrollBody>
          <MailboxDetails account={account} />
          <RemoveMailboxCard account={account} />
        </ScrollBody>
      )}
    </Screen>
  );
}

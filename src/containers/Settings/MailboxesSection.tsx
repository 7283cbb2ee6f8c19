import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { AddMailboxRow } from '../../components/mailboxes/AddMailboxRow';
import { MailboxAvatar } from '../../components/mailboxes/MailboxAvatar';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCertificateStatus } from '../../hooks/useCertificateStatus';
import { useAppSelector } from '../../hooks/useStore';
import type { Account } from '../../models/account';
import { selectAccounts, selectActiveAccount } from '../../reducers/accounts';
import { TONES } from '../../styles/tones';
import { ActiveBadge } from './ActiveBadge';

function MailboxRow({ account }: { account: Account }): ReactNode {
  const navigation = useAppNavigation();
  const { label, tone } = useCertificateStatus(account);
  const isActive = useAppSelector(selectActiveAccount) === account;
  return (
    <ListRow
      title={account.displayName}
      subtitle={label}
      subtitleColor={TONES[tone].color}
      leading={<MailboxAvatar account={account} />}
      trailing={isActive && <ActiveBadge />}
      hasChevron
      onPress={() =>
        navigation.navigate('MailboxSettings', { accountId: account.id })
      }
    />
  );
}

export function MailboxesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accounts = useAppSelector(selectAccounts);
  return (
    <>
      <SectionLabel label={t('mailboxes.title')} />
      <Card>
        {accounts.map(account => (
          <MailboxRow key={account.id} account={account} />
        ))}
        <AddMailboxRow onPress={() => navigation.navigate('Scanner')} />
      </Card>
    </>
  );
}

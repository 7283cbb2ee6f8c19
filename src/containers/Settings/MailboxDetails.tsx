import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { ListRow } from '../../components/ListRow';
import { CertificateCallout } from '../../components/mailboxes/CertificateCallout';
import { MailboxAvatar } from '../../components/mailboxes/MailboxAvatar';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCertificateStatus } from '../../hooks/useCertificateStatus';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Account } from '../../models/account';
import { selectActiveAccount, switchAccount } from '../../reducers/accounts';
import { selectMail } from '../../reducers/mail';
import { ActiveBadge } from './ActiveBadge';

export function MailboxDetails({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatDate, formatDateTime } = useFormats();
  const isCertificateValid = useCertificateStatus(account).kind === 'valid';
  const isActive = useAppSelector(selectActiveAccount) === account;
  const lastSyncAt = useAppSelector(
    state => selectMail(state, account.id).lastSyncAt,
  );

  return (
    <>
      <Card>
        <ListRow
          title={account.displayName}
          subtitle={t('settings.mailbox.addedAt', {
            date: formatDate(account.addedAt),
          })}
          leading={<MailboxAvatar account={account} />}
          trailing={isActive && <ActiveBadge />}
        />
        <LabeledValue
          label={t('settings.mailbox.owner')}
          value={account.ownerName}
        />
        <LabeledValue
          label={t('common.safeId')}
          value={account.mailboxSafeId}
        />
        {lastSyncAt !== null && (
          <LabeledValue
            label={t('settings.mailbox.lastSyncAt')}
            value={formatDateTime(lastSyncAt)}
          />
        )}
        {!isActive && (
          <ListRow
            icon="swap-horizontal"
            title={t('settings.mailbox.activate')}
            onPress={() => void dispatch(switchAccount(account.id))}
          />
        )}
      </Card>
      <SectionLabel label={t('settings.mailbox.certificate')} />
      <CertificateCallout account={account} />
      <Card>
        <LabeledValue
          label={t('settings.mailbox.validUntil')}
          value={formatDateTime(account.certificateExpiry)}
        />
        <LabeledValue
          label={t('settings.mailbox.fingerprint')}
          value={account.certificateFingerprint}
        />
        {/* Otherwise the callout above has this action. */}
        {isCertificateValid && (
          <ListRow
            icon="certificate-outline"
            title={t('mailboxes.replaceCertificate')}
            hasChevron
            onPress={() =>
              navigation.navigate('Scanner', { replacedAccountId: account.id })
            }
          />
        )}
      </Card>
    </>
  );
}

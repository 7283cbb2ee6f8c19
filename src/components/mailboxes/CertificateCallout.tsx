import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCertificateStatus } from '../../hooks/useCertificateStatus';
import { useFormats } from '../../hooks/useFormats';
import { useAppDispatch } from '../../hooks/useStore';
import type { Account } from '../../models/account';
import { refreshMailbox } from '../../reducers/mail';
import { Callout } from '../Callout';

const ADVICE_KEYS = {
  expiring: 'mailboxes.advice.expiring',
  certificate_expired: 'mailboxes.advice.blocked',
  certificate_revoked: 'mailboxes.advice.blocked',
  certificate_lost: 'mailboxes.advice.blocked',
  reauthentication_failed: 'mailboxes.advice.reauthentication',
} as const;

/** Renders nothing while the account's certificate is in order. */
export function CertificateCallout({
  account,
}: {
  account: Account;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormats();
  const { kind, label, tone } = useCertificateStatus(account);
  const [isRetrying, setIsRetrying] = useState(false);

  const handleRetry = async (): Promise<void> => {
    setIsRetrying(true);
    await dispatch(refreshMailbox(account.id));
    setIsRetrying(false);
  };

  if (kind === 'valid') {
    return null;
  }
  return (
    <Callout
      tone={tone}
      icon="certificate-outline"
      title={label}
      text={t(ADVICE_KEYS[kind], {
        date: formatDateTime(account.certificateExpiry),
      })}
      isAlert={tone === 'danger'}
      actions={[
        kind === 'reauthentication_failed' && {
          label: t('common.retry'),
          isBusy: isRetrying,
          onPress: () => void handleRetry(),
        },
        {
          label: t(
            kind === 'certificate_lost'
              ? 'mailboxes.setUpAgain'
              : 'mailboxes.replaceCertificate',
          ),
          onPress: () =>
            navigation.navigate('Scanner', { replacedAccountId: account.id }),
        },
      ]}
    />
  );
}

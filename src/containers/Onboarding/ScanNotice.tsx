import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import type { ScanStatus } from './useCodeScan';

interface ScanNoticeProps {
  status: ScanStatus;
  onRepeatCheck: (replacedAccountId?: string) => void;
}

/** Says why the last code did not lead on. */
export function ScanNotice({
  status,
  onRepeatCheck,
}: ScanNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (status.type === 'already_added') {
    return (
      <Callout
        isAlert
        tone="info"
        icon="information-outline"
        title={t('onboarding.scanner.alreadyAdded')}
        text={status.account.displayName}
        actions={[
          {
            label: t('mailboxes.replaceCertificate'),
            onPress: () => onRepeatCheck(status.account.id),
          },
        ]}
      />
    );
  }
  if (status.type !== 'failed') {
    return null;
  }
  const canRetry = status.failure === 'offline' || status.failure === 'server';
  return (
    <Callout
      isAlert
      tone="danger"
      icon="alert-circle-outline"
      text={t(`onboarding.failures.${status.failure}`)}
      actions={[
        canRetry && { label: t('common.retry'), onPress: onRepeatCheck },
      ]}
    />
  );
}

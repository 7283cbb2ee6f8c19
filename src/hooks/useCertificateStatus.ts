import { useTranslation } from 'react-i18next';

import {
  type CertificateStatus,
  getCertificateStatus,
} from '../core/accounts/certificateStatus';
import type { Account } from '../models/account';
import { selectSession } from '../reducers/connection';
import type { Tone } from '../styles/tones';
import { useFormats } from './useFormats';
import { useServerTime } from './useServerTime';
import { useAppSelector } from './useStore';

interface CertificateSummary {
  kind: CertificateStatus['kind'];
  tone: Tone;
  label: string;
}

export function useCertificateStatus(account: Account): CertificateSummary {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const time = useServerTime();
  const failure = useAppSelector(
    state => selectSession(state, account.id).failure,
  );
  const status = getCertificateStatus(account, failure, time);

  switch (status.kind) {
    case 'valid':
      return {
        kind: status.kind,
        tone: 'neutral',
        label: t('mailboxes.status.valid', {
          date: formatDate(account.certificateExpiry),
        }),
      };
    case 'expiring':
      return {
        kind: status.kind,
        tone: 'attention',
        label:
          status.dayCount === 0
            ? t('mailboxes.status.expiringToday')
            : t('mailboxes.status.expiring', { count: status.dayCount }),
      };
    default:
      return {
        kind: status.kind,
        tone: 'danger',
        label: t(`mailboxes.status.${status.kind}`),
      };
  }
}
